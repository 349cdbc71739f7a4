import pytest
from sqlalchemy.exc import OperationalError

from dev.server.apps import open_in_memory_app, open_temporary_app
from dev.server.console_mailer import ConsoleMailer
from milkslate.database import db


def get_engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture
def client(request):
    """A client of the app that the test's parameter opens."""
    with request.param(ConsoleMailer(output_directory=None)) as app:
        yield app.test_client()
        get_engine(app).dispose()


def test_temporary_database_is_dropped_on_exit():
    with open_temporary_app(ConsoleMailer(output_directory=None)) as app:
        engine = get_engine(app)

    with pytest.raises(OperationalError, match=engine.url.database):
        engine.connect()


@pytest.mark.parametrize(
    ("client", "expected_status"),
    [(open_in_memory_app, 429), (open_temporary_app, 204)],
    indirect=["client"],
)
def test_only_the_temporary_database_raises_the_mail_limit(client, expected_status):
    client.post("/auth/code", json={"email": "home@example.com"})

    response = client.post("/auth/code", json={"email": "home@example.com"})

    assert response.status_code == expected_status


@pytest.mark.parametrize("client", [open_in_memory_app], indirect=True)
@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:4173", True),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_only_localhost(client, origin, is_allowed):
    response = client.get("/health", headers={"Origin": origin})

    assert (response.access_control_allow_origin == origin) is is_allowed
