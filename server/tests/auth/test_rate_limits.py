from datetime import timedelta

import pytest
from sqlalchemy import select

from milkslate.config import DEFAULT_RATE_LIMITS, RateLimit, RateLimitName
from milkslate.rate_limits import RateLimitCounter
from tests.helpers.api_client import EMAIL, WRONG_CODE, get_error

pytestmark = pytest.mark.usefixtures("clock")


def get_retry_after(response):
    assert get_error(response) == (429, "rate_limited")
    return timedelta(seconds=int(response.headers["Retry-After"]))


def submit_wrong_codes(client, count):
    for _ in range(count):
        assert client.post_verify(WRONG_CODE).status_code == 401


def submit_wrong_passwords(client, count):
    for _ in range(count):
        assert client.post_password("wrong password").status_code == 401


def test_second_mail_within_a_minute_is_refused(client, clock):
    client.request_code()
    clock.shift(timedelta(seconds=20))

    assert get_retry_after(client.post_code()) == timedelta(seconds=40)


def test_sixth_mail_within_an_hour_is_refused(client, clock):
    for _ in range(5):
        client.request_code()
        clock.shift(timedelta(minutes=1))

    assert get_retry_after(client.post_code()) == timedelta(minutes=55)


def test_refused_mail_requests_do_not_consume_the_hourly_quota(client, clock):
    for _ in range(10):
        client.post_code()
    clock.shift(timedelta(minutes=1))

    assert client.post_code().status_code == 204


def test_mail_limit_is_per_address(client):
    client.request_code()

    assert client.post_code("neighbour@example.com").status_code == 204


def test_fifth_attempt_at_a_code_is_allowed(client):
    code = client.request_code()
    submit_wrong_codes(client, 4)

    assert client.post_verify(code).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_right_code(client):
    code = client.request_code()
    submit_wrong_codes(client, 5)

    assert get_retry_after(client.post_verify(code)) == timedelta(minutes=10)


def test_sign_up_shares_the_attempts_of_a_code(client):
    code = client.request_code()
    submit_wrong_codes(client, 5)

    assert client.post_signup(code).status_code == 429


def test_new_code_has_new_attempts(client, clock):
    client.request_code()
    submit_wrong_codes(client, 5)
    clock.shift(timedelta(minutes=1))

    assert client.post_verify(client.request_code()).status_code == 200


def test_ten_wrong_codes_block_the_address_for_a_day(client, clock):
    for _ in range(2):
        client.request_code()
        submit_wrong_codes(client, 5)
        clock.shift(timedelta(hours=1))

    assert get_retry_after(client.post_verify(client.request_code())) == timedelta(hours=22)


def test_right_codes_do_not_count_as_wrong(client, clock):
    for _ in range(10):
        client.sign_in()
        clock.shift(timedelta(hours=1))

    assert client.post_verify(client.request_code()).status_code == 200


def test_ten_wrong_passwords_block_even_the_right_one(client):
    client.post_signup(client.request_code())
    submit_wrong_passwords(client, 10)

    assert get_retry_after(client.post_password()) == timedelta(minutes=15)


def test_password_limit_applies_to_an_address_without_an_account(client):
    submit_wrong_passwords(client, 10)

    assert get_retry_after(client.post_password()) == timedelta(minutes=15)


def test_password_is_accepted_when_the_window_ends(client, clock):
    client.post_signup(client.request_code())
    submit_wrong_passwords(client, 10)

    clock.shift(timedelta(minutes=15))

    assert client.post_password().status_code == 200


def test_right_passwords_do_not_count_as_wrong(client):
    client.post_signup(client.request_code())

    statuses = {client.post_password().status_code for _ in range(11)}

    assert statuses == {200}


def test_password_reset_clears_the_password_limit(client):
    submit_wrong_passwords(client, 10)

    client.post_signup(client.request_code())

    assert client.post_password().status_code == 200


def test_ip_limit_counts_all_sign_in_requests_including_invalid_ones(create_client):
    ip_limit = {RateLimitName.SIGN_IN_REQUESTS_PER_IP: RateLimit(4, timedelta(minutes=5))}
    client = create_client(rate_limits=DEFAULT_RATE_LIMITS | ip_limit)
    for path in ("/auth/code", "/auth/verify", "/auth/password", "/auth/signup"):
        client.post(path, json={})

    assert get_retry_after(client.post_code()) == timedelta(minutes=5)


@pytest.mark.parametrize("subject", [EMAIL, "127.0.0.1"])
def test_counters_do_not_store_their_subject(client, connection, subject):
    client.request_code()

    assert subject not in str(connection.execute(select(RateLimitCounter)).all())
