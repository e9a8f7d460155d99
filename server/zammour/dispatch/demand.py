"""Where riders have recently looked for a driver. Redis holds each rider's latest grid cell."""

from collections import Counter
from itertools import product
from typing import Any, NamedTuple
from uuid import UUID

import msgspec
from celery import shared_task

from zammour.core.coordinates import Coordinate
from zammour.core.runtime.clock import get_now
from zammour.core.storage.redis_client import get_redis

WINDOW_SECONDS = 1_800
# An area with fewer riders would tell a driver where one person is.
MIN_RIDER_COUNT = 3
# About 250 m in Lebanon. An area is a block of 3 by 3 cells.
CELL_DEGREES = 0.0025
BASE_RADIUS_METERS = 250
RADIUS_METERS_PER_RIDER = 25
MAX_RADIUS_METERS = 600

SEARCHES_KEY = "demand:searches"
BUSY_AREAS_KEY = "demand:busy_areas"

Cell = tuple[int, int]


class Search(NamedTuple):
    cell: Cell
    timestamp: float


class BusyArea(NamedTuple):
    lat: float
    lng: float
    radius_meters: int


def record_search(rider_id: UUID, pickup: Coordinate) -> None:
    cell = (round(pickup.lat / CELL_DEGREES), round(pickup.lng / CELL_DEGREES))
    document = msgspec.json.encode(Search(cell, get_now().timestamp())).decode()
    get_redis().hset(SEARCHES_KEY, str(rider_id), document)


def delete_search(rider_id: UUID) -> None:
    get_redis().hdel(SEARCHES_KEY, str(rider_id))


def list_busy_areas() -> list[BusyArea]:
    """Return the result of the last refresh_busy_areas, busiest first."""
    document: Any = get_redis().get(BUSY_AREAS_KEY)
    return msgspec.json.decode(document or "[]", type=list[BusyArea])


@shared_task
def refresh_busy_areas() -> None:
    """Delete the searches that are older than WINDOW_SECONDS, and group the others into areas."""
    documents: Any = get_redis().hgetall(SEARCHES_KEY)
    cutoff_timestamp = get_now().timestamp() - WINDOW_SECONDS
    rider_counts: Counter[Cell] = Counter()
    pipeline = get_redis().pipeline()
    for rider_id, document in documents.items():
        search = msgspec.json.decode(document, type=Search)
        if search.timestamp < cutoff_timestamp:
            pipeline.hdel(SEARCHES_KEY, rider_id)
        else:
            rider_counts[search.cell] += 1
    pipeline.set(BUSY_AREAS_KEY, msgspec.json.encode(_group_cells(rider_counts)), ex=WINDOW_SECONDS)
    pipeline.execute()


def _group_cells(rider_counts: Counter[Cell]) -> list[BusyArea]:
    """Take the busiest blocks first, and count each cell in one area at most."""
    remaining_counts = rider_counts.copy()

    def count_riders(centre: Cell) -> int:
        return sum(remaining_counts[cell] for cell in _list_block_cells(centre))

    areas = []
    for row, column in sorted(rider_counts, key=count_riders, reverse=True):
        rider_count = count_riders((row, column))
        if rider_count < MIN_RIDER_COUNT:
            continue
        radius_meters = min(
            BASE_RADIUS_METERS + RADIUS_METERS_PER_RIDER * rider_count, MAX_RADIUS_METERS
        )
        areas.append(BusyArea(row * CELL_DEGREES, column * CELL_DEGREES, radius_meters))
        for cell in _list_block_cells((row, column)):
            del remaining_counts[cell]
    return areas


def _list_block_cells(centre: Cell) -> list[Cell]:
    row, column = centre
    return list(product(range(row - 1, row + 2), range(column - 1, column + 2)))
