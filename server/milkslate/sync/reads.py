"""Reads the changes after a cursor.

An account's writes commit in version order, because each holds the user's row lock. Every version
up to a `sync_version` that was read first is therefore visible, and a page skips no change. A
record that is rewritten during the read moves past that version and arrives with the next request.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, RowMapping, Table, bindparam, select

from milkslate.accounts.models import User
from milkslate.config import Config
from milkslate.errors import AccountDeletedError
from milkslate.sync.changes import Change, convert_record_row, convert_tombstone_row
from milkslate.sync.cursors import Cursor
from milkslate.sync.record_types import RECORD_TYPES, TOMBSTONE_TABLE, VERSIONED_TABLES

PAGE_SIZE = 1000

_SELECT_SYNC_VERSION = select(User.sync_version).where(
    User.id == bindparam("user_id"), User.deleted_requested_at.is_(None)
)


@dataclass(frozen=True)
class SyncPage:
    changes: list[Change]
    cursor: Cursor
    has_more: bool
    requires_full_sync: bool


@dataclass(frozen=True)
class _VersionRange:
    """The rows of one account with `after < version <= until`."""

    user_id: UUID
    after: int
    until: int

    def match_rows(self, table: Table) -> ColumnElement[bool]:
        is_in_range = table.c.version.between(self.after + 1, self.until)
        return (table.c.user_id == self.user_id) & is_in_range


def read_sync_page(
    connection: Connection, config: Config, user_id: UUID, since: Cursor | None
) -> SyncPage:
    sync_version = _read_sync_version(connection, user_id)
    since = since or Cursor(config.sync_epoch, 0)
    # A cursor ahead of the account also proves a restore, even if SYNC_EPOCH was not changed.
    requires_full_sync = since.epoch != config.sync_epoch or since.version > sync_version
    page_start = 0 if requires_full_sync else since.version

    page_end = sync_version
    changes = []
    if page_start < sync_version:
        page_end = _find_page_end(connection, _VersionRange(user_id, page_start, sync_version))
        changes = _read_changes(connection, _VersionRange(user_id, page_start, page_end))

    return SyncPage(
        changes=changes,
        cursor=Cursor(config.sync_epoch, page_end),
        has_more=page_end < sync_version,
        requires_full_sync=requires_full_sync,
    )


def _read_sync_version(connection: Connection, user_id: UUID) -> int:
    sync_version = connection.scalar(_SELECT_SYNC_VERSION, {"user_id": user_id})
    if sync_version is None:
        raise AccountDeletedError
    return sync_version


def _find_page_end(connection: Connection, unread: _VersionRange) -> int:
    """Return the highest version up to which `unread` has at most PAGE_SIZE changes."""
    if unread.until - unread.after <= PAGE_SIZE:
        return unread.until

    versions: list[int] = []
    for table in VERSIONED_TABLES:
        statement = select(table.c.version).where(unread.match_rows(table)).order_by("version")
        versions.extend(connection.scalars(statement.limit(PAGE_SIZE + 1)).all())
    if len(versions) <= PAGE_SIZE:
        return unread.until
    return sorted(versions)[PAGE_SIZE - 1]


def _read_changes(connection: Connection, page: _VersionRange) -> list[Change]:
    change_by_version: dict[int, Change] = {}
    for record_type in RECORD_TYPES:
        for row in _read_rows(connection, record_type.table, page):
            change_by_version[row["version"]] = convert_record_row(record_type, row)
    for row in _read_rows(connection, TOMBSTONE_TABLE, page):
        change_by_version[row["version"]] = convert_tombstone_row(row)
    return [change_by_version[version] for version in sorted(change_by_version)]


def _read_rows(connection: Connection, table: Table, page: _VersionRange) -> Sequence[RowMapping]:
    return connection.execute(select(table).where(page.match_rows(table))).mappings().all()
