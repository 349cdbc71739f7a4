"""Fixed-window rate limits, counted in the database so that they are exact across workers.

A subject is an e-mail address or an IP address. Its window starts with its first counted request.
"""

import math
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from milkslate.config import Config, RateLimitName
from milkslate.database import Base
from milkslate.errors import RateLimitedError
from milkslate.hashing import compute_keyed_hash


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimiter:
    """The counters of one subject."""

    def __init__(self, session: Session, config: Config, subject: str) -> None:
        self._session = session
        self._limits = config.rate_limits
        self._subject_hash = compute_keyed_hash(config.secret_key, "rate-limit", subject)

    def consume_quota(self, *names: RateLimitName) -> None:
        """Count one request against all of `names`, or against none and raise RateLimitedError.

        This ends the session's transaction, so the count remains if the request fails later.
        Call it before the guarded work; counting afterwards lets parallel requests through.
        """
        now = datetime.now(UTC)
        exceeded_window_ends = []
        for name in names:
            request_count, expires_at = self._increment_counter(name, now)
            if request_count > self._limits[name].max_count:
                exceeded_window_ends.append(expires_at)

        if exceeded_window_ends:
            self._session.rollback()
            retry_after = max(exceeded_window_ends) - now
            raise RateLimitedError(math.ceil(retry_after.total_seconds()))
        self._session.commit()

    def refund_quota(self, *names: RateLimitName) -> None:
        """Undo `consume_quota`. Pass `names` in the same order, which is the row lock order."""
        for name in names:
            self._session.execute(
                update(RateLimitCounter)
                .where(self._match_counter(name), RateLimitCounter.request_count > 0)
                .values(request_count=RateLimitCounter.request_count - 1)
            )

    def reset_quota(self, *names: RateLimitName) -> None:
        for name in names:
            self._session.execute(delete(RateLimitCounter).where(self._match_counter(name)))

    def _match_counter(self, name: RateLimitName) -> ColumnElement[bool]:
        is_subject = RateLimitCounter.subject_hash == self._subject_hash
        return is_subject & (RateLimitCounter.name == name)

    def _increment_counter(self, name: RateLimitName, now: datetime) -> tuple[int, datetime]:
        stored = RateLimitCounter
        is_running = (stored.expires_at > now) & (stored.request_count > 0)
        new_window_end = now + self._limits[name].window
        statement = (
            insert(RateLimitCounter)
            .values(
                subject_hash=self._subject_hash,
                name=name,
                request_count=1,
                expires_at=new_window_end,
            )
            .on_conflict_do_update(
                index_elements=["subject_hash", "name"],
                set_={
                    "request_count": case((is_running, stored.request_count + 1), else_=1),
                    "expires_at": case((is_running, stored.expires_at), else_=new_window_end),
                },
            )
            .returning(stored.request_count, stored.expires_at)
        )
        request_count, expires_at = self._session.execute(statement).one()
        return request_count, expires_at
