from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clock import advance_clock
from tests.helpers.trips import AIRPORT, post_as_driver, run_task
from zammour.drivers.live_positions import load_tracks, save_tracks
from zammour.drivers.models import VehicleColour
from zammour.drivers.service import (
    create_driver_profile,
    erase_driver_profile,
    lock_driver_profile,
    take_driver_offline,
)
from zammour.drivers.tasks import delete_stale_positions, persist_last_positions
from zammour.drivers.tracks import Track
from zammour.pricing.fixes import Fix


def test_create_driver_profile_updates_existing_profile():
    driver = create_driver()

    create_driver_profile(driver, "B 77", VehicleColour.BLUE)

    assert lock_driver_profile(driver.id).plate == "B 77"


def test_driver_taken_offline_stays_offline_after_ride():
    ride = create_ride(state="in_progress")
    take_driver_offline(ride.driver.user)

    post_as_driver(ride, "complete")

    assert ride.driver.status == "offline"


def test_erase_driver_profile_deletes_live_position():
    driver = create_online_driver(HAMRA)

    erase_driver_profile(driver)

    assert load_tracks([driver.id]) == {}


def test_late_write_of_older_track_is_ignored():
    driver = create_online_driver(HAMRA)

    save_tracks({driver.id: Track(Fix(1, AIRPORT, 5))}, seen_timestamp=1)

    assert load_tracks([driver.id])[driver.id].fix.coordinate == HAMRA


def test_periodic_task_copies_position_to_profile():
    driver = create_online_driver(HAMRA)

    run_task(persist_last_positions)

    profile = lock_driver_profile(driver.id)
    assert (profile.last_lat, profile.last_lng) == HAMRA


def test_periodic_task_deletes_only_stale_positions():
    stale_driver = create_online_driver(HAMRA)
    advance_clock(minutes=61)
    recent_driver = create_online_driver(HAMRA)

    run_task(delete_stale_positions)

    assert list(load_tracks([stale_driver.id, recent_driver.id])) == [recent_driver.id]
