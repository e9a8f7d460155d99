"""The drawable features of a map version, in an SQLite file with one R-tree for each layer."""

import json
import sqlite3
from collections.abc import Iterable, Iterator, Mapping
from contextlib import closing
from pathlib import Path
from typing import NamedTuple

import shapely

from zammour.geo.basemap.tiles import MAX_ZOOM, Bounds

FILE_NAME = "basemap.sqlite"


class Feature(NamedTuple):
    geometry: shapely.Geometry
    properties: Mapping[str, object]
    min_zoom: int = 0


def write_features(map_directory: Path, layers: Mapping[str, Iterable[Feature]]) -> None:
    with closing(sqlite3.connect(map_directory / FILE_NAME)) as connection, connection:
        for layer_name, features in layers.items():
            _write_layer(connection, layer_name, list(features))


def _write_layer(connection: sqlite3.Connection, layer_name: str, features: list[Feature]) -> None:
    geometries = [feature.geometry for feature in features]
    columns = zip(features, shapely.bounds(geometries), shapely.to_wkb(geometries), strict=True)
    rows = (
        (*bounds.tolist(), feature.min_zoom, MAX_ZOOM, wkb, json.dumps(feature.properties))
        for feature, bounds, wkb in columns
    )
    connection.execute(
        f"CREATE VIRTUAL TABLE {layer_name} USING rtree"
        "(id, min_x, max_x, min_y, max_y, min_zoom, max_zoom, +wkb, +properties)"
    )
    connection.executemany(
        f"INSERT INTO {layer_name}(min_x, min_y, max_x, max_y, min_zoom, max_zoom, wkb, properties)"
        " VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        rows,
    )


def read_features(
    map_directory: Path, layer_name: str, bounds: Bounds, zoom: int
) -> Iterator[Feature]:
    with closing(sqlite3.connect(map_directory / FILE_NAME)) as connection:
        rows = connection.execute(
            f"SELECT wkb, properties, min_zoom FROM {layer_name}"
            " WHERE max_x >= ? AND max_y >= ? AND min_x <= ? AND min_y <= ? AND min_zoom <= ?",
            (*bounds, zoom),
        )
        for wkb, properties, min_zoom in rows:
            yield Feature(shapely.from_wkb(wkb), json.loads(properties), min_zoom)
