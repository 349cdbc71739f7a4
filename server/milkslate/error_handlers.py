"""Converts every exception to a JSON error response."""

import logging

from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException

from milkslate.errors import ApiError, ErrorCode
from milkslate.mail import MailDeliveryError

logger = logging.getLogger(__name__)

_ERROR_CODE_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    500: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(MailDeliveryError, _handle_mail_error)
    app.register_error_handler(OperationalError, _handle_database_error)
    # Flask logs any other exception and passes it here as an InternalServerError.
    app.register_error_handler(HTTPException, _handle_http_error)


def _handle_api_error(error: ApiError) -> Response:
    response = jsonify(error.body)
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def _handle_mail_error(error: MailDeliveryError) -> Response:
    logger.error("Mail delivery failed: %s", error)
    message = "The mail server did not accept the message."
    return _handle_api_error(ApiError(503, ErrorCode.MAIL_UNAVAILABLE, message))


def _handle_database_error(error: OperationalError) -> Response:
    logger.error("Database operation failed: %s", error.orig)
    message = "The database is unavailable."
    return _handle_api_error(ApiError(503, ErrorCode.DATABASE_UNAVAILABLE, message))


def _handle_http_error(error: HTTPException) -> Response:
    status = error.get_response().status_code
    code = _ERROR_CODE_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
    api_error = ApiError(status, code, str(error.description))
    api_error.headers = dict(error.get_headers()) | {"Content-Type": "application/json"}
    return _handle_api_error(api_error)
