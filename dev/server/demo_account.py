"""The test login."""

from datetime import date

from flask import Flask

from dev.server.demo_household import DemoHousehold
from milkslate.accounts.service import get_or_create_user
from milkslate.auth.passwords import hash_password
from milkslate.database import db
from milkslate.dependencies import get_config
from milkslate.sync.writes import apply_change

DEMO_EMAIL = "home@example.com"
DEMO_PASSWORD = "milkslate-demo"


def seed_demo_account(app: Flask, today: date) -> None:
    """Make the test login valid. An account that already has records keeps them unchanged."""
    with app.app_context():
        config = get_config()
        user = get_or_create_user(db.session(), DEMO_EMAIL)
        user.password_hash = hash_password(config, DEMO_PASSWORD)
        if user.sync_version == 0:
            for change in DemoHousehold(today).build_changes():
                apply_change(db.session.connection(), config, user.id, change)
        db.session.commit()
