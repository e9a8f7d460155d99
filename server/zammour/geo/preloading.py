from zammour.core.coordinates import Coordinate
from zammour.core.locales import Locale
from zammour.geo.matching import find_shortest_path
from zammour.geo.places.service import find_place_at, search_places
from zammour.geo.routing import estimate_durations, find_route

HAMRA = Coordinate(33.8959, 35.4822)
ACHRAFIEH = Coordinate(33.8869, 35.5200)


def preload_map() -> None:
    """Run one query of each kind, so that no request waits for an index to load."""
    find_route(HAMRA, ACHRAFIEH)
    find_shortest_path(HAMRA, ACHRAFIEH)
    estimate_durations([HAMRA], ACHRAFIEH)
    search_places("beirut", HAMRA, Locale.EN)
    search_places("pharmacy", HAMRA, Locale.EN)
    find_place_at(HAMRA, Locale.EN)
