"""Configuration values for servers that tests and benchmarks start."""

import secrets

TEST_SECRET_KEY = secrets.token_urlsafe(64)

# The production method takes about 150 ms a hash.
FAST_PASSWORD_HASH_METHOD = "pbkdf2:sha256:1"
