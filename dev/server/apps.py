"""The real application on each of the three development databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace

from flask import Flask
from sqlalchemy import QueuePool, text

from milkslate import create_app
from milkslate.config import DEFAULT_RATE_LIMITS, Config, RateLimit, RateLimitName
from milkslate.database import db
from milkslate.mail import Mailer
from support import databases
from support.configs import FAST_PASSWORD_HASH_METHOD

# Constant, so that a phone stays signed in across restarts.
DEV_SECRET_KEY = "milkslate-development-key-never-for-production"
LOCALHOST_ORIGIN_PATTERN = r"^https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"
TEST_RATE_LIMIT_COUNT = 1_000_000


@contextmanager
def open_persistent_app(mailer: Mailer) -> Iterator[Flask]:
    database_url = databases.get_database_url()
    databases.create_database_if_missing(database_url)
    databases.migrate_database(database_url)
    yield create_app(_build_config(database_url), mailer)


@contextmanager
def open_temporary_app(mailer: Mailer) -> Iterator[Flask]:
    with databases.create_temporary_database() as database_url:
        config = replace(
            _build_config(database_url),
            password_hash_method=FAST_PASSWORD_HASH_METHOD,
            rate_limits=_build_test_rate_limits(),
        )
        yield create_app(config, mailer)


@contextmanager
def open_in_memory_app(mailer: Mailer) -> Iterator[Flask]:
    # For plain `sqlite://`, Flask-SQLAlchemy lets all threads use one connection at once, which
    # loses writes. This URL form allows a pool that lends the connection to one thread at a time.
    config = replace(
        _build_config("sqlite:///file:/milkslate?mode=memory&uri=true"),
        engine_options={
            "poolclass": QueuePool,
            "pool_size": 1,
            "max_overflow": 0,
            "connect_args": {"check_same_thread": False},
        },
    )
    app = create_app(config, mailer)
    with app.app_context():
        db.create_all()
        db.session.execute(text("PRAGMA foreign_keys = ON"))
    yield app


def _build_config(database_url: str) -> Config:
    return Config(
        database_url=database_url,
        secret_key=DEV_SECRET_KEY,
        ads_enabled=True,
        cors_origins=(LOCALHOST_ORIGIN_PATTERN,),
    )


def _build_test_rate_limits() -> dict[RateLimitName, RateLimit]:
    """Raise every limit but the attempts per code, which a new code resets."""
    rate_limits = DEFAULT_RATE_LIMITS.copy()
    for name in set(RateLimitName) - {RateLimitName.ATTEMPTS_PER_CODE}:
        rate_limits[name] = replace(rate_limits[name], max_count=TEST_RATE_LIMIT_COUNT)
    return rate_limits
