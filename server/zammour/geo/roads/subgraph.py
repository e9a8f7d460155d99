"""SciPy's Dijkstra search, on some or all of the junctions of a road graph."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from math import inf
from threading import Lock

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra


@dataclass(frozen=True)
class SearchTree:
    """The least cost and the predecessor of each vertex of a Subgraph."""

    junctions: np.ndarray
    costs: np.ndarray
    predecessors: np.ndarray

    def get_cost(self, junction: int) -> float:
        """Return the cost of reaching `junction`, which is infinite beyond the search's limit."""
        vertex = self.junctions.searchsorted(junction)
        is_included = vertex < len(self.junctions) and self.junctions[vertex] == junction
        return self.costs.item(vertex) if is_included else inf

    def trace_junctions(self, last_junction: int) -> list[int]:
        """Return the junctions on the way to `last_junction`, in travel order."""
        source_vertex = len(self.junctions)
        vertices = []
        vertex = int(self.junctions.searchsorted(last_junction))
        while vertex != source_vertex:
            vertices.append(vertex)
            vertex = self.predecessors.item(vertex)
        return self.junctions[vertices[::-1]].tolist()


@dataclass(frozen=True)
class Subgraph:
    """Vertex i of `matrix` is `junctions[i]`, which are sorted. The last vertex is the source."""

    junctions: np.ndarray
    matrix: csr_array
    _source_lock: Lock = field(default_factory=Lock)

    def search_from(self, initial_costs: Mapping[int, float], cost_limit: float) -> SearchTree:
        """Search from the one or two junctions of `initial_costs`."""
        source_vertex = len(self.junctions)
        with self._source_lock:
            self.matrix.indices[-2:] = self.junctions.searchsorted(list(initial_costs))
            self.matrix.data[-2:] = list(initial_costs.values())
            costs, predecessors = dijkstra(
                self.matrix, indices=source_vertex, limit=cost_limit, return_predecessors=True
            )
        return SearchTree(self.junctions, costs, predecessors)


def add_source_vertex(matrix: csr_array) -> csr_array:
    """Append a vertex with two edges, which each search points at the ends of its first link."""
    source_vertex = matrix.shape[0]
    costs = np.append(matrix.data, [inf, inf])
    heads = np.append(matrix.indices, [source_vertex, source_vertex]).astype(np.int32)
    row_starts = np.append(matrix.indptr, len(heads)).astype(np.int32)
    return csr_array((costs, heads, row_starts), shape=(source_vertex + 1, source_vertex + 1))
