from flask import request

APP_VERSION_HEADER = "X-App-Version"
MAX_APP_VERSION_LENGTH = 20


def get_app_version() -> str | None:
    return request.headers.get(APP_VERSION_HEADER, "")[:MAX_APP_VERSION_LENGTH] or None


def is_usd_supported() -> bool:
    """App 1.1.0, which sends no version, would show a dollar order as having nothing to collect."""
    return get_app_version() is not None
