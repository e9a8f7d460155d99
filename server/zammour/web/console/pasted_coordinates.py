"""Parses a coordinate from text or a link that was copied from a map application."""

import re
from urllib.parse import unquote_plus

from zammour.core.coordinates import Coordinate
from zammour.core.text import normalize_digits

ARABIC_PUNCTUATION = str.maketrans("٫،؛", ".,;")
NUMBER = r"(?<![\d.])(-?\d{1,3}\.\d+)"

# A link to a place also contains the map's centre, so the patterns of its pin come first.
DECIMAL_PATTERNS = [
    re.compile(rf"!3d{NUMBER}!4d{NUMBER}"),  # A Google Maps pin.
    re.compile(rf"mlat={NUMBER}&mlon={NUMBER}"),  # An OpenStreetMap marker.
    re.compile(rf"{NUMBER}[°N,;/\s]+{NUMBER}"),
    re.compile(rf"^\D*?{NUMBER}\D+?{NUMBER}\D*$"),  # Two numbers with labels.
    re.compile(r"^(\d{1,2},\d+)[,;\s]+(\d{1,3},\d+)$"),  # Decimal commas.
]
DEGREES_MINUTES_SECONDS = re.compile(r"(\d{1,3})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:\.\d+)?)")


def parse_coordinate(pasted_text: str) -> Coordinate | None:
    """Accept decimal degrees, degrees with minutes and seconds, or a link that contains them."""
    text = normalize_digits(unquote_plus(pasted_text)).translate(ARABIC_PUNCTUATION).strip()
    for pattern in DECIMAL_PATTERNS:
        if match := pattern.search(text):
            return Coordinate(*(float(number.replace(",", ".")) for number in match.groups()))

    angles = [
        round(int(degrees) + int(minutes) / 60 + float(seconds) / 3600, 6)
        for degrees, minutes, seconds in DEGREES_MINUTES_SECONDS.findall(text)
    ]
    return Coordinate(*angles) if len(angles) == 2 else None
