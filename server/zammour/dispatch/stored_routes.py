"""Column types for the routes and paths that a job keeps."""

from dataclasses import replace
from typing import Any

from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from zammour.core.coordinates import Coordinate
from zammour.geo.routing import Route


def parse_route(document: dict[str, Any]) -> Route:
    return replace(Route(**document), path=[Coordinate(*point) for point in document["path"]])


class RouteType(TypeDecorator[Route]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: Route | None, dialect: Dialect) -> Any:
        return value and vars(value)

    def process_result_value(self, value: Any, dialect: Dialect) -> Route | None:
        return value and parse_route(value)


class PathType(TypeDecorator[list[Coordinate]]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_result_value(self, value: Any, dialect: Dialect) -> list[Coordinate] | None:
        return value and [Coordinate(*point) for point in value]
