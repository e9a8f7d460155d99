"""Caches each driver's job and driving session, so that a location fix needs no SQL query."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from zammour.core.storage.redis_client import get_redis
from zammour.dispatch.stored_routes import parse_route
from zammour.geo.routing import Route

ENTRY_LIFETIME_SECONDS = 300
TOMBSTONE = ""
TOMBSTONE_LIFETIME_SECONDS = 10
# Every upload of a job reads the same route, so `_parse_route_line` needs one cache entry for each
# open job. With more than 2,000 open jobs, evicted routes are parsed again.
PARSED_ROUTE_COUNT = 2_000


@dataclass(frozen=True)
class Assignment:
    """The defaults describe an idle driver."""

    driving_session_id: str | None = None
    session_expiry_timestamp: float = 0
    has_pending_offer: bool = False
    ride_id: str | None = None
    delivery_id: str | None = None
    # The time of the PIN or of the pickup. Fixes are stored from then on.
    trace_start_timestamp: float | None = None
    has_rider_left: bool = False
    has_new_destination: bool = False
    watcher_id: str | None = None
    tracked_route: Route | None = None

    @property
    def has_job(self) -> bool:
        return bool(self.ride_id or self.delivery_id)

    def is_driving_session(self, session_id: UUID, now_timestamp: float) -> bool:
        return (
            self.driving_session_id == session_id.hex
            and now_timestamp < self.session_expiry_timestamp
        )


def invalidate_assignment(driver_id: UUID) -> None:
    """Call inside any transaction that changes the driver's Assignment.

    The tombstone outlasts the transaction and blocks cache writes, so neither a concurrent
    reader nor a crash after the commit can leave the old value in the cache.
    """
    get_redis().set(_get_key(driver_id), TOMBSTONE, ex=TOMBSTONE_LIFETIME_SECONDS)


def read_cached_assignments(driver_ids: Sequence[UUID]) -> dict[UUID, Assignment]:
    documents: Any = get_redis().mget(map(_get_key, driver_ids))
    return {
        driver_id: _parse_assignment(document)
        for driver_id, document in zip(driver_ids, documents, strict=True)
        if document not in (None, TOMBSTONE)
    }


def cache_assignments(assignments: Mapping[UUID, Assignment]) -> None:
    pipeline = get_redis().pipeline(transaction=False)
    for driver_id, assignment in assignments.items():
        document = _encode_assignment(assignment)
        pipeline.set(_get_key(driver_id), document, ex=ENTRY_LIFETIME_SECONDS, nx=True)
    pipeline.execute()


def _encode_assignment(assignment: Assignment) -> str:
    """Return two lines of JSON. The route has its own, because it is slow to parse."""
    values = vars(assignment).copy()
    route = values.pop("tracked_route")
    return f"{json.dumps(values)}\n{json.dumps(route, default=vars)}"


def _parse_assignment(document: str) -> Assignment:
    values_line, route_line = document.split("\n")
    return Assignment(**json.loads(values_line), tracked_route=_parse_route_line(route_line))


@lru_cache(PARSED_ROUTE_COUNT)
def _parse_route_line(line: str) -> Route | None:
    route = json.loads(line)
    return route and parse_route(route)


def _get_key(driver_id: UUID) -> str:
    return f"dispatch:assignments:{driver_id.hex}"
