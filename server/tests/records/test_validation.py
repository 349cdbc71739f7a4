from datetime import UTC, datetime, timedelta

import pytest

from milkslate.responses import format_timestamp
from support.bodies import SUPPLIER_ID, build_entry, build_reminder
from tests.helpers.records import (
    DELETABLE_RECORDS,
    ENTRY,
    LATER,
    PAYMENT,
    RATE_CHANGE,
    SECOND_SUPPLIER_ID,
    SETTINGS,
    SUPPLIER,
    parametrize_records,
    put_record,
)

# The limits that JSON Schema can express are compared with openapi.yaml in test_contract.py.
REFUSED_CASES = [
    (SUPPLIER, {"name": "   "}, {"name": "too_short"}),
    (SUPPLIER, {"name": "द" * 41}, {"name": "too_long"}),
    (SUPPLIER, {"defaultQtyMl": 1025}, {"defaultQtyMl": "not_multiple_of_50"}),
    (SUPPLIER, {"defaultEveningQtyMl": 75}, {"defaultEveningQtyMl": "not_multiple_of_50"}),
    (SUPPLIER, {"deliveryWeekdays": [1, 1]}, {"deliveryWeekdays": "invalid"}),
    (SUPPLIER, {"deliveryWeekdays": [0]}, {"deliveryWeekdays": "out_of_range"}),
    (SUPPLIER, {"deliveryWeekdays": [1, 8]}, {"deliveryWeekdays": "out_of_range"}),
    (SUPPLIER, {"scheduleStartDate": "1999-12-31"}, {"scheduleStartDate": "out_of_range"}),
    (SUPPLIER, {"scheduleStartDate": "2101-01-01"}, {"scheduleStartDate": "out_of_range"}),
    (SUPPLIER, {"active": 1}, {"active": "invalid"}),
    (SUPPLIER, {"userId": SUPPLIER_ID}, {"userId": "unknown_field"}),
    (RATE_CHANGE, {"effectiveFrom": "2024-03-17"}, {"id": "id_mismatch"}),
    (ENTRY, {"qtyMl": 30}, {"qtyMl": "not_multiple_of_50"}),
    (ENTRY, {"qtyMl": 20_050}, {"qtyMl": "out_of_range"}),
    (ENTRY, {"qtyMl": "1000"}, {"qtyMl": "invalid"}),
    (ENTRY, {"qtyMl": 0, "status": "delivered"}, {"qtyMl": "out_of_range"}),
    (ENTRY, {"qtyMl": 500, "status": "no_delivery"}, {"qtyMl": "out_of_range"}),
    (ENTRY, {"rateMinor": 0, "isRateOverridden": False}, {"rateMinor": "out_of_range"}),
    (ENTRY, {"note": "a\0b"}, {"note": "invalid"}),
    (ENTRY, {"note": "\ud83e"}, {"note": "invalid"}),
    (ENTRY, {"note": None}, {"note": "invalid"}),
    (ENTRY, {"session": "evening"}, {"id": "id_mismatch"}),
    (ENTRY, {"date": "2024-03-02"}, {"id": "id_mismatch"}),
    (ENTRY, {"supplierId": SECOND_SUPPLIER_ID}, {"id": "id_mismatch"}),
    (ENTRY, {"updatedAt": "2024-03-01T08:00:00"}, {"updatedAt": "invalid"}),
    (ENTRY, {"updatedAt": "0001-01-01T00:00:00+14:00"}, {"updatedAt": "out_of_range"}),
    (ENTRY, {"updatedAt": "9999-12-31T23:59:59-12:00"}, {"updatedAt": "out_of_range"}),
    (ENTRY, {"updatedAt": "2100-01-01T00:00:00.000Z"}, {"updatedAt": "future_date"}),
    (ENTRY, {"date": "2100-01-01"}, {"date": "future_date"}),
    (PAYMENT, {"date": "2023-02-29"}, {"date": "invalid"}),
    (PAYMENT, {"amountMinor": 500.5}, {"amountMinor": "invalid"}),
    (
        PAYMENT,
        {"amountMinor": 0, "method": "cheque"},
        {"amountMinor": "out_of_range", "method": "invalid"},
    ),
    (
        PAYMENT,
        {"periodFrom": "2024-03-02", "periodTo": "2024-03-01"},
        {"periodFrom": "period_reversed"},
    ),
    (SETTINGS, {"currency": "INR\n"}, {"currency": "invalid"}),
    (SETTINGS, {"reminder": []}, {"reminder": "invalid"}),
    (
        SETTINGS,
        {"reminder": build_reminder(morningTime="24:00")},
        {"reminder.morningTime": "invalid"},
    ),
]

ACCEPTED_CASES = [
    (SUPPLIER, {"name": "दूध " * 9 + "दूधी"}),
    (SUPPLIER, {"name": "🥛" * 40}),
    (SUPPLIER, {"initialBalanceMinor": -1_000_000_000}),
    (SUPPLIER, {"sessions": "both", "defaultEveningQtyMl": 500}),
    (ENTRY, {"qtyMl": 0, "status": "no_delivery"}),
    (ENTRY, {"rateMinor": 0, "isRateOverridden": True}),
    (ENTRY, {"note": "🥛" * 200}),
    (PAYMENT, {"periodFrom": "2024-03-01", "periodTo": "2024-03-01"}),
    (PAYMENT, {"periodFrom": "2000-01-01", "periodTo": "2100-12-31"}),
]


@pytest.mark.parametrize(("record", "overrides", "expected_fields"), REFUSED_CASES)
def test_invalid_field_is_refused_with_its_code(device, record, overrides, expected_fields):
    response = put_record(device, record, **overrides)

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)


@pytest.mark.parametrize(("record", "overrides"), ACCEPTED_CASES)
def test_boundary_value_is_stored_unchanged(device, record, overrides):
    put_record(device, record, **overrides)

    assert device.pull_changes()[-1]["data"].items() >= overrides.items()


def test_missing_field_is_reported_as_required(device):
    body = build_entry()
    del body["qtyMl"]

    assert device.put(ENTRY.path, json=body).json["fields"] == {"qtyMl": "required"}


def test_body_that_is_not_an_object_is_refused(device):
    assert device.put(ENTRY.path, json=[]).json["fields"] == {"body": "invalid"}


def test_deletion_requires_updated_at(device):
    assert device.delete(ENTRY.path).json["fields"] == {"updatedAt": "required"}


@parametrize_records(DELETABLE_RECORDS)
def test_deletion_refuses_a_malformed_id(device, record):
    assert device.delete_record(f"{record.path}x", LATER).json["fields"] == {"id": "invalid"}


def test_uppercase_uuid_is_refused(device):
    response = device.put(f"/suppliers/{SUPPLIER_ID.upper()}", json=SUPPLIER.build_body())

    assert response.json["fields"] == {"id": "invalid"}


@parametrize_records([ENTRY, PAYMENT])
@pytest.mark.parametrize(
    ("now", "expected_fields"),
    [
        ("2024-03-01T05:00:00+05:30", None),
        ("2024-03-01T00:00:00+14:00", None),
        ("2024-02-29T23:59:59+14:00", {"date": "future_date"}),
    ],
)
def test_date_is_accepted_once_it_starts_anywhere(device, clock, record, now, expected_fields):
    clock.move_to(datetime.fromisoformat(now).timestamp())

    response = put_record(device, record, date="2024-03-01")

    assert response.json.get("fields") == expected_fields


def test_rate_change_may_be_in_the_future(device):
    body = RATE_CHANGE.build_body(effectiveFrom="2100-12-31")

    assert device.put(f"/rate-changes/{SUPPLIER_ID}_2100-12-31", json=body).status_code == 200


def test_earliest_timestamp_of_a_fill_is_accepted(device):
    assert put_record(device, ENTRY, updatedAt="1970-01-01T00:00:00.001Z").status_code == 200


def test_updated_at_over_a_year_ahead_is_refused(device, clock):
    updated_at = datetime.now(UTC) + timedelta(days=365, milliseconds=1)

    response = put_record(device, ENTRY, updatedAt=format_timestamp(updated_at))

    assert response.json["fields"] == {"updatedAt": "future_date"}


def test_record_with_the_latest_allowed_updated_at_can_be_edited(device, clock):
    latest_allowed = datetime.now(UTC) + timedelta(days=365)
    assert put_record(device, ENTRY, updatedAt=format_timestamp(latest_allowed)).status_code == 200
    clock.shift(timedelta(seconds=1))
    edited_at = format_timestamp(latest_allowed + timedelta(milliseconds=1))

    assert put_record(device, ENTRY, updatedAt=edited_at).json["updatedAt"] == edited_at
