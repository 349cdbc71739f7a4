import pytest

from tests.helpers.smtp_server import create_certificate


@pytest.fixture(scope="session")
def certificate(tmp_path_factory):
    return create_certificate(tmp_path_factory.mktemp("certificate"))
