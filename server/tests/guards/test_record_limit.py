import pytest

from tests.helpers.api_client import get_error
from tests.helpers.records import ENTRY, LATER, PAYMENT, SETTINGS, SUPPLIER, put_record


@pytest.fixture
def limited_device(device, create_client):
    """A device whose account has a supplier and an entry, and room for one more record."""
    limited_device = create_client(max_records_per_account=3)
    limited_device.set_token(device.token)
    put_record(limited_device, ENTRY)
    return limited_device


def test_new_record_past_the_limit_is_refused(limited_device):
    put_record(limited_device, SETTINGS)

    assert get_error(put_record(limited_device, PAYMENT)) == (422, "record_limit_reached")


def test_tombstone_counts_toward_the_limit(limited_device):
    limited_device.delete_record(SUPPLIER.path, LATER)

    response = limited_device.delete_record(PAYMENT.path, LATER)

    assert get_error(response) == (422, "record_limit_reached")


def test_record_can_be_edited_at_the_limit(limited_device):
    put_record(limited_device, SETTINGS)

    assert put_record(limited_device, ENTRY, updatedAt=LATER).json["updatedAt"] == LATER


def test_edit_does_not_count_toward_the_limit(limited_device):
    put_record(limited_device, ENTRY, updatedAt=LATER)

    assert put_record(limited_device, PAYMENT).status_code == 200


def test_other_account_does_not_count_toward_the_limit(limited_device, other_account_device):
    put_record(other_account_device, SETTINGS)
    # Rows are counted only once the account's version is past the limit.
    put_record(limited_device, ENTRY, updatedAt=LATER)

    assert put_record(limited_device, PAYMENT).status_code == 200
