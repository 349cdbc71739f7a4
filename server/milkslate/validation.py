"""Parses requests with marshmallow and reports one stable code per invalid field."""

from collections.abc import Mapping
from typing import Any

from flask import request
from marshmallow import Schema, ValidationError, missing
from marshmallow.exceptions import SCHEMA
from marshmallow.fields import Field
from werkzeug.exceptions import BadRequest

from milkslate.errors import FieldErrorCode, InvalidFieldsError
from milkslate.responses import to_camel_case

# Our validators use a code as their message. Any other message is marshmallow's, for a wrong type.
_CODE_BY_MESSAGE = {code.value: code for code in FieldErrorCode}
_SCHEMA_ERROR_MESSAGES: dict[str, str] = {"unknown": FieldErrorCode.UNKNOWN_FIELD}


class RequestSchema(Schema):
    """Reads camelCase keys. A field is required unless it has a `load_default`."""

    error_messages = _SCHEMA_ERROR_MESSAGES

    def on_bind_field(self, field_name: str, field_obj: Field[Any]) -> None:
        field_obj.data_key = to_camel_case(field_name)
        field_obj.required = field_obj.load_default is missing
        field_obj.error_messages["required"] = FieldErrorCode.REQUIRED


def read_json_body() -> object:
    request.get_data()
    # Werkzeug truncates a chunked body at MAX_CONTENT_LENGTH and raises 413 only on the next read.
    request.stream.read(1)
    try:
        return request.get_json()
    except RecursionError as error:
        raise BadRequest("The JSON body is nested too deeply.") from error


def load_fields(schema: Schema, value: Any) -> dict[str, Any]:
    """Return the validated fields of `value` by snake_case name, or raise InvalidFieldsError."""
    try:
        loaded: dict[str, Any] = schema.load(value)
    except ValidationError as error:
        raise InvalidFieldsError(_flatten_messages(error.messages_dict, path=())) from error
    return loaded


def _flatten_messages(
    messages: Mapping[Any, Any], path: tuple[str, ...]
) -> dict[str, FieldErrorCode]:
    codes: dict[str, FieldErrorCode] = {}
    for key, value in messages.items():
        # An error of a list item or of a whole object is reported on the containing field.
        is_field_name = isinstance(key, str) and key != SCHEMA
        field_path = (*path, key) if is_field_name else path
        if isinstance(value, Mapping):
            codes |= _flatten_messages(value, field_path)
        else:
            field_name = ".".join(field_path) or "body"
            codes[field_name] = _CODE_BY_MESSAGE.get(value[0], FieldErrorCode.INVALID)
    return codes
