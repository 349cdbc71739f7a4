import pytest
from sqlalchemy import select

from milkslate.accounts.models import User
from milkslate.config import RateLimitName
from milkslate.database import Base
from milkslate.rate_limits import RateLimitCounter
from tests.helpers.api_client import get_error
from tests.helpers.records import ALL_RECORDS, ENTRY, LATER, SETTINGS, SUPPLIER, put_record


@pytest.fixture
def populated_device(clock, device):
    """A device whose account has a row in every table."""
    for record in ALL_RECORDS:
        put_record(device, record)
    device.delete_record(SUPPLIER.path, LATER)
    clock.shift(60)
    device.set_token(device.post_signup(device.request_code()).json["token"])
    clock.shift(60)
    device.request_code()
    return device


def list_populated_tables(connection):
    tables = Base.metadata.sorted_tables
    return {table.name for table in tables if connection.execute(select(table)).first()}


def test_deletion_empties_every_table_of_account_data(populated_device, connection):
    assert list_populated_tables(connection) == set(Base.metadata.tables)

    populated_device.delete("/account")

    assert list_populated_tables(connection) == {"users", "rate_limit_counters"}


def test_deletion_keeps_only_the_id_and_time_of_the_user(populated_device, connection):
    populated_device.delete("/account")

    user = connection.execute(select(User)).mappings().one()
    assert {name for name, value in user.items() if value} == {"id", "deleted_requested_at"}


def test_deletion_removes_the_counters_of_the_address(populated_device, connection):
    populated_device.delete("/account")

    names = connection.scalars(select(RateLimitCounter.name)).all()
    assert names == [RateLimitName.SIGN_IN_REQUESTS_PER_IP]


def test_deletion_can_be_repeated(device):
    statuses = [device.delete("/account").status_code for _ in range(2)]

    assert statuses == [204, 204]


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/sync"), ("PUT", ENTRY.path), ("DELETE", "/auth/session")]
)
def test_old_token_is_told_of_the_deletion(device, method, path):
    device.delete("/account")

    assert get_error(device.open(path, method=method)) == (401, "account_deleted")


def test_signing_up_again_gives_an_empty_account(populated_device, client):
    populated_device.delete("/account")

    client.sign_in()

    assert client.pull_changes() == []


def test_old_token_cannot_delete_the_new_account_of_the_address(device, client):
    device.delete("/account")
    client.sign_in()

    device.delete("/account")

    assert client.get("/sync").status_code == 200


def test_deletion_keeps_other_accounts(device, other_account_device):
    change = put_record(other_account_device, SETTINGS).json

    device.delete("/account")

    assert other_account_device.pull_changes() == [change]
