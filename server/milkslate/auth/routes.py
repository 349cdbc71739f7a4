from typing import Any

from flask import Blueprint
from flask.typing import ResponseReturnValue

from milkslate.accounts.models import User
from milkslate.auth import schemas, service
from milkslate.auth.codes import send_code
from milkslate.auth.guards import authenticate_request, enforce_ip_rate_limit
from milkslate.auth.tokens import issue_token, revoke_token
from milkslate.database import db
from milkslate.dependencies import get_config, get_mailer
from milkslate.validation import RequestSchema, load_fields, read_json_body

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
def request_code() -> ResponseReturnValue:
    body = _load_rate_limited_body(schemas.CodeRequestSchema())
    send_code(db.session(), get_config(), get_mailer(), **body)
    db.session.commit()
    return "", 204


@blueprint.post("/verify")
def sign_in_with_code() -> ResponseReturnValue:
    body = _load_rate_limited_body(schemas.CodeSignInSchema())
    user = service.sign_in_with_code(db.session(), get_config(), **body)
    return _commit_auth_session(user)


@blueprint.post("/password")
def sign_in_with_password() -> ResponseReturnValue:
    body = _load_rate_limited_body(schemas.PasswordSignInSchema())
    user = service.sign_in_with_password(db.session(), get_config(), **body)
    return _commit_auth_session(user)


@blueprint.post("/signup")
def sign_up() -> ResponseReturnValue:
    body = _load_rate_limited_body(schemas.SignUpSchema())
    user = service.sign_up(db.session(), get_config(), **body)
    return _commit_auth_session(user)


@blueprint.delete("/session")
def sign_out() -> ResponseReturnValue:
    claims = authenticate_request(db.session.connection())
    revoke_token(db.session(), claims)
    db.session.commit()
    return "", 204


def _load_rate_limited_body(schema: RequestSchema) -> dict[str, Any]:
    enforce_ip_rate_limit()
    return load_fields(schema, read_json_body())


def _commit_auth_session(user: User) -> ResponseReturnValue:
    token = issue_token(db.session(), get_config(), user.id)
    db.session.commit()
    return {"token": token, "user": {"id": user.id, "email": user.email}}
