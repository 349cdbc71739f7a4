from datetime import UTC, datetime

from marshmallow import ValidationError

from milkslate.errors import FieldErrorCode
from milkslate.fields import build_timestamp_field
from milkslate.limits import MAX_UPDATED_AT_LEAD
from milkslate.validation import RequestSchema


def _validate_updated_at(updated_at: datetime) -> None:
    if updated_at > datetime.now(UTC) + MAX_UPDATED_AT_LEAD:
        raise ValidationError(FieldErrorCode.FUTURE_DATE)


class WriteSchema(RequestSchema):
    """The query of a DELETE, and the base of every PUT body."""

    updated_at = build_timestamp_field(_validate_updated_at)
