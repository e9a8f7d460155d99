"""Least-cost paths between positions on the road network."""

from typing import NamedTuple

import numpy as np

from zammour.geo.roads.graph import RoadGraph
from zammour.geo.roads.network import RoadNetwork, RoadPath, RoadPosition

# A position this close to a junction is on it, and may leave it by any road.
SAME_POSITION_METERS = 2


class Approach(NamedTuple):
    """A way to reach a target: from a junction, or (None) from the source on the same link."""

    cost: float
    junction: int | None
    entry_offset: float


class PathSearch:
    """A Dijkstra search from `source`, shared by any number of targets.

    `cost_limit` only bounds the work: it doubles until the target is within it. That always
    happens, because the network is strongly connected.
    """

    def __init__(
        self, network: RoadNetwork, graph: RoadGraph, source: RoadPosition, cost_limit: float
    ) -> None:
        self._network = network
        self._graph = graph
        self._source = source
        self._run_search(cost_limit)

    def find_path(self, target: RoadPosition) -> RoadPath:
        while (approach := self._find_best_approach(target)).cost > self._cost_limit:
            self._run_search(self._cost_limit * 2)
        if approach.junction is None:
            return RoadPath(
                np.array([target.link]), np.array([self._source.offset]), np.array([target.offset])
            )

        junctions = self._trace_junctions(approach.junction)
        links = self._graph.get_links(junctions)
        meters = self._network.link_meters[links]
        is_forward = self._network.link_junctions[links, 0] == junctions[:-1]
        entry_offsets = np.where(is_forward, 0, meters)
        source_exit_offset = self._find_source_exit_offset(junctions[0])
        return RoadPath(
            np.concatenate(([self._source.link], links, [target.link])),
            np.concatenate(([self._source.offset], entry_offsets, [approach.entry_offset])),
            np.concatenate(([source_exit_offset], meters - entry_offsets, [target.offset])),
        )

    def _run_search(self, cost_limit: float) -> None:
        ends = self._get_link_ends(self._source.link)
        self._cost_limit = cost_limit
        self._costs, self._predecessors = self._graph.search_from(
            junctions=[junction for junction, _ in ends],
            initial_costs=[self._calculate_source_cost(offset) for _, offset in ends],
            cost_limit=cost_limit,
        )

    def _find_best_approach(self, target: RoadPosition) -> Approach:
        approaches = []
        if target.link == self._source.link:
            cost = self._calculate_source_cost(target.offset)
            approaches.append(Approach(cost, None, self._source.offset))
        for junction, offset in self._get_link_ends(target.link):
            link_cost = self._calculate_link_cost(target.link, offset, target.offset)
            approaches.append(Approach(self._costs.item(junction) + link_cost, junction, offset))
        return min(approaches, key=lambda approach: approach.cost)

    def _trace_junctions(self, last_junction: int) -> np.ndarray:
        junctions = []
        vertex, source_vertex = last_junction, self._graph.source_vertex
        while vertex != source_vertex:
            junctions.append(vertex)
            vertex = self._predecessors.item(vertex)
        return np.array(junctions[::-1])

    def _find_source_exit_offset(self, first_junction: int) -> float:
        # Both ends of a closed loop are the same junction.
        ends = self._get_link_ends(self._source.link)
        offsets = [offset for junction, offset in ends if junction == first_junction]
        return min(offsets, key=self._calculate_source_cost)

    def _get_link_ends(self, link: int) -> list[tuple[int, float]]:
        """Return the junction and the offset of each end of `link`."""
        first_junction, last_junction = self._network.link_junctions[link].tolist()
        return [(first_junction, 0), (last_junction, self._network.link_meters.item(link))]

    def _calculate_source_cost(self, offset: float) -> float:
        return self._calculate_link_cost(self._source.link, self._source.offset, offset)

    def _calculate_link_cost(self, link: int, entry_offset: float, exit_offset: float) -> float:
        meters = abs(exit_offset - entry_offset)
        if meters < SAME_POSITION_METERS:
            return 0
        direction = 0 if exit_offset > entry_offset else 1
        return meters * self._graph.link_cost_rates.item(link, direction)
