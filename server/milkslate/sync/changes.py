"""A change, the unit of sync, and its conversion from requests and rows and to JSON."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import RowMapping

from milkslate.errors import FieldErrorCode, InvalidFieldsError
from milkslate.responses import to_camel_case
from milkslate.sync.record_types import RECORD_TYPE_BY_NAME, RecordType
from milkslate.sync.schemas import WriteSchema
from milkslate.validation import load_fields


@dataclass(frozen=True)
class Change:
    """The state of one record. `data` maps column names to values, or is None for a deletion."""

    record_type: RecordType
    id: str
    updated_at: datetime
    data: Mapping[str, Any] | None


def parse_write(record_type: RecordType, record_id: str, body: object) -> Change:
    _validate_id(record_type, record_id)
    data = load_fields(record_type.schema, body)
    updated_at = data.pop("updated_at")

    id_parts = [str(data[name]) for name in record_type.id_fields]
    if id_parts and record_id != "_".join(id_parts):
        raise InvalidFieldsError({"id": FieldErrorCode.ID_MISMATCH})
    return Change(record_type, record_id, updated_at, data)


def parse_deletion(record_type: RecordType, record_id: str, query: Mapping[str, str]) -> Change:
    _validate_id(record_type, record_id)
    updated_at = load_fields(WriteSchema(), query)["updated_at"]
    return Change(record_type, record_id, updated_at, data=None)


def convert_record_row(record_type: RecordType, row: RowMapping) -> Change:
    data = {name: row[name] for name in record_type.data_column_names}
    return Change(record_type, row["id"], row["updated_at"], data)


def convert_tombstone_row(row: RowMapping) -> Change:
    record_type = RECORD_TYPE_BY_NAME[row["record_type"]]
    return Change(record_type, row["id"], row["updated_at"], data=None)


def serialize_change(change: Change) -> dict[str, object]:
    return {
        "type": change.record_type.name,
        "id": change.id,
        "updatedAt": change.updated_at,
        "data": _camelize_keys(change.data),
    }


def _validate_id(record_type: RecordType, record_id: str) -> None:
    if not re.fullmatch(record_type.id_pattern, record_id):
        raise InvalidFieldsError({"id": FieldErrorCode.INVALID})


def _camelize_keys(value: object) -> object:
    if not isinstance(value, dict):
        return value
    return {to_camel_case(key): _camelize_keys(item) for key, item in value.items()}
