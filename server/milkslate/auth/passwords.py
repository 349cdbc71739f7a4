"""Password storage and verification."""

import unicodedata

from sqlalchemy import select
from sqlalchemy.orm import Session
from werkzeug.security import check_password_hash, generate_password_hash

from milkslate.accounts.models import User
from milkslate.config import Config


def hash_password(config: Config, password: str) -> str:
    return generate_password_hash(_normalize_password(password), config.password_hash_method)


def find_user_by_password(
    session: Session, config: Config, email: str, password: str
) -> User | None:
    """Return the user with its row locked, or None if `email` and `password` do not match."""
    password_hash = session.scalar(select(User.password_hash).where(User.email == email))
    if password_hash is None:
        # Hash anyway, so that the response time does not reveal whether the account exists.
        hash_password(config, password)
        return None
    if not check_password_hash(password_hash, _normalize_password(password)):
        return None

    # A reset may have committed during the slow check, so the hash is matched again under a lock.
    return session.scalar(
        select(User).filter_by(email=email, password_hash=password_hash).with_for_update()
    )


def _normalize_password(password: str) -> str:
    """Two keyboards can produce the same letter as different code point sequences."""
    return unicodedata.normalize("NFKC", password)
