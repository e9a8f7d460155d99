"""Searches that found no tuk-tuk. They are stored without the rider, to about a kilometre."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import Entity
from zammour.core.storage.redis_client import get_redis
from zammour.core.storage.transactions import insert_row
from zammour.dispatch.redaction import anonymize_coordinate

# The app repeats a search every few seconds. A rider counts once in this interval.
DEDUPLICATION_INTERVAL = timedelta(minutes=30)


class EmptySearch(Entity):
    __tablename__ = "empty_searches"
    __table_args__ = (Index(None, "created_at"),)

    lat: Mapped[float]
    lng: Mapped[float]


def record_empty_search(rider_id: UUID, pickup: Coordinate) -> None:
    if get_redis().set(f"empty_search:{rider_id}", 1, nx=True, ex=DEDUPLICATION_INTERVAL):
        lat, lng = anonymize_coordinate(pickup)
        insert_row(EmptySearch(lat=lat, lng=lng))
