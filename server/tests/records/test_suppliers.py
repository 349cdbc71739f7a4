"""References from other records to a supplier."""

from support.bodies import build_supplier
from tests.helpers.api_client import get_error
from tests.helpers.records import (
    EARLIER,
    ENTRY,
    LATER,
    LATEST,
    PAYMENT,
    RATE_CHANGE,
    SECOND_SUPPLIER_ID,
    SUPPLIER,
    SUPPLIER_PATH,
    parametrize_records,
    put_record,
)


@parametrize_records([RATE_CHANGE, ENTRY, PAYMENT])
def test_record_of_a_deleted_supplier_is_a_conflict(device, record):
    device.delete_record(SUPPLIER_PATH, LATER)

    assert get_error(put_record(device, record)) == (409, "unknown_supplier")


def test_retry_succeeds_after_the_supplier_arrives(device):
    first_response = put_record(device, PAYMENT, supplierId=SECOND_SUPPLIER_ID)
    put_record(device, SUPPLIER)

    second_response = put_record(device, PAYMENT, supplierId=SECOND_SUPPLIER_ID)

    assert (first_response.status_code, second_response.status_code) == (409, 200)


def test_archived_supplier_accepts_a_payment(device):
    device.put(SUPPLIER_PATH, json=build_supplier(active=False, updatedAt=LATER))

    assert put_record(device, PAYMENT).status_code == 200


@parametrize_records([ENTRY, PAYMENT])
def test_supplier_in_use_cannot_be_deleted(device, record):
    put_record(device, record)

    assert get_error(device.delete_record(SUPPLIER_PATH, LATER)) == (409, "supplier_in_use")


def test_losing_deletion_of_a_supplier_in_use_returns_the_supplier(device):
    [supplier] = device.pull_changes()
    put_record(device, ENTRY)

    assert device.delete_record(SUPPLIER_PATH, EARLIER).json == supplier


def test_supplier_can_be_deleted_after_its_entries(device):
    put_record(device, ENTRY)
    device.delete_record(ENTRY.path, LATER)

    assert device.delete_record(SUPPLIER_PATH, LATER).json["data"] is None


def test_deleting_a_supplier_leaves_a_later_tombstone_for_its_rate_change(device):
    rate_change = put_record(device, RATE_CHANGE, updatedAt=LATER).json

    device.delete_record(SUPPLIER_PATH, LATER)

    assert rate_change | {"updatedAt": LATEST, "data": None} in device.pull_changes()
