"""Checks on the current request that run before a route's own work."""

from flask import request
from sqlalchemy import Connection

from milkslate.auth.tokens import TokenClaims, verify_token
from milkslate.config import RateLimitName
from milkslate.database import db
from milkslate.dependencies import get_config
from milkslate.errors import AuthenticationError, ErrorCode
from milkslate.rate_limits import RateLimiter


def authenticate_request(connection: Connection) -> TokenClaims:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise AuthenticationError(ErrorCode.UNAUTHORIZED, "The request has no bearer token.")
    return verify_token(connection, get_config(), authorization.token)


def enforce_ip_rate_limit() -> None:
    limiter = RateLimiter(db.session(), get_config(), str(request.remote_addr))
    limiter.consume_quota(RateLimitName.SIGN_IN_REQUESTS_PER_IP)
