from datetime import timedelta

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from zammour.core.runtime.clock import get_now
from zammour.deliveries.models import DeliveryOrder
from zammour.rides.models import Ride

COLLECTIONS = {Ride: "rides", DeliveryOrder: "deliveries"}


@pytest.fixture
def started_at():
    return get_now()


@pytest.fixture(params=["ride", "delivery"])
def job(request, started_at):
    if request.param == "ride":
        return create_ride(state="in_progress", started_at=started_at)
    return create_delivery(state="picked_up", picked_up_at=started_at)


def complete_job(job, completed_at):
    path = f"/{COLLECTIONS[type(job)]}/{job.id}/complete"
    return create_client(job.driver.user).post(path, json={"completedAt": completed_at.isoformat()})


def test_job_ends_at_reported_time(job, started_at):
    advance_clock(hours=15)

    complete_job(job, started_at + timedelta(minutes=12))

    assert job.ended_at == started_at + timedelta(minutes=12)


def test_job_completed_yesterday_is_not_in_cash_of_today(job, started_at):
    advance_clock(hours=26)

    complete_job(job, started_at + timedelta(minutes=12))

    assert job.ended_at is not None
    assert create_client(job.driver.user).get("/driver/earnings/today").json["cashLbp"] == 0


def test_time_before_start_is_clamped_to_start(job, started_at):
    complete_job(job, started_at - timedelta(days=1))

    assert job.ended_at == started_at


def test_future_time_is_clamped_to_now(job, started_at):
    complete_job(job, started_at + timedelta(days=1))

    assert started_at < job.ended_at <= get_now()


def test_time_without_offset_is_rejected(job, started_at):
    assert complete_job(job, started_at.replace(tzinfo=None)).status_code == 422


def test_receipt_duration_ends_at_reported_time():
    ride = create_ride(state="in_progress")
    advance_clock(hours=15)

    complete_job(ride, ride.started_at + timedelta(minutes=12))

    assert ride.dropped_off_at - ride.started_at == timedelta(minutes=12)
