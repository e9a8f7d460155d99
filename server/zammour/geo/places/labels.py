from zammour.geo.places.indexing import get_gazetteer
from zammour.geo.places.place import Place

MIN_LANDMARK_IMPORTANCE = 0.45


def get_place_labels() -> list[Place]:
    """Return the settlements and main landmarks for the basemap, most important first."""
    labels = [
        place
        for place in get_gazetteer().places
        if place.is_settlement
        or (place.is_point_of_interest and place.importance >= MIN_LANDMARK_IMPORTANCE)
    ]
    return sorted(labels, key=lambda place: -place.importance)
