"""Recipes and prices, replicated between the devices of an account. See docs/sync.md."""
