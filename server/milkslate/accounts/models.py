from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from milkslate.database import Base


class User(Base):
    """An account. After deletion only `id` and `deleted_requested_at` remain."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            "(email IS NULL) = (deleted_requested_at IS NOT NULL)", name="email_until_deleted"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # The version given to the account's latest write.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime | None]
    deleted_requested_at: Mapped[datetime | None]
