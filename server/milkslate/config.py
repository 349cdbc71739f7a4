"""Typed configuration, and its parsing from environment variables."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from enum import StrEnum, auto

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class ConfigError(ValueError):
    """A configuration value is missing or invalid."""


class RateLimitName(StrEnum):
    ATTEMPTS_PER_CODE = auto()
    WRONG_CODES = auto()
    MAIL_BURST = auto()
    MAIL_SUSTAINED = auto()
    WRONG_PASSWORDS = auto()
    SIGN_IN_REQUESTS_PER_IP = auto()


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta


DEFAULT_RATE_LIMITS = {
    RateLimitName.ATTEMPTS_PER_CODE: RateLimit(5, timedelta(minutes=10)),
    RateLimitName.WRONG_CODES: RateLimit(10, timedelta(days=1)),
    RateLimitName.MAIL_BURST: RateLimit(1, timedelta(minutes=1)),
    RateLimitName.MAIL_SUSTAINED: RateLimit(5, timedelta(hours=1)),
    RateLimitName.WRONG_PASSWORDS: RateLimit(10, timedelta(minutes=15)),
    # Mobile carriers put many households behind one address.
    RateLimitName.SIGN_IN_REQUESTS_PER_IP: RateLimit(300, timedelta(minutes=15)),
}


@dataclass(frozen=True, kw_only=True)
class Config:
    database_url: str = field(repr=False)
    secret_key: str = field(repr=False)
    sync_epoch: int = 1
    ads_enabled: bool = False
    cors_origins: tuple[str, ...] = ()
    trusted_proxy_count: int = 0
    max_records_per_account: int = 250_000
    password_hash_method: str = "scrypt"
    rate_limits: Mapping[RateLimitName, RateLimit] = field(default_factory=DEFAULT_RATE_LIMITS.copy)
    engine_options: Mapping[str, object] = field(default_factory=dict)

    def __post_init__(self) -> None:
        is_short = len(self.secret_key) < MIN_SECRET_KEY_LENGTH
        is_repetitive = len(set(self.secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        if is_short or is_repetitive:
            raise ConfigError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} random characters."
            )


@dataclass(frozen=True, kw_only=True)
class SmtpConfig:
    host: str
    port: int = 587
    username: str
    password: str = field(repr=False)
    sender: str
    # Below the app's 15 s request timeout, so that the app receives the error.
    timeout_seconds: float = 10


def load_config(environ: Mapping[str, str]) -> Config:
    return Config(
        database_url=read_required(environ, "DATABASE_URL"),
        secret_key=read_required(environ, "SECRET_KEY"),
        sync_epoch=_read_integer(environ, "SYNC_EPOCH", Config.sync_epoch),
        ads_enabled=_read_flag(environ, "ADS_ENABLED"),
        cors_origins=tuple(environ.get("CORS_ORIGINS", "").replace(",", " ").split()),
        trusted_proxy_count=_read_integer(
            environ, "TRUSTED_PROXY_COUNT", Config.trusted_proxy_count
        ),
        max_records_per_account=_read_integer(
            environ, "MAX_RECORDS_PER_ACCOUNT", Config.max_records_per_account
        ),
        rate_limits={name: _read_rate_limit(environ, name) for name in RateLimitName},
    )


def load_smtp_config(environ: Mapping[str, str]) -> SmtpConfig:
    return SmtpConfig(
        host=read_required(environ, "SMTP_HOST"),
        port=_read_integer(environ, "SMTP_PORT", SmtpConfig.port),
        username=read_required(environ, "SMTP_USERNAME"),
        password=read_required(environ, "SMTP_PASSWORD"),
        sender=read_required(environ, "MAIL_SENDER"),
    )


def read_required(environ: Mapping[str, str], variable: str) -> str:
    value = environ.get(variable)
    if not value:
        raise ConfigError(f"{variable} is not set.")
    return value


def _read_integer(environ: Mapping[str, str], variable: str, default: int) -> int:
    value = environ.get(variable, str(default))
    if not value.isdecimal():
        raise ConfigError(f"{variable} must be a non-negative integer, got {value!r}.")
    return int(value)


def _read_flag(environ: Mapping[str, str], variable: str) -> bool:
    value = environ.get(variable, "false")
    if value not in ("true", "false"):
        raise ConfigError(f"{variable} must be true or false, got {value!r}.")
    return value == "true"


def _read_rate_limit(environ: Mapping[str, str], name: RateLimitName) -> RateLimit:
    variable = f"RATE_LIMIT_{name.upper()}"
    value = environ.get(variable)
    if value is None:
        return DEFAULT_RATE_LIMITS[name]
    max_count, _, window_seconds = value.partition("/")
    if not (max_count.isdecimal() and window_seconds.isdecimal()):
        raise ConfigError(f"{variable} must be <count>/<seconds>, got {value!r}.")
    return RateLimit(int(max_count), timedelta(seconds=int(window_seconds)))
