"""A weighted directed graph of junctions, in the sparse form that SciPy searches."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property
from threading import Lock

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from zammour.geo.roads.network import RoadNetwork

_source_lock = Lock()


@dataclass(frozen=True)
class SearchTree:
    """Each vertex's least cost (infinite beyond the search's limit) and its predecessor."""

    source_vertex: int
    costs: np.ndarray
    predecessors: np.ndarray

    def trace_junctions(self, last_junction: int) -> list[int]:
        """Return the junctions on the way to `last_junction`, in travel order."""
        junctions = []
        vertex = last_junction
        while vertex != self.source_vertex:
            junctions.append(vertex)
            vertex = self.predecessors.item(vertex)
        return junctions[::-1]


@dataclass(frozen=True)
class RoadGraph:
    """The last vertex is not a junction. It is the source of every search, and its two edges are
    set to the ends of the link on which the search starts.
    """

    # The forward and the backward cost per metre of each link; infinite where travel is illegal.
    link_cost_rates: np.ndarray
    # The edges that leave junction i are those from row_starts[i] up to row_starts[i + 1].
    row_starts: np.ndarray
    edge_heads: np.ndarray
    edge_costs: np.ndarray
    # The sorted keys of the edges between junctions, and the link that each edge follows.
    edge_keys: np.ndarray
    edge_links: np.ndarray

    @property
    def source_vertex(self) -> int:
        return len(self.row_starts) - 2

    @cached_property
    def matrix(self) -> csr_array:
        shape = (self.source_vertex + 1, self.source_vertex + 1)
        return csr_array((self.edge_costs, self.edge_heads, self.row_starts), shape=shape)

    def search_from(self, initial_costs: Mapping[int, float], cost_limit: float) -> SearchTree:
        """Search from the one or two junctions of `initial_costs`."""
        with _source_lock:
            self.matrix.indices[-2:] = list(initial_costs)
            self.matrix.data[-2:] = list(initial_costs.values())
            costs, predecessors = dijkstra(
                self.matrix, indices=self.source_vertex, limit=cost_limit, return_predecessors=True
            )
        return SearchTree(self.source_vertex, costs, predecessors)

    def get_links(self, tails: np.ndarray, heads: np.ndarray) -> np.ndarray:
        """Return the link that leads from each junction of `tails` to that of `heads`."""
        return self.edge_links[self.edge_keys.searchsorted(_calculate_edge_keys(tails, heads))]


def build_road_graph(network: RoadNetwork, link_cost_rates: np.ndarray) -> RoadGraph:
    links, directions = np.nonzero(np.isfinite(link_cost_rates))
    tails = network.link_junctions[links, directions]
    heads = network.link_junctions[links, 1 - directions]
    costs = network.link_meters[links] * link_cost_rates[links, directions]

    # Of parallel edges, only the cheapest is kept.
    cost_order = costs.argsort(kind="stable")
    keys, first_indices = np.unique(
        _calculate_edge_keys(tails, heads)[cost_order], return_index=True
    )
    edges = cost_order[first_indices]

    source_vertex = network.junction_count
    row_starts = tails[edges].searchsorted(np.arange(source_vertex + 1))
    return RoadGraph(
        link_cost_rates=link_cost_rates.astype(np.float32),
        row_starts=np.append(row_starts, len(edges) + 2).astype(np.int32),
        edge_heads=np.append(heads[edges], [source_vertex, source_vertex]).astype(np.int32),
        edge_costs=np.append(costs[edges], [np.inf, np.inf]),
        edge_keys=keys,
        edge_links=links[edges].astype(np.int32),
    )


def _calculate_edge_keys(tails: np.ndarray, heads: np.ndarray) -> np.ndarray:
    """Pack each pair of junctions into one integer, which sorts by tail and then by head."""
    return tails.astype(np.int64) << 32 | heads
