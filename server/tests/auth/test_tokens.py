from datetime import timedelta

import jwt
import pytest

from support.bodies import SUPPLIER_ID
from support.configs import TEST_SECRET_KEY
from tests.helpers.api_client import get_error
from tests.helpers.contract import OPERATIONS

PROTECTED_OPERATIONS = [key for key, operation in OPERATIONS.items() if "security" not in operation]


def list_operations_not_refused(client):
    return [
        (method, path)
        for method, path in PROTECTED_OPERATIONS
        if not is_unauthorized(client.open(path.format(id=SUPPLIER_ID), method=method))
    ]


def is_unauthorized(response):
    return response.status_code == 401 and response.json["code"] == "unauthorized"


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_only_status_and_sign_in_routes_are_public():
    public_paths = {path for _, path in OPERATIONS.keys() - PROTECTED_OPERATIONS}

    sign_in_paths = {"/auth/code", "/auth/verify", "/auth/password", "/auth/signup"}
    assert public_paths == {"/health", "/config", *sign_in_paths}


def test_every_route_refuses_a_missing_token(client):
    assert list_operations_not_refused(client) == []


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer a=b", "Basic YTpi", "\xff"])
def test_every_route_refuses_a_malformed_header(client, header):
    client.environ_base["HTTP_AUTHORIZATION"] = header

    assert list_operations_not_refused(client) == []


def test_every_route_refuses_an_expired_token(clock, device):
    clock.shift(timedelta(days=365))

    assert list_operations_not_refused(device) == []


def test_every_route_refuses_a_revoked_token(device):
    device.delete("/auth/session")

    assert list_operations_not_refused(device) == []


@pytest.mark.parametrize(
    ("key", "algorithm"),
    [(TEST_SECRET_KEY[::-1], "HS256"), (TEST_SECRET_KEY, "HS512"), (None, "none")],
    ids=["other key", "other algorithm", "unsigned"],
)
def test_every_route_refuses_a_wrongly_signed_token(device, key, algorithm):
    device.set_token(jwt.encode(read_claims(device.token), key, algorithm))

    assert list_operations_not_refused(device) == []


def test_token_is_valid_until_it_expires(clock, device):
    clock.shift(timedelta(days=365, seconds=-1))

    assert device.get("/sync").status_code == 200


def test_auth_session_is_valid_only_for_its_own_user(device, other_account_device):
    claims = read_claims(device.token) | {"sub": other_account_device.user_id}

    device.set_token(jwt.encode(claims, TEST_SECRET_KEY, "HS256"))

    assert get_error(device.get("/sync")) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(clock, device, client):
    clock.shift(timedelta(minutes=1))
    client.sign_in()

    device.delete("/auth/session")

    assert client.get("/sync").status_code == 200
