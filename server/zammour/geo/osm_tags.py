from collections.abc import Mapping
from itertools import islice

import osmium

Tags = Mapping[str, str]
TagItems = tuple[tuple[str, str], ...]


def read_tag_items(entity: osmium.osm.types.OSMEntity) -> TagItems:
    # Exhausting osmium's iterator throws a C++ exception, which takes longer than reading the tags.
    return tuple(islice(entity.tags, len(entity.tags)))
