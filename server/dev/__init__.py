"""Development entry points and stand-ins. Production runs without this package."""
