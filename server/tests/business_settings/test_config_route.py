from tests.helpers.clients import create_client
from zammour.core.runtime.config import get_settings


def test_config_includes_support_phone(monkeypatch):
    monkeypatch.setattr(get_settings(), "support_phone", "+9611654321")

    assert create_client().get("/config").json["supportPhone"] == "+9611654321"
