"""Operator commands, run as `flask --app milkslate.wsgi <command>`."""

from uuid import UUID

import click
from flask import Blueprint

from milkslate import jobs
from milkslate.accounts.service import delete_account
from milkslate.database import db
from milkslate.dependencies import get_config

blueprint = Blueprint("commands", __name__, cli_group=None)


@blueprint.cli.command("run-scheduler")
def run_scheduler() -> None:
    """Delete expired codes, auth sessions and rate limit counters periodically."""
    jobs.run_scheduler(db.engine)


@blueprint.cli.command("delete-accounts")
@click.argument("user_ids", type=click.UUID, nargs=-1)
def delete_accounts(user_ids: tuple[UUID, ...]) -> None:
    """Delete the accounts USER_IDS. An unknown or already deleted id is skipped."""
    for user_id in user_ids:
        delete_account(db.session(), get_config(), user_id)
        db.session.commit()
