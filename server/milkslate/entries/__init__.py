"""Milk entries: one per supplier, date and session."""
