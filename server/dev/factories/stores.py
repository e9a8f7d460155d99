from dev.factories.accounts import create_user
from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate
from zammour.stores import service
from zammour.stores.models import Store

TRIPOLI = Coordinate(34.4367, 35.8497)


def create_store(
    owner: User | None = None,
    *,
    name: str = "Port Bakery",
    coordinate: Coordinate = TRIPOLI,
    is_gift_pickup: bool = True,
) -> Store:
    owner = owner or create_user(name="Rima Saab")
    return service.create_store(owner, name, coordinate, is_gift_pickup)


def create_counter_staff(store: Store) -> User:
    user = create_user(name="Hadi Nasser")
    service.add_counter_staff(store, user)
    return user
