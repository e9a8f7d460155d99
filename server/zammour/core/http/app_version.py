from flask import request

APP_VERSION_HEADER = "X-App-Version"


def is_usd_supported() -> bool:
    """App 1.1.0, which sends no version, would show a dollar order as having nothing to collect."""
    return APP_VERSION_HEADER in request.headers
