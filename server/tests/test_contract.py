"""Holds the server to openapi.yaml. `ApiClient` also validates every response of every test."""

import pytest
from marshmallow import fields, validate
from openapi_pydantic import OpenAPI

from milkslate.auth import schemas as auth_schemas
from milkslate.errors import ErrorCode, FieldErrorCode
from milkslate.responses import to_camel_case
from milkslate.settings.schemas import ReminderSettingsSchema
from milkslate.sync.reads import PAGE_SIZE
from milkslate.sync.record_types import RECORD_TYPES
from tests.helpers.contract import OPENAPI, OPERATIONS, SCHEMAS, flatten_object_schema

COMPARED_KEYWORDS = {
    "minimum",
    "maximum",
    "minLength",
    "maxLength",
    "minItems",
    "maxItems",
    "enum",
    "pattern",
}


def get_component_prefix(record_type):
    return record_type.name[0].upper() + record_type.name[1:]


SCHEMA_BY_COMPONENT = {
    "CodeRequest": auth_schemas.CodeRequestSchema(),
    "CodeSignIn": auth_schemas.CodeSignInSchema(),
    "PasswordSignIn": auth_schemas.PasswordSignInSchema(),
    "SignUp": auth_schemas.SignUpSchema(),
    "ReminderSettings": ReminderSettingsSchema(),
    **{f"{get_component_prefix(type_)}Write": type_.schema for type_ in RECORD_TYPES},
}


def describe_validator(validator, length_keyword):
    match validator:
        case validate.Range():
            return {"minimum": validator.min, "maximum": validator.max}
        case validate.Length(min=None):
            return {f"max{length_keyword}": validator.max}
        case validate.Length() if validator.min > 0:
            return {f"min{length_keyword}": validator.min}
        case validate.OneOf():
            return {"enum": validator.choices}
        case validate.Regexp():
            return {"pattern": "^" + validator.regex.pattern.replace(r"\Z", "$")}
    return {}


def describe_field(field):
    description = {"isRequired": field.required, "isNullable": field.allow_none}
    # JSON Schema has no keyword for the bounds of a date.
    if not isinstance(field, fields.Date | fields.DateTime):
        length_keyword = "Items" if isinstance(field, fields.List) else "Length"
        for validator in field.validators:
            description |= describe_validator(validator, length_keyword)
    return description


def describe_property(schema, is_required):
    is_nullable = "null" in schema.get("type", "") or {"type": "null"} in schema.get("oneOf", [])
    limits = {keyword: schema[keyword] for keyword in COMPARED_KEYWORDS & schema.keys()}
    return {"isRequired": is_required, "isNullable": is_nullable, **limits}


def test_document_is_valid_openapi():
    assert OpenAPI.model_validate(OPENAPI).openapi == "3.1.0"


def test_routes_equal_operations(app):
    routes = {
        (method, rule.rule.replace("<record_id>", "{id}"))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(OPERATIONS)


@pytest.mark.parametrize("component", SCHEMA_BY_COMPONENT)
def test_request_fields_and_limits_equal_the_contract(component):
    properties, required = flatten_object_schema(SCHEMAS[component])
    expected = {
        name: describe_property(schema, name in required) for name, schema in properties.items()
    }

    schema_fields = SCHEMA_BY_COMPONENT[component].fields.values()

    assert {field.data_key: describe_field(field) for field in schema_fields} == expected


@pytest.mark.parametrize("record_type", RECORD_TYPES, ids=get_component_prefix)
def test_data_columns_equal_the_contract(record_type):
    _, required = flatten_object_schema(SCHEMAS[f"{get_component_prefix(record_type)}Data"])

    assert {to_camel_case(name) for name in record_type.data_column_names} == required


@pytest.mark.parametrize("enum", [ErrorCode, FieldErrorCode])
def test_error_codes_equal_the_contract(enum):
    assert list(enum) == SCHEMAS[enum.__name__]["enum"]


def test_page_size_equals_the_contract():
    assert SCHEMAS["SyncPage"]["properties"]["changes"]["maxItems"] == PAGE_SIZE
