from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import JSON, BigInteger, CheckConstraint, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from milkslate.constraints import (
    build_enum_check,
    build_length_check,
    build_range_check,
    build_step_check,
)
from milkslate.limits import (
    MAX_INITIAL_BALANCE_MINOR,
    MAX_NAME_LENGTH,
    MAX_QTY_ML,
    MAX_RATE_MINOR,
    QTY_STEP_ML,
)
from milkslate.sync.models import VersionedRow, build_version_index


class SupplierSessions(StrEnum):
    MORNING = auto()
    EVENING = auto()
    BOTH = auto()


def build_supplier_foreign_key() -> ForeignKeyConstraint:
    """The key includes `user_id`, so a record cannot reference another account's supplier."""
    return ForeignKeyConstraint(["user_id", "supplier_id"], ["suppliers.user_id", "suppliers.id"])


class Supplier(VersionedRow):
    __tablename__ = "suppliers"
    __table_args__ = (
        build_version_index(),
        build_length_check("name", 1, MAX_NAME_LENGTH),
        build_range_check("rate_per_litre_minor", 1, MAX_RATE_MINOR),
        build_range_check("default_qty_ml", QTY_STEP_ML, MAX_QTY_ML),
        build_step_check("default_qty_ml", QTY_STEP_ML),
        build_range_check("default_evening_qty_ml", QTY_STEP_ML, MAX_QTY_ML),
        build_step_check("default_evening_qty_ml", QTY_STEP_ML),
        build_enum_check("sessions", SupplierSessions),
        CheckConstraint(
            "json_array_length(delivery_weekdays) BETWEEN 1 AND 7", name="delivery_weekdays_length"
        ),
        build_range_check(
            "initial_balance_minor", -MAX_INITIAL_BALANCE_MINOR, MAX_INITIAL_BALANCE_MINOR
        ),
    )

    name: Mapped[str]
    rate_per_litre_minor: Mapped[int] = mapped_column(BigInteger)
    default_qty_ml: Mapped[int]
    default_evening_qty_ml: Mapped[int | None]
    sessions: Mapped[str]
    delivery_weekdays: Mapped[list[int]] = mapped_column(JSON)
    schedule_start_date: Mapped[date]
    initial_balance_minor: Mapped[int] = mapped_column(BigInteger)
    active: Mapped[bool]
    created_at: Mapped[datetime]


class RateChange(VersionedRow):
    __tablename__ = "rate_changes"
    __table_args__ = (
        build_version_index(),
        build_supplier_foreign_key(),
        UniqueConstraint("user_id", "supplier_id", "effective_from"),
        build_range_check("rate_per_litre_minor", 1, MAX_RATE_MINOR),
    )

    supplier_id: Mapped[str]
    rate_per_litre_minor: Mapped[int] = mapped_column(BigInteger)
    effective_from: Mapped[date]
