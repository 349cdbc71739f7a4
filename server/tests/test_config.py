from datetime import timedelta

import pytest
from dotenv import dotenv_values

from milkslate.config import ConfigError, RateLimit, RateLimitName, load_config, load_smtp_config
from support.configs import TEST_SECRET_KEY
from support.paths import SERVER_DIRECTORY

EXAMPLE_ENVIRONMENT = dotenv_values(SERVER_DIRECTORY / ".env.example")
ENVIRONMENT = {"DATABASE_URL": "postgresql:///milkslate", "SECRET_KEY": TEST_SECRET_KEY}


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("DATABASE_URL", ""),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", TEST_SECRET_KEY[:31]),
        ("SECRET_KEY", "changeme" * 8),
        ("SYNC_EPOCH", "second"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("ADS_ENABLED", "yes"),
        ("RATE_LIMIT_WRONG_CODES", "10"),
    ],
)
def test_invalid_variable_is_refused_by_name(variable, value):
    with pytest.raises(ConfigError, match=variable):
        load_config(ENVIRONMENT | {variable: value})


@pytest.mark.parametrize(
    ("variable", "value", "expected"),
    [
        ("SYNC_EPOCH", "2", 2),
        ("ADS_ENABLED", "true", True),
        ("TRUSTED_PROXY_COUNT", "1", 1),
        ("MAX_RECORDS_PER_ACCOUNT", "500", 500),
        ("CORS_ORIGINS", "https://a.test, https://b.test", ("https://a.test", "https://b.test")),
    ],
)
def test_variable_overrides_the_default(variable, value, expected):
    config = load_config(ENVIRONMENT | {variable: value})

    assert getattr(config, variable.lower()) == expected


def test_rate_limit_is_read_as_count_and_seconds():
    config = load_config(ENVIRONMENT | {"RATE_LIMIT_WRONG_CODES": "3/120"})

    assert config.rate_limits[RateLimitName.WRONG_CODES] == RateLimit(3, timedelta(minutes=2))


def test_repr_omits_the_secret_key():
    assert TEST_SECRET_KEY not in repr(load_config(ENVIRONMENT))


def test_example_file_has_no_usable_secret_key():
    with pytest.raises(ConfigError, match="SECRET_KEY"):
        load_config(EXAMPLE_ENVIRONMENT)


def test_example_file_needs_only_credentials_for_smtp():
    credentials = {"SMTP_USERNAME": "milkslate", "SMTP_PASSWORD": "smtp-password"}

    smtp_config = load_smtp_config(EXAMPLE_ENVIRONMENT | credentials)

    assert smtp_config.sender == "Milkslate <no-reply@example.com>"
