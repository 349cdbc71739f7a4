"""Requests that overlap another, uncommitted transaction of the same account."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import NullPool, create_engine, text, update
from sqlalchemy.orm import Session

from milkslate.accounts.models import User
from milkslate.accounts.service import delete_account
from milkslate.auth.passwords import hash_password
from milkslate.sync import record_types
from milkslate.sync.changes import parse_write
from milkslate.sync.writes import apply_change
from support.bodies import build_entry, get_entry_id
from tests.helpers.api_client import get_error
from tests.helpers.polling import wait_until
from tests.helpers.records import ENTRY, LATER, PAYMENT, SUPPLIER_PATH, put_record

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def open_session(database_url):
    with Session(create_engine(database_url, poolclass=NullPool)) as session:
        yield session


@pytest.fixture
def send_overlapping_request(open_session, connection):
    """Return a function that commits `open_session` once the request waits for its lock."""

    def send_overlapping_request(send_request):
        with ThreadPoolExecutor() as executor:
            response = executor.submit(send_request)
            wait_until(lambda: response.done() or connection.scalar(COUNT_BLOCKED_CONNECTIONS))
            open_session.commit()
            return response.result()

    return send_overlapping_request


@pytest.fixture
def uncommitted_entry(device, open_session, config):
    body = build_entry(qtyMl=1500, updatedAt=LATER)
    change = parse_write(record_types.ENTRY, get_entry_id(body), body)
    return apply_change(open_session.connection(), config, UUID(device.user_id), change)


def test_pull_during_a_write_does_not_skip_it(device, open_session, uncommitted_entry):
    cursor = device.pull_page()["cursor"]

    open_session.commit()

    assert [change["id"] for change in device.pull_changes(cursor)] == [uncommitted_entry.id]


def test_overlapping_writes_get_distinct_versions(
    device, uncommitted_entry, send_overlapping_request
):
    send_overlapping_request(lambda: put_record(device, PAYMENT))

    assert [change["type"] for change in device.pull_changes()] == ["supplier", "entry", "payment"]


def test_older_write_loses_to_an_overlapping_one(
    device, uncommitted_entry, send_overlapping_request
):
    response = send_overlapping_request(lambda: put_record(device, ENTRY, qtyMl=1000))

    assert response.json["data"]["qtyMl"] == 1500


def test_supplier_deletion_sees_an_overlapping_entry(
    device, uncommitted_entry, send_overlapping_request
):
    response = send_overlapping_request(lambda: device.delete_record(SUPPLIER_PATH, LATER))

    assert get_error(response) == (409, "supplier_in_use")


def test_write_during_account_deletion_is_refused(
    device, open_session, config, send_overlapping_request
):
    delete_account(open_session, config, UUID(device.user_id))

    response = send_overlapping_request(lambda: put_record(device, ENTRY))

    assert get_error(response) == (401, "account_deleted")


def test_old_password_is_refused_during_a_reset(
    client, open_session, config, send_overlapping_request
):
    client.post_signup(client.request_code())
    open_session.execute(update(User).values(password_hash=hash_password(config, "new password")))

    response = send_overlapping_request(client.post_password)

    assert get_error(response) == (401, "invalid_credentials")
