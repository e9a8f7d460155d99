"""Keyset pagination over (time, id), so that a page costs the same at any depth."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, NamedTuple
from uuid import UUID

from marshmallow import ValidationError, fields, validate
from sqlalchemy import ColumnElement, Select, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from zammour.core.http.schemas import Schema
from zammour.core.storage.database import Entity, db

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
CURSOR_TIME_FORMAT = "%Y%m%d%H%M%S%f"


class Cursor(NamedTuple):
    time: datetime
    id: UUID


@dataclass(frozen=True)
class Page[ItemT]:
    items: Sequence[ItemT]
    next_cursor: str | None = None


def parse_cursor(text: str) -> Cursor:
    """Raise ValueError unless `text` has the format of a page's `next_cursor`."""
    time_text, id_text = text.split("_")
    time = datetime.strptime(time_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC)
    return Cursor(time, UUID(id_text))


class CursorField(fields.String):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        try:
            return parse_cursor(super()._deserialize(value, attr, data, **kwargs))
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


def fetch_page[ItemT: Entity](
    statement: Select[ItemT],
    cursor: Cursor | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
    *,
    oldest_first: bool = False,
    time_column: InstrumentedAttribute[Any] | None = None,
    rank: ColumnElement[bool] | None = None,
) -> Page[ItemT]:
    """Return up to `limit` rows of `statement` that follow `cursor`, newest first by default.

    `time_column` defaults to the model's `created_at`. `rank` is a Boolean expression of the model
    that precedes the time in the sort key.
    """
    model = statement.column_descriptions[0]["entity"]
    if time_column is None:
        time_column = model.created_at
    sort_key = [time_column, model.id] if rank is None else [rank, time_column, model.id]
    if cursor:
        cursor_key: list[Any] = list(cursor)
        if rank is not None:
            cursor_rank = select(rank).where(model.id == cursor.id).correlate(None)
            # If the cursor's row was deleted, rank False may repeat rows but omits none.
            cursor_key.insert(0, func.coalesce(cursor_rank.scalar_subquery(), False))
        row, cursor_row = tuple_(*sort_key), tuple_(*cursor_key)
        statement = statement.where(row > cursor_row if oldest_first else row < cursor_row)

    order = sort_key if oldest_first else [column.desc() for column in sort_key]
    items = db.session.scalars(statement.order_by(*order).limit(limit + 1)).all()
    if len(items) <= limit:
        return Page(items)
    last_item = items[limit - 1]
    last_time = getattr(last_item, time_column.key).astimezone(UTC)
    return Page(items[:limit], f"{last_time:{CURSOR_TIME_FORMAT}}_{last_item.id.hex}")
