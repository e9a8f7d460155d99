from sqlalchemy import select

from dev.factories.rides import HAMRA, create_ride
from tests.helpers.trips import (
    build_location,
    drive_route,
    fetch_ride,
    move_south,
    post_as_driver,
    post_as_rider,
    upload_locations,
)
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.metering.models import JobFix
from zammour.metering.traces import delete_fixes_before
from zammour.rides.retention import (
    anonymize_rides,
    erase_booking_details_before,
    erase_driven_paths_before,
)


def create_traced_ride():
    ride = create_ride(state="in_progress")
    upload_locations(ride.driver.user, build_location(HAMRA))
    post_as_driver(ride, "complete")
    return ride


def list_traced_ride_ids():
    return db.session.scalars(select(JobFix.job_id)).all()


def test_anonymize_rides_deletes_only_traces_of_user():
    ride, other_ride = create_traced_ride(), create_traced_ride()

    anonymize_rides(ride.driver.user)

    assert list_traced_ride_ids() == [other_ride.id]


def test_anonymize_rides_removes_rider_addresses():
    ride = create_ride(state="completed")

    anonymize_rides(ride.rider)

    snapshot = fetch_ride(ride, ride.rider)
    assert snapshot["route"] == [{"lat": 33.9, "lng": 35.48}, {"lat": 33.89, "lng": 35.52}]
    assert "Hamra" not in str(snapshot)


def test_anonymize_rides_removes_cancellation_note_of_driver():
    ride = create_ride(state="accepted")
    post_as_driver(ride, "cancel", note="I am at the clinic")

    anonymize_rides(ride.driver.user)

    assert fetch_ride(ride, ride.rider)["cancelNote"] is None


def test_delete_fixes_before_keeps_later_fixes():
    create_traced_ride()
    cutoff = get_now()
    later_ride = create_traced_ride()

    delete_fixes_before(cutoff)

    assert list_traced_ride_ids() == [later_ride.id]


def test_cancellation_note_is_erased_after_retention_period():
    ride = create_ride(state="accepted")
    post_as_rider(ride, "cancel", note="I am at the clinic")

    erase_booking_details_before(get_now())

    assert fetch_ride(ride, ride.rider)["cancelNote"] is None


def test_path_driven_before_change_of_destination_is_erased_after_retention_period():
    ride, destination = create_ride(state="in_progress"), move_south(300)._asdict()
    drive_route(ride, 0, 1_000)
    post_as_rider(ride, "destination", destination=destination)
    post_as_driver(ride, "complete", destinationChangeCount=1)

    erase_driven_paths_before(get_now())

    assert fetch_ride(ride, ride.rider)["route"] == [HAMRA._asdict(), destination]
