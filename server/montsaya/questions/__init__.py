"""Bakers' questions, their drafted answers and the editors' review."""
