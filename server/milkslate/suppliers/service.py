"""Rules on references to a supplier. The caller holds the user's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, bindparam, select

from milkslate.entries.models import Entry
from milkslate.errors import ApiError, ErrorCode
from milkslate.payments.models import Payment
from milkslate.suppliers.models import RateChange, Supplier

_SELECT_SUPPLIER_ID = select(Supplier.id).where(
    Supplier.user_id == bindparam("user_id"), Supplier.id == bindparam("id")
)


def require_supplier(connection: Connection, user_id: UUID, supplier_id: str) -> None:
    if connection.scalar(_SELECT_SUPPLIER_ID, {"user_id": user_id, "id": supplier_id}) is None:
        raise ApiError(409, ErrorCode.UNKNOWN_SUPPLIER, f"Supplier {supplier_id} does not exist.")


def require_unused_supplier(connection: Connection, user_id: UUID, supplier_id: str) -> None:
    for model in (Entry, Payment):
        references = select(model.id).filter_by(user_id=user_id, supplier_id=supplier_id)
        if connection.scalar(references.limit(1)) is not None:
            message = f"Supplier {supplier_id} has {model.__tablename__}."
            raise ApiError(409, ErrorCode.SUPPLIER_IN_USE, message)


def list_rate_changes(
    connection: Connection, user_id: UUID, supplier_id: str
) -> list[tuple[str, datetime]]:
    """Return the id and `updated_at` of each rate change of a supplier."""
    columns = select(RateChange.id, RateChange.updated_at)
    rows = connection.execute(columns.filter_by(user_id=user_id, supplier_id=supplier_id))
    return [(row.id, row.updated_at) for row in rows]
