import subprocess
import sys
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import func, select

from milkslate.auth.models import AuthSession, SignInCode
from milkslate.jobs import delete_expired_rows
from milkslate.rate_limits import RateLimitCounter
from support.gunicorn_server import build_environment
from support.paths import SERVER_DIRECTORY
from tests.helpers.api_client import get_error
from tests.helpers.polling import wait_until

EXPIRING_MODELS = (SignInCode, AuthSession, RateLimitCounter)


def count_expiring_rows(connection):
    return [connection.scalar(select(func.count()).select_from(model)) for model in EXPIRING_MODELS]


def create_expiring_rows(client):
    client.sign_in()
    client.request_code("neighbour@example.com")


def test_cleanup_keeps_rows_that_have_not_expired(client, connection, clock):
    create_expiring_rows(client)
    expected_counts = count_expiring_rows(connection)

    delete_expired_rows(connection.engine)

    assert count_expiring_rows(connection) == expected_counts


def test_scheduler_deletes_expired_rows_and_keeps_running(client, connection, clock, database_url):
    clock.shift(timedelta(days=-366))
    create_expiring_rows(client)
    assert all(count_expiring_rows(connection))
    command = [sys.executable, "-m", "flask", "--app", "milkslate.wsgi", "run-scheduler"]

    environment = build_environment(database_url)
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as scheduler:
        try:
            wait_until(lambda: not any(count_expiring_rows(connection)))
            assert scheduler.poll() is None
        finally:
            scheduler.terminate()


def test_delete_accounts_skips_an_unknown_id_and_deletes_the_rest(app, device):
    result = app.test_cli_runner().invoke(args=["delete-accounts", str(uuid4()), device.user_id])

    assert result.exit_code == 0
    assert get_error(device.get("/sync")) == (401, "account_deleted")
