import re
import subprocess

import pytest

from dev.environments import build_production_variables
from dev.processes import SERVER_DIRECTORY, build_server_command, find_free_port
from zammour.accounts.mail_code_sender import MailSettings
from zammour.core.runtime.config import Settings
from zammour.production import describe_configuration_errors

REQUIRED_NAMES = [
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATA_DIRECTORY",
    "SMS_GATEWAY_ADDRESS",
    "MAIL_SERVER",
    "MAIL_DEFAULT_SENDER",
]


@pytest.fixture(autouse=True)
def valid_variables(environment, monkeypatch):
    for name, value in (environment | build_production_variables(find_free_port())).items():
        monkeypatch.setenv(name, value)


def list_reported_names(message):
    return re.findall(r"^  ([\w ]+):", message or "", re.MULTILINE)


def test_complete_configuration_has_no_errors(demo_map):
    assert describe_configuration_errors(requires_map=True) is None


def test_server_requires_road_map():
    assert list_reported_names(describe_configuration_errors(requires_map=True)) == ["Road map"]


def test_server_requires_page_files(monkeypatch, tmp_path):
    monkeypatch.setattr("zammour.production.PACKAGE_DIRECTORY", tmp_path)

    assert list_reported_names(describe_configuration_errors(requires_map=False)) == ["Page files"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("MAIL_SERVER", ""),
        ("SECRET_KEY", "s" * 31),
        ("PUBLIC_URL", "http://zammour.example"),
        ("PUBLIC_URL", "zammour.example"),
        ("PUBLIC_URL", "https://"),
        ("PUBLIC_URL", "https://zammour.example/app"),
        ("DATABASE_URL", "sqlite:///zammour.db"),
        ("REDIS_URL", "redis.example:6379"),
        ("SMS_GATEWAY_ADDRESS", "gateway@sms.example"),
        ("SMS_GATEWAY_ADDRESS", "{phone}@{carrier}.example"),
        ("MAIL_PASSWORD", "sent-without-tls"),
        ("FARE_ROUNDING_LBP", "0"),
        ("TIME_ZONE", "Beirut"),
    ],
)
def test_unsafe_setting_is_named(name, value, monkeypatch):
    monkeypatch.setenv(name, value)

    assert list_reported_names(describe_configuration_errors(requires_map=False)) == [name]


def test_message_omits_rejected_value(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    assert "short-secret" not in describe_configuration_errors(requires_map=False)


def test_unconfigured_server_exits_and_names_everything_once():
    command = build_server_command(find_free_port(), "zammour.wsgi:app")

    result = subprocess.run(
        command, cwd=SERVER_DIRECTORY, env={}, capture_output=True, text=True, timeout=120
    )

    assert result.returncode != 0
    assert list_reported_names(result.stderr) == [*REQUIRED_NAMES, "Road map"]


def test_configuration_page_lists_every_setting():
    page_text = (SERVER_DIRECTORY.parent / "docs/configuration.md").read_text()

    documented_names = set(re.findall(r"^\| `(\w+)`", page_text, re.MULTILINE))

    assert documented_names == set(
        map(str.upper, Settings.model_fields | MailSettings.model_fields)
    )
