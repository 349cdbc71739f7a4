"""The Milkslate API. `openapi.yaml` is its contract."""

from flask import Flask
from flask_cors import CORS

from milkslate import commands, status
from milkslate.accounts import routes as account_routes
from milkslate.auth import routes as auth_routes
from milkslate.config import Config
from milkslate.database import init_database
from milkslate.dependencies import register_dependencies
from milkslate.error_handlers import register_error_handlers
from milkslate.limits import MAX_BODY_BYTES
from milkslate.mail import Mailer
from milkslate.responses import ApiJsonProvider, add_security_headers
from milkslate.sync import routes as sync_routes


def create_app(config: Config, mailer: Mailer) -> Flask:
    """Build the application. It runs no migration and starts no scheduler."""
    app = Flask(__name__, static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.json = ApiJsonProvider(app)
    app.logger.setLevel("INFO")
    # Merging slashes answers with an HTML redirect, and every response must be JSON.
    app.url_map.merge_slashes = False

    register_dependencies(app, config, mailer)
    init_database(app, config)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    if config.cors_origins:
        CORS(app, origins=list(config.cors_origins), expose_headers=["Retry-After"], max_age=3600)

    for module in (status, auth_routes, account_routes, sync_routes, commands):
        app.register_blueprint(module.blueprint)
    return app
