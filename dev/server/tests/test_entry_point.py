import os
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import pytest

from dev.server.demo_account import DEMO_EMAIL, DEMO_PASSWORD
from dev.server.demo_household import DAIRY_ID
from support.bodies import build_payment
from support.databases import create_temporary_database, drop_database
from support.http_client import LOOPBACK_HOST, HttpClient
from support.paths import SERVER_DIRECTORY
from tests.helpers.api_client import extract_code


def start_dev_server(*options, python_options=(), **environment):
    command = [sys.executable, *python_options, "-m", "dev.server"]
    return subprocess.Popen(
        [*command, "--host", LOOPBACK_HOST, "--port", "0", *options],
        cwd=SERVER_DIRECTORY.parent,
        env={**os.environ, "PYTHONPATH": "server", **environment},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


@contextmanager
def run_dev_server(*options, **environment):
    """Yield the port, which ends the first line of output."""
    with start_dev_server(*options, **environment) as process:
        try:
            yield int(process.stdout.readline().rpartition(":")[2])
        finally:
            process.terminate()
            output, _ = process.communicate()
    assert process.returncode == 0, output


def fetch_demo_token(port):
    with HttpClient(port) as client:
        credentials = {"email": DEMO_EMAIL, "password": DEMO_PASSWORD}
        return client.fetch_json("POST", "/auth/password", credentials)["token"]


def put_payment(port, token):
    with HttpClient(port, token) as client:
        body = build_payment(supplierId=DAIRY_ID)
        return client.fetch_json("PUT", f"/payments/{uuid4()}", body)["id"]


def pull_ids(port, token):
    with HttpClient(port, token) as client:
        changes, _ = client.pull_changes()
    return {change["id"] for change in changes}


def test_missing_database_is_created_and_keeps_its_data_across_restarts():
    with create_temporary_database() as database_url:
        drop_database(database_url)
        with run_dev_server(DATABASE_URL=database_url) as port:
            token = fetch_demo_token(port)
            put_payment(port, token)
            expected_ids = pull_ids(port, token)

        with run_dev_server(DATABASE_URL=database_url) as port:
            assert pull_ids(port, token) == expected_ids


def test_in_memory_database_keeps_parallel_writes():
    with run_dev_server("--in-memory") as port, ThreadPoolExecutor(40) as executor:
        token = fetch_demo_token(port)

        payment_ids = set(executor.map(lambda _: put_payment(port, token), range(40)))

        assert payment_ids <= pull_ids(port, token)


@pytest.mark.parametrize("database_option", ["--in-memory", "--temporary-database"])
def test_code_in_the_mail_directory_signs_in(tmp_path, database_option):
    email = "new+1@example.com"
    with (
        run_dev_server(database_option, "--mail-directory", tmp_path) as port,
        HttpClient(port) as client,
    ):
        client.send_request("POST", "/auth/code", {"email": email})
        code = extract_code((tmp_path / f"{email}.txt").read_text())

        response = client.send_request("POST", "/auth/verify", {"email": email, "code": code})

    assert response.status == 200


def test_unreachable_database_gives_one_message(tmp_path):
    process = start_dev_server(DATABASE_URL=f"postgresql:///milkslate?host={tmp_path}")

    output, _ = process.communicate()

    assert output.startswith("Cannot reach PostgreSQL")


def test_missing_packages_give_one_message():
    # -S leaves site-packages off the import path.
    output, _ = start_dev_server(python_options=["-S"]).communicate()

    assert output.startswith("Cannot import")
