"""Seeded generated input. `ApiClient` checks that each response is the documented JSON."""

import json
from datetime import datetime, timedelta
from urllib.parse import quote

import pytest
from hypothesis import given
from hypothesis import strategies as st

from milkslate.responses import format_timestamp
from tests.helpers.api_client import EMAIL, PASSWORD, WRONG_CODE
from tests.helpers.records import ALL_RECORDS, DELETABLE_RECORDS, LATER, parametrize_records

EDGE_VALUES = [
    *(None, True, [], {}, [[]], [None], {"_schema": 1}),
    *(-1, 0, 2**31, 2**63, -(10**400), 1e308, float("nan"), float("inf")),
    *("", " ", "\0", "a\0b", "\ud800", "{input}", "%s", "x" * 1000),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999-23:59"),
]
SIGN_IN_BODIES = {
    "/auth/code": {"email": EMAIL},
    "/auth/verify": {"email": EMAIL, "code": WRONG_CODE},
    "/auth/password": {"email": EMAIL, "password": PASSWORD},
    "/auth/signup": {"email": EMAIL, "code": WRONG_CODE, "password": PASSWORD},
}

texts = st.text(st.characters(exclude_categories=[]) | st.sampled_from("\0\ud800\n:_-09@."))
timestamps = st.datetimes().map(lambda value: f"{value.isoformat()}Z")
scalars = st.one_of(
    st.sampled_from(EDGE_VALUES), st.integers(), st.floats(), texts, timestamps, st.dates().map(str)
)
json_values = st.recursive(
    scalars, lambda items: st.lists(items) | st.dictionaries(texts, items), max_leaves=5
)


def corrupt_body(body):
    """Return a strategy for any JSON value, or for `body` with one field replaced or added."""
    overrides = st.dictionaries(st.sampled_from(list(body)) | texts, json_values, max_size=1)
    return overrides.map(lambda override: body | override) | json_values


def encode_url_component(text):
    return quote(text, safe="", errors="surrogatepass")


def send_json(client, method, path, body):
    return client.open(path, method=method, data=json.dumps(body), content_type="application/json")


def assert_refused_or_editable(device, record, response):
    if response.status_code != 200:
        assert 400 <= response.status_code < 500
        return
    stored_at = datetime.fromisoformat(response.json["updatedAt"])
    edited_at = format_timestamp(stored_at + timedelta(milliseconds=1))
    edit_response = device.put(record.path, json=record.build_body(updatedAt=edited_at))
    assert edit_response.json["updatedAt"] == edited_at


def build_winning_body(record):
    """Return a valid body that is later than the previous one, so that it reaches the database."""
    return record.build_body(updatedAt=datetime.now().astimezone().isoformat())


@parametrize_records(ALL_RECORDS)
def test_edge_value_in_any_field_is_refused_or_stays_editable(device, record):
    for field_name in record.build_body():
        for value in EDGE_VALUES:
            body = build_winning_body(record) | {field_name: value}

            response = send_json(device, "PUT", record.path, body)

            assert_refused_or_editable(device, record, response)


@parametrize_records(ALL_RECORDS)
@given(data=st.data())
def test_generated_body_is_refused_or_stays_editable(device, record, data):
    body = data.draw(corrupt_body(build_winning_body(record)))

    response = send_json(device, "PUT", record.path, body)

    assert_refused_or_editable(device, record, response)


@given(record=st.sampled_from(DELETABLE_RECORDS), updated_at=texts | timestamps)
def test_generated_deletion_time_is_refused_or_stays_editable(device, record, updated_at):
    response = device.delete(f"{record.path}?updatedAt={encode_url_component(updated_at)}")

    assert_refused_or_editable(device, record, response)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
@given(record=st.sampled_from(DELETABLE_RECORDS), suffix=texts.filter(bool))
def test_generated_id_is_refused(device, method, record, suffix):
    path = f"{record.path}{encode_url_component(suffix)}?updatedAt={LATER}"

    response = send_json(device, method, path, record.build_body())

    assert response.status_code in (404, 422)


@given(since=texts | st.builds("{}:{}".format, st.integers(0, 2), st.integers()))
def test_generated_cursor_is_answered_or_refused(device, since):
    response = device.get(f"/sync?since={encode_url_component(since)}")

    assert response.status_code in (200, 422)


@pytest.mark.parametrize("path", SIGN_IN_BODIES)
@given(data=st.data())
def test_generated_sign_in_body_gives_no_token_and_no_server_error(client, clock, path, data):
    # Ends every rate limit window, so that each example reaches the route's own work.
    clock.shift(timedelta(days=1))

    response = send_json(client, "POST", path, data.draw(corrupt_body(SIGN_IN_BODIES[path])))

    assert response.status_code in (204, 401, 422)
