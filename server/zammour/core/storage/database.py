"""The SQLAlchemy session and the base class of every table."""

import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from zammour.core.runtime.clock import get_now

metadata = MetaData(
    naming_convention={
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ck": "ck_%(table_name)s_%(constraint_name)s",
        "fk": "fk_%(table_name)s_%(column_0_name)s",
        "pk": "pk_%(table_name)s",
    }
)

db = SQLAlchemy(metadata=metadata, session_options={"expire_on_commit": False})


class Base(DeclarativeBase):
    metadata = metadata
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A table with a UUID key and a creation time, the two columns that pagination orders by."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


def parse_database_url(database_url: str) -> URL:
    """Select psycopg2, which SQLAlchemy does not infer from a plain postgresql:// URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def disable_jit(connection: Any, _pool_record: object) -> None:
    """Turn off PostgreSQL's JIT compiler on a new DBAPI `connection`.

    An overestimated row count triggers it, and it then spends 50 ms on a search that takes 2 ms.
    """
    with connection, connection.cursor() as cursor:
        cursor.execute("SET jit = off")
