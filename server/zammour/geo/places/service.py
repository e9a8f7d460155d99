from dataclasses import dataclass, replace
from enum import StrEnum

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.http.pagination import Page
from zammour.core.locales import Locale, LocalizedText
from zammour.geo.coverage import is_covered
from zammour.geo.places.indexing import get_gazetteer
from zammour.geo.places.normalization import split_words
from zammour.geo.places.pasted_locations import (
    contains_link,
    parse_linked_name,
    parse_pasted_location,
)
from zammour.geo.places.place import PlaceKind
from zammour.geo.places.reverse_geocoding import reverse_geocode
from zammour.geo.places.search import rank_places

MAX_RESULT_COUNT = 10
UNCOVERED_NAME: LocalizedText = {"en": "Outside service area", "ar": "خارج منطقة الخدمة"}


@dataclass(frozen=True)
class PlaceResult:
    names: LocalizedText
    areas: LocalizedText
    kind: PlaceKind
    lat: float
    lng: float
    locale: Locale
    distance_meters: int | None = None

    @property
    def name(self) -> str:
        return self.names[self.locale.value]

    @property
    def area(self) -> str:
        return self.areas[self.locale.value]

    @property
    def is_covered(self) -> bool:
        return is_covered(Coordinate(self.lat, self.lng))


class PasteProblem(StrEnum):
    LINK_WITHOUT_LOCATION = "link_without_location"
    OUTSIDE_SERVICE_AREA = "outside_service_area"


@dataclass(frozen=True, kw_only=True)
class PasteProblemPage(Page[PlaceResult]):
    problem: PasteProblem


def search_places(query: str, origin: Coordinate | None, locale: Locale) -> Page[PlaceResult]:
    """Return the point that is pasted in `query`, or else the places that match it."""
    if point := parse_pasted_location(query, origin):
        if not is_covered(point):
            return PasteProblemPage([], problem=PasteProblem.OUTSIDE_SERVICE_AREA)
        distance = _measure_distance(origin, point)
        return Page([replace(find_place_at(point, locale), distance_meters=distance)])
    if not contains_link(query):
        return Page(_list_matches(query, origin, locale))
    if results := _list_matches(parse_linked_name(query), origin, locale):
        return Page(results)
    return PasteProblemPage([], problem=PasteProblem.LINK_WITHOUT_LOCATION)


def _measure_distance(origin: Coordinate | None, coordinate: Coordinate) -> int | None:
    return round(calculate_distance_meters(origin, coordinate)) if origin else None


def _list_matches(query: str, origin: Coordinate | None, locale: Locale) -> list[PlaceResult]:
    """Return the best matches for `query`, without two that read the same in `locale`."""
    gazetteer = get_gazetteer()
    results: dict[tuple[str, ...], PlaceResult] = {}
    for place_index in rank_places(gazetteer, query, origin):
        place = gazetteer.places[place_index]
        areas = gazetteer.describe_area(place_index)
        distance = _measure_distance(origin, place.coordinate)
        result = PlaceResult(place.name, areas, place.kind, place.lat, place.lng, locale, distance)
        results.setdefault((*split_words(result.name), result.area), result)
        if len(results) == MAX_RESULT_COUNT:
            break
    return list(results.values())


def find_place_at(coordinate: Coordinate, locale: Locale) -> PlaceResult:
    """Return the description of `coordinate`, which keeps its exact position."""
    if not is_covered(coordinate):
        position_text = f"{coordinate.lat:.4f}, {coordinate.lng:.4f}"
        areas = LocalizedText(en=position_text, ar=position_text)
        return PlaceResult(UNCOVERED_NAME, areas, PlaceKind.LANDMARK, *coordinate, locale)
    place, address = reverse_geocode(get_gazetteer(), coordinate)
    return PlaceResult(address.name, address.area, place.kind, *coordinate, locale)
