import pytest

from support.bodies import SUPPLIER_ID, build_rate_change, build_supplier
from tests.helpers.records import ENTRY, LATER, SUPPLIER_PATH, put_record


@pytest.mark.parametrize(
    ("qty_ml", "rate_minor", "expected_minor"),
    [
        (1500, 6000, 9000),
        (750, 7150, 5363),
        (250, 6250, 1563),
        (500, 455, 228),
        (250, 1850, 463),
        (50, 9, 0),
        (20_000, 10_000_000, 200_000_000),
    ],
)
def test_amount_is_rounded_half_up(device, qty_ml, rate_minor, expected_minor):
    response = put_record(device, ENTRY, qtyMl=qty_ml, rateMinor=rate_minor)

    assert response.json["data"]["amountMinor"] == expected_minor


def test_amount_in_the_body_is_ignored(device):
    response = put_record(device, ENTRY, qtyMl=1000, rateMinor=6000, amountMinor=1)

    assert response.json["data"]["amountMinor"] == 6000


def test_no_delivery_has_amount_zero(device):
    response = put_record(device, ENTRY, status="no_delivery", qtyMl=0)

    assert response.json["data"]["amountMinor"] == 0


def test_new_rate_does_not_reprice_an_entry(device):
    entry = put_record(device, ENTRY, date="2024-03-01").json

    rate_change = build_rate_change(effectiveFrom="2024-02-01")
    device.put(f"/rate-changes/{SUPPLIER_ID}_2024-02-01", json=rate_change)
    device.put(SUPPLIER_PATH, json=build_supplier(ratePerLitreMinor=9900, updatedAt=LATER))

    assert entry in device.pull_changes()
