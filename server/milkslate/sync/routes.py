"""These routes load no ORM objects, so they use a connection without the cost of a Session."""

from datetime import UTC, datetime
from functools import partial

from flask import Blueprint, jsonify, request
from flask.typing import ResponseReturnValue

from milkslate.auth.guards import authenticate_request
from milkslate.database import db
from milkslate.dependencies import get_config
from milkslate.responses import compress_response
from milkslate.settings.models import SETTINGS_ID
from milkslate.sync.changes import parse_deletion, parse_write, serialize_change
from milkslate.sync.cursors import format_cursor, parse_cursor
from milkslate.sync.reads import read_sync_page
from milkslate.sync.record_types import ENTRY, PAYMENT, RATE_CHANGE, SETTINGS, SUPPLIER, RecordType
from milkslate.sync.writes import apply_change
from milkslate.validation import read_json_body

RECORD_TYPE_BY_COLLECTION = {
    "suppliers": SUPPLIER,
    "rate-changes": RATE_CHANGE,
    "entries": ENTRY,
    "payments": PAYMENT,
}

blueprint = Blueprint("sync", __name__)


@blueprint.get("/sync")
def get_changes() -> ResponseReturnValue:
    # `begin` commits; a rollback would make psycopg discard the connection's prepared statements.
    with db.engine.begin() as connection:
        user_id = authenticate_request(connection).user_id
        since = request.args.get("since")
        cursor = parse_cursor(since) if since else None
        page = read_sync_page(connection, get_config(), user_id, cursor)
    response = jsonify(
        changes=[serialize_change(change) for change in page.changes],
        cursor=format_cursor(page.cursor),
        hasMore=page.has_more,
        requiresFullSync=page.requires_full_sync,
        serverTime=datetime.now(UTC),
    )
    return compress_response(response)


@blueprint.put("/settings")
def put_settings() -> ResponseReturnValue:
    return put_record(SETTINGS, SETTINGS_ID)


def put_record(record_type: RecordType, record_id: str) -> ResponseReturnValue:
    with db.engine.begin() as connection:
        user_id = authenticate_request(connection).user_id
        change = parse_write(record_type, record_id, read_json_body())
        stored = apply_change(connection, get_config(), user_id, change)
    return serialize_change(stored)


def delete_record(record_type: RecordType, record_id: str) -> ResponseReturnValue:
    with db.engine.begin() as connection:
        user_id = authenticate_request(connection).user_id
        change = parse_deletion(record_type, record_id, request.args.to_dict())
        stored = apply_change(connection, get_config(), user_id, change)
    return serialize_change(stored)


for collection, record_type in RECORD_TYPE_BY_COLLECTION.items():
    for method, view in (("PUT", put_record), ("DELETE", delete_record)):
        blueprint.add_url_rule(
            f"/{collection}/<record_id>",
            endpoint=f"{method.lower()}_{record_type.name}",
            view_func=partial(view, record_type),
            methods=[method],
        )
