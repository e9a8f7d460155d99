"""Finds the point in pasted coordinates, a plus code or a map link. No URL is ever fetched."""

import re
from collections.abc import Iterator
from itertools import pairwise
from urllib.parse import unquote, unquote_plus

from openlocationcode import openlocationcode

from zammour.core.coordinates import Coordinate
from zammour.core.text import normalize_digits
from zammour.geo.coverage import is_covered
from zammour.geo.places.indexing import get_gazetteer
from zammour.geo.places.normalization import split_words
from zammour.geo.places.search import find_named_settlement

CENTRAL_BEIRUT = Coordinate(33.8938, 35.5018)
COORDINATE_DECIMALS = 7
# The number of words on each side of a short plus code that may name its locality.
LOCALITY_WORD_COUNT = 6

DIGIT_OR_PLUS = re.compile(r"[\d+]")
PUNCTUATION_VARIANTS = str.maketrans("٫،؛º˚′’‘″”“−", ".,;°°'''\"\"\"-")
NUMBER = r"-?\d{1,3}\.\d+"
LAT, LNG = rf"(?P<lat>{NUMBER})", rf"(?P<lng>{NUMBER})"
PAIR = rf"{LAT}[,+ ]+{LNG}"

# A link may also contain the map's centre or a route's origin, so these are tried first, in order.
# Where a pattern matches more than once, the last match is the pin or the destination.
PIN_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"!3d{LAT}!4d{LNG}",  # A Google place.
        rf"/dir/\S*?/{PAIR}/?(?:@|data=|\?|\s|$)",  # Google directions to a coordinate.
        rf"!2m2!1d{LNG}!2d{LAT}",  # Google directions to a place.
        rf"[?&](?:daddr=|destination=|to=ll\.|route=[^&\s]*;){PAIR}",  # Other directions.
        rf"[?&](?:q|query|coordinate)=(?:loc:[+ ]?|[^&@]*@)?{PAIR}",
        rf"[?&](?:ll|latlng)={PAIR}",
        rf"[?&]mlat={LAT}\S*?&mlon={LNG}",  # An OpenStreetMap marker.
        rf"[?&]mlon={LNG}\S*?&mlat={LAT}",
    )
]
# A route's origin, a search's bias, and the placeholder of a `geo:` URI that has only a name.
IGNORED_POSITION = re.compile(
    r"[?&](?:saddr|origin|source|from|sll|near)=[^&\s]*|/dir/[^?\s]+|geo:0(?:\.0+)?,0(?:\.0+)?\b"
)
MAP_CENTER = re.compile(rf"/@{PAIR}")

# The lookaheads let matches overlap, so that an earlier number does not consume the latitude.
DECIMAL_PAIRS = [
    re.compile(r"(?<![\d.-])(?=(-?\d{1,2}\.\d+)\D{1,20}?(-?\d{1,3}\.\d+))"),
    re.compile(r"(?<![\d.,])(?=(\d{1,2},\d+)[,;\s]+(\d{1,3},\d+))"),
]
# Outside the service area, a pair with fewer decimals is more likely two prices or times.
PRECISE_NUMBER = re.compile(r"[.,]\d{4}")
MINUTES = SECONDS = r"(\d{1,2}(?:\.\d+)?)"
SPACED_ANGLE = rf"(\d{{2,3}})(?:° ?| ){MINUTES}(?: {SECONDS})?"
ANGLES = [
    re.compile(rf"(\d{{1,3}})°[\s+]*{MINUTES}'(?:[\s+]*{SECONDS}(?![\d°]))?"),
    # Without a minute sign, only its hemisphere distinguishes an angle from a phone number.
    re.compile(rf"(?<![\d.]){SPACED_ANGLE} ?[NE]\b"),
    re.compile(rf"\b[NE] ?{SPACED_ANGLE}"),
]
PLUS_CODE_DIGIT = f"[{openlocationcode.CODE_ALPHABET_}]"
PLUS_CODE = re.compile(
    rf"(?<![\w.])(?:{PLUS_CODE_DIGIT}{{2}}){{2,4}}\+{PLUS_CODE_DIGIT}{{2,7}}\b",
    re.IGNORECASE | re.ASCII,
)

LINK = re.compile(r"://|\bgeo:|\w\.(?:com|org|gl|co|ly|apple|codes)/", re.IGNORECASE)
LINKED_NAME = re.compile(
    r"(?:[?&](?:q|query|address|daddr|destination)=|/maps/(?:place|search)/)([^&/?#\s]+)"
)


def parse_pasted_location(pasted_text: str, origin: Coordinate | None = None) -> Coordinate | None:
    """Return the point in `pasted_text`. A short plus code without a locality is near `origin`."""
    if not DIGIT_OR_PLUS.search(pasted_text):
        return None
    text = normalize_digits(unquote(pasted_text)).translate(PUNCTUATION_VARIANTS)
    relevant_text = IGNORED_POSITION.sub(" ", text)
    point = (
        _parse_pin(text)
        or _parse_coordinates(MAP_CENTER.sub(" ", relevant_text))
        or _parse_plus_code(text, origin)
        or _parse_coordinates(relevant_text)
    )
    return Coordinate(*(round(angle, COORDINATE_DECIMALS) for angle in point)) if point else None


def contains_link(text: str) -> bool:
    return LINK.search(text) is not None


def parse_linked_name(text: str) -> str:
    """Return the name that a link such as `geo:0,0?q=Sassine+Square` searches for, or ""."""
    match = LINKED_NAME.search(text)
    return unquote_plus(match[1]) if match else ""


def _parse_pin(text: str) -> Coordinate | None:
    for pattern in PIN_PATTERNS:
        for match in reversed(list(pattern.finditer(text))):
            point = Coordinate(float(match["lat"]), float(match["lng"]))
            if _is_in_range(point):
                return point
    return None


def _parse_coordinates(text: str) -> Coordinate | None:
    """Return the first pair that is in the service area in either order, or else any pair."""
    uncovered_points = []
    for pair in _list_number_pairs(text):
        first, second = (float(number.replace(",", ".")) for number in pair)
        for point in (Coordinate(first, second), Coordinate(second, first)):
            if is_covered(point):
                return point
        if all(map(PRECISE_NUMBER.search, pair)):
            uncovered_points.append(Coordinate(first, second))
    return next(filter(_is_in_range, uncovered_points), None)


def _list_number_pairs(text: str) -> Iterator[tuple[str, str]]:
    for pattern in ANGLES:
        yield from pairwise(
            f"{int(degrees) + float(minutes) / 60 + float(seconds or 0) / 3600:f}"
            for degrees, minutes, seconds in pattern.findall(text)
        )
    for pattern in DECIMAL_PAIRS:
        yield from pattern.findall(text)


def _is_in_range(point: Coordinate) -> bool:
    return abs(point.lat) <= 90 and abs(point.lng) <= 180


def _parse_plus_code(text: str, origin: Coordinate | None) -> Coordinate | None:
    match = PLUS_CODE.search(text)
    if match is None:
        return None
    code = match[0]
    if openlocationcode.isShort(code):
        locality = _find_locality(text[: match.start()], text[match.end() :])
        code = openlocationcode.recoverNearest(code, *(locality or origin or CENTRAL_BEIRUT))
    if not openlocationcode.isFull(code):
        return None
    return Coordinate(*openlocationcode.decode(code).latlng())


def _find_locality(preceding_text: str, following_text: str) -> Coordinate | None:
    following_words = split_words(following_text)[:LOCALITY_WORD_COUNT]
    preceding_words = split_words(preceding_text)[-LOCALITY_WORD_COUNT:]
    for words in (following_words, preceding_words):
        if settlement := find_named_settlement(get_gazetteer(), " ".join(words)):
            return settlement.coordinate
    return None
