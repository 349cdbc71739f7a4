"""Valid PUT bodies, with keyword overrides named as in the API."""

from typing import Any

JsonObject = dict[str, Any]

SUPPLIER_ID = "5a3f0c1e-7b42-4d69-8e15-2c9d6f4a1b70"
TIMESTAMP = "2024-03-01T08:00:00.000Z"


def build_supplier(**overrides: object) -> JsonObject:
    return {
        "name": "Green Valley Dairy",
        "ratePerLitreMinor": 6000,
        "defaultQtyMl": 1000,
        "defaultEveningQtyMl": None,
        "sessions": "morning",
        "deliveryWeekdays": [1, 2, 3, 4, 5, 6, 7],
        "scheduleStartDate": "2024-03-01",
        "initialBalanceMinor": 0,
        "active": True,
        "createdAt": TIMESTAMP,
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_rate_change(**overrides: object) -> JsonObject:
    return {
        "supplierId": SUPPLIER_ID,
        "ratePerLitreMinor": 6400,
        "effectiveFrom": "2024-03-16",
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_entry(**overrides: object) -> JsonObject:
    return {
        "supplierId": SUPPLIER_ID,
        "date": "2024-03-01",
        "session": "morning",
        "qtyMl": 1000,
        "rateMinor": 6000,
        "status": "delivered",
        "note": "",
        "isRateOverridden": False,
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_payment(**overrides: object) -> JsonObject:
    return {
        "supplierId": SUPPLIER_ID,
        "date": "2024-03-01",
        "amountMinor": 50_000,
        "method": "cash",
        "periodFrom": None,
        "periodTo": None,
        "note": "",
        "createdAt": TIMESTAMP,
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_reminder(**overrides: object) -> JsonObject:
    return {
        "enabled": True,
        "morningTime": "08:00",
        "eveningEnabled": False,
        "eveningTime": "19:00",
        **overrides,
    }


def build_settings(**overrides: object) -> JsonObject:
    return {"currency": "INR", "reminder": build_reminder(), "updatedAt": TIMESTAMP, **overrides}


def get_entry_id(entry: JsonObject) -> str:
    return f"{entry['supplierId']}_{entry['date']}_{entry['session']}"


def get_rate_change_id(rate_change: JsonObject) -> str:
    return f"{rate_change['supplierId']}_{rate_change['effectiveFrom']}"
