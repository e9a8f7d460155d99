"""Builds the routable network from the roads of an extract."""

from typing import NamedTuple

import numpy as np
import shapely
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from zammour.core.coordinates import KMH_PER_METER_PER_SECOND
from zammour.geo.arrays import expand_ranges
from zammour.geo.extract import Extract, InvalidExtractError
from zammour.geo.projection import calculate_ground_scale
from zammour.geo.roads.graph import build_road_graph
from zammour.geo.roads.network import RoadNetwork
from zammour.geo.roads.road_map import RoadMap
from zammour.geo.roads.segment_index import (
    MAX_SEGMENT_LENGTH,
    build_segment_index,
    calculate_cell_keys,
)
from zammour.geo.roads.tags import RoadProfile, parse_road_profile

# In projected units: about 0.8 m.
SHAPE_TOLERANCE = 1
CLOSED_PROFILE = RoadProfile(speed_kmh=1, penalty=1, allows_forward=False, allows_backward=False)


class Links(NamedTuple):
    """Each link's index into the tag sets, its first and last junction, and its shape."""

    tag_sets: np.ndarray
    junctions: np.ndarray
    lines: np.ndarray

    def select_rows(self, rows: np.ndarray) -> "Links":
        return Links(self.tag_sets[rows], self.junctions[rows], self.lines[rows])


def build_road_map(extract: Extract, max_speed_kmh: int) -> RoadMap:
    # These have a row for each tag set. Two columns are the forward and the backward direction.
    profiles = [parse_road_profile(tags) or CLOSED_PROFILE for tags in extract.tag_sets]
    is_open = np.array([profile is not CLOSED_PROFILE for profile in profiles])
    if not is_open[extract.road_tag_sets].any():
        raise InvalidExtractError("it contains no road that a tuk-tuk may use")
    speeds_kmh = np.array([min(profile.speed_kmh, max_speed_kmh) for profile in profiles])
    meters_per_second = speeds_kmh / KMH_PER_METER_PER_SECOND
    penalties = np.array([profile.penalty for profile in profiles])
    is_legal = np.array([(profile.allows_forward, profile.allows_backward) for profile in profiles])
    cost_rates = np.where(is_legal, (penalties / meters_per_second)[:, np.newaxis], np.inf)

    links = _split_roads(extract, is_road_open=is_open[extract.road_tag_sets])
    links = _keep_largest_component(links, is_legal[links.tag_sets])
    links = _sort_by_location(links)
    network = _build_network(links, meters_per_second[links.tag_sets])
    link_cost_rates = cost_rates[links.tag_sets]
    return RoadMap(
        network=network,
        segment_index=build_segment_index(network),
        time_graph=build_road_graph(network, link_cost_rates),
        reversed_time_graph=build_road_graph(network, np.fliplr(link_cost_rates)),
        distance_graph=build_road_graph(network, np.ones_like(link_cost_rates)),
    )


def _split_roads(extract: Extract, is_road_open: np.ndarray) -> Links:
    """Cut the open roads into links at their ends, at shared nodes and at barriers."""
    is_node_used = is_road_open[extract.node_roads]
    node_ids = extract.node_ids[is_node_used]
    points = extract.node_points[is_node_used]
    road_indices = extract.node_roads[is_node_used]
    _, vertices, use_counts = np.unique(node_ids, return_inverse=True, return_counts=True)

    is_barrier = np.isin(node_ids, extract.barrier_node_ids)
    is_road_start = np.diff(road_indices, prepend=-1) != 0
    is_road_end = np.diff(road_indices, append=-1) != 0
    cuts = np.flatnonzero(is_road_start | is_road_end | is_barrier | (use_counts[vertices] > 1))
    is_same_road = road_indices[cuts[:-1]] == road_indices[cuts[1:]]
    link_ends = np.column_stack((cuts[:-1], cuts[1:]))[is_same_road]

    # Each link that ends at a barrier gets a junction of its own there, so no path crosses it.
    junctions = vertices[link_ends]
    is_blocked = is_barrier[link_ends]
    junctions[is_blocked] = len(use_counts) + np.arange(is_blocked.sum())

    point_indices, point_links = expand_ranges(link_ends[:, 0], link_ends[:, 1] + 1)
    lines = shapely.linestrings(points[point_indices], indices=point_links)
    return Links(extract.road_tag_sets[road_indices[link_ends[:, 0]]], junctions, lines)


def _keep_largest_component(links: Links, is_legal: np.ndarray) -> Links:
    """Keep the longest strongly connected component, so that any two positions have a path."""
    tails = links.junctions[is_legal]
    heads = np.fliplr(links.junctions)[is_legal]
    size = links.junctions.max() + 1
    adjacency = coo_array((np.ones(len(tails)), (tails, heads)), shape=(size, size))
    _, components = connected_components(adjacency, connection="strong")

    first_components, last_components = components[links.junctions].T
    is_internal = first_components == last_components
    lengths = np.bincount(first_components, weights=shapely.length(links.lines) * is_internal)
    if lengths.max() == 0:
        raise InvalidExtractError("its roads do not form a connected network")
    return links.select_rows(is_internal & (first_components == lengths.argmax()))


def _sort_by_location(links: Links) -> Links:
    """Number nearby links and junctions consecutively, so that a search reads little memory."""
    south_west_corners = shapely.bounds(links.lines)[:, :2]
    links = links.select_rows(calculate_cell_keys(south_west_corners).argsort(kind="stable"))
    _, first_uses, junctions = np.unique(links.junctions, return_index=True, return_inverse=True)
    # The second argsort turns the order of first use into each junction's rank.
    ranks = first_uses.argsort().argsort()
    return links._replace(junctions=ranks[junctions])


def _build_network(links: Links, link_meters_per_second: np.ndarray) -> RoadNetwork:
    lines = shapely.simplify(links.lines, SHAPE_TOLERANCE)
    # segmentize raises on a line without length, which two nodes at one location make.
    is_long = shapely.length(lines) > MAX_SEGMENT_LENGTH
    lines[is_long] = shapely.segmentize(lines[is_long], MAX_SEGMENT_LENGTH)
    points, point_links = shapely.get_coordinates(lines, return_index=True)
    point_starts = point_links.searchsorted(np.arange(len(lines) + 1))

    # One running total covers all links, and each link subtracts its value at the link's start.
    steps = np.diff(points, axis=0, prepend=points[:1])
    total_meters = (np.hypot(*steps.T) * calculate_ground_scale(points[:, 1])).cumsum()
    point_offsets = (total_meters - total_meters[point_starts[point_links]]).astype(np.float32)
    return RoadNetwork(
        link_junctions=links.junctions.astype(np.int32),
        link_meters=point_offsets[point_starts[1:] - 1],
        link_meters_per_second=link_meters_per_second,
        link_point_starts=point_starts,
        points=points,
        point_offsets=point_offsets,
    )
