"""Scheduled clean-up. No request depends on it, because each one checks expiry itself."""

import logging
from datetime import UTC, datetime

from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy import Engine, delete

from milkslate.auth.models import AuthSession, SignInCode
from milkslate.rate_limits import RateLimitCounter

CLEANUP_INTERVAL_MINUTES = 15

logger = logging.getLogger(__name__)


def delete_expired_rows(engine: Engine) -> None:
    now = datetime.now(UTC)
    for model in (SignInCode, AuthSession, RateLimitCounter):
        with engine.begin() as connection:
            result = connection.execute(delete(model).where(model.expires_at <= now))
        logger.info("Deleted %d expired rows from %s", result.rowcount, model.__tablename__)


def run_scheduler(engine: Engine) -> None:
    """Run the clean-up now and then at every interval, until the process is stopped."""
    scheduler = BlockingScheduler(timezone=UTC)
    scheduler.add_job(
        delete_expired_rows,
        "interval",
        args=[engine],
        minutes=CLEANUP_INTERVAL_MINUTES,
        next_run_time=datetime.now(UTC),
        # The default skips a run that starts more than a second late.
        misfire_grace_time=None,
    )
    scheduler.start()
