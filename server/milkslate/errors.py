"""The API's stable error codes, and the exceptions that carry them."""

from collections.abc import Mapping
from enum import StrEnum, auto


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    UNAUTHORIZED = auto()
    ACCOUNT_DELETED = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    UNKNOWN_SUPPLIER = auto()
    SUPPLIER_IN_USE = auto()
    PAYLOAD_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    VALIDATION_FAILED = auto()
    RECORD_LIMIT_REACHED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    MAIL_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    UNKNOWN_FIELD = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    OUT_OF_RANGE = auto()
    NOT_MULTIPLE_OF_50 = auto()
    FUTURE_DATE = auto()
    PERIOD_REVERSED = auto()
    ID_MISMATCH = auto()


class ApiError(Exception):
    """A refusal that is sent to the client as `{code, message, fields?}`."""

    def __init__(self, status: int, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.body: dict[str, object] = {"code": code, "message": message}
        self.headers: dict[str, str] = {}


class AuthenticationError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(401, code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class AccountDeletedError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, "The token's account is deleted.")


class InvalidFieldsError(ApiError):
    def __init__(self, fields: Mapping[str, FieldErrorCode]) -> None:
        super().__init__(422, ErrorCode.VALIDATION_FAILED, f"Invalid fields: {', '.join(fields)}.")
        self.body["fields"] = fields


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        message = f"Rate limit exceeded; retry after {retry_after_seconds} s."
        super().__init__(429, ErrorCode.RATE_LIMITED, message)
        self.headers["Retry-After"] = str(retry_after_seconds)
