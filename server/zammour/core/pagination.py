"""Keyset pagination over (created_at, id), so that a page costs the same at any depth."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from marshmallow import ValidationError, fields, validate
from sqlalchemy import Select, tuple_

from zammour.core.database import Entity, db
from zammour.core.schemas import Schema

ItemT = TypeVar("ItemT")
EntityT = TypeVar("EntityT", bound=Entity)

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
CURSOR_TIME_FORMAT = "%Y%m%d%H%M%S%f"


class Cursor(NamedTuple):
    created_at: datetime
    id: UUID


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None = None


class CursorField(fields.String):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        try:
            time_text, id_text = super()._deserialize(value, attr, data, **kwargs).split("_")
            created_at = datetime.strptime(time_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC)
            return Cursor(created_at, UUID(id_text))
        except ValueError as error:
            raise ValidationError("Must be the nextCursor of an earlier page.") from error


class PageQuerySchema(Schema):
    cursor = CursorField(load_default=None)
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


class PageSchema(Schema):
    """The base of list responses. A subclass declares `items`."""

    next_cursor = fields.String(required=True, allow_none=True)


def fetch_page(
    statement: Select[EntityT],
    cursor: Cursor | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
    *,
    oldest_first: bool = False,
    time_column_name: str = "created_at",
) -> Page[EntityT]:
    """Return up to `limit` rows of `statement` that follow `cursor`, newest first by default."""
    model = statement.column_descriptions[0]["entity"]
    time_column = getattr(model, time_column_name)
    sort_key = tuple_(time_column, model.id)
    if cursor:
        statement = statement.where(sort_key > cursor if oldest_first else sort_key < cursor)
    if oldest_first:
        statement = statement.order_by(time_column, model.id)
    else:
        statement = statement.order_by(time_column.desc(), model.id.desc())

    rows = db.session.scalars(statement.limit(limit + 1)).all()
    if len(rows) <= limit:
        return Page(rows)
    last_row = rows[limit - 1]
    time_text = getattr(last_row, time_column_name).astimezone(UTC).strftime(CURSOR_TIME_FORMAT)
    return Page(rows[:limit], f"{time_text}_{last_row.id.hex}")
