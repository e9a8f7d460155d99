"""The test rider's home and work, in Beirut."""

from dev.factories.saved_places import SASSINE_SQUARE, create_saved_place
from dev.seeds.accounts import ensure_test_user
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate
from zammour.saved_places.models import SavedPlaceKind
from zammour.saved_places.service import list_saved_places

BEIRUT_SOUKS = Coordinate(33.8995, 35.5030)


def seed_data() -> None:
    rider = ensure_test_user(Role.RIDER)
    if not list_saved_places(rider):
        create_saved_place(rider, SavedPlaceKind.HOME, coordinate=SASSINE_SQUARE)
        create_saved_place(rider, SavedPlaceKind.WORK, coordinate=BEIRUT_SOUKS)
