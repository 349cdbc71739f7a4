"""Creates, migrates and drops PostgreSQL databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import alembic.command
import alembic.config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from support.paths import SERVER_DIRECTORY

LOCAL_DATABASE_URL = "postgresql:///milkslate_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or LOCAL_DATABASE_URL


def create_database_if_missing(database_url: str) -> None:
    with _connect_to_cluster(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": make_url(database_url).database}) is None:
            connection.execute(text(f"CREATE DATABASE {_quote_name(connection, database_url)}"))


def drop_database(database_url: str) -> None:
    with _connect_to_cluster(database_url) as connection:
        # WITH (FORCE) is refused to a role that is no superuser while autovacuum is connected.
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = :name AND usename = current_user"
            ),
            {"name": make_url(database_url).database},
        )
        connection.execute(text(f"DROP DATABASE {_quote_name(connection, database_url)}"))


def build_alembic_config(database_url: str) -> alembic.config.Config:
    return alembic.config.Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    alembic.command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database in the cluster of DATABASE_URL, then drop it."""
    database_url = _replace_name(get_database_url(), f"milkslate_temporary_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _connect_to_cluster(database_url: str) -> Connection:
    """Connect to the maintenance database. CREATE and DROP DATABASE need autocommit."""
    cluster_url = _replace_name(database_url, "postgres")
    return create_engine(cluster_url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def _replace_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _quote_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))
