"""The test driver's profile, and a past ride for each ride in the test rider's ledger."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select

from dev.factories.drivers import add_driver_photo, add_driver_profile
from dev.factories.rides import ACHRAFIEH, HAMRA, create_ride
from dev.seeds.accounts import ensure_test_user
from zammour.accounts.models import User
from zammour.business_settings.service import get_business_settings
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import db
from zammour.drivers.models import DriverProfile
from zammour.drivers.service import add_driver_rating, increment_ride_count
from zammour.geo.routing import find_route
from zammour.points.models import PointsEntry, PointsReason
from zammour.rides.models import RideState

# Destination, distance in metres (fixed, so that the fare matches the points on any map), rating
PAST_TRIPS = {
    "Mar Mikhael": (Coordinate(33.8968, 35.5245), 5_100, 5),
    "Raouche": (Coordinate(33.8885, 35.4735), 1_600, 5),
    "Badaro": (Coordinate(33.8745, 35.5155), 5_400, 4),
    "Gemmayzeh": (Coordinate(33.8950, 35.5140), 3_800, 5),
    "Achrafieh": (ACHRAFIEH, 4_200, 5),
}


def seed_data() -> None:
    rider, driver = ensure_test_user(Role.RIDER), ensure_test_user(Role.DRIVER)
    if db.session.get(DriverProfile, driver.id):
        return
    add_driver_photo(add_driver_profile(driver))
    entries = select(PointsEntry).filter_by(user_id=rider.id, reason=PointsReason.RIDE)
    for entry in db.session.scalars(entries).all():
        _create_past_ride(entry, rider, driver)


def _create_past_ride(entry: PointsEntry, rider: User, driver: User) -> None:
    destination, distance_meters, rating = PAST_TRIPS[entry.subject["en"]]
    trip = replace(find_route(HAMRA, destination), distance_meters=distance_meters)
    started_at = entry.created_at - timedelta(seconds=trip.duration_seconds)
    requested_at = started_at - timedelta(minutes=4)
    create_ride(
        id=entry.ref_id,
        state=RideState.COMPLETED,
        rider=rider,
        driver=driver,
        trip=trip,
        destination_name=entry.subject,
        points_earned=entry.delta,
        lbp_per_usd=get_business_settings().lbp_per_usd,
        rating=rating,
        created_at=requested_at,
        assigned_at=requested_at,
        arrived_at=started_at,
        started_at=started_at,
        dropped_off_at=entry.created_at,
        ended_at=entry.created_at,
    )
    add_driver_rating(driver.id, rating)
    increment_ride_count(driver.id)
