import alembic.command
import pytest
from sqlalchemy import NullPool, create_engine, inspect

from milkslate.database import Base
from support.databases import build_alembic_config, create_temporary_database


@pytest.fixture
def migrated_url():
    with create_temporary_database() as database_url:
        yield database_url


def describe_schema(engine):
    """Unlike `alembic check`, this includes the expressions of CHECK constraints."""
    inspector = inspect(engine)
    return {
        table: (
            {column["name"]: repr(column) for column in inspector.get_columns(table)},
            inspector.get_pk_constraint(table),
            inspector.get_foreign_keys(table),
            inspector.get_indexes(table),
            inspector.get_check_constraints(table),
        )
        for table in inspector.get_table_names()
    }


def test_migrations_create_the_schema_of_the_models(migrated_url):
    engine = create_engine(migrated_url, poolclass=NullPool)
    migrated_schema = describe_schema(engine)

    alembic.command.downgrade(build_alembic_config(migrated_url), "base")
    Base.metadata.create_all(engine, checkfirst=False)

    assert migrated_schema == describe_schema(engine)
