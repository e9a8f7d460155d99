from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from dev.factories.accounts import create_user
from dev.factories.points import DESTINATION_NAME, create_member, credit_points
from dev.factories.rides import create_ride
from tests.helpers.clients import create_client
from tests.helpers.concurrency import run_concurrently
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.points.models import PointsEntry, ReferredPhone
from zammour.points.service import award_ride_points


def award_ride(rider, fare_lbp=220_000):
    return award_ride_points(rider.id, uuid4(), fare_lbp, DESTINATION_NAME)


def fetch_entries(user, **query):
    return create_client(user).get("/points/entries", query_string=query).json


@pytest.mark.parametrize(
    ("fare_lbp", "expected_points"), [(100_000, 12), (220_000, 14), (249_999, 14), (250_000, 15)]
)
def test_ride_points_round_down(fare_lbp, expected_points):
    rider = create_user()

    assert award_ride(rider, fare_lbp) == rider.points_balance == expected_points


def test_ride_publishes_new_balance(event_log):
    rider = create_user()

    award_ride(rider)
    db.session.commit()

    [payload] = event_log.get_payloads(rider, "user:update")
    assert payload["pointsBalance"] == 14


def test_ride_entry_names_destination_in_both_languages():
    rider = create_user()
    award_ride(rider)

    [entry] = fetch_entries(rider)["items"]

    assert (entry["reason"], entry["subject"]) == ("ride", DESTINATION_NAME)


def test_database_rejects_second_award_for_one_ride():
    rider, ride_id = create_user(), uuid4()
    award_ride_points(rider.id, ride_id, 220_000, DESTINATION_NAME)

    with pytest.raises(IntegrityError):
        award_ride_points(rider.id, ride_id, 220_000, DESTINATION_NAME)


def test_first_ride_awards_inviter():
    inviter = create_user()

    award_ride(create_user(invited_by=inviter.id))

    [entry] = fetch_entries(inviter)["items"]
    assert (entry["reason"], entry["delta"], entry["subject"]) == ("referral", 50, None)


def test_second_ride_awards_inviter_nothing():
    inviter = create_user()
    invitee = create_user(invited_by=inviter.id)
    award_ride(invitee)

    award_ride(invitee)

    assert inviter.points_balance == 50


def test_concurrent_first_rides_each_award_inviter():
    inviter = create_user()
    invitees = [create_user(invited_by=inviter.id) for _ in range(10)]
    rides = [create_ride(state="in_progress", rider=invitee) for invitee in invitees]

    run_concurrently(
        [
            partial(create_client(ride.driver.user).post, f"/rides/{ride.id}/complete")
            for ride in rides
        ]
    )

    assert inviter.points_balance == 500


def test_referral_record_omits_phone_number():
    award_ride(create_user(phone="+96171123456", invited_by=create_user().id))

    assert "71123456" not in db.session.scalars(select(ReferredPhone.phone_hash)).one()


def test_deleted_inviter_earns_nothing():
    inviter = create_user(deleted_at=get_now())

    award_ride(create_user(invited_by=inviter.id))

    assert inviter.points_balance == 0


def test_ledger_is_paged_newest_first():
    user = create_user()
    for points in (1, 2, 3):
        credit_points(user, points)

    first_page = fetch_entries(user, limit=2)
    second_page = fetch_entries(user, limit=2, cursor=first_page["nextCursor"])

    assert [entry["delta"] for entry in first_page["items"] + second_page["items"]] == [3, 2, 1]
    assert second_page["nextCursor"] is None


def test_ledger_omits_entries_of_other_users():
    create_member()

    assert fetch_entries(create_user())["items"] == []


@pytest.mark.parametrize("statement", [update(PointsEntry).values(delta=999), delete(PointsEntry)])
def test_database_rejects_ledger_change(statement):
    create_member()

    with pytest.raises(IntegrityError, match="append-only"):
        db.session.execute(statement)
