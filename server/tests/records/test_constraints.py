"""The database refuses invalid rows even when the API's validation is not involved."""

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.helpers.records import ENTRY, PAYMENT, put_record


@pytest.mark.parametrize(
    ("statement", "expected_constraint"),
    [
        ("UPDATE users SET email = NULL", "email_until_deleted"),
        ("UPDATE suppliers SET name = ''", "name_length"),
        ("UPDATE suppliers SET default_qty_ml = 1025", "default_qty_ml_step"),
        ("UPDATE suppliers SET delivery_weekdays = '[]'", "delivery_weekdays_length"),
        ("UPDATE entries SET amount_minor = 1", "amount_is_derived"),
        ("UPDATE entries SET status = 'no_delivery'", "qty_matches_status"),
        ("UPDATE entries SET rate_minor = 0, amount_minor = 0", "zero_rate_is_override"),
        ("UPDATE entries SET session = 'noon'", "session_enum"),
        ("UPDATE entries SET supplier_id = 'unknown'", "fk_entries_suppliers"),
        ("UPDATE payments SET amount_minor = 0", "amount_minor_range"),
        ("UPDATE payments SET period_from = date + 1, period_to = date", "period_order"),
    ],
)
def test_invalid_row_violates_a_constraint(device, connection, statement, expected_constraint):
    put_record(device, ENTRY)
    put_record(device, PAYMENT)

    with pytest.raises(IntegrityError, match=expected_constraint):
        connection.execute(text(statement))
