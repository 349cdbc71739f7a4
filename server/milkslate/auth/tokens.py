"""Bearer tokens: signed JWTs that name an auth session row, so that they can be revoked."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import Connection, bindparam, delete, select
from sqlalchemy.orm import Session

from milkslate.accounts.models import User
from milkslate.auth.models import AuthSession
from milkslate.config import Config
from milkslate.errors import AccountDeletedError, AuthenticationError, ErrorCode

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=365)

_SELECT_AUTH_SESSION_ID = select(AuthSession.id).where(
    AuthSession.user_id == bindparam("user_id"), AuthSession.id == bindparam("id")
)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID


def issue_token(session: Session, config: Config, user_id: UUID) -> str:
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    auth_session = AuthSession(user_id=user_id, id=uuid4(), expires_at=expires_at)
    session.add(auth_session)
    payload = {"sub": str(user_id), "sid": str(auth_session.id), "exp": expires_at}
    return jwt.encode(payload, config.secret_key, TOKEN_ALGORITHM)


def verify_token(connection: Connection, config: Config, token: str) -> TokenClaims:
    """Return the claims of a valid, unrevoked `token`, or raise AuthenticationError."""
    claims = _decode_token(config, token)
    key = {"user_id": claims.user_id, "id": claims.auth_session_id}
    if connection.scalar(_SELECT_AUTH_SESSION_ID, key) is not None:
        return claims

    deleted_at = connection.scalar(select(User.deleted_requested_at).filter_by(id=claims.user_id))
    if deleted_at is not None:
        raise AccountDeletedError
    raise AuthenticationError(ErrorCode.UNAUTHORIZED, "The bearer token is revoked.")


def revoke_token(session: Session, claims: TokenClaims) -> None:
    session.execute(
        delete(AuthSession).filter_by(user_id=claims.user_id, id=claims.auth_session_id)
    )


def revoke_all_tokens(session: Session, user_id: UUID) -> None:
    session.execute(delete(AuthSession).filter_by(user_id=user_id))


def _decode_token(config: Config, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            config.secret_key,
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        message = "The bearer token is invalid or expired."
        raise AuthenticationError(ErrorCode.UNAUTHORIZED, message) from error
    return TokenClaims(user_id=UUID(payload["sub"]), auth_session_id=UUID(payload["sid"]))
