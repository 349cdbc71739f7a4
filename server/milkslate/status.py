"""Public routes that report the server's state."""

from flask import Blueprint
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from milkslate.database import db
from milkslate.dependencies import get_config

blueprint = Blueprint("status", __name__)


@blueprint.get("/health")
def get_health() -> ResponseReturnValue:
    db.session.execute(select(1))
    return {"status": "ok"}


@blueprint.get("/config")
def get_remote_config() -> ResponseReturnValue:
    return {"adsEnabled": get_config().ads_enabled}
