"""The Mont Saya API."""
