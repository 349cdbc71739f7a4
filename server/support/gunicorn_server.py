"""Runs the production entry point, with gunicorn.conf.py, on a free loopback port."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

from support.configs import TEST_SECRET_KEY
from support.http_client import LOOPBACK_HOST, HttpClient
from support.paths import SERVER_DIRECTORY

LOG_TAIL_LENGTH = 2000

BASE_ENVIRONMENT = {
    # A developer's server/.env must not change the server under test.
    "PYTHON_DOTENV_DISABLED": "true",
    "SECRET_KEY": TEST_SECRET_KEY,
    "SMTP_HOST": LOOPBACK_HOST,
    "SMTP_PORT": "0",
    "SMTP_USERNAME": "milkslate",
    "SMTP_PASSWORD": "smtp-password",
    "MAIL_SENDER": "Milkslate <no-reply@example.com>",
}


@dataclass(frozen=True)
class GunicornServer:
    process: subprocess.Popen[bytes]
    port: int
    log_path: Path

    def kill_processes(self) -> None:
        """Send SIGKILL to the master and its workers."""
        if self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


def build_environment(database_url: str) -> dict[str, str]:
    return {**os.environ, **BASE_ENVIRONMENT, "DATABASE_URL": database_url}


@contextmanager
def run_gunicorn(database_url: str, **environment: str) -> Iterator[GunicornServer]:
    with NamedTemporaryFile(prefix="gunicorn-", suffix=".log") as log_file:
        # gunicorn inherits a bound socket, so no other process can take the port first.
        with socket.create_server((LOOPBACK_HOST, 0)) as listener:
            process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"],
                cwd=SERVER_DIRECTORY,
                env=build_environment(database_url) | environment,
                pass_fds=[listener.fileno()],
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
            server = GunicornServer(process, listener.getsockname()[1], Path(log_file.name))
        try:
            with HttpClient(server.port) as client:
                client.fetch_json("GET", "/health")
            yield server
        except Exception as error:
            log_tail = server.log_path.read_text()[-LOG_TAIL_LENGTH:]
            error.add_note(f"End of gunicorn's log:\n{log_tail}")
            raise
        finally:
            server.kill_processes()
