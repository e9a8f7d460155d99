"""Quotes and GPS traces through offsets, each a pair of build_coordinate arguments."""

import shapely

from tests.helpers.maps import build_coordinate
from zammour.geo.routing import Route
from zammour.metering.measurement import measure_trip
from zammour.pricing.fixes import Fix

METERS_PER_SECOND = 6


def build_quote(*offsets):
    meters = round(shapely.LineString(offsets).length)
    path = [build_coordinate(*offset) for offset in offsets]
    return Route(meters, meters // METERS_PER_SECOND, path, is_approximate=False)


def build_trace(*offsets):
    """Return a fix for every 5 s from timestamp 0, and one at the last offset."""
    line = shapely.LineString(offsets)
    return [
        Fix(meters / METERS_PER_SECOND, build_coordinate(*line.interpolate(meters).coords[0]), 10)
        for meters in [*range(0, round(line.length), 5 * METERS_PER_SECOND), line.length]
    ]


def measure_trace(fixes, quote, end_timestamp=None):
    """By default, the trip ends with its last fix."""
    return measure_trip(fixes, quote, 0, end_timestamp or max(fixes).timestamp)
