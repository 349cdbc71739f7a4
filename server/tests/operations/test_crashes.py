"""Stopping gunicorn or PostgreSQL abruptly under writes loses nothing acknowledged."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from http.client import HTTPException
from uuid import uuid4

from support.accounts import create_account
from support.bodies import build_payment
from support.databases import migrate_database
from support.gunicorn_server import run_gunicorn
from support.http_client import HttpClient
from tests.helpers.polling import wait_until
from tests.helpers.private_cluster import run_private_cluster

WRITER_COUNT = 8
WRITE_COUNT_BEFORE_CRASH = 100
MAX_WRITE_COUNT_PER_WRITER = 5000


class WriteLoad:
    def __init__(self, port, token):
        self.port = port
        self.token = token
        self.acknowledged_ids = set()
        self.error_codes = set()

    def write_until_failure(self):
        with HttpClient(self.port, self.token) as client, suppress(ConnectionError, HTTPException):
            for _ in range(MAX_WRITE_COUNT_PER_WRITER):
                response = client.send_request("PUT", f"/payments/{uuid4()}", build_payment())
                if response.status != 200:
                    self.error_codes.add(response.json["code"])
                    return
                self.acknowledged_ids.add(response.json["id"])

    def run_until_crash(self, crash_process):
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            writers = [executor.submit(self.write_until_failure) for _ in range(WRITER_COUNT)]
            wait_until(lambda: len(self.acknowledged_ids) >= WRITE_COUNT_BEFORE_CRASH)
            crash_process()
            for writer in writers:
                writer.result()

    def find_lost_ids(self, port):
        with HttpClient(port, self.token) as client:
            changes, _ = client.pull_changes()
        return self.acknowledged_ids - {change["id"] for change in changes}


def test_killing_gunicorn_loses_no_acknowledged_write(database_url):
    account = create_account(database_url)
    with run_gunicorn(database_url) as server:
        load = WriteLoad(server.port, account.token)

        load.run_until_crash(server.kill_processes)

    with run_gunicorn(database_url) as restarted_server:
        assert load.find_lost_ids(restarted_server.port) == set()


def test_crashing_postgresql_loses_no_acknowledged_write():
    with run_private_cluster() as cluster:
        migrate_database(cluster.database_url)
        account = create_account(cluster.database_url)
        with run_gunicorn(cluster.database_url) as server:
            load = WriteLoad(server.port, account.token)

            load.run_until_crash(cluster.crash_server)
            cluster.start_server()

            assert load.error_codes == {"database_unavailable"}
            assert load.find_lost_ids(server.port) == set()
