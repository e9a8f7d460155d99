"""One log format for every process: with the request ID, and without secrets."""

import logging
import re
from logging.config import dictConfig

from zammour.core.http.request_logging import get_request_id

# Flask and gunicorn log the path of a failed request, which can hold a link token. PostgreSQL's
# constraint errors quote the values of the rejected row.
SECRET_PATTERN = re.compile(
    r"""
    eyJ[\w-]+\.[\w-]+\.[\w-]*                # A session token
    | [0-9a-fA-F]{24,}                       # A link token, or most of one
    | (?<=DETAIL:\ \ ).*?(?=\n\n\[SQL:|\n\n\nThe\ above|\Z)  # Row values
    """,
    re.VERBOSE | re.DOTALL,
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        message = SECRET_PATTERN.sub("[redacted]", super().format(record))
        prefix = f"{self.formatTime(record)} {record.levelname} [{get_request_id() or '-'}]"
        return f"{prefix} {record.name}: {message}"


def configure_logging(log_level: str) -> None:
    """Send every logger to standard error. Call it before create_app."""
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"level": log_level, "handlers": ["stderr"]},
            "loggers": {
                "gunicorn.error": {"handlers": [], "propagate": True},
                # At INFO, these two log the content of packets.
                "engineio.server": {"level": "ERROR"},
                "socketio.server": {"level": "ERROR"},
            },
        }
    )
