"""Suppliers and their rate changes."""
