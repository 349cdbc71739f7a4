from contextlib import ExitStack
from dataclasses import replace
from datetime import UTC, datetime

import pytest
import time_machine
from hypothesis import HealthCheck, settings
from sqlalchemy import create_engine

from milkslate.database import Base
from support.bodies import build_supplier
from support.configs import build_test_config
from support.databases import create_temporary_database
from tests.helpers.api_client import open_app
from tests.helpers.records import SUPPLIER_PATH

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=60,
    # The examples of one test share an account on purpose, and timings vary between machines.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def shared_connection(database_url):
    engine = create_engine(database_url, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        yield connection
    engine.dispose()


@pytest.fixture
def connection(shared_connection):
    """An autocommit connection to the test database, whose tables are empty."""
    for table in reversed(Base.metadata.sorted_tables):
        shared_connection.execute(table.delete())
    return shared_connection


@pytest.fixture(scope="session")
def config(database_url):
    return build_test_config(database_url)


@pytest.fixture(scope="session")
def app(config):
    with open_app(config) as app:
        yield app


@pytest.fixture
def client(app, connection):
    """A client that is not signed in."""
    return app.test_client()


@pytest.fixture
def create_client(config, connection):
    """Return a function that creates a client of an app with config overrides."""
    with ExitStack() as stack:

        def create_client(**overrides):
            return stack.enter_context(open_app(replace(config, **overrides))).test_client()

        yield create_client


@pytest.fixture
def device(app, connection):
    """A client signed in to an account that has one supplier."""
    device = app.test_client()
    device.sign_in()
    device.put(SUPPLIER_PATH, json=build_supplier())
    return device


@pytest.fixture
def other_account_device(app, connection):
    device = app.test_client()
    device.sign_in("neighbour@example.com")
    return device


@pytest.fixture
def clock():
    """Stop the clock at the current second. `clock.shift` advances it."""
    with time_machine.travel(datetime.now(UTC).replace(microsecond=0), tick=False) as clock:
        yield clock
