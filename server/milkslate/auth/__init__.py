"""Sign-in with a code or a password, and bearer tokens."""
