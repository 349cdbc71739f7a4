import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from milkslate.constraints import (
    build_enum_check,
    build_length_check,
    build_range_check,
    build_step_check,
)
from milkslate.limits import MAX_NOTE_LENGTH, MAX_QTY_ML, MAX_RATE_MINOR, QTY_STEP_ML
from milkslate.suppliers.models import build_supplier_foreign_key
from milkslate.sync.models import VersionedRow, build_version_index


class EntrySession(StrEnum):
    MORNING = auto()
    EVENING = auto()


class EntryStatus(StrEnum):
    DELIVERED = auto()
    NO_DELIVERY = auto()


class Entry(VersionedRow):
    __tablename__ = "entries"
    __table_args__ = (
        build_version_index(),
        build_supplier_foreign_key(),
        UniqueConstraint("user_id", "supplier_id", "date", "session"),
        build_enum_check("session", EntrySession),
        build_range_check("qty_ml", 0, MAX_QTY_ML),
        build_step_check("qty_ml", QTY_STEP_ML),
        build_range_check("rate_minor", 0, MAX_RATE_MINOR),
        build_enum_check("status", EntryStatus),
        build_length_check("note", 0, MAX_NOTE_LENGTH),
        CheckConstraint("(status = 'no_delivery') = (qty_ml = 0)", name="qty_matches_status"),
        CheckConstraint(
            "rate_minor > 0 OR is_rate_overridden OR status = 'no_delivery'",
            name="zero_rate_is_override",
        ),
        CheckConstraint(
            "amount_minor = (qty_ml * rate_minor + 500) / 1000", name="amount_is_derived"
        ),
    )

    supplier_id: Mapped[str]
    date: Mapped[datetime.date]
    session: Mapped[str]
    qty_ml: Mapped[int]
    rate_minor: Mapped[int] = mapped_column(BigInteger)
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[str]
    note: Mapped[str]
    is_rate_overridden: Mapped[bool]
