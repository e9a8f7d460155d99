"""Two branches for the test store owner. The test counter user works at the first."""

from collections.abc import Sequence

from dev.factories.stores import create_store
from dev.seeds.accounts import ensure_test_user
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate
from zammour.stores.models import Store
from zammour.stores.service import add_counter_staff, list_owned_stores, set_store_phone

PUBLIC_PHONE = "01 345 678"
BRANCH_COORDINATES = {
    "Saab Bakery, Hamra": Coordinate(33.8959, 35.4822),
    "Saab Bakery, Mar Mikhael": Coordinate(33.8968, 35.5245),
}


def ensure_test_stores() -> Sequence[Store]:
    owner = ensure_test_user(Role.STORE)
    return list_owned_stores(owner) or [
        set_store_phone(create_store(owner, name=name, coordinate=coordinate), PUBLIC_PHONE)
        for name, coordinate in BRANCH_COORDINATES.items()
    ]


def seed_data() -> None:
    add_counter_staff(ensure_test_stores()[0], ensure_test_user(Role.COUNTER))
