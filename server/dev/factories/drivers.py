from typing import Any

from dev.factories.accounts import create_user
from zammour.accounts.models import User
from zammour.core.access import Role
from zammour.drivers.models import DriverProfile, VehicleColour
from zammour.drivers.service import create_driver_profile


def add_driver_profile(user: User) -> DriverProfile:
    return create_driver_profile(user, "M 482913", VehicleColour.RED)


def create_driver(*, name: str = "Karim Haddad", **user_columns: Any) -> User:
    """Create an offline driver, and return the user."""
    user = create_user(name=name, roles=[Role.DRIVER], **user_columns)
    add_driver_profile(user)
    return user
