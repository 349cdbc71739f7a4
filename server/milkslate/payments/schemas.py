from typing import Any

from marshmallow import ValidationError, validates_schema

from milkslate import fields, limits
from milkslate.errors import FieldErrorCode
from milkslate.payments.models import PaymentMethod
from milkslate.sync.schemas import WriteSchema


class PaymentWriteSchema(WriteSchema):
    supplier_id = fields.build_pattern_field(fields.UUID_PATTERN)
    date = fields.build_date_field(fields.validate_not_future)
    amount_minor = fields.build_integer_field(1, limits.MAX_PAYMENT_MINOR)
    method = fields.build_enum_field(PaymentMethod)
    period_from = fields.build_date_field(allow_none=True)
    period_to = fields.build_date_field(allow_none=True)
    note = fields.build_text_field(max_length=limits.MAX_NOTE_LENGTH)
    created_at = fields.build_timestamp_field()

    @validates_schema
    def validate_period_order(self, data: dict[str, Any], **_: object) -> None:
        period_from, period_to = data["period_from"], data["period_to"]
        if period_from and period_to and period_from > period_to:
            raise ValidationError(FieldErrorCode.PERIOD_REVERSED, "period_from")
