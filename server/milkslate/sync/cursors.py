"""The position of a phone in its account's sequence of changes."""

import re
from dataclasses import dataclass

from milkslate.errors import FieldErrorCode, InvalidFieldsError

# 18 digits always fit in a BIGINT.
_CURSOR_PATTERN = re.compile("(?P<epoch>[0-9]{1,18}):(?P<version>[0-9]{1,18})")


@dataclass(frozen=True)
class Cursor:
    epoch: int
    version: int


def parse_cursor(since: str) -> Cursor:
    match = _CURSOR_PATTERN.fullmatch(since)
    if match is None:
        raise InvalidFieldsError({"since": FieldErrorCode.INVALID})
    return Cursor(int(match["epoch"]), int(match["version"]))


def format_cursor(cursor: Cursor) -> str:
    return f"{cursor.epoch}:{cursor.version}"
