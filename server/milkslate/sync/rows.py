"""Reads and writes one row by its primary key.

Statements are built once per table, because building one takes longer than executing it.
"""

from collections.abc import Mapping
from functools import cache

from sqlalchemy import (
    ColumnElement,
    Connection,
    Executable,
    RowMapping,
    Table,
    and_,
    bindparam,
    delete,
    select,
)
from sqlalchemy.dialects.postgresql import insert


def find_row(connection: Connection, table: Table, key: Mapping[str, object]) -> RowMapping | None:
    return connection.execute(_build_select(table), key).mappings().one_or_none()


def upsert_row(connection: Connection, table: Table, row: Mapping[str, object]) -> None:
    connection.execute(_build_upsert(table), row)


def delete_row(connection: Connection, table: Table, key: Mapping[str, object]) -> None:
    connection.execute(_build_delete(table), key)


@cache
def _build_select(table: Table) -> Executable:
    return select(table).where(_match_primary_key(table))


@cache
def _build_upsert(table: Table) -> Executable:
    statement = insert(table)
    updated_names = [column.name for column in table.c if not column.primary_key]
    return statement.on_conflict_do_update(
        index_elements=table.primary_key,
        set_={name: statement.excluded[name] for name in updated_names},
    )


@cache
def _build_delete(table: Table) -> Executable:
    return delete(table).where(_match_primary_key(table))


def _match_primary_key(table: Table) -> ColumnElement[bool]:
    return and_(*(column == bindparam(column.name) for column in table.primary_key))
