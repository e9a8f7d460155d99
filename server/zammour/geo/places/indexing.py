"""Stores the gazetteer with an imported map, and loads it once in each process."""

import json
from functools import lru_cache
from pathlib import Path
from typing import Any

import numpy as np

from zammour.geo.map_storage import get_map_directory
from zammour.geo.places.gazetteer import Gazetteer, build_gazetteer
from zammour.geo.places.osm_places import read_osm_places
from zammour.geo.places.place import Place, PlaceKind
from zammour.geo.places.term_index import TermIndex

TEXT_FILE_NAME = "places.json"
PLACE_ARRAYS_FILE_NAME = "places.npz"
TERM_ARRAYS_FILE_NAME = "place_terms.npz"


def write_place_index(extract_path: Path, output_directory: Path) -> int:
    """Index the places of an .osm.pbf extract with the bundled ones, and return their count."""
    gazetteer = build_gazetteer(read_osm_places(extract_path))
    term_index = gazetteer.term_index
    text = json.dumps(
        {"places": gazetteer.places, "terms": term_index.terms, "skeletons": term_index.skeletons},
        ensure_ascii=False,
    )
    (output_directory / TEXT_FILE_NAME).write_text(text, encoding="utf-8")
    np.savez(output_directory / PLACE_ARRAYS_FILE_NAME, **_get_arrays(gazetteer))
    np.savez(output_directory / TERM_ARRAYS_FILE_NAME, **_get_arrays(term_index))
    return len(gazetteer.places)


def get_gazetteer() -> Gazetteer:
    return load_gazetteer(get_map_directory())


@lru_cache(maxsize=1)
def load_gazetteer(map_directory: Path | None) -> Gazetteer:
    """Load the index in `map_directory`, or index the bundled places if it is None."""
    if map_directory is None:
        return build_gazetteer()
    data = json.loads((map_directory / TEXT_FILE_NAME).read_bytes())
    places = list(map(_parse_place, data["places"]))
    with (
        np.load(map_directory / PLACE_ARRAYS_FILE_NAME) as place_arrays,
        np.load(map_directory / TERM_ARRAYS_FILE_NAME) as term_arrays,
    ):
        term_index = TermIndex(data["terms"], data["skeletons"], **term_arrays)
        return Gazetteer(places, term_index, **place_arrays)


def _parse_place(values: list[Any]) -> Place:
    place = Place(*values)
    return place._replace(
        kind=PlaceKind(place.kind), aliases=tuple(place.aliases), categories=tuple(place.categories)
    )


def _get_arrays(instance: object) -> dict[str, Any]:
    return {name: value for name, value in vars(instance).items() if isinstance(value, np.ndarray)}
