import gzip
import json
from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest
from sqlalchemy import NullPool, create_engine

from milkslate.sync import record_types
from milkslate.sync.changes import parse_deletion, parse_write
from milkslate.sync.writes import apply_change
from support.bodies import SUPPLIER_ID, TIMESTAMP, build_payment
from tests.helpers.records import ENTRY, LATER, PAYMENT, RATE_CHANGE, SETTINGS, put_record


@pytest.fixture
def store_changes(device, config):
    """Return a function that applies many changes to the account in one transaction."""

    def store_changes(changes):
        with create_engine(config.database_url, poolclass=NullPool).begin() as connection:
            for change in changes:
                apply_change(connection, config, UUID(device.user_id), change)

    return store_changes


def build_payment_changes(count):
    """Alternate records and tombstones, so that a page spans two tables."""
    return [
        parse_write(record_types.PAYMENT, str(uuid4()), build_payment())
        if index % 2
        else parse_deletion(record_types.PAYMENT, str(uuid4()), {"updatedAt": TIMESTAMP})
        for index in range(count)
    ]


def test_changes_are_in_storage_order_across_types(device):
    for record in (PAYMENT, ENTRY, SETTINGS):
        put_record(device, record)
    device.delete_record(RATE_CHANGE.path, LATER)
    put_record(device, PAYMENT, updatedAt=LATER)

    types = [change["type"] for change in device.pull_changes()]

    assert types == ["supplier", "entry", "settings", "rateChange", "payment"]


def test_current_cursor_gives_an_empty_page(device, clock):
    first_page = device.pull_page()

    assert device.pull_page(first_page["cursor"]) == first_page | {"changes": []}


def test_write_with_an_old_updated_at_is_still_pulled(device):
    cursor = device.pull_page()["cursor"]

    change = put_record(device, ENTRY, updatedAt="2001-01-01T00:00:00.000Z").json

    assert device.pull_changes(cursor) == [change]


def test_page_reports_the_server_time(device, clock):
    assert datetime.fromisoformat(device.pull_page()["serverTime"]) == datetime.now(UTC)


def test_pages_hold_each_change_once_and_in_order(device, store_changes):
    changes = build_payment_changes(1000)
    store_changes(changes)

    first_page = device.pull_page()
    last_page = device.pull_page(first_page["cursor"])

    ids = [change["id"] for change in first_page["changes"] + last_page["changes"]]
    assert ids == [SUPPLIER_ID, *(change.id for change in changes)]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


def test_unused_versions_do_not_shorten_a_page(device, store_changes):
    changes = build_payment_changes(999)
    repeated_changes = changes[:10]
    store_changes(repeated_changes + changes)

    page = device.pull_page()

    assert (len(page["changes"]), page["hasMore"]) == (1000, False)


def test_first_pull_does_not_require_a_full_sync(device):
    assert device.pull_page()["requiresFullSync"] is False


@pytest.mark.parametrize("since", ["0:1", "1:2"], ids=["other epoch", "ahead of the account"])
def test_cursor_from_before_a_restore_restarts_from_the_beginning(device, clock, since):
    assert device.pull_page(since) == device.pull_page() | {"requiresFullSync": True}


@pytest.mark.parametrize("since", ["1", "1:-1", "1:1:1", "1:१", "1:" + "9" * 19, TIMESTAMP])
def test_malformed_cursor_is_refused(device, since):
    response = device.get("/sync", query_string={"since": since})

    assert response.json["fields"] == {"since": "invalid"}


def test_page_is_gzipped_on_request(device, clock):
    response = device.get("/sync", headers={"Accept-Encoding": "gzip, br"})

    assert json.loads(gzip.decompress(response.data)) == device.pull_page()
