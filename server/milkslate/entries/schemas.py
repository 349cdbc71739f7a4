from typing import Any

from marshmallow import ValidationError, post_load, validates_schema
from marshmallow.fields import Integer

from milkslate import fields, limits
from milkslate.entries.amounts import compute_amount_minor
from milkslate.entries.models import EntrySession, EntryStatus
from milkslate.errors import FieldErrorCode
from milkslate.sync.schemas import WriteSchema


class EntryWriteSchema(WriteSchema):
    supplier_id = fields.build_pattern_field(fields.UUID_PATTERN)
    date = fields.build_date_field(fields.validate_not_future)
    session = fields.build_enum_field(EntrySession)
    qty_ml = fields.build_quantity_field(0)
    rate_minor = fields.build_integer_field(0, limits.MAX_RATE_MINOR)
    # Accepted so that a client can send a stored entry back unchanged; `derive_amount` replaces it.
    amount_minor = Integer(strict=True, load_default=0)
    status = fields.build_enum_field(EntryStatus)
    note = fields.build_text_field(max_length=limits.MAX_NOTE_LENGTH)
    is_rate_overridden = fields.build_boolean_field()

    @validates_schema
    def validate_quantity_matches_status(self, data: dict[str, Any], **_: object) -> None:
        is_delivered = data["status"] == EntryStatus.DELIVERED
        has_quantity = data["qty_ml"] > 0
        if is_delivered != has_quantity:
            raise ValidationError(FieldErrorCode.OUT_OF_RANGE, "qty_ml")

    @validates_schema
    def validate_zero_rate_is_override(self, data: dict[str, Any], **_: object) -> None:
        is_free_delivery = data["status"] == EntryStatus.DELIVERED and data["rate_minor"] == 0
        if is_free_delivery and not data["is_rate_overridden"]:
            raise ValidationError(FieldErrorCode.OUT_OF_RANGE, "rate_minor")

    @post_load
    def derive_amount(self, data: dict[str, Any], **_: object) -> dict[str, Any]:
        return data | {"amount_minor": compute_amount_minor(data["qty_ml"], data["rate_minor"])}
