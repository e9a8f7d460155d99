from datetime import timedelta

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_held_award, create_ride
from dev.factories.support import create_alert
from tests.helpers.clock import advance_clock
from zammour.business_settings.service import save_business_settings
from zammour.core.runtime.clock import get_local_date, get_now
from zammour.drivers.service import lock_driver_profile
from zammour.health.checks import record_worker_heartbeat


def fetch_overview(console):
    return console.get("/console/overview").text


def fetch_marker_states(console):
    markers = console.get("/console/map/markers").json["markers"]
    return {subject_id: state for subject_id, state, _, _ in markers}


def test_console_opens_at_overview(console):
    assert console.get("/console").location == "/console/overview"


def test_empty_installation_shows_setup_checklist(console):
    assert "1 of 5 done" in fetch_overview(console)


def test_first_job_replaces_checklist_with_chart(console):
    create_ride()

    assert "Completed jobs by day" in fetch_overview(console)


def test_installation_without_faults_shows_no_warning(console):
    record_worker_heartbeat()

    assert "Nothing right now" in fetch_overview(console)


def test_open_alert_needs_attention(console):
    create_alert()

    assert "1 safety alert" in fetch_overview(console)


def test_silent_worker_needs_attention(console):
    assert "The background worker is silent" in fetch_overview(console)


def test_silent_job_needs_attention_without_worker(console):
    create_ride(state="in_progress")
    advance_clock(minutes=6)

    assert "1 silent job" in fetch_overview(console)


def test_silent_job_recorded_by_worker_needs_attention(console):
    create_ride(state="in_progress", driver_silent_since=get_now())
    record_worker_heartbeat()

    assert "1 silent job" in fetch_overview(console)


@pytest.mark.parametrize(("phones", "is_expected"), [([], True), (["+96170111222"], False)])
def test_missing_on_call_phones_need_attention_after_first_job(console, phones, is_expected):
    save_business_settings(on_call_phones=phones)
    create_ride()

    assert ("No on-call phones" in fetch_overview(console)) == is_expected


def test_held_points_need_attention(console):
    create_held_award()

    assert "1 award of points on hold" in fetch_overview(console)


@pytest.mark.parametrize(("hours", "is_expected"), [(47, False), (49, True)])
def test_cash_needs_attention_after_two_days(console, hours, is_expected):
    create_delivery(state="delivered", collect_amount_lbp=750_000, debt="cash")
    advance_clock(hours=hours)

    assert ("1 driver owes cash" in fetch_overview(console)) == is_expected


def test_expiring_licence_needs_attention(console):
    for day_count in (10, 90):
        profile = lock_driver_profile(create_driver().id)
        profile.licence_expires_on = get_local_date() + timedelta(days=day_count)

    assert "1 licence to renew" in fetch_overview(console)


def test_map_marks_free_drivers_and_active_jobs(console):
    create_driver()
    driver = create_online_driver(HAMRA)
    ride = create_ride(state="in_progress", driver=create_online_driver(HAMRA))
    request = create_ride()

    assert fetch_marker_states(console) == {
        str(driver.id): "free",
        str(ride.id): "on_ride",
        str(request.id): "waiting",
    }


def test_map_keeps_silent_driver_only_during_job(console):
    create_online_driver(HAMRA)
    ride = create_ride(state="in_progress", driver=create_online_driver(HAMRA))
    advance_clock(minutes=3)

    assert list(fetch_marker_states(console)) == [str(ride.id)]
