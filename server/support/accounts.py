"""Creates signed-in accounts without sending mail."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session

from milkslate.accounts.service import get_or_create_user
from milkslate.auth.tokens import issue_token
from milkslate.sync.changes import parse_write
from milkslate.sync.record_types import SUPPLIER
from milkslate.sync.writes import apply_change
from support.bodies import SUPPLIER_ID, build_supplier
from support.configs import build_test_config


@dataclass(frozen=True)
class Account:
    user_id: UUID
    token: str


def create_account(database_url: str) -> Account:
    """Return a new account whose only record is the supplier SUPPLIER_ID."""
    config = build_test_config(database_url)
    with Session(create_engine(database_url, poolclass=NullPool)) as session, session.begin():
        user = get_or_create_user(session, f"{uuid4()}@example.com")
        supplier = parse_write(SUPPLIER, SUPPLIER_ID, build_supplier())
        apply_change(session.connection(), config, user.id, supplier)
        return Account(user.id, issue_token(session, config, user.id))
