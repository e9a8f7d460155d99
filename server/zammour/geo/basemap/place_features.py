"""Labels of towns, neighbourhoods and landmarks."""

from functools import lru_cache
from pathlib import Path

import shapely

from zammour.geo.basemap.feature_store import Feature
from zammour.geo.basemap.tiles import MAX_ZOOM, Tile
from zammour.geo.places.indexing import load_gazetteer
from zammour.geo.places.place import Place, PlaceKind
from zammour.geo.projection import project_lat_lng

# Pairs of a minimum importance and the zoom level from which such a town is labelled.
TOWN_MIN_ZOOMS = ((0.9, 6), (0.7, 7), (0.6, 9), (0.5, 10), (0, 11))
MIN_ZOOMS_BY_KIND = {PlaceKind.AIRPORT: 11, PlaceKind.NEIGHBOURHOOD: 12}


def find_place_features(tile: Tile, map_directory: Path | None) -> list[Feature]:
    places, tree = _index_labelled_places(map_directory)
    return [
        Feature(tree.geometries[index], _build_properties(places[index]))
        for index in tree.query(shapely.box(*tile.get_bounds()))
        if _get_min_zoom(places[index]) <= tile.zoom
    ]


@lru_cache(maxsize=1)
def _index_labelled_places(map_directory: Path | None) -> tuple[list[Place], shapely.STRtree]:
    all_places = load_gazetteer(map_directory).places
    places = [place for place in all_places if place.is_settlement or place.is_major_landmark]
    points = project_lat_lng([place.coordinate for place in places])
    return places, shapely.STRtree(shapely.points(points))


def _get_min_zoom(place: Place) -> int:
    if place.kind == PlaceKind.TOWN:
        return next(zoom for importance, zoom in TOWN_MIN_ZOOMS if place.importance >= importance)
    return MIN_ZOOMS_BY_KIND.get(place.kind, MAX_ZOOM)


def _build_properties(place: Place) -> dict[str, object]:
    return {
        "name_en": place.name["en"],
        "name_ar": place.name["ar"],
        "kind": place.kind.value,
        "importance": place.importance,
    }
