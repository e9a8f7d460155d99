"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, NullPool, create_engine, text

from zammour.core.storage.database import parse_database_url


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    url = parse_database_url(database_url).set(database="postgres")
    with create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect() as server:
        yield server


def ensure_database(database_url: str) -> None:
    name = parse_database_url(database_url).database
    with connect_to_server(database_url) as server:
        if name not in server.scalars(text("SELECT datname FROM pg_database")).all():
            quoted_name = server.dialect.identifier_preparer.quote(name)
            server.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new database on the server of `database_url`, and drop it afterwards."""
    name = f"zammour_test_{uuid4().hex}"
    url = parse_database_url(database_url).set(database=name).render_as_string(hide_password=False)
    ensure_database(url)
    try:
        yield url
    finally:
        with connect_to_server(url) as server:
            server.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
