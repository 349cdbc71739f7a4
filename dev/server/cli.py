import argparse
import logging
import signal
import sys
from datetime import datetime
from pathlib import Path

from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError
from werkzeug.serving import make_server

from dev.server.apps import open_in_memory_app, open_persistent_app, open_temporary_app
from dev.server.console_mailer import ConsoleMailer
from dev.server.demo_account import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account
from support.databases import get_database_url


def main() -> None:
    arguments = _parse_arguments()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, _exit_on_signal)
    try:
        _run_server(arguments)
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot reach PostgreSQL at {make_url(get_database_url())}: {reason}\n"
            "Start PostgreSQL, set DATABASE_URL, or run without a database: npm run dev:fake"
        )


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="dev.server", description="Run the API for development.")
    parser.add_argument("--host", default="0.0.0.0", help="default: all interfaces, for a phone")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--mail-directory", type=Path, help="also write each address's last mail to <address>.txt"
    )
    database = parser.add_mutually_exclusive_group()
    database.add_argument(
        "--in-memory",
        dest="open_app",
        action="store_const",
        const=open_in_memory_app,
        help="keep the data in memory; needs no PostgreSQL",
    )
    database.add_argument(
        "--temporary-database",
        dest="open_app",
        action="store_const",
        const=open_temporary_app,
        help="for automated tests: a database that is dropped on exit, and high rate limits",
    )
    parser.set_defaults(open_app=open_persistent_app)
    return parser.parse_args()


def _exit_on_signal(signal_number: int, _frame: object) -> None:
    """Unwind the stack, so that a temporary database is dropped."""
    # Process managers can signal twice, which would interrupt that clean-up.
    signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


def _run_server(arguments: argparse.Namespace) -> None:
    # A log line per request would scroll the printed codes out of view.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with arguments.open_app(ConsoleMailer(arguments.mail_directory)) as app:
        seed_demo_account(app, today=datetime.now().astimezone().date())
        server = make_server(arguments.host, arguments.port, app, threaded=True)
        print(f"Milkslate API: http://{arguments.host}:{server.port}")
        print(f"Test login: {DEMO_EMAIL} / {DEMO_PASSWORD}", flush=True)
        server.serve_forever()
