from typing import Any

from dev.factories.accounts import create_user
from zammour.accounts.models import User
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate
from zammour.core.runtime.clock import get_now
from zammour.drivers.live_positions import save_tracks
from zammour.drivers.models import DriverProfile, DriverStatus, VehicleColour
from zammour.drivers.service import create_driver_profile, lock_driver_profile
from zammour.drivers.tracks import Track
from zammour.pricing.fixes import Fix


def add_driver_profile(user: User) -> DriverProfile:
    profile = create_driver_profile(user, "M 482913", VehicleColour.RED)
    profile.has_photo_consent = False  # Without an application, there is no selfie to ask about.
    return profile


def create_driver(*, name: str = "Karim Haddad", **user_columns: Any) -> User:
    """Create an offline driver, and return the user."""
    user = create_user(name=name, roles=[Role.DRIVER], **user_columns)
    add_driver_profile(user)
    return user


def create_online_driver(coordinate: Coordinate, **user_columns: Any) -> User:
    """Create a driver who is available at `coordinate`, and return the user."""
    user = create_driver(**user_columns)
    lock_driver_profile(user.id).status = DriverStatus.ONLINE
    timestamp = get_now().timestamp()
    save_tracks({user.id: Track(Fix(timestamp, coordinate, 10), is_confirmed=True)}, timestamp)
    return user
