from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from milkslate.database import Base


class VersionedRow(Base):
    """The sync columns of a record or tombstone. A record's other columns are its `data`."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, sort_order=-1)
    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    # Set by the phone; decides which write wins.
    updated_at: Mapped[datetime]
    # Set by the server; orders the changes of one account for `/sync`.
    version: Mapped[int] = mapped_column(BigInteger)


SYNC_COLUMN_NAMES = frozenset({"user_id", "id", "updated_at", "version"})


def build_version_index() -> UniqueConstraint:
    return UniqueConstraint("user_id", "version")


class Tombstone(VersionedRow):
    """Replaces a deleted record, so that other phones learn of it and an older write loses."""

    __tablename__ = "tombstones"
    __table_args__ = (build_version_index(),)

    record_type: Mapped[str] = mapped_column(primary_key=True)
