"""Run from the repository root: PYTHONPATH=server server/.venv/bin/python -m dev.server"""

import sys

try:
    from dev.server.cli import main
except ModuleNotFoundError as error:
    sys.exit(
        f"Cannot import {error.name}. Set PYTHONPATH=server and install the server's packages:\n"
        "  python3 -m venv server/.venv"
        " && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt"
    )

main()
