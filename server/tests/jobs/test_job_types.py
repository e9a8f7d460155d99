import json
from pathlib import Path

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from tests.helpers.trips import fetch_delivery, fetch_ride
from zammour.dispatch.models import JobType, Offer
from zammour.jobs.handlers import JOB_HANDLERS

SPEC = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


def list_matching_branches(path, snapshot):
    """Return the oneOf branches of GET `path` whose required keys and enums accept `snapshot`."""
    content = SPEC["paths"][path]["get"]["responses"]["200"]["content"]
    branches = content["application/json"]["schema"]["oneOf"]
    names = [branch["$ref"].split("/")[-1] for branch in branches]
    return [name for name in names if matches_schema(snapshot, SPEC["components"]["schemas"][name])]


def matches_schema(snapshot, schema):
    return set(schema["required"]) <= snapshot.keys() and all(
        snapshot[key] in field["enum"]
        for key, field in schema["properties"].items()
        if "enum" in field
    )


def test_every_job_type_has_handler():
    assert JOB_HANDLERS.keys() == set(JobType)


def test_offer_without_known_job_has_no_type():
    with pytest.raises(ValueError, match="neither ride_id nor delivery_id"):
        _ = Offer().type


def test_ride_matches_only_branch_of_viewer():
    ride = create_ride(state="accepted")

    branches = [
        list_matching_branches("/rides/{ride_id}", fetch_ride(ride, user))
        for user in (ride.rider, ride.driver.user)
    ]

    assert branches == [["RiderRide"], ["DriverRide"]]


def test_delivery_matches_only_branch_of_viewer():
    order = create_delivery(state="assigned")

    branches = [
        list_matching_branches("/deliveries/{delivery_id}", fetch_delivery(order, user))
        for user in (order.store.owner, order.driver.user)
    ]

    assert branches == [["StoreDelivery"], ["CourierDelivery"]]
