"""Keyed hashes, for values that are too guessable for a plain hash."""

import hmac


def compute_keyed_hash(secret_key: str, purpose: str, value: str) -> str:
    """Return an HMAC of `value`. `purpose` separates the uses of one `secret_key`."""
    return hmac.new(secret_key.encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()
