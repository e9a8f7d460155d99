"""A fast path for ordinary uploads, because marshmallow takes an eighth of a fix's CPU time."""

from datetime import datetime
from math import inf
from typing import Any

from zammour.core.coordinates import Coordinate
from zammour.pricing.fixes import Fix


def parse_ordinary_upload(upload: Any, max_fix_count: int) -> list[Fix] | None:
    """Return None unless `upload` is valid, and leave the error messages to FixUploadSchema."""
    try:
        locations = upload["locations"]
        if isinstance(locations, list) and len(locations) <= max_fix_count:
            return [_parse_fix(location) for location in locations]
    except (KeyError, TypeError, ValueError, OverflowError):
        pass
    return None


def _parse_fix(location: Any) -> Fix:
    numbers = location["lat"], location["lng"], location["accuracyMeters"]
    lat, lng, accuracy_meters = map(float, numbers)
    recorded_at = datetime.fromisoformat(location["recordedAt"])
    is_in_range = abs(lat) <= 90 and abs(lng) <= 180 and 0 <= accuracy_meters < inf
    if not is_in_range or bool in map(type, numbers) or recorded_at.tzinfo is None:
        raise ValueError("location does not satisfy FixSchema")
    return Fix(recorded_at.timestamp(), Coordinate(lat, lng), accuracy_meters)
