"""Streams a list as a CSV file that a spreadsheet opens without changing or running any text."""

import csv
import io
import re
from collections.abc import Callable, Iterable, Iterator, Mapping
from datetime import datetime
from typing import Any

from flask import Response, stream_with_context
from flask_babel import to_user_timezone
from sqlalchemy import Select

from zammour.core.http.pagination import fetch_page, parse_cursor
from zammour.core.runtime.clock import get_local_date
from zammour.core.storage.database import Entity, db
from zammour.web.formatting import format_phone

BATCH_SIZE = 500
# Without it, Excel reads the file in the system's code page, which garbles Arabic.
BYTE_ORDER_MARK = "\ufeff"
# Excel splits a line at semicolons in locales such as French, so a cell can also start after one.
FORMULA_START = re.compile(r"(^|[;\t\r\n])(?=[\s\"]*[=+\-@\uff1d\uff0b\uff0d\uff20])")
# Text that a spreadsheet would convert to a number, a date or a time.
NUMERIC_TEXT = re.compile(r"(?=.*\d)[\d\s.,:/%$()eE-]+")

type Columns[RowT] = Mapping[str, Callable[[RowT], Any]]


def stream_csv[RowT: Entity](
    name: str, statement: Select[RowT], columns: Columns[RowT]
) -> Response:
    """Send the rows of `statement`, newest first. `columns` maps each heading to its getter."""

    def generate_chunks() -> Iterator[str]:
        yield BYTE_ORDER_MARK + _format_lines([columns])
        cursor = None
        while True:
            page = fetch_page(statement, cursor, BATCH_SIZE)
            chunk = _format_lines(
                [get_value(row) for get_value in columns.values()] for row in page.items
            )
            db.session.close()  # A slow download must not hold a database connection.
            yield chunk
            if page.next_cursor is None:
                return
            cursor = parse_cursor(page.next_cursor)

    headers = {
        "Content-Disposition": f"attachment; filename=zammour-{name}-{get_local_date()}.csv",
        "Cache-Control": "no-store",
    }
    return Response(stream_with_context(generate_chunks()), mimetype="text/csv", headers=headers)


def format_phone_cell(e164_phone: str | None) -> str:
    """Write "(+961) 70 123 456", because a leading plus sign would start a formula."""
    return re.sub(r"^\+\d+", r"(\g<0>)", format_phone(e164_phone)) if e164_phone else ""


def _format_lines(rows: Iterable[Iterable[Any]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(map(_format_cell, row) for row in rows)
    return output.getvalue()


def _format_cell(value: Any) -> Any:
    if isinstance(value, datetime):
        return f"{to_user_timezone(value):%Y-%m-%d %H:%M:%S}"
    if isinstance(value, str):
        text = FORMULA_START.sub(r"\1'", value)
        return f"'{text}" if NUMERIC_TEXT.fullmatch(text) else text
    return value
