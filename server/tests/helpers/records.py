"""One example of each record type, for tests that hold for all of them."""

from collections.abc import Callable
from dataclasses import dataclass

import pytest

from support import bodies

EARLIER = "2024-03-01T07:59:59.999Z"
LATER = "2024-03-01T08:00:00.001Z"
LATEST = "2024-03-01T08:00:00.002Z"

SUPPLIER_PATH = f"/suppliers/{bodies.SUPPLIER_ID}"
SECOND_SUPPLIER_ID = "9c2b7d40-1e86-4a35-b7f9-03d5a8e6c214"


@dataclass(frozen=True)
class ExampleRecord:
    type_name: str
    path: str
    build_body: Callable
    # Overrides that make a valid body with different data.
    edit: dict


SUPPLIER = ExampleRecord(
    "supplier", f"/suppliers/{SECOND_SUPPLIER_ID}", bodies.build_supplier, {"active": False}
)
RATE_CHANGE = ExampleRecord(
    "rateChange",
    f"/rate-changes/{bodies.get_rate_change_id(bodies.build_rate_change())}",
    bodies.build_rate_change,
    {"ratePerLitreMinor": 6600},
)
ENTRY = ExampleRecord(
    "entry",
    f"/entries/{bodies.get_entry_id(bodies.build_entry())}",
    bodies.build_entry,
    {"qtyMl": 1500},
)
PAYMENT = ExampleRecord(
    "payment",
    "/payments/e81d5c76-4a09-4f3b-92c8-7b6a1f0d3e54",
    bodies.build_payment,
    {"date": "2024-02-29"},
)
SETTINGS = ExampleRecord("settings", "/settings", bodies.build_settings, {"currency": "PKR"})

DELETABLE_RECORDS = [SUPPLIER, RATE_CHANGE, ENTRY, PAYMENT]
ALL_RECORDS = [*DELETABLE_RECORDS, SETTINGS]


def parametrize_records(records):
    return pytest.mark.parametrize("record", records, ids=lambda record: record.type_name)


def put_record(device, record, **overrides):
    return device.put(record.path, json=record.build_body(**overrides))
