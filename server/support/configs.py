"""Configuration for servers that tests and benchmarks start."""

import secrets

from milkslate.config import Config

TEST_SECRET_KEY = secrets.token_urlsafe(64)

# The production method takes about 150 ms a hash.
FAST_PASSWORD_HASH_METHOD = "pbkdf2:sha256:1"


def build_test_config(database_url: str) -> Config:
    return Config(
        database_url=database_url,
        secret_key=TEST_SECRET_KEY,
        password_hash_method=FAST_PASSWORD_HASH_METHOD,
    )
