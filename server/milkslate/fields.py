"""Builders of the marshmallow fields that several schemas share."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta, timezone

from marshmallow import ValidationError, fields
from marshmallow.types import Validator
from marshmallow.validate import Length, OneOf, Range, Regexp

from milkslate import limits
from milkslate.errors import FieldErrorCode

UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
DATE_PATTERN = "[0-9]{4}-[0-9]{2}-[0-9]{2}"

# No household's date is later than the date in this time zone.
_LATEST_TIME_ZONE = timezone(timedelta(hours=14))

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
_UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def build_text_field(*validators: Validator, min_length: int = 0, max_length: int) -> fields.String:
    return fields.String(
        validate=[
            _validate_storable,
            Length(min=min_length, error=FieldErrorCode.TOO_SHORT),
            Length(max=max_length, error=FieldErrorCode.TOO_LONG),
            *validators,
        ]
    )


def build_pattern_field(pattern: str) -> fields.String:
    return fields.String(validate=Regexp(rf"{pattern}\Z"))


def build_enum_field(values: Iterable[str]) -> fields.String:
    return fields.String(validate=OneOf(list(values)))


def build_boolean_field() -> fields.Raw:
    """Accept only true and false; `fields.Boolean` also accepts 1 and "yes"."""
    return fields.Raw(validate=_validate_boolean)


def build_integer_field(minimum: int, maximum: int) -> fields.Integer:
    return fields.Integer(strict=True, validate=_build_range(minimum, maximum))


def build_quantity_field(minimum_ml: int, *, allow_none: bool = False) -> fields.Integer:
    return fields.Integer(
        strict=True,
        allow_none=allow_none,
        validate=[_build_range(minimum_ml, limits.MAX_QTY_ML), _validate_quantity_step],
    )


def build_date_field(*validators: Validator, allow_none: bool = False) -> fields.Date:
    return fields.Date(
        allow_none=allow_none,
        validate=[_build_range(limits.MIN_DATE, limits.MAX_DATE), *validators],
    )


def build_timestamp_field(*validators: Validator) -> fields.AwareDateTime:
    return fields.AwareDateTime(
        validate=[_build_range(limits.MIN_TIMESTAMP, limits.MAX_TIMESTAMP), *validators],
        post_load=_normalize_timestamp,
    )


def validate_not_future(value: date) -> None:
    if value > datetime.now(_LATEST_TIME_ZONE).date():
        raise ValidationError(FieldErrorCode.FUTURE_DATE)


def _build_range(minimum: object, maximum: object) -> Range:
    return Range(minimum, maximum, error=FieldErrorCode.OUT_OF_RANGE)


def _validate_storable(value: str) -> None:
    if _UNSTORABLE_CHARACTER.search(value):
        raise ValidationError(FieldErrorCode.INVALID)


def _validate_boolean(value: object) -> None:
    if not isinstance(value, bool):
        raise ValidationError(FieldErrorCode.INVALID)


def _validate_quantity_step(qty_ml: int) -> None:
    if qty_ml % limits.QTY_STEP_ML != 0:
        raise ValidationError(FieldErrorCode.NOT_MULTIPLE_OF_50)


def _normalize_timestamp(value: datetime) -> datetime:
    """Convert to UTC in whole milliseconds, the precision at which the app compares."""
    utc_value = value.astimezone(UTC)
    return utc_value.replace(microsecond=utc_value.microsecond // 1000 * 1000)
