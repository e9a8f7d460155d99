"""Least-cost paths between positions on the road network."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain
from operator import attrgetter
from typing import NamedTuple

import numpy as np

from zammour.geo.roads.graph import RoadGraph
from zammour.geo.roads.network import RoadNetwork, RoadPaths, RoadPosition
from zammour.geo.roads.subgraph import SearchTree

# A position this close to a junction is on it, and may leave it by any road.
SAME_POSITION_METERS = 2


class Arrival(NamedTuple):
    """A way to reach a target: from a junction, or (None) from the source on the same link."""

    cost: float
    junction: int | None
    entry_offset: float


@dataclass(frozen=True)
class PathSearch:
    network: RoadNetwork
    graph: RoadGraph
    source: RoadPosition

    def find_paths(self, targets: Sequence[RoadPosition], cost_limit: float) -> RoadPaths:
        """Return the path to each of `targets`, from one Dijkstra search.

        `cost_limit` only bounds the work: it doubles until all targets are within it. That always
        happens, because the network is strongly connected.
        """
        exit_offsets = self._find_exit_offsets()
        initial_costs = {
            junction: self._calculate_source_cost(offset)
            for junction, offset in exit_offsets.items()
        }
        while True:
            subgraph = self.graph.select_subgraph(self.network, self.source.link, cost_limit)
            tree = subgraph.search_from(initial_costs, cost_limit)
            arrivals = [self._find_best_arrival(tree, target) for target in targets]
            if all(arrival.cost <= cost_limit for arrival in arrivals):
                return self._trace_paths(tree, exit_offsets, targets, arrivals)
            cost_limit *= 2

    def _find_exit_offsets(self) -> dict[int, float]:
        """Return the offset at which the source's link is left for each of its junctions."""
        ends = self.network.get_link_ends(self.source.link)
        # Both ends of a closed loop are one junction, for which the cheaper end is assigned last.
        return dict(sorted(ends, key=lambda end: -self._calculate_source_cost(end[1])))

    def _find_best_arrival(self, tree: SearchTree, target: RoadPosition) -> Arrival:
        arrivals = []
        if target.link == self.source.link:
            cost = self._calculate_source_cost(target.offset)
            arrivals.append(Arrival(cost, None, self.source.offset))
        for junction, offset in self.network.get_link_ends(target.link):
            link_cost = self._calculate_link_cost(target.link, offset, target.offset)
            arrivals.append(Arrival(tree.get_cost(junction) + link_cost, junction, offset))
        return min(arrivals, key=attrgetter("cost"))

    def _trace_paths(
        self,
        tree: SearchTree,
        exit_offsets: dict[int, float],
        targets: Sequence[RoadPosition],
        arrivals: Sequence[Arrival],
    ) -> RoadPaths:
        """Each path is a part of the source's link, whole links, and a part of its target's."""
        first_steps, junction_lists, last_steps = [], [], []
        for index, (target, arrival) in enumerate(zip(targets, arrivals, strict=True)):
            junctions = [] if arrival.junction is None else tree.trace_junctions(arrival.junction)
            exit_offset = exit_offsets[junctions[0]] if junctions else self.source.offset
            first_steps.append((index, self.source.link, self.source.offset, exit_offset))
            junction_lists.append(junctions)
            last_steps.append((index, target.link, arrival.entry_offset, target.offset))
        first_columns = zip(*first_steps, strict=True)
        last_columns = zip(*last_steps, strict=True)
        columns = zip(
            first_columns, self._join_junctions(junction_lists), last_columns, strict=True
        )
        return RoadPaths(*map(np.concatenate, columns))

    def _join_junctions(self, junction_lists: list[list[int]]) -> RoadPaths:
        """Return the whole links between the consecutive junctions of each list."""
        junctions = np.fromiter(chain.from_iterable(junction_lists), int)
        path_indices = np.arange(len(junction_lists)).repeat(list(map(len, junction_lists)))
        is_same_path = path_indices[:-1] == path_indices[1:]
        tails, heads = junctions[:-1][is_same_path], junctions[1:][is_same_path]
        links = self.graph.get_links(tails, heads)
        meters = self.network.link_meters[links]
        is_forward = self.network.link_junctions[links, 0] == tails
        entry_offsets = np.where(is_forward, 0, meters)
        return RoadPaths(
            path_indices[1:][is_same_path], links, entry_offsets, meters - entry_offsets
        )

    def _calculate_source_cost(self, offset: float) -> float:
        return self._calculate_link_cost(self.source.link, self.source.offset, offset)

    def _calculate_link_cost(self, link: int, entry_offset: float, exit_offset: float) -> float:
        meters = abs(exit_offset - entry_offset)
        if meters < SAME_POSITION_METERS:
            return 0
        direction = 0 if exit_offset > entry_offset else 1
        return meters * self.graph.link_cost_rates.item(link, direction)
