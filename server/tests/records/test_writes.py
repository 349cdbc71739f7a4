"""Last write wins, for every record type."""

import pytest

from support.bodies import TIMESTAMP
from tests.helpers.records import (
    ALL_RECORDS,
    DELETABLE_RECORDS,
    EARLIER,
    ENTRY,
    LATER,
    LATEST,
    SECOND_SUPPLIER_ID,
    SUPPLIER,
    parametrize_records,
    put_record,
)


@pytest.fixture
def cursor(device):
    """The position after the supplier that `device` starts with."""
    return device.pull_page()["cursor"]


@parametrize_records(ALL_RECORDS)
def test_put_returns_the_written_fields(device, record):
    change = put_record(device, record).json

    returned_fields = change["data"] | {"updatedAt": change["updatedAt"]}
    assert returned_fields.items() >= record.build_body().items()


@parametrize_records(ALL_RECORDS)
def test_pull_returns_the_same_change_as_put(device, cursor, record):
    change = put_record(device, record).json

    assert device.pull_changes(cursor) == [change]


@parametrize_records(ALL_RECORDS)
def test_returned_data_is_a_valid_body(device, record):
    data = put_record(device, record).json["data"]

    response = device.put(record.path, json=data | {"updatedAt": LATER})

    assert (response.json["updatedAt"], response.json["data"]) == (LATER, data)


@parametrize_records(ALL_RECORDS)
def test_later_write_replaces_the_record(device, cursor, record):
    put_record(device, record)

    put_record(device, record, **record.edit, updatedAt=LATER)

    [change] = device.pull_changes(cursor)
    assert change["data"].items() >= record.edit.items()


@parametrize_records(ALL_RECORDS)
@pytest.mark.parametrize("updated_at", [EARLIER, TIMESTAMP])
def test_write_that_is_not_later_returns_the_stored_change(device, record, updated_at):
    stored = put_record(device, record).json

    response = put_record(device, record, **record.edit, updatedAt=updated_at)

    assert response.json == stored


def test_losing_write_produces_no_change(device):
    put_record(device, ENTRY)
    cursor = device.pull_page()["cursor"]

    put_record(device, ENTRY, **ENTRY.edit, updatedAt=EARLIER)

    assert device.pull_changes(cursor) == []


def test_updated_at_is_returned_in_utc(device):
    response = put_record(device, ENTRY, updatedAt="2024-03-01T13:30:00+05:30")

    assert response.json["updatedAt"] == "2024-03-01T08:00:00.000Z"


def test_updated_at_is_compared_in_milliseconds(device):
    stored = put_record(device, ENTRY, updatedAt="2024-03-01T08:00:00.000100Z").json

    response = put_record(device, ENTRY, **ENTRY.edit, updatedAt="2024-03-01T08:00:00.000900Z")

    assert response.json == stored


def test_timestamps_do_not_depend_on_the_database_time_zone(device, create_client):
    connect_args = {"options": "-c timezone=Asia/Kolkata"}
    kolkata_client = create_client(engine_options={"connect_args": connect_args})
    kolkata_client.set_token(device.token)

    assert kolkata_client.pull_changes() == device.pull_changes()


@parametrize_records(DELETABLE_RECORDS)
def test_deletion_replaces_the_record_with_a_tombstone(device, cursor, record):
    stored = put_record(device, record).json

    device.delete_record(record.path, LATER)

    assert device.pull_changes(cursor) == [stored | {"updatedAt": LATER, "data": None}]


@parametrize_records(DELETABLE_RECORDS)
def test_deletion_that_is_not_later_returns_the_record(device, record):
    stored = put_record(device, record).json

    assert device.delete_record(record.path, TIMESTAMP).json == stored


@parametrize_records(DELETABLE_RECORDS)
def test_older_put_loses_to_the_deletion_of_an_unknown_id(device, record):
    tombstone = device.delete_record(record.path, LATER).json

    assert put_record(device, record).json == tombstone


@parametrize_records(DELETABLE_RECORDS)
def test_later_put_replaces_a_tombstone(device, cursor, record):
    device.delete_record(record.path, TIMESTAMP)

    put_record(device, record, updatedAt=LATER)

    [change] = device.pull_changes(cursor)
    assert change["data"] is not None


def test_later_deletion_advances_a_tombstone(device):
    device.delete_record(ENTRY.path, TIMESTAMP)
    device.delete_record(ENTRY.path, LATEST)

    assert put_record(device, ENTRY, updatedAt=LATER).json["data"] is None


def test_tombstone_applies_only_to_its_record_type(device):
    device.delete_record(f"/payments/{SECOND_SUPPLIER_ID}", LATER)

    assert put_record(device, SUPPLIER).json["data"] is not None
