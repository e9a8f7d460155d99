from typing import Any

from dev.factories.accounts import create_user
from dev.factories.photos import create_upload, encode_image
from dev.portraits import draw_portrait
from zammour.accounts.models import User
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate
from zammour.core.runtime.clock import get_now
from zammour.driver_photos.service import DIRECTORY_NAME, THUMBNAIL_PIXELS
from zammour.drivers.live_positions import save_tracks
from zammour.drivers.models import DriverProfile, DriverStatus, VehicleColour
from zammour.drivers.service import create_driver_profile, lock_driver_profile
from zammour.drivers.tracks import Track
from zammour.photos.service import save_photo
from zammour.pricing.fixes import Fix


def add_driver_profile(user: User) -> DriverProfile:
    profile = create_driver_profile(user, "M 482913", VehicleColour.RED)
    profile.has_photo_consent = False  # Without an application, there is no selfie to ask about.
    return profile


def add_driver_photo(profile: DriverProfile) -> None:
    """Show riders a drawn portrait, as if the driver had consented to showing their selfie."""
    portrait = draw_portrait(profile.user.name or "", THUMBNAIL_PIXELS)
    profile.photo_path = save_photo(create_upload(encode_image(portrait, "PNG")), DIRECTORY_NAME)
    profile.has_photo_consent = True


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
