from zammour.geo.places.indexing import get_gazetteer
from zammour.geo.places.place import Place


def get_place_labels() -> list[Place]:
    """Return the settlements and major landmarks for the basemap, most important first."""
    labels = [
        place for place in get_gazetteer().places if place.is_settlement or place.is_major_landmark
    ]
    return sorted(labels, key=lambda place: -place.importance)
