"""Helpers shared by the tests, the benchmark and the dev entry. Not part of a release."""
