"""Runs migrations on the `database_url` attribute of Alembic's config, or on DATABASE_URL."""

import os
from typing import Literal

from alembic import context
from dotenv import load_dotenv
from sqlalchemy import NullPool, create_engine

from milkslate.config import read_required
from milkslate.database import Base, UtcDateTime


def get_database_url() -> str:
    if "database_url" in context.config.attributes:
        return str(context.config.attributes["database_url"])
    load_dotenv()
    return read_required(os.environ, "DATABASE_URL")


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Keep generated migrations independent of application code, which changes after them."""
    if isinstance(item, UtcDateTime):
        return "sa.DateTime(timezone=True)"
    return False


with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
