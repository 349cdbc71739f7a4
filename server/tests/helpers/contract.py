"""Reads openapi.yaml and validates responses against it."""

import re
from functools import cache, reduce

import yaml
from jsonschema import Draft202012Validator, FormatChecker

from support.paths import SERVER_DIRECTORY

OPENAPI = yaml.safe_load((SERVER_DIRECTORY / "openapi.yaml").read_text(encoding="utf-8"))
SCHEMAS = OPENAPI["components"]["schemas"]
OPERATIONS = {
    (method.upper(), path): operation
    for path, path_item in OPENAPI["paths"].items()
    for method, operation in path_item.items()
    if method != "parameters"
}

format_checker = FormatChecker(["date", "email"])


@format_checker.checks("date-time")
def is_utc_with_milliseconds(value):
    return re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z", value)


def resolve_reference(node):
    while "$ref" in node:
        node = reduce(dict.get, node["$ref"].split("/")[1:], OPENAPI)
    return node


def flatten_object_schema(schema):
    """Return the properties and the required names of `schema`, merging any `allOf`."""
    schema = resolve_reference(schema)
    properties, required = {}, set()
    for part in map(resolve_reference, schema.get("allOf", [schema])):
        properties |= {name: resolve_reference(value) for name, value in part["properties"].items()}
        required |= set(part.get("required", []))
    return properties, required


def validate_response(method, path, response):
    documented = resolve_reference(_find_documented_response(method, path, response.status_code))
    for header_name in documented.get("headers", {}):
        assert header_name in response.headers
    if "content" not in documented:
        assert response.data == b""
        return
    assert response.mimetype == "application/json"
    reference = documented["content"]["application/json"]["schema"]["$ref"]
    _build_validator(reference).validate(response.json)


def _find_documented_response(method, path, status):
    path_template = path.rpartition("/")[0] + "/{id}"
    operation = OPERATIONS.get((method, path)) or OPERATIONS.get((method, path_template))
    if operation and str(status) in operation["responses"]:
        return operation["responses"][str(status)]

    default_response = OPENAPI["components"]["responses"]["Error"]
    assert str(status) in default_response["description"], f"{method} {path} lacks {status}"
    return default_response


@cache
def _build_validator(reference):
    schema = {"$ref": reference, "components": OPENAPI["components"]}
    return Draft202012Validator(schema, format_checker=format_checker)
