import pytest

from tests.helpers.clients import create_client
from tests.helpers.sample_requests import APP_ERROR


def test_report_is_logged(caplog):
    create_client().post("/app-errors", json=APP_ERROR)

    assert "App 1.2.0 on android: TypeError at ['HomeScreen:1:4807']" in caplog.text


@pytest.mark.parametrize(
    "values",
    [{"errorName": "Maya Khoury"}, {"errorName": "Error\n"}, {"frames": ["+961 71 654 321"]}],
)
def test_free_text_is_rejected(values):
    assert create_client().post("/app-errors", json=APP_ERROR | values).status_code == 422


def test_one_address_cannot_flood_log():
    client = create_client()
    for _ in range(60):
        client.post("/app-errors", json=APP_ERROR)

    assert client.post("/app-errors", json=APP_ERROR).status_code == 429
