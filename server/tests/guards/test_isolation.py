"""No account can read or change another's records, even with equal ids."""

import pytest

from support.bodies import build_supplier
from tests.helpers.api_client import get_error
from tests.helpers.records import (
    ALL_RECORDS,
    DELETABLE_RECORDS,
    EARLIER,
    ENTRY,
    LATER,
    PAYMENT,
    RATE_CHANGE,
    SUPPLIER_PATH,
    parametrize_records,
    put_record,
)


@pytest.fixture(autouse=True)
def owner_changes(device):
    for record in ALL_RECORDS:
        put_record(device, record)
    return device.pull_changes()


@pytest.fixture
def other_supplier(other_account_device):
    """The other account's supplier, with the same id as the owner's."""
    return other_account_device.put(SUPPLIER_PATH, json=build_supplier(name="Other")).json


def test_pull_returns_only_own_records(other_account_device, other_supplier):
    # Each repeat uses a version, so the pulled range covers all of the owner's versions.
    for _ in ALL_RECORDS:
        other_account_device.put(SUPPLIER_PATH, json=build_supplier())

    assert other_account_device.pull_changes() == [other_supplier]


@parametrize_records(ALL_RECORDS)
def test_later_put_does_not_change_the_owners_record(
    device, owner_changes, other_account_device, other_supplier, record
):
    put_record(other_account_device, record, **record.edit, updatedAt=LATER)

    assert device.pull_changes() == owner_changes


@parametrize_records(ALL_RECORDS)
def test_earlier_put_does_not_return_the_owners_record(
    other_account_device, other_supplier, record
):
    response = put_record(other_account_device, record, updatedAt=EARLIER)

    assert response.json["updatedAt"] == EARLIER


@pytest.mark.parametrize("path", [SUPPLIER_PATH, *(record.path for record in DELETABLE_RECORDS)])
def test_deletion_does_not_affect_the_owners_records(
    device, owner_changes, other_account_device, path
):
    response = other_account_device.delete_record(path, LATER)

    assert response.status_code == 200
    assert device.pull_changes() == owner_changes


@parametrize_records([RATE_CHANGE, ENTRY, PAYMENT])
def test_record_cannot_reference_the_owners_supplier(other_account_device, record):
    assert get_error(put_record(other_account_device, record)) == (409, "unknown_supplier")
