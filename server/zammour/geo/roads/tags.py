"""What OpenStreetMap tags mean for a tuk-tuk."""

import re
from math import inf
from typing import NamedTuple

from zammour.geo.osm_tags import Tags

# Average speeds in traffic, by `highway` value. A `_link` road counts as its parent class.
SPEEDS_KMH = {
    "motorway": 40,
    "trunk": 40,
    "primary": 34,
    "secondary": 30,
    "tertiary": 27,
    "unclassified": 24,
    "road": 22,
    "residential": 20,
    "service": 12,
    "living_street": 10,
    "track": 8,
}
MOTORWAY_PENALTY = 2.5
LOCAL_ACCESS_PENALTY = 4
KILOMETERS_PER_MILE = 1.609344
MAXSPEED_PATTERN = re.compile(r"([1-9][0-9]{0,2})(?:\.[0-9]+)?\s*(mph)?")

# Ordered from the most specific, which overrides the others.
VEHICLE_KEYS = ("auto_rickshaw", "motorcar", "motor_vehicle", "vehicle")
ACCESS_KEYS = (*VEHICLE_KEYS, "access")
ONE_WAY_KEYS = (*(f"oneway:{key}" for key in VEHICLE_KEYS), "oneway")

LOCAL_ACCESS = {"destination", "delivery", "customers"}
GRANTED_ACCESS = {"yes", "permissive", "designated", *LOCAL_ACCESS}
DENIED_ACCESS = {
    *("no", "private", "permit", "restricted", "military", "emergency"),
    *("agricultural", "forestry", "psv", "bus"),
}
FIXED_BARRIERS = {
    *("block", "bollard", "bus_trap", "chain", "cycle_barrier", "debris", "fence"),
    *("jersey_barrier", "kissing_gate", "motorcycle_barrier", "planter", "stile"),
    *("turnstile", "wall"),
}


class RoadProfile(NamedTuple):
    speed_kmh: float
    # Multiplies travel time when routes are compared, never in a reported duration.
    penalty: float
    allows_forward: bool
    allows_backward: bool


def get_road_class(tags: Tags) -> str | None:
    """Return a key of SPEEDS_KMH, or None for a way that is not a road for motor vehicles."""
    road_class = tags.get("highway", "").removesuffix("_link")
    return road_class if road_class in SPEEDS_KMH and tags.get("area") != "yes" else None


def parse_road_profile(tags: Tags) -> RoadProfile | None:
    """Return how a tuk-tuk travels on a way, or None when it may not use it."""
    road_class = get_road_class(tags)
    access = _get_access_values(tags)
    one_way = _get_first_value(tags, ONE_WAY_KEYS) or _get_implied_one_way(tags)
    # The direction of a reversible road depends on the time of day.
    if road_class is None or _is_denied(access) or one_way == "reversible":
        return None

    penalty = 1.0
    if road_class == "motorway" or tags.get("motorroad") == "yes":
        penalty = MOTORWAY_PENALTY
    elif access & LOCAL_ACCESS:
        penalty = LOCAL_ACCESS_PENALTY
    return RoadProfile(
        speed_kmh=min(SPEEDS_KMH[road_class], _parse_speed_limit(tags)),
        penalty=penalty,
        allows_forward=one_way not in ("-1", "reverse"),
        allows_backward=one_way not in ("yes", "true", "1"),
    )


def is_blocking_barrier(tags: Tags) -> bool:
    """Gates and checkpoints are open, and fixed barriers closed, unless an access tag differs."""
    access = _get_access_values(tags)
    if "barrier" not in tags or access & GRANTED_ACCESS:
        return False
    return _is_denied(access) or tags["barrier"] in FIXED_BARRIERS


def _get_first_value(tags: Tags, keys: tuple[str, ...]) -> str:
    return next((tags[key] for key in keys if key in tags), "")


def _get_access_values(tags: Tags) -> set[str]:
    return {value.strip() for value in _get_first_value(tags, ACCESS_KEYS).split(";")}


def _is_denied(access: set[str]) -> bool:
    return bool(access & DENIED_ACCESS) and not access & GRANTED_ACCESS


def _get_implied_one_way(tags: Tags) -> str:
    is_roundabout = tags.get("junction") in ("roundabout", "circular")
    return "yes" if is_roundabout or tags.get("highway") == "motorway" else "no"


def _parse_speed_limit(tags: Tags) -> float:
    match = MAXSPEED_PATTERN.match(tags.get("maxspeed", ""))
    if not match:
        return inf
    return int(match[1]) * (KILOMETERS_PER_MILE if match[2] else 1)
