from marshmallow.fields import Nested

from milkslate import fields
from milkslate.sync.schemas import WriteSchema
from milkslate.validation import RequestSchema

CURRENCY_PATTERN = "[A-Z]{3}"
TIME_OF_DAY_PATTERN = "([01][0-9]|2[0-3]):[0-5][0-9]"


class ReminderSettingsSchema(RequestSchema):
    enabled = fields.build_boolean_field()
    morning_time = fields.build_pattern_field(TIME_OF_DAY_PATTERN)
    evening_enabled = fields.build_boolean_field()
    evening_time = fields.build_pattern_field(TIME_OF_DAY_PATTERN)


class SettingsWriteSchema(WriteSchema):
    currency = fields.build_pattern_field(CURRENCY_PATTERN)
    reminder = Nested(ReminderSettingsSchema)
