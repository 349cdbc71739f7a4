"""Users and account deletion."""
