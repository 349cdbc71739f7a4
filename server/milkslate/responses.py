"""JSON encoding, compression and headers of responses."""

import gzip
from datetime import date, datetime
from functools import cache

from flask import Response, request
from flask.json.provider import DefaultJSONProvider

GZIP_LEVEL = 5


@cache
def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def format_timestamp(utc_timestamp: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that the app can compare the strings."""
    return utc_timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


class ApiJsonProvider(DefaultJSONProvider):
    """Encodes dates as ISO 8601; Flask's default is the HTTP date format."""

    sort_keys = False

    @staticmethod
    def default(value: object) -> object:
        if isinstance(value, datetime):
            return format_timestamp(value)
        if isinstance(value, date):
            return value.isoformat()
        return DefaultJSONProvider.default(value)


def compress_response(response: Response) -> Response:
    response.vary.add("Accept-Encoding")
    if request.accept_encodings.quality("gzip") > 0:
        response.set_data(gzip.compress(response.get_data(), GZIP_LEVEL))
        response.content_encoding = "gzip"
    return response


def add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    # Clients ignore this header over plain HTTP (RFC 6797), so it needs no switch.
    response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response
