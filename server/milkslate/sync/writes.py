"""The versioned write: last write wins by `updated_at`, for every record type."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Connection, bindparam, func, select, update

from milkslate.accounts.models import User
from milkslate.config import Config
from milkslate.errors import AccountDeletedError, ApiError, ErrorCode
from milkslate.suppliers.service import list_rate_changes, require_supplier, require_unused_supplier
from milkslate.sync.changes import Change, convert_record_row, convert_tombstone_row
from milkslate.sync.record_types import RATE_CHANGE, SUPPLIER, TOMBSTONE_TABLE, VERSIONED_TABLES
from milkslate.sync.rows import delete_row, find_row, upsert_row

_INCREMENT_SYNC_VERSION = (
    update(User)
    .where(User.id == bindparam("user_id"), User.deleted_requested_at.is_(None))
    .values(sync_version=User.sync_version + 1)
    .returning(User.sync_version)
)


def apply_change(connection: Connection, config: Config, user_id: UUID, change: Change) -> Change:
    """Store `change` if its record is new or it is strictly later. Return the stored change."""
    version = _increment_sync_version(connection, user_id)

    stored = _find_stored_change(connection, user_id, change)
    if stored is None:
        _enforce_record_limit(connection, config, user_id, version)
    elif change.updated_at <= stored.updated_at:
        return stored

    table = change.record_type.table
    record_key, tombstone_key = _build_keys(user_id, change)
    sync_values = {"updated_at": change.updated_at, "version": version}
    if change.data is None:
        if change.record_type is SUPPLIER:
            _prepare_supplier_deletion(connection, config, user_id, change)
        delete_row(connection, table, record_key)
        upsert_row(connection, TOMBSTONE_TABLE, {**tombstone_key, **sync_values})
    else:
        if "supplier_id" in change.data:
            require_supplier(connection, user_id, change.data["supplier_id"])
        if stored is not None and stored.data is None:
            delete_row(connection, TOMBSTONE_TABLE, tombstone_key)
        upsert_row(connection, table, {**record_key, **sync_values, **change.data})
    return change


def _increment_sync_version(connection: Connection, user_id: UUID) -> int:
    """The UPDATE locks the user's row until commit, which serializes the account's writes."""
    version = connection.scalar(_INCREMENT_SYNC_VERSION, {"user_id": user_id})
    if version is None:
        raise AccountDeletedError
    return version


def _build_keys(user_id: UUID, change: Change) -> tuple[dict[str, object], dict[str, object]]:
    """Return the primary keys of the record and of its tombstone."""
    record_key: dict[str, object] = {"user_id": user_id, "id": change.id}
    return record_key, record_key | {"record_type": change.record_type.name}


def _find_stored_change(connection: Connection, user_id: UUID, change: Change) -> Change | None:
    record_key, tombstone_key = _build_keys(user_id, change)
    if record := find_row(connection, change.record_type.table, record_key):
        return convert_record_row(change.record_type, record)
    if tombstone := find_row(connection, TOMBSTONE_TABLE, tombstone_key):
        return convert_tombstone_row(tombstone)
    return None


def _enforce_record_limit(
    connection: Connection, config: Config, user_id: UUID, version: int
) -> None:
    """Refuse a new id at the limit. Tombstones count, or deletions could fill the database."""
    limit = config.max_records_per_account
    # Each row has its own version, so an account cannot have more rows than versions.
    if version <= limit:
        return

    row_count = 0
    for table in VERSIONED_TABLES:
        statement = select(func.count()).where(table.c.user_id == user_id)
        row_count += connection.execute(statement).scalar_one()
    if row_count >= limit:
        message = f"The account has reached its limit of {limit} records."
        raise ApiError(422, ErrorCode.RECORD_LIMIT_REACHED, message)


def _prepare_supplier_deletion(
    connection: Connection, config: Config, user_id: UUID, deletion: Change
) -> None:
    """Refuse if the supplier has entries or payments; otherwise delete its rate changes."""
    require_unused_supplier(connection, user_id, deletion.id)
    for rate_change_id, updated_at in list_rate_changes(connection, user_id, deletion.id):
        deleted_at = max(deletion.updated_at, updated_at + timedelta(milliseconds=1))
        rate_change_deletion = Change(RATE_CHANGE, rate_change_id, deleted_at, data=None)
        apply_change(connection, config, user_id, rate_change_deletion)
