"""Sign-in by SMS code, sessions and the profile."""
