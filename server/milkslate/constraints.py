"""Builders of the CHECK constraints that several tables share."""

from collections.abc import Iterable

from sqlalchemy import CheckConstraint


def build_range_check(column: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(f"{column} BETWEEN {minimum} AND {maximum}", name=f"{column}_range")


def build_length_check(column: str, minimum: int, maximum: int) -> CheckConstraint:
    condition = f"length({column}) BETWEEN {minimum} AND {maximum}"
    return CheckConstraint(condition, name=f"{column}_length")


def build_step_check(column: str, step: int) -> CheckConstraint:
    return CheckConstraint(f"{column} % {step} = 0", name=f"{column}_step")


def build_enum_check(column: str, values: Iterable[str]) -> CheckConstraint:
    literals = ", ".join(f"'{value}'" for value in values)
    return CheckConstraint(f"{column} IN ({literals})", name=f"{column}_enum")
