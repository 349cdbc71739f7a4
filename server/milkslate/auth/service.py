"""The three ways to sign in. An account is created only after its address is verified."""

from sqlalchemy.orm import Session

from milkslate.accounts.models import User
from milkslate.accounts.service import get_or_create_user
from milkslate.auth.codes import redeem_code
from milkslate.auth.passwords import find_user_by_password, hash_password
from milkslate.auth.tokens import revoke_all_tokens
from milkslate.config import Config, RateLimitName
from milkslate.errors import AuthenticationError, ErrorCode
from milkslate.rate_limits import RateLimiter


def sign_in_with_code(session: Session, config: Config, email: str, code: str) -> User:
    redeem_code(session, config, email, code)
    return get_or_create_user(session, email)


def sign_in_with_password(session: Session, config: Config, email: str, password: str) -> User:
    limiter = RateLimiter(session, config, email)
    limiter.consume_quota(RateLimitName.WRONG_PASSWORDS)
    user = find_user_by_password(session, config, email, password)
    if user is None:
        raise AuthenticationError(ErrorCode.INVALID_CREDENTIALS, "The email or password is wrong.")
    limiter.refund_quota(RateLimitName.WRONG_PASSWORDS)
    return user


def sign_up(session: Session, config: Config, email: str, code: str, password: str) -> User:
    """Set the password of a new or existing account, and revoke its earlier tokens."""
    user = sign_in_with_code(session, config, email, code)
    user.password_hash = hash_password(config, password)
    revoke_all_tokens(session, user.id)
    # Guesses at the forgotten password must not block the new one on the household's other phones.
    RateLimiter(session, config, email).reset_quota(RateLimitName.WRONG_PASSWORDS)
    return user
