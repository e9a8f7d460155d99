from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate
from zammour.saved_places.models import SavedPlace, SavedPlaceKind
from zammour.saved_places.service import SavedPlaceInput, save_place

SASSINE_SQUARE = Coordinate(33.8872, 35.5192)


def create_saved_place(
    user: User,
    kind: SavedPlaceKind = SavedPlaceKind.HOME,
    *,
    label: str | None = None,
    coordinate: Coordinate = SASSINE_SQUARE,
) -> SavedPlace:
    return save_place(user, SavedPlaceInput(kind, coordinate.lat, coordinate.lng, label))
