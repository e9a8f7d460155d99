"""Validates the payload of `driver:location`.

The schemas took an eighth of the CPU time of a fix, so they see only the unusual payloads.
"""

from contextlib import suppress
from datetime import datetime
from math import inf
from typing import Any

from zammour.core.coordinates import Coordinate
from zammour.pricing.fixes import Fix
from zammour.tracking.schemas import MAX_FIXES_PER_UPLOAD, FixSchema, FixUploadSchema

fix_schema = FixSchema()
fix_upload_schema = FixUploadSchema()


def parse_fixes(payload: Any) -> list[Fix]:
    """Return what load_fixes returns, or raise its ValidationError."""
    match payload:
        case {"locations": list(locations)} if len(locations) <= MAX_FIXES_PER_UPLOAD:
            with suppress(KeyError, TypeError, ValueError, OverflowError):
                return [_parse_plain_fix(location) for location in locations]
    return load_fixes(payload)


def load_fixes(payload: Any) -> list[Fix]:
    if isinstance(payload, dict) and "locations" in payload:
        return fix_upload_schema.load(payload)["locations"]
    return [fix_schema.load(payload)]


def _parse_plain_fix(location: Any) -> Fix:
    numbers = location["lat"], location["lng"], location["accuracyMeters"]
    lat, lng, accuracy_meters = map(float, numbers)
    recorded_at = datetime.fromisoformat(location["recordedAt"])
    is_in_range = abs(lat) <= 90 and abs(lng) <= 180 and 0 <= accuracy_meters < inf
    if not is_in_range or bool in map(type, numbers) or recorded_at.tzinfo is None:
        raise ValueError("location does not satisfy FixSchema")
    return Fix(recorded_at.timestamp(), Coordinate(lat, lng), accuracy_meters)
