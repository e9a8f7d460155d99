"""What the production entries share: the configuration check and the real adapters."""

import os
from pathlib import Path
from urllib.parse import urlsplit
from uuid import UUID
from zoneinfo import available_timezones

from flask import Flask
from pydantic import ValidationError, field_validator
from pydantic_settings import BaseSettings

from zammour.accounts.mail_code_sender import MailCodeSender, MailSettings
from zammour.app import PACKAGE_DIRECTORY, create_app
from zammour.core.runtime.adapters import Adapters, PushPayload
from zammour.core.runtime.clock import SystemClock
from zammour.core.runtime.config import Settings
from zammour.core.runtime.log_format import configure_logging
from zammour.geo.manifest import describe_map_error
from zammour.geo.map_storage import find_map_directory
from zammour.web.assets import list_missing_assets

MIN_SECRET_KEY_LENGTH = 32
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


class NullPushSender:
    """Discards push messages. The app still gets socket events, and refetches when opened."""

    def register(self, token: str) -> None:
        pass

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        pass


class ProductionSettings(Settings):
    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: str) -> str:
        if len(secret_key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"must have at least {MIN_SECRET_KEY_LENGTH} characters")
        return secret_key

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: str) -> str:
        url = urlsplit(public_url)
        allowed_schemes = ("http", "https") if url.hostname in LOOPBACK_HOSTS else ("https",)
        origin = f"{url.scheme}://{url.netloc}"
        if url.scheme not in allowed_schemes or public_url.rstrip("/") != origin:
            raise ValueError("must be an https:// URL without a path")
        return origin

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, time_zone: str) -> str:
        if time_zone not in available_timezones():
            raise ValueError("must be an IANA time zone, such as Asia/Beirut")
        return time_zone


def describe_configuration_errors(*, requires_map: bool) -> str | None:
    """Return one message that names each missing file or unsafe setting, but never a value."""
    errors = [*_list_errors(ProductionSettings), *_list_errors(MailSettings)]
    data_directory = os.environ.get("DATA_DIRECTORY")
    map_directory = find_map_directory(Path(data_directory)) if data_directory else None
    if requires_map and (map_error := describe_map_error(map_directory)):
        errors.append(f"Road map: {map_error}")
    if missing_paths := list_missing_assets(PACKAGE_DIRECTORY):
        errors.append(f"Page files: install a wheel; this copy lacks {', '.join(missing_paths)}")
    return "\n  ".join(["Zammour cannot start:", *errors]) if errors else None


def create_production_app() -> Flask:
    settings = ProductionSettings()
    configure_logging(settings.log_level)
    code_sender = MailCodeSender(MailSettings())
    app = create_app(settings, Adapters(SystemClock(), code_sender, NullPushSender()))
    code_sender.init_app(app)
    return app


def _list_errors(settings_class: type[BaseSettings]) -> list[str]:
    try:
        settings_class()
    except ValidationError as validation_error:
        return [
            f"{str(error['loc'][0]).upper()}: {_describe_error(error['type'], error['msg'])}"
            for error in validation_error.errors()
        ]
    return []


def _describe_error(error_type: str, message: str) -> str:
    return "is not set" if error_type == "missing" else message.removeprefix("Value error, ")
