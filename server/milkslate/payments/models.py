import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from milkslate.constraints import build_enum_check, build_length_check, build_range_check
from milkslate.limits import MAX_NOTE_LENGTH, MAX_PAYMENT_MINOR
from milkslate.suppliers.models import build_supplier_foreign_key
from milkslate.sync.models import VersionedRow, build_version_index


class PaymentMethod(StrEnum):
    CASH = auto()
    BANK = auto()
    WALLET = auto()
    OTHER = auto()


class Payment(VersionedRow):
    __tablename__ = "payments"
    __table_args__ = (
        build_version_index(),
        build_supplier_foreign_key(),
        build_range_check("amount_minor", 1, MAX_PAYMENT_MINOR),
        build_enum_check("method", PaymentMethod),
        build_length_check("note", 0, MAX_NOTE_LENGTH),
        CheckConstraint("period_from <= period_to", name="period_order"),
    )

    supplier_id: Mapped[str]
    date: Mapped[datetime.date]
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    method: Mapped[str]
    period_from: Mapped[datetime.date | None]
    period_to: Mapped[datetime.date | None]
    note: Mapped[str]
    created_at: Mapped[datetime.datetime]
