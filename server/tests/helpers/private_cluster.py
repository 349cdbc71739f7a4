"""A PostgreSQL cluster in a temporary directory, for tests that crash it."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

# PostgreSQL refuses to run as root.
CLUSTER_OWNER = "nobody" if os.geteuid() == 0 else None


def get_program_path(name):
    """Debian keeps PostgreSQL's server programs off PATH."""
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class PrivateCluster:
    """Listens only on a Unix socket in its own directory."""

    def __init__(self, directory):
        self.directory = directory
        self.database_url = f"postgresql://milkslate@/postgres?host={directory}"

    def initialize_data(self):
        self.run_program(
            "initdb", "--username=milkslate", "--auth=trust", "--no-sync", "-E", "UTF8"
        )

    def start_server(self):
        options = f"-c listen_addresses= -c unix_socket_directories={self.directory}"
        self.run_program("pg_ctl", "start", "--wait", "--log=server.log", f"--options={options}")

    def crash_server(self):
        """Stop without a checkpoint, so that the next start must replay the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--wait", "--mode=immediate")

    def run_program(self, name, *arguments):
        command = [get_program_path(name), "--pgdata=data", *arguments]
        environment = {**os.environ, "LC_ALL": "C"}
        subprocess.run(command, cwd=self.directory, env=environment, user=CLUSTER_OWNER, check=True)


@contextmanager
def run_private_cluster():
    with TemporaryDirectory(prefix="milkslate-") as directory:
        if CLUSTER_OWNER:
            shutil.chown(directory, CLUSTER_OWNER)
        cluster = PrivateCluster(directory)
        cluster.initialize_data()
        cluster.start_server()
        try:
            yield cluster
        finally:
            cluster.crash_server()
