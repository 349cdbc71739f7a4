import logging
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from milkslate.accounts.models import User
from milkslate.auth.codes import delete_code
from milkslate.auth.tokens import revoke_all_tokens
from milkslate.config import Config, RateLimitName
from milkslate.rate_limits import RateLimiter
from milkslate.sync.record_types import VERSIONED_TABLES

logger = logging.getLogger(__name__)


def get_or_create_user(session: Session, verified_email: str) -> User:
    """Return the user with its row locked, which excludes a concurrent account deletion."""
    user = session.scalar(select(User).where(User.email == verified_email).with_for_update())
    if user is None:
        user = User(email=verified_email, created_at=datetime.now(UTC))
        session.add(user)
        session.flush()
    return user


def delete_account(session: Session, config: Config, user_id: UUID) -> None:
    """Delete all data of `user_id`. Does nothing if the account is unknown or already deleted."""
    email = session.scalar(select(User.email).where(User.id == user_id))
    if email is None:
        return

    # Sign-in locks the code before the user; the same order here prevents a deadlock.
    delete_code(session, email)
    # The user's row lock makes a concurrent write finish before the deletes below, or fail.
    _anonymize_user(session, user_id)
    RateLimiter(session, config, email).reset_quota(*RateLimitName)
    revoke_all_tokens(session, user_id)
    for table in reversed(VERSIONED_TABLES):
        session.execute(delete(table).where(table.c.user_id == user_id))

    # The restore procedure in docs/operations.md reads this line.
    logger.info("Deleted account user_id=%s", user_id)


def _anonymize_user(session: Session, user_id: UUID) -> None:
    session.execute(
        update(User)
        .where(User.id == user_id)
        .values(
            email=None,
            password_hash=None,
            sync_version=0,
            created_at=None,
            deleted_requested_at=datetime.now(UTC),
        )
    )
