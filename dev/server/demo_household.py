"""The records of a household with two suppliers, from four months ago until yesterday."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid5

from milkslate.settings.models import SETTINGS_ID
from milkslate.sync.changes import Change, parse_write
from milkslate.sync.record_types import ENTRY, PAYMENT, RATE_CHANGE, SETTINGS, SUPPLIER
from support import bodies
from support.bodies import JsonObject

WHOLE_MONTH_COUNT = 4
ONE_DAY = timedelta(days=1)
SUNDAY = 7
LOGGING_TIME_BY_SESSION = {"morning": time(7, 30), "evening": time(18, 45)}

DAIRY_ID = "0d1e6f52-3c8a-4b7e-9a41-6f2b8c5d7e10"
DAIRY_OLD_RATE_MINOR = 6000
DAIRY_NEW_RATE_MINOR = 6400
DAIRY_INITIAL_BALANCE_MINOR = 124_000
DAIRY_QTY_ML_BY_SESSION = {"morning": 1000, "evening": 500}
DAIRY_SUNDAY_MORNING_QTY_ML = 1500

SHOP_ID = "c47b9e03-58d1-4f26-b3ac-91e0d7a4f582"
SHOP_RATE_MINOR = 7150
SHOP_QTY_ML = 750
SHOP_WEEKDAYS = [1, 3, 5]
SHOP_BANKNOTE_MINOR = 10_000

NO_DELIVERY: JsonObject = {"status": "no_delivery", "qtyMl": 0}
RATE_CHANGE_DAYS_AGO = 55
HOLIDAY_DAYS_AGO = range(38, 45)
MISSED_DAYS_AGO = (4, 17, 18)
DAIRY_MORNING_OVERRIDES_BY_DAYS_AGO: dict[int, JsonObject] = {
    2: {"qtyMl": 2000, "note": "Extra for kheer"},
    7: {**NO_DELIVERY, "note": "Van broke down"},
    12: {"qtyMl": 2500, "note": "Guests for lunch"},
    26: {"rateMinor": 0, "isRateOverridden": True, "note": "Free, to replace spoilt milk"},
    33: {"rateMinor": 8000, "isRateOverridden": True, "note": "Buffalo milk"},
    68: {"qtyMl": 3000, "note": "Made paneer"},
    91: {**NO_DELIVERY, "note": "Heavy rain"},
}


class DemoHousehold:
    def __init__(self, today: date) -> None:
        self._today = today
        self._months = _list_whole_months(today)
        self._start_date = self._months[0][0]

    def build_changes(self) -> list[Change]:
        entries = list(self._build_entries())
        payments = [
            _convert_payment(payment)
            for payment in self._build_payments(entries)
            if payment["date"] < self._today.isoformat()
        ]
        return [*self._build_setup(), self._build_rate_change(), *entries, *payments]

    def _build_setup(self) -> list[Change]:
        created_at = _format_logging_time(self._start_date)
        dates = {
            "scheduleStartDate": self._start_date.isoformat(),
            "createdAt": created_at,
            "updatedAt": created_at,
        }
        dairy = bodies.build_supplier(
            name="Green Valley Dairy",
            ratePerLitreMinor=DAIRY_OLD_RATE_MINOR,
            sessions="both",
            defaultQtyMl=DAIRY_QTY_ML_BY_SESSION["morning"],
            defaultEveningQtyMl=DAIRY_QTY_ML_BY_SESSION["evening"],
            initialBalanceMinor=DAIRY_INITIAL_BALANCE_MINOR,
            **dates,
        )
        shop = bodies.build_supplier(
            name="Corner Milk Shop",
            ratePerLitreMinor=SHOP_RATE_MINOR,
            defaultQtyMl=SHOP_QTY_ML,
            deliveryWeekdays=SHOP_WEEKDAYS,
            **dates,
        )
        # The app lists suppliers in the order of their creation.
        shop["createdAt"] = shop["updatedAt"] = _format_logging_time(self._start_date, "evening")
        return [
            parse_write(SETTINGS, SETTINGS_ID, bodies.build_settings(updatedAt=created_at)),
            parse_write(SUPPLIER, DAIRY_ID, dairy),
            parse_write(SUPPLIER, SHOP_ID, shop),
        ]

    def _build_rate_change(self) -> Change:
        effective_from = self._today - RATE_CHANGE_DAYS_AGO * ONE_DAY
        body = bodies.build_rate_change(
            supplierId=DAIRY_ID,
            ratePerLitreMinor=DAIRY_NEW_RATE_MINOR,
            effectiveFrom=effective_from.isoformat(),
            updatedAt=_format_logging_time(effective_from),
        )
        return parse_write(RATE_CHANGE, bodies.get_rate_change_id(body), body)

    def _build_entries(self) -> Iterator[Change]:
        for days_ago in range((self._today - self._start_date).days, 0, -1):
            if days_ago in MISSED_DAYS_AGO:
                continue
            day = self._today - days_ago * ONE_DAY
            for delivery in _list_deliveries(day, days_ago):
                updated_at = _format_logging_time(day, delivery["session"])
                body = bodies.build_entry(date=day.isoformat(), updatedAt=updated_at, **delivery)
                yield parse_write(ENTRY, bodies.get_entry_id(body), body)

    def _build_payments(self, entries: list[Change]) -> Iterator[JsonObject]:
        """Each month's bill is paid early in the next: the dairy exactly, the shop in notes."""
        yield bodies.build_payment(
            supplierId=DAIRY_ID,
            date=(self._start_date + 4 * ONE_DAY).isoformat(),
            amountMinor=DAIRY_INITIAL_BALANCE_MINOR,
            note="Balance from the old notebook",
        )
        for first_day, last_day in self._months:
            yield bodies.build_payment(
                supplierId=DAIRY_ID,
                date=(last_day + 3 * ONE_DAY).isoformat(),
                amountMinor=_sum_amounts(entries, DAIRY_ID, first_day, last_day),
                method="wallet",
                periodFrom=first_day.isoformat(),
                periodTo=last_day.isoformat(),
                note=f"{first_day:%B} bill",
            )
            shop_bill_minor = _sum_amounts(entries, SHOP_ID, first_day, last_day)
            yield bodies.build_payment(
                supplierId=SHOP_ID,
                date=(last_day + 6 * ONE_DAY).isoformat(),
                amountMinor=round(shop_bill_minor / SHOP_BANKNOTE_MINOR) * SHOP_BANKNOTE_MINOR,
            )


def _list_whole_months(today: date) -> list[tuple[date, date]]:
    """Return the first and last day of each month before today's, oldest first."""
    months: list[tuple[date, date]] = []
    first_day = today.replace(day=1)
    for _ in range(WHOLE_MONTH_COUNT):
        last_day = first_day - ONE_DAY
        first_day = last_day.replace(day=1)
        months.insert(0, (first_day, last_day))
    return months


def _list_deliveries(day: date, days_ago: int) -> list[JsonObject]:
    rate_minor = DAIRY_NEW_RATE_MINOR if days_ago <= RATE_CHANGE_DAYS_AGO else DAIRY_OLD_RATE_MINOR
    deliveries: list[JsonObject] = [
        {"supplierId": DAIRY_ID, "session": session, "qtyMl": qty_ml, "rateMinor": rate_minor}
        for session, qty_ml in DAIRY_QTY_ML_BY_SESSION.items()
    ]
    dairy_morning = deliveries[0]
    if day.isoweekday() == SUNDAY:
        dairy_morning["qtyMl"] = DAIRY_SUNDAY_MORNING_QTY_ML
    dairy_morning.update(DAIRY_MORNING_OVERRIDES_BY_DAYS_AGO.get(days_ago, {}))

    if day.isoweekday() in SHOP_WEEKDAYS:
        shop_order = {"qtyMl": SHOP_QTY_ML, "rateMinor": SHOP_RATE_MINOR}
        deliveries.append({"supplierId": SHOP_ID, "session": "morning", **shop_order})
    if days_ago in HOLIDAY_DAYS_AGO:
        return [{**delivery, **NO_DELIVERY, "note": "Away in Jaipur"} for delivery in deliveries]
    return deliveries


def _sum_amounts(entries: list[Change], supplier_id: str, first_day: date, last_day: date) -> int:
    total_minor = 0
    for data in (entry.data for entry in entries if entry.data):
        if data["supplier_id"] == supplier_id and first_day <= data["date"] <= last_day:
            total_minor += data["amount_minor"]
    return total_minor


def _convert_payment(body: JsonObject) -> Change:
    payment_id = uuid5(UUID(body["supplierId"]), body["date"])
    paid_at = _format_logging_time(date.fromisoformat(body["date"]))
    timestamps = {"createdAt": paid_at, "updatedAt": paid_at}
    return parse_write(PAYMENT, str(payment_id), body | timestamps)


def _format_logging_time(day: date, session: str = "morning") -> str:
    return datetime.combine(day, LOGGING_TIME_BY_SESSION[session]).astimezone().isoformat()
