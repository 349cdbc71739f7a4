from marshmallow import ValidationError
from marshmallow.fields import List
from marshmallow.validate import Length

from milkslate import fields, limits
from milkslate.errors import FieldErrorCode
from milkslate.suppliers.models import SupplierSessions
from milkslate.sync.schemas import WriteSchema


def _validate_not_blank(name: str) -> None:
    if name.isspace():
        raise ValidationError(FieldErrorCode.TOO_SHORT)


def _validate_unique(weekdays: list[int]) -> None:
    if len(set(weekdays)) != len(weekdays):
        raise ValidationError(FieldErrorCode.INVALID)


class SupplierWriteSchema(WriteSchema):
    name = fields.build_text_field(
        _validate_not_blank, min_length=1, max_length=limits.MAX_NAME_LENGTH
    )
    rate_per_litre_minor = fields.build_integer_field(1, limits.MAX_RATE_MINOR)
    default_qty_ml = fields.build_quantity_field(limits.QTY_STEP_ML)
    default_evening_qty_ml = fields.build_quantity_field(limits.QTY_STEP_ML, allow_none=True)
    sessions = fields.build_enum_field(SupplierSessions)
    delivery_weekdays = List(
        fields.build_integer_field(1, 7),
        validate=[
            Length(min=1, error=FieldErrorCode.TOO_SHORT),
            Length(max=7, error=FieldErrorCode.TOO_LONG),
            _validate_unique,
        ],
    )
    schedule_start_date = fields.build_date_field()
    initial_balance_minor = fields.build_integer_field(
        -limits.MAX_INITIAL_BALANCE_MINOR, limits.MAX_INITIAL_BALANCE_MINOR
    )
    active = fields.build_boolean_field()
    created_at = fields.build_timestamp_field()


class RateChangeWriteSchema(WriteSchema):
    supplier_id = fields.build_pattern_field(fields.UUID_PATTERN)
    rate_per_litre_minor = fields.build_integer_field(1, limits.MAX_RATE_MINOR)
    effective_from = fields.build_date_field()
