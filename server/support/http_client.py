"""A minimal keep-alive JSON client for a server on the loopback interface."""

import gzip
import json
from collections.abc import Mapping
from dataclasses import dataclass
from http.client import HTTPConnection
from typing import Any, Self

from support.bodies import JsonObject

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class HttpResponse:
    status: int
    json: Any


class UnexpectedStatusError(Exception):
    """A response's status is not 200."""


class HttpClient:
    def __init__(self, port: int, token: str = "") -> None:
        self._connection = HTTPConnection(LOOPBACK_HOST, port, timeout=TIMEOUT_SECONDS)
        self._headers = {
            "Accept-Encoding": "gzip",
            "Authorization": f"Bearer {token}",
            "Content-Type": "application/json",
        }

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_: object) -> None:
        self._connection.close()

    def send_request(
        self,
        method: str,
        path: str,
        body: JsonObject | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> HttpResponse:
        encoded_body = None if body is None else json.dumps(body).encode()
        self._connection.request(method, path, encoded_body, {**self._headers, **(headers or {})})
        response = self._connection.getresponse()
        content = response.read()
        if response.getheader("Content-Encoding") == "gzip":
            content = gzip.decompress(content)
        return HttpResponse(response.status, json.loads(content) if content else None)

    def fetch_json(self, method: str, path: str, body: JsonObject | None = None) -> Any:
        response = self.send_request(method, path, body)
        if response.status != 200:
            raise UnexpectedStatusError(f"{method} {path}: {response.status} {response.json}")
        return response.json

    def pull_changes(self, cursor: str = "") -> tuple[list[JsonObject], str]:
        """Return the changes of all pages after `cursor`, and the last page's cursor."""
        changes: list[JsonObject] = []
        while True:
            page = self.fetch_json("GET", f"/sync?since={cursor}")
            changes += page["changes"]
            cursor = page["cursor"]
            if not page["hasMore"]:
                return changes, cursor
