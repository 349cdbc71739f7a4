from flask import Blueprint
from flask.typing import ResponseReturnValue

from milkslate.accounts import service
from milkslate.auth.guards import authenticate_request
from milkslate.database import db
from milkslate.dependencies import get_config
from milkslate.errors import AccountDeletedError

blueprint = Blueprint("accounts", __name__)


@blueprint.delete("/account")
def delete_account() -> ResponseReturnValue:
    try:
        user_id = authenticate_request(db.session.connection()).user_id
    except AccountDeletedError:
        # A client repeats the request when the first response is lost.
        return "", 204
    service.delete_account(db.session(), get_config(), user_id)
    db.session.commit()
    return "", 204
