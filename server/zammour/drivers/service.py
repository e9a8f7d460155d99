from uuid import UUID

from zammour.accounts.models import User
from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row, lock_row
from zammour.drivers.live_positions import delete_live_position
from zammour.drivers.models import DriverProfile, DriverStatus, VehicleColour
from zammour.drivers.schemas import DriverProfileSchema

profile_schema = DriverProfileSchema()


def create_driver_profile(user: User, plate: str, vehicle_colour: VehicleColour) -> DriverProfile:
    """Create the profile of `user`, or change the vehicle of an existing profile."""
    profile = db.session.get(DriverProfile, user.id) or DriverProfile(user=user)
    profile.plate = plate
    profile.vehicle_colour = vehicle_colour
    return insert_row(profile)


def lock_driver_profile(driver_id: UUID) -> DriverProfile:
    return lock_row(DriverProfile, DriverProfile.user_id == driver_id)


def set_driver_status(profile: DriverProfile, status: DriverStatus) -> None:
    """Change the status of the locked `profile`, and send it to the driver's phones."""
    profile.status = status
    publish_driver_profile(profile)


def publish_driver_profile(profile: DriverProfile) -> None:
    publish_event(profile.user_id, SocketEvent.DRIVER_UPDATE, profile_schema, profile)


def increment_ride_count(driver_id: UUID) -> None:
    lock_driver_profile(driver_id).ride_count += 1


def change_vehicle(profile: DriverProfile, plate: str, vehicle_colour: VehicleColour) -> None:
    """Change the vehicle of the locked `profile`, and send it to the driver's phones."""
    profile.plate = plate
    profile.vehicle_colour = vehicle_colour
    publish_driver_profile(profile)


def add_driver_rating(driver_id: UUID, rating: int) -> None:
    profile = lock_driver_profile(driver_id)
    profile.rating_sum += rating
    profile.rating_count += 1


def take_driver_offline(user: User) -> None:
    """Set `user` offline, if a driver. The end of a current job does not undo this."""
    if db.session.get(DriverProfile, user.id):
        set_driver_status(lock_driver_profile(user.id), DriverStatus.OFFLINE)


def erase_driver_profile(user: User) -> None:
    """Remove the plate, licence and positions of `user`, if a driver. Past jobs need the row."""
    if db.session.get(DriverProfile, user.id):
        profile = lock_driver_profile(user.id)
        profile.status = DriverStatus.OFFLINE
        profile.plate = ""
        profile.licence_number = profile.licence_expires_on = None
        profile.last_lat = profile.last_lng = profile.last_seen_at = None
        delete_live_position(user.id)
