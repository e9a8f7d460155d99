import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from dev.databases import create_temporary_database
from dev.processes import run_redis
from dev.settings import DevSettings


@contextmanager
def create_temporary_environment() -> Iterator[dict[str, str]]:
    """Yield environment variables that name a new database, Redis server and data directory."""
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        run_redis() as redis_url,
        TemporaryDirectory() as data_directory,
    ):
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "DATA_DIRECTORY": data_directory,
        }


def build_production_variables(smtp_port: int) -> dict[str, str]:
    """Return what the production entries require, besides storage, to run on loopback."""
    return {
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": "https://zammour.example",
        "SMS_GATEWAY_ADDRESS": "{phone}@sms.example",
        "MAIL_DEFAULT_SENDER": "codes@zammour.example",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_port),
        "MAIL_USE_TLS": "false",
    }
