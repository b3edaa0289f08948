"""Reference tables, the eBook, the user guide and suppliers, and their editing."""
