from unittest.mock import Mock

import numpy as np

from dev.factories.rides import ACHRAFIEH, HAMRA
from tests.helpers.maps import build_road
from zammour.geo.places.indexing import get_gazetteer
from zammour.geo.preloading import preload_map
from zammour.geo.routing import find_route


def test_queries_read_no_index_file_after_preloading(import_ways, monkeypatch):
    import_ways(build_road((0, 0), (500, 0)))
    preload_map()
    monkeypatch.setattr(np, "load", Mock(wraps=np.load))

    find_route(ACHRAFIEH, HAMRA)
    get_gazetteer()

    np.load.assert_not_called()
