from dataclasses import dataclass

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.http.pagination import Page
from zammour.core.locales import Locale, LocalizedText
from zammour.geo.coverage import is_covered
from zammour.geo.places.indexing import get_gazetteer
from zammour.geo.places.normalization import split_words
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


def search_places(query: str, origin: Coordinate | None, locale: Locale) -> Page[PlaceResult]:
    """Return the best matches for `query`, without two that read the same in `locale`."""
    gazetteer = get_gazetteer()
    results: dict[tuple[str, ...], PlaceResult] = {}
    for place_index in rank_places(gazetteer, query, origin):
        place = gazetteer.places[place_index]
        areas = gazetteer.describe_area(place_index)
        distance = round(calculate_distance_meters(origin, place.coordinate)) if origin else None
        result = PlaceResult(place.name, areas, place.kind, place.lat, place.lng, locale, distance)
        results.setdefault((*split_words(result.name), result.area), result)
        if len(results) == MAX_RESULT_COUNT:
            break
    return Page(list(results.values()))


def find_place_at(coordinate: Coordinate, locale: Locale) -> PlaceResult:
    """Return the description of `coordinate`, which keeps its exact position."""
    if not is_covered(coordinate):
        position_text = f"{coordinate.lat:.4f}, {coordinate.lng:.4f}"
        areas = LocalizedText(en=position_text, ar=position_text)
        return PlaceResult(UNCOVERED_NAME, areas, PlaceKind.LANDMARK, *coordinate, locale)
    place, address = reverse_geocode(get_gazetteer(), coordinate)
    return PlaceResult(address.name, address.area, place.kind, *coordinate, locale)
