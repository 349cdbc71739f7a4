"""Versioned writes and cursor-based reads, shared by all record types."""
