import json

import pytest

from milkslate.limits import MAX_BODY_BYTES
from support.bodies import build_entry
from tests.helpers.api_client import get_error, open_app
from tests.helpers.records import ENTRY

ORIGIN = "https://app.example.com"


class DefectiveMailer:
    def send_mail(self, mail):
        raise RuntimeError("internal detail")


def put_text(device, text):
    return device.put(ENTRY.path, data=text, content_type="application/json")


@pytest.mark.parametrize("path", ["/health", "/sync", "/unknown"])
@pytest.mark.parametrize(
    ("header", "expected"),
    [("Cache-Control", "no-store"), ("Strict-Transport-Security", "max-age=31536000")],
)
def test_response_has_security_header(client, path, header, expected):
    assert client.get(path).headers[header] == expected


@pytest.mark.parametrize("path", ["/unknown", "/sync/", "/auth//session"])
def test_unknown_path_is_a_json_404(client, path):
    assert get_error(client.delete(path)) == (404, "not_found")


def test_wrong_method_is_a_json_405_that_lists_the_allowed_ones(client):
    response = client.delete("/settings")

    assert get_error(response) == (405, "method_not_allowed")
    assert "PUT" in response.allow


def test_form_body_is_a_json_415(device):
    assert get_error(device.put(ENTRY.path, data={"a": "b"})) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    "text",
    ["", "{", b"\xff\xff\xff", "[" * 30_000 + "]" * 30_000, "9" * 5000],
    ids=["empty", "truncated", "not UTF-8", "deep nesting", "huge number"],
)
def test_unparsable_json_is_a_json_400(device, text):
    assert get_error(put_text(device, text)) == (400, "bad_request")


def test_body_of_64_kb_is_accepted(device):
    assert put_text(device, json.dumps(build_entry()).ljust(MAX_BODY_BYTES)).status_code == 200


def test_body_over_64_kb_is_a_json_413(device):
    response = put_text(device, json.dumps(build_entry()).ljust(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_unexpected_exception_is_a_json_500_without_detail(config, connection):
    with open_app(config, DefectiveMailer()) as app:
        response = app.test_client().post_code()

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


def test_configured_origin_may_read_retry_after(create_client):
    response = create_client(cors_origins=(ORIGIN,)).get("/sync", headers={"Origin": ORIGIN})

    assert response.access_control_allow_origin == ORIGIN
    assert "Retry-After" in response.access_control_expose_headers


def test_preflight_allows_the_authorization_header(create_client):
    headers = {
        "Origin": ORIGIN,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization",
    }

    response = create_client(cors_origins=(ORIGIN,)).options(ENTRY.path, headers=headers)

    assert "authorization" in response.access_control_allow_headers


@pytest.mark.parametrize("cors_origins", [(), (ORIGIN,)])
def test_other_origin_is_not_allowed(create_client, cors_origins):
    client = create_client(cors_origins=cors_origins)

    response = client.get("/health", headers={"Origin": f"{ORIGIN}.example.org"})

    assert response.access_control_allow_origin is None
