#!/bin/sh
# Starts the dev API server. Run it with --help for the options.
set -eu
cd "$(dirname "$0")/.."

if [ ! -x server/.venv/bin/python ]; then
  echo "server/.venv is missing. Install the server's packages:" >&2
  echo "  python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt" >&2
  exit 1
fi

PYTHONPATH=server exec server/.venv/bin/python -m dev.server "$@"
