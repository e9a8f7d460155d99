import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from tests.helpers.clock import advance_clock
from tests.helpers.console import get_ids, get_listed_ids, list_audit_entries
from tests.helpers.trips import run_task
from zammour.jobs.deadlines import apply_job_deadlines


@pytest.fixture
def flagged_jobs():
    jobs = [create_delivery(state="picked_up"), create_ride(state="in_progress")]
    advance_clock(minutes=15)
    return jobs


def test_list_has_flagged_jobs_by_silence_without_worker(console, flagged_jobs):
    create_ride(state="in_progress")

    assert get_listed_ids(console, "/console/flags") == get_ids(flagged_jobs)


def test_ride_page_applies_deadlines_without_worker(console):
    ride = create_ride(state="accepted")
    advance_clock(minutes=15)

    console.get(f"/console/rides/{ride.id}")

    assert ride.state == "cancelled"


def test_order_page_applies_deadlines_without_worker(console):
    order = create_delivery(state="searching")
    advance_clock(minutes=25)

    console.get(f"/console/deliveries/{order.id}")

    assert order.state == "cancelled"


def test_sidebar_counts_flagged_jobs(console, flagged_jobs):
    run_task(apply_job_deadlines)

    assert console.get("/console/pending-counts").json["flags"] == 2


def test_each_flagged_job_has_its_closing_action(console, flagged_jobs):
    order, ride = flagged_jobs

    assert (
        f'"/console/deliveries/{order.id}/cancel"' in console.get(f"/console/flags/{order.id}").text
    )
    assert f'"/console/rides/{ride.id}/cancel"' in console.get(f"/console/flags/{ride.id}").text


@pytest.mark.parametrize(
    ("outcome", "expected_state"), [("complete", "delivered"), ("cancel", "cancelled")]
)
def test_reviewer_closes_flagged_order(console, flagged_jobs, outcome, expected_state):
    order, _ = flagged_jobs

    console.submit_form(f"/console/deliveries/{order.id}/{outcome}")

    assert order.state == expected_state
    assert [entry.subject_id for entry in list_audit_entries()] == [order.id]
