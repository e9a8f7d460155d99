"""All known places, with the structures that search and reverse geocoding read."""

import csv
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

import numpy as np
import shapely
from scipy.spatial import KDTree

from zammour.core.locales import LocalizedText
from zammour.geo.places.areas import (
    COUNTRY_NAME,
    AreaLocator,
    format_near,
    reclassify_city_districts,
)
from zammour.geo.places.categories import CATEGORIES, infer_categories
from zammour.geo.places.deduplication import merge_duplicates
from zammour.geo.places.osm_places import Polyline
from zammour.geo.places.place import Place, PlaceKind
from zammour.geo.places.term_index import TermIndex, build_term_index
from zammour.geo.projection import project_to_meters

BUNDLED_PLACES_PATH = Path(__file__).parent / "data" / "lebanon_places.csv"


@dataclass
class Gazetteer:
    places: list[Place]
    term_index: TermIndex
    positions: np.ndarray  # Of each place, in metres.
    parents: np.ndarray  # The index of each place's settlement.
    name_places: np.ndarray  # The place index of each name in `term_index`.
    way_places: np.ndarray  # The place index of each street way.
    way_vertex_counts: np.ndarray
    way_vertices: np.ndarray  # Of all ways in order, in metres.

    @cached_property
    def importances(self) -> np.ndarray:
        return np.array([place.importance for place in self.places])

    @cached_property
    def is_settlement(self) -> np.ndarray:
        return np.array([place.is_settlement for place in self.places])

    @cached_property
    def places_by_category(self) -> dict[str, np.ndarray]:
        place_indices: dict[str, list[int]] = {category: [] for category in CATEGORIES}
        for index, place in enumerate(self.places):
            for category in place.categories:
                place_indices[category].append(index)
        return {category: np.array(indices, int) for category, indices in place_indices.items()}

    @cached_property
    def area_locator(self) -> AreaLocator:
        return AreaLocator(self.places, self.positions)

    @cached_property
    def place_tree(self) -> KDTree:
        return KDTree(self.positions)

    @cached_property
    def way_tree(self) -> shapely.STRtree:
        way_indices = np.repeat(np.arange(len(self.way_places)), self.way_vertex_counts)
        return shapely.STRtree(shapely.linestrings(self.way_vertices, indices=way_indices))

    def measure_distances(self, place_indices: np.ndarray, position: np.ndarray) -> np.ndarray:
        offsets = self.positions.take(place_indices, axis=0) - position
        return np.sqrt(offsets[:, 0] ** 2 + offsets[:, 1] ** 2)

    def describe_area(self, place_index: int) -> LocalizedText:
        """Return where a place is: "Hamra, Beirut" for a shop, "Near Zahle" for a village."""
        parent_index = self.parents[place_index]
        if parent_index == place_index:
            return COUNTRY_NAME
        if self.places[place_index].kind == PlaceKind.TOWN:
            return format_near(self.places[parent_index].name)
        return self.describe_settlement(parent_index)

    def describe_settlement(self, settlement_index: int) -> LocalizedText:
        """Return the name of a town, or of a neighbourhood followed by its town."""
        settlement = self.places[settlement_index]
        if settlement.kind == PlaceKind.TOWN:
            return settlement.name
        town = self.places[self.parents[settlement_index]]
        return {
            "en": f"{settlement.name['en']}, {town.name['en']}",
            "ar": f"{settlement.name['ar']}، {town.name['ar']}",
        }


def build_gazetteer(imported_records: Iterable[tuple[Place, Polyline]] = ()) -> Gazetteer:
    """Merge `imported_records` with the bundled places, and index the result."""
    records = list(imported_records)
    places, place_indices = merge_duplicates([place for place, _ in records], read_bundled_places())
    places = list(map(infer_categories, reclassify_city_districts(places)))
    positions = project_to_meters([place.coordinate for place in places])
    names_by_place = [place.all_names for place in places]
    vertex_counts = np.array([len(polyline) for _, polyline in records], int)
    return Gazetteer(
        places=places,
        term_index=build_term_index([name for names in names_by_place for name in names]),
        positions=positions,
        parents=AreaLocator(places, positions).find_parents(),
        name_places=np.repeat(np.arange(len(places)), list(map(len, names_by_place))),
        way_places=place_indices[vertex_counts > 0],
        way_vertex_counts=vertex_counts[vertex_counts > 0],
        way_vertices=project_to_meters([vertex for _, polyline in records for vertex in polyline]),
    )


def read_bundled_places() -> list[Place]:
    """Return the well-known places. The list is model-labelled, with approximate coordinates."""
    with BUNDLED_PLACES_PATH.open(encoding="utf-8", newline="") as file:
        return [
            Place(
                name_en=row["name_en"],
                name_ar=row["name_ar"],
                kind=PlaceKind(row["kind"]),
                importance=float(row["importance"]),
                lat=float(row["lat"]),
                lng=float(row["lng"]),
                aliases=tuple(filter(None, row["aliases"].split("|"))),
            )
            for row in csv.DictReader(file)
        ]
