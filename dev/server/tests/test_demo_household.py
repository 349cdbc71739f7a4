from datetime import date, timedelta

import pytest

from dev.server.demo_household import DemoHousehold

DATES = [date(2024, 1, 1), date(2024, 2, 29), date(2024, 6, 1), date(2024, 12, 31)]


def list_record_dates(today):
    changes = DemoHousehold(today).build_changes()
    return [change.data["date"] for change in changes if "date" in change.data]


@pytest.mark.parametrize("today", DATES, ids=str)
def test_records_end_yesterday(today):
    assert max(list_record_dates(today)) == today - timedelta(days=1)


def test_records_start_four_whole_months_ago():
    assert min(list_record_dates(date(2024, 2, 10))) == date(2023, 10, 1)


def test_household_has_every_record_type():
    changes = DemoHousehold(date(2024, 2, 10)).build_changes()

    type_names = {change.record_type.name for change in changes}

    assert type_names == {"settings", "supplier", "rateChange", "entry", "payment"}
