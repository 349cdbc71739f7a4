"""One-time codes, which prove that a person can read the mail of an address."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from milkslate.auth.models import SignInCode
from milkslate.config import Config, RateLimitName
from milkslate.errors import AuthenticationError, ErrorCode
from milkslate.hashing import compute_keyed_hash
from milkslate.mail import Mail, MailDeliveryError, Mailer
from milkslate.rate_limits import RateLimiter

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10

_MAIL_LIMITS = (RateLimitName.MAIL_BURST, RateLimitName.MAIL_SUSTAINED)


def send_code(session: Session, config: Config, mailer: Mailer, email: str) -> None:
    """Mail a new code. If delivery fails, the previous code and the mail quota are unchanged."""
    limiter = RateLimiter(session, config, email)
    limiter.consume_quota(*_MAIL_LIMITS)

    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    try:
        mailer.send_mail(_build_code_mail(email, code))
    except MailDeliveryError:
        limiter.refund_quota(*_MAIL_LIMITS)
        session.commit()
        raise

    _store_code(session, config, email, code)
    limiter.reset_quota(RateLimitName.ATTEMPTS_PER_CODE)


def redeem_code(session: Session, config: Config, email: str, code: str) -> None:
    """Delete the code of `email` if `code` matches it, or raise AuthenticationError."""
    limiter = RateLimiter(session, config, email)
    limiter.consume_quota(RateLimitName.ATTEMPTS_PER_CODE, RateLimitName.WRONG_CODES)

    # One statement checks and deletes, so only one of several parallel requests succeeds.
    redeemed_email = session.scalar(
        delete(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.code_hash == _hash_code(config, email, code),
            SignInCode.expires_at > datetime.now(UTC),
        )
        .returning(SignInCode.email)
    )
    if redeemed_email is None:
        raise AuthenticationError(ErrorCode.INVALID_CODE, "The code is wrong or expired.")
    limiter.refund_quota(RateLimitName.WRONG_CODES)


def delete_code(session: Session, email: str) -> None:
    session.execute(delete(SignInCode).where(SignInCode.email == email))


def _store_code(session: Session, config: Config, email: str, code: str) -> None:
    values = {
        "code_hash": _hash_code(config, email, code),
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )


def _hash_code(config: Config, email: str, code: str) -> str:
    # A pasted code can contain whitespace, as in "481 906".
    digits = "".join(code.split())
    return compute_keyed_hash(config.secret_key, "sign-in-code", f"{email}:{digits}")


def _build_code_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Milkslate code",
        body=(
            f"Your Milkslate code is {code}.\n\n"
            f"Enter it in the app within {CODE_LIFETIME_MINUTES} minutes. Do not share it.\n"
            "If you did not ask for a code, you can ignore this message.\n"
        ),
    )
