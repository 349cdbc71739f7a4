from datetime import timedelta

import pytest
from sqlalchemy import select

from milkslate.accounts.models import User
from milkslate.auth.models import SignInCode
from tests.helpers.api_client import EMAIL, WRONG_CODE, get_error


def test_mailed_code_yields_a_working_token(client):
    response = client.post_verify(client.request_code())

    client.set_token(response.json["token"])
    assert client.pull_changes() == []


def test_no_account_exists_before_verification(client, connection):
    client.request_code()
    client.post_signup(WRONG_CODE)

    assert connection.scalar(select(User.id)) is None


def test_address_is_trimmed_and_lowercased(device, client, clock):
    clock.shift(timedelta(minutes=2))

    response = client.post_verify(client.request_code(" Home@Example.com "), "HOME@example.com ")

    assert response.json["user"] == {"id": device.user_id, "email": "home@example.com"}


def test_international_domain_is_mailed_in_ascii(client):
    client.request_code("home@bücher.example.com")

    assert client.get_last_mail().recipient == "home@xn--bcher-kva.example.com"


@pytest.mark.parametrize(
    "email",
    [
        "",
        "home",
        "home@example",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?other?=@example.com",
    ],
)
def test_malformed_address_is_refused(client, email):
    assert client.post_code(email).json["fields"] == {"email": "invalid"}


def test_pasted_code_with_a_space_is_accepted(client):
    code = client.request_code()

    assert client.post_verify(f"{code[:3]} {code[3:]}").status_code == 200


def test_wrong_code_is_refused(client):
    client.request_code()

    assert get_error(client.post_verify(WRONG_CODE)) == (401, "invalid_code")


def test_code_of_another_address_is_refused(client):
    code = client.request_code("neighbour@example.com")

    assert get_error(client.post_verify(code, EMAIL)) == (401, "invalid_code")


def test_code_is_single_use(client):
    code = client.request_code()
    client.post_verify(code)

    assert get_error(client.post_verify(code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(client, clock, age_seconds, expected_status):
    code = client.request_code()

    clock.shift(age_seconds)

    assert client.post_verify(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, clock):
    previous_code = client.request_code()
    clock.shift(timedelta(minutes=1))

    client.request_code()

    assert get_error(client.post_verify(previous_code)) == (401, "invalid_code")


def test_code_is_not_stored_as_plain_text(client, connection):
    code = client.request_code()

    assert code not in connection.scalar(select(SignInCode.code_hash))


def test_code_hash_depends_on_the_secret_key(client, create_client, config):
    code = client.request_code()

    response = create_client(secret_key=config.secret_key[::-1]).post_verify(code)

    assert get_error(response) == (401, "invalid_code")


def test_wrong_code_response_does_not_reveal_an_account(device, client):
    known = client.post_verify(WRONG_CODE, EMAIL)
    unknown = client.post_verify(WRONG_CODE, "nobody@example.com")

    assert (known.status, known.json) == (unknown.status, unknown.json)
