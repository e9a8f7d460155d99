"""Writes generated ways and nodes as an OpenStreetMap file."""

from collections.abc import Mapping, Sequence
from itertools import chain
from pathlib import Path
from typing import NamedTuple

import osmium

from zammour.core.coordinates import Coordinate


class Way(NamedTuple):
    coordinates: Sequence[Coordinate]
    tags: dict[str, str]


class TurnRestriction(NamedTuple):
    from_way: Way
    via: Coordinate
    to_way: Way
    tags: dict[str, str]


class Multipolygon(NamedTuple):
    outer_ways: Sequence[Way]
    tags: dict[str, str]


def write_extract(
    path: Path,
    ways: Sequence[Way],
    node_tags: Mapping[Coordinate, dict[str, str]] | None = None,
    restrictions: Sequence[TurnRestriction] = (),
    multipolygons: Sequence[Multipolygon] = (),
) -> None:
    """Write the format that the suffix of `path` names. Equal coordinates become one node."""
    node_tags = node_tags or {}
    coordinates = dict.fromkeys(chain(node_tags, *(way.coordinates for way in ways)))
    node_ids = {coordinate: node_id for node_id, coordinate in enumerate(coordinates, start=1)}
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for coordinate, node_id in node_ids.items():
            location = (coordinate.lng, coordinate.lat)
            tags = node_tags.get(coordinate)
            writer.add_node(osmium.osm.mutable.Node(id=node_id, location=location, tags=tags))
        for way_id, way in enumerate(ways, start=1):
            nodes = [node_ids[coordinate] for coordinate in way.coordinates]
            writer.add_way(osmium.osm.mutable.Way(id=way_id, nodes=nodes, tags=way.tags))
        for relation_id, restriction in enumerate(restrictions, start=1):
            members = [
                ("w", ways.index(restriction.from_way) + 1, "from"),
                ("n", node_ids[restriction.via], "via"),
                ("w", ways.index(restriction.to_way) + 1, "to"),
            ]
            tags = {"type": "restriction", **restriction.tags}
            writer.add_relation(
                osmium.osm.mutable.Relation(id=relation_id, members=members, tags=tags)
            )
        for relation_id, multipolygon in enumerate(multipolygons, start=len(restrictions) + 1):
            members = [("w", ways.index(way) + 1, "outer") for way in multipolygon.outer_ways]
            tags = {"type": "multipolygon", **multipolygon.tags}
            writer.add_relation(
                osmium.osm.mutable.Relation(id=relation_id, members=members, tags=tags)
            )
