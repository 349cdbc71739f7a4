"""Bounds on input. `openapi.yaml` and the app state the same values."""

from datetime import UTC, date, datetime, timedelta

MAX_BODY_BYTES = 64 * 1024

MAX_EMAIL_LENGTH = 254
MAX_CODE_INPUT_LENGTH = 32
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

MAX_NAME_LENGTH = 40
MAX_NOTE_LENGTH = 200

QTY_STEP_ML = 50
MAX_QTY_ML = 20_000
MAX_RATE_MINOR = 10_000_000
MAX_PAYMENT_MINOR = 10_000_000
MAX_INITIAL_BALANCE_MINOR = 1_000_000_000

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2100, 12, 31)
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2101, 1, 1, tzinfo=UTC)

# This bound moves with the clock, so a record stored at the bound can still be edited.
MAX_UPDATED_AT_LEAD = timedelta(days=365)
