from datetime import timedelta

import pytest
from sqlalchemy import select

from milkslate.accounts.models import User
from milkslate.config import Config
from tests.helpers.api_client import PASSWORD, WRONG_CODE, get_error


@pytest.fixture
def reset_code(device, client, clock):
    """A new code for the account of `device`."""
    clock.shift(timedelta(minutes=2))
    return client.request_code()


def test_password_signs_in_to_the_account_created_by_sign_up(client):
    user = client.post_signup(client.request_code()).json["user"]

    assert client.post_password().json["user"] == user


def test_wrong_password_is_refused(client):
    client.post_signup(client.request_code())

    assert get_error(client.post_password("wrong password")) == (401, "invalid_credentials")


def test_account_without_a_password_refuses_an_empty_one(device, client):
    assert get_error(client.post_password("")) == (401, "invalid_credentials")


def test_wrong_password_response_does_not_reveal_an_account(client):
    client.post_signup(client.request_code())

    known = client.post_password("wrong password")
    unknown = client.post_password("wrong password", "nobody@example.com")

    assert (known.status, known.json) == (unknown.status, unknown.json)


@pytest.mark.parametrize(
    ("length", "expected_fields"),
    [(7, {"password": "too_short"}), (8, None), (128, None), (129, {"password": "too_long"})],
)
def test_password_has_8_to_128_characters(client, length, expected_fields):
    response = client.post_signup(client.request_code(), "x" * length)

    assert response.json.get("fields") == expected_fields


def test_invalid_password_does_not_consume_the_code(client):
    code = client.request_code()
    client.post_signup(code, "short")

    assert client.post_signup(code).status_code == 200


def test_password_matches_across_unicode_forms(client):
    client.post_signup(client.request_code(), "caf\u00e9 au lait")

    assert client.post_password("cafe\u0301 au lait").status_code == 200


def test_production_stores_a_scrypt_hash(create_client, connection):
    client = create_client(password_hash_method=Config.password_hash_method)

    client.post_signup(client.request_code())

    assert connection.scalar(select(User.password_hash)).startswith("scrypt:")


def test_reset_keeps_the_account(device, client, reset_code):
    assert client.post_signup(reset_code).json["user"]["id"] == device.user_id


def test_reset_revokes_other_tokens(device, client, reset_code):
    client.post_signup(reset_code)

    assert get_error(device.get("/sync")) == (401, "unauthorized")


def test_reset_returns_a_working_token(client, reset_code):
    client.set_token(client.post_signup(reset_code).json["token"])

    assert client.get("/sync").status_code == 200


def test_reset_invalidates_the_previous_password(client, clock):
    client.post_signup(client.request_code(), PASSWORD)
    clock.shift(timedelta(minutes=1))

    client.post_signup(client.request_code(), "a new password")

    assert client.post_password(PASSWORD).status_code == 401


def test_reset_with_a_wrong_code_sets_no_password(client, reset_code):
    client.post_signup(WRONG_CODE)

    assert client.post_password().status_code == 401
