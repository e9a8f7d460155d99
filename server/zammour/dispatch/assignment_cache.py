"""Caches each driver's current job, so that a location fix needs no SQL query."""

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
# _parse_assignment caches by JSON document. Each active job has its own document and all idle
# drivers have the same one, so this size covers 2,000 concurrent jobs.
PARSED_ENTRY_COUNT = 2_000


@dataclass(frozen=True)
class Assignment:
    """The defaults describe an idle driver."""

    has_pending_offer: bool = False
    ride_id: str | None = None
    delivery_id: str | None = None
    is_metered: bool = False
    has_rider_left: bool = False
    watcher_id: str | None = None
    tracked_route: Route | None = None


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
        document = json.dumps(assignment, default=vars)
        pipeline.set(_get_key(driver_id), document, ex=ENTRY_LIFETIME_SECONDS, nx=True)
    pipeline.execute()


@lru_cache(PARSED_ENTRY_COUNT)
def _parse_assignment(document: str) -> Assignment:
    values = json.loads(document)
    route = values.pop("tracked_route")
    return Assignment(**values, tracked_route=route and parse_route(route))


def _get_key(driver_id: UUID) -> str:
    return f"drivers:assignment:{driver_id.hex}"
