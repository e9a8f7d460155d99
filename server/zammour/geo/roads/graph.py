"""A weighted directed graph of junctions, in the sparse form that SciPy searches."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from zammour.geo.roads.network import RoadNetwork
from zammour.geo.roads.subgraph import Subgraph, add_source_vertex

# Links are numbered from south to north, so a region is a strip across the country.
LINKS_PER_REGION = 40_000
# How far a region's subgraph extends beyond its links, on roads of the median cost.
REGION_MARGIN_METERS = 6_000


@dataclass(frozen=True)
class RoadGraph:
    """The vertices are the junctions, followed by the source vertex of a Subgraph."""

    # The forward and the backward cost per metre of each link; infinite where travel is illegal.
    link_cost_rates: np.ndarray
    # The edges that leave junction i are those from row_starts[i] up to row_starts[i + 1].
    row_starts: np.ndarray
    edge_heads: np.ndarray
    edge_costs: np.ndarray
    # The sorted keys of the edges between junctions, and the link that each edge follows.
    edge_keys: np.ndarray
    edge_links: np.ndarray

    def select_subgraph(self, network: RoadNetwork, link: int, cost_limit: float) -> Subgraph:
        """Return a subgraph that has every junction within `cost_limit` of `link`.

        SciPy reads every edge and initialises every vertex that it is given, which for the whole
        country takes longer than a short search.
        """
        if cost_limit > self._margin_cost:
            return self._whole_graph
        region = link // LINKS_PER_REGION
        if region not in self._subgraphs_by_region:
            self._subgraphs_by_region[region] = self._build_subgraph(network, region)
        return self._subgraphs_by_region[region]

    def get_links(self, tails: np.ndarray, heads: np.ndarray) -> np.ndarray:
        """Return the link that leads from each junction of `tails` to that of `heads`."""
        return self.edge_links[self.edge_keys.searchsorted(_calculate_edge_keys(tails, heads))]

    @cached_property
    def _whole_graph(self) -> Subgraph:
        vertex_count = len(self.row_starts) - 1
        arrays = (self.edge_costs, self.edge_heads, self.row_starts)
        matrix = csr_array(arrays, shape=(vertex_count, vertex_count))
        return Subgraph(np.arange(vertex_count - 1), matrix)

    @cached_property
    def _subgraphs_by_region(self) -> dict[int, Subgraph]:
        return {}

    @cached_property
    def _margin_cost(self) -> float:
        legal_rates = self.link_cost_rates[np.isfinite(self.link_cost_rates)]
        return REGION_MARGIN_METERS * float(np.median(legal_rates))

    def _build_subgraph(self, network: RoadNetwork, region: int) -> Subgraph:
        links = slice(region * LINKS_PER_REGION, (region + 1) * LINKS_PER_REGION)
        starts = np.unique(network.link_junctions[links])
        matrix = self._whole_graph.matrix
        costs = dijkstra(matrix, indices=starts, limit=self._margin_cost, min_only=True)
        junctions = np.flatnonzero(np.isfinite(costs))
        return Subgraph(junctions, add_source_vertex(matrix[junctions][:, junctions]))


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

    junction_count = network.junction_count
    row_starts = tails[edges].searchsorted(np.arange(junction_count + 1))
    arrays = (costs[edges], heads[edges], row_starts)
    matrix = add_source_vertex(csr_array(arrays, shape=(junction_count, junction_count)))
    return RoadGraph(
        link_cost_rates=link_cost_rates.astype(np.float32),
        row_starts=matrix.indptr,
        edge_heads=matrix.indices,
        edge_costs=matrix.data,
        edge_keys=keys,
        edge_links=links[edges].astype(np.int32),
    )


def _calculate_edge_keys(tails: np.ndarray, heads: np.ndarray) -> np.ndarray:
    """Pack each pair of junctions into one integer, which sorts by tail and then by head."""
    return tails.astype(np.int64) << 32 | heads
