"""Each change locks the user's row, so that concurrent requests respect the limits."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select

from zammour.accounts.models import User
from zammour.accounts.service import lock_user
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError
from zammour.core.locales import LocalizedText
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows, get_row, insert_row
from zammour.geo.coverage import require_coverage
from zammour.geo.places.reverse_geocoding import describe_location
from zammour.saved_places.models import SavedPlace, SavedPlaceKind

MAX_OTHER_PLACE_COUNT = 20


@dataclass(frozen=True)
class SavedPlaceInput:
    """`names` and `areas` default to the description of the coordinate."""

    kind: SavedPlaceKind
    lat: float
    lng: float
    label: str | None = None
    note: str | None = None
    names: LocalizedText | None = None
    areas: LocalizedText | None = None


def list_saved_places(user: User) -> list[SavedPlace]:
    """Return home, work, and then the other places, oldest first."""
    saved_places = db.session.scalars(select(SavedPlace).where(SavedPlace.user_id == user.id))
    kinds = list(SavedPlaceKind)
    return sorted(saved_places, key=lambda place: (kinds.index(place.kind), place.created_at))


def save_place(user: User, place_input: SavedPlaceInput) -> SavedPlace:
    """Add a saved place, or update the one that `place_input` replaces."""
    lock_user(user.id)
    saved_place = _find_replaced_place(user, place_input)
    if saved_place is None:
        _enforce_place_limit(user, place_input.kind)
        saved_place = SavedPlace(user_id=user.id)
    _apply_input(saved_place, place_input)
    return insert_row(saved_place)


def update_saved_place(
    user: User, saved_place_id: UUID, place_input: SavedPlaceInput
) -> SavedPlace:
    saved_place = _lock_saved_place(user, saved_place_id)
    replaced_place = _find_replaced_place(user, place_input)
    if replaced_place and replaced_place is not saved_place:
        db.session.delete(replaced_place)
        db.session.flush()
    if place_input.kind != saved_place.kind:
        _enforce_place_limit(user, place_input.kind)
    _apply_input(saved_place, place_input)
    return saved_place


def delete_saved_place(user: User, saved_place_id: UUID) -> None:
    db.session.delete(_lock_saved_place(user, saved_place_id))


def delete_user_places(user: User) -> None:
    db.session.execute(delete(SavedPlace).where(SavedPlace.user_id == user.id))


def _lock_saved_place(user: User, saved_place_id: UUID) -> SavedPlace:
    lock_user(user.id)
    return get_row(SavedPlace, SavedPlace.id == saved_place_id, SavedPlace.user_id == user.id)


def _find_replaced_place(user: User, place_input: SavedPlaceInput) -> SavedPlace | None:
    """Return the current home or work, or an identical other place, as a retry would send."""
    statement = select(SavedPlace).filter_by(user_id=user.id, kind=place_input.kind)
    if place_input.kind == SavedPlaceKind.OTHER:
        statement = statement.filter_by(
            label=place_input.label, lat=place_input.lat, lng=place_input.lng
        )
    return db.session.scalar(statement)


def _enforce_place_limit(user: User, kind: SavedPlaceKind) -> None:
    place_count = count_rows(SavedPlace, SavedPlace.user_id == user.id, SavedPlace.kind == kind)
    if kind == SavedPlaceKind.OTHER and place_count >= MAX_OTHER_PLACE_COUNT:
        raise ConflictError(
            "saved_place_limit_reached",
            f"A user may have at most {MAX_OTHER_PLACE_COUNT} saved places of kind other",
            {"maxCount": MAX_OTHER_PLACE_COUNT},
        )


def _apply_input(saved_place: SavedPlace, place_input: SavedPlaceInput) -> None:
    coordinate = Coordinate(place_input.lat, place_input.lng)
    require_coverage(coordinate)
    address = describe_location(coordinate, place_input.names)
    saved_place.kind = place_input.kind
    saved_place.label = place_input.label if place_input.kind == SavedPlaceKind.OTHER else None
    saved_place.note = place_input.note or None
    saved_place.names = address.name
    saved_place.areas = place_input.areas or address.area
    saved_place.lat, saved_place.lng = coordinate
