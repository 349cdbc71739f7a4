"""The production entry point on four workers, configured for one trusted proxy."""

import json
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from http.client import HTTPConnection
from threading import Barrier

import pytest

from milkslate.limits import MAX_BODY_BYTES
from support.gunicorn_server import run_gunicorn
from support.http_client import LOOPBACK_HOST, HttpClient
from tests.helpers.api_client import EMAIL, PASSWORD, WRONG_CODE, extract_code
from tests.helpers.smtp_server import run_smtp_server

PARALLEL_REQUEST_COUNT = 40
IP_LIMIT = 45

pytestmark = pytest.mark.usefixtures("connection")


@pytest.fixture(scope="module")
def smtp_server(certificate):
    with run_smtp_server(certificate) as server:
        yield server


@pytest.fixture(scope="module")
def server(database_url, smtp_server, certificate):
    with run_gunicorn(
        database_url,
        SMTP_PORT=str(smtp_server.port),
        SSL_CERT_FILE=str(certificate.path),
        TRUSTED_PROXY_COUNT="1",
        RATE_LIMIT_SIGN_IN_REQUESTS_PER_IP=f"{IP_LIMIT}/900",
    ) as server:
        yield server


@pytest.fixture
def code(server, smtp_server, connection):
    post_json(server, "/auth/code", {"email": EMAIL})
    return extract_code(smtp_server.messages[-1].get_content())


def post_json(server, path, body, headers=None):
    with HttpClient(server.port) as client:
        return client.send_request("POST", path, body, headers)


def count_parallel_statuses(server, path, body):
    barrier = Barrier(PARALLEL_REQUEST_COUNT)

    def post_after_barrier(_):
        barrier.wait()
        return post_json(server, path, body).status

    with ThreadPoolExecutor(PARALLEL_REQUEST_COUNT) as executor:
        return Counter(executor.map(post_after_barrier, range(PARALLEL_REQUEST_COUNT)))


def is_rate_limited(server, forwarded_for):
    return post_json(server, "/auth/code", {}, {"X-Forwarded-For": forwarded_for}).status == 429


def test_parallel_code_requests_send_one_mail(server):
    assert count_parallel_statuses(server, "/auth/code", {"email": EMAIL}) == {204: 1, 429: 39}


def test_parallel_wrong_codes_get_five_attempts(server, code):
    body = {"email": EMAIL, "code": WRONG_CODE}

    assert count_parallel_statuses(server, "/auth/verify", body) == {401: 5, 429: 35}


def test_parallel_right_codes_sign_in_once(server, code):
    body = {"email": EMAIL, "code": code}

    assert count_parallel_statuses(server, "/auth/verify", body) == {200: 1, 401: 4, 429: 35}


def test_parallel_wrong_passwords_get_ten_attempts(server):
    body = {"email": EMAIL, "password": PASSWORD}

    assert count_parallel_statuses(server, "/auth/password", body) == {401: 10, 429: 30}


def test_address_appended_by_the_proxy_has_its_own_quota(server):
    for _ in range(IP_LIMIT):
        is_rate_limited(server, "192.0.2.1")

    assert is_rate_limited(server, "192.0.2.1")
    assert not is_rate_limited(server, "192.0.2.2")


def test_address_supplied_by_the_client_is_ignored(server):
    for index in range(IP_LIMIT):
        is_rate_limited(server, f"198.51.100.{index}, 192.0.2.1")

    assert is_rate_limited(server, "198.51.100.255, 192.0.2.1")


def test_forwarded_address_is_ignored_without_a_trusted_proxy(database_url):
    with run_gunicorn(database_url, RATE_LIMIT_SIGN_IN_REQUESTS_PER_IP="1/900") as server:
        is_rate_limited(server, "192.0.2.1")

        assert is_rate_limited(server, "192.0.2.2")


def test_chunked_body_over_64_kb_is_refused(server):
    chunks = iter([json.dumps({"email": EMAIL}).encode(), b" " * MAX_BODY_BYTES])

    with closing(HTTPConnection(LOOPBACK_HOST, server.port)) as http_connection:
        http_connection.request("POST", "/auth/code", chunks, {"Content-Type": "application/json"})

        assert json.load(http_connection.getresponse())["code"] == "payload_too_large"


def test_log_of_an_account_lifetime_holds_no_secret(server, code):
    body = {"email": EMAIL, "code": code, "password": PASSWORD}
    auth_session = post_json(server, "/auth/signup", body).json
    post_json(server, "/auth/password", {"email": EMAIL, "password": f"{PASSWORD}!"})
    with HttpClient(server.port, auth_session["token"]) as client:
        client.send_request("DELETE", "/account")
        client.send_request("GET", "/sync")

    log = server.log_path.read_text()

    assert f"Deleted account user_id={auth_session['user']['id']}" in log
    assert [secret for secret in (*body.values(), auth_session["token"]) if secret in log] == []
