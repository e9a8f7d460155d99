"""Merges records of one place: the ways of a street, a node and its building, a bundled copy."""

from collections import defaultdict

import numpy as np
from rapidfuzz.distance import Indel
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

from zammour.geo.places.normalization import (
    build_phonetic_key,
    build_skeleton,
    get_category_keys,
    remove_arabic_article,
    remove_stop_words,
    split_words,
)
from zammour.geo.places.place import Place, PlaceKind
from zammour.geo.projection import project_to_meters

SETTLEMENT_RADIUS_METERS = 3_000
STREET_RADIUS_METERS = 1_500
AIRPORT_RADIUS_METERS = 2_500
POINT_OF_INTEREST_RADIUS_METERS = 400
MIN_SKELETON_LENGTH = 3
MAX_NAME_SIMILARITY_GAP = 0.3


def merge_duplicates(
    imported_places: list[Place], bundled_places: list[Place]
) -> tuple[list[Place], np.ndarray]:
    """Return the merged places, and the index among them of each of `imported_places`."""
    imported_places = _remove_misplaced_arabic_names(imported_places)
    imported_count = len(imported_places)
    # Ignore imported aliases: in OpenStreetMap they often name an adjoining street or village.
    names_by_place = [[place.name["en"], place.name["ar"]] for place in imported_places]
    names_by_place += [place.all_names for place in bundled_places]
    group_count, group_indices = _group_duplicates(imported_places + bundled_places, names_by_place)
    imported_groups = _collect_groups(imported_places, group_indices[:imported_count], group_count)
    bundled_groups = _collect_groups(bundled_places, group_indices[imported_count:], group_count)
    merged_places = [
        _merge_group(_sort_by_preference(imported_group) + bundled_group)
        for imported_group, bundled_group in zip(imported_groups, bundled_groups, strict=True)
    ]
    return merged_places, group_indices[:imported_count]


def _remove_misplaced_arabic_names(places: list[Place]) -> list[Place]:
    """Clear a street's `name_ar` if it sounds much more like another street that has it too."""
    similarities_by_name: defaultdict[str, dict[int, float]] = defaultdict(dict)
    for index, place in enumerate(places):
        if place.kind == PlaceKind.STREET and place.is_bilingual:
            similarities_by_name[place.name_ar][index] = Indel.normalized_similarity(
                _build_specific_key(split_words(place.name_en)),
                _build_specific_key(split_words(place.name_ar)),
            )
    corrected_places = list(places)
    for similarities in similarities_by_name.values():
        min_similarity = max(similarities.values()) - MAX_NAME_SIMILARITY_GAP
        for index, similarity in similarities.items():
            if similarity < min_similarity:
                corrected_places[index] = places[index]._replace(name_ar="")
    return corrected_places


def _group_duplicates(
    places: list[Place], names_by_place: list[list[str]]
) -> tuple[int, np.ndarray]:
    """Connect the places of one type that share a name and lie within that type's radius."""
    positions = project_to_meters([place.coordinate for place in places]).tolist()
    identity_numbers: dict[tuple[str, ...], int] = {}
    points, place_indices = [], []
    for place_index, (place, (x, y)) in enumerate(zip(places, positions, strict=True)):
        radius = _get_merge_radius(place)
        for identity in _list_identities(place, names_by_place[place_index]):
            # The third axis keeps different identities more than one radius apart.
            identity_number = identity_numbers.setdefault(identity, len(identity_numbers))
            points.append((x / radius, y / radius, 2 * identity_number))
            place_indices.append(place_index)

    pairs = np.array(place_indices)[KDTree(points).query_pairs(1, output_type="ndarray")]
    graph = coo_array((np.ones(len(pairs)), pairs.T), shape=(len(places), len(places)))
    return connected_components(graph, directed=False)


def _get_merge_radius(place: Place) -> int:
    if place.is_settlement:
        return SETTLEMENT_RADIUS_METERS
    if place.kind == PlaceKind.STREET:
        return STREET_RADIUS_METERS
    if place.kind == PlaceKind.AIRPORT:
        return AIRPORT_RADIUS_METERS
    return POINT_OF_INTEREST_RADIUS_METERS


def _list_identities(place: Place, names: list[str]) -> set[tuple[str, ...]]:
    """Return keys such as the one that "Hamra Street", "Rue Hamra" and "شارع الحمرا" share."""
    place_type = "settlement" if place.is_settlement else place.kind
    identities: set[tuple[str, ...]] = set()
    for name in names:
        words = remove_stop_words(split_words(name))
        specific_key = _build_specific_key(words)
        category_keys = sorted(keys[0] for keys in map(get_category_keys, words) if keys)
        identities.add((place_type, specific_key, *category_keys))
        if place.is_major_landmark:  # The hospital "Rizk" is Rizk Hospital, not Rizk Pharmacy.
            identities.add((place_type, specific_key, "major"))
    return identities


def _build_specific_key(words: list[str]) -> str:
    """Return one key for all spellings of the `words` that are not generic."""
    key = build_phonetic_key(
        "".join(remove_arabic_article(word) for word in words if not get_category_keys(word))
    )
    skeleton = build_skeleton(key)
    numbers = filter(str.isdigit, words)
    return " ".join([skeleton if len(skeleton) >= MIN_SKELETON_LENGTH else key, *numbers])


def _collect_groups(
    places: list[Place], group_indices: np.ndarray, group_count: int
) -> list[list[Place]]:
    groups: list[list[Place]] = [[] for _ in range(group_count)]
    for place, group_index in zip(places, group_indices, strict=True):
        groups[group_index].append(place)
    return groups


def _sort_by_preference(places: list[Place]) -> list[Place]:
    """Order `places` by importance, and then by distance from their centre."""
    if len(places) < 2:
        return places
    positions = project_to_meters([place.coordinate for place in places])
    distances = np.linalg.norm(positions - positions.mean(axis=0), axis=1)
    order = np.lexsort((distances, [-place.importance for place in places]))
    return [places[index] for index in order]


def _merge_group(places: list[Place]) -> Place:
    """Keep the first of `places`, with the names and the importance that the others add."""
    name_en = next((place.name_en for place in places if place.name_en), "")
    name_ar = next((place.name_ar for place in places if place.name_ar), "")
    names = dict.fromkeys(name for place in places for name in place.all_names)
    return places[0]._replace(
        name_en=name_en,
        name_ar=name_ar,
        importance=max(place.importance for place in places),
        aliases=tuple(name for name in names if name not in (name_en, name_ar)),
        categories=tuple(sorted({category for place in places for category in place.categories})),
    )
