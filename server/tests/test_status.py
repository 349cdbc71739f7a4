import pytest

from tests.helpers.api_client import get_error


def test_health_is_ok_with_a_reachable_database(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_reports_an_unreachable_database(create_client, tmp_path):
    client = create_client(database_url=f"postgresql:///milkslate?host={tmp_path}")

    assert get_error(client.get("/health")) == (503, "database_unavailable")


@pytest.mark.parametrize("ads_enabled", [True, False])
def test_config_reports_the_ads_flag(create_client, ads_enabled):
    client = create_client(ads_enabled=ads_enabled)

    assert client.get("/config").json == {"adsEnabled": ads_enabled}
