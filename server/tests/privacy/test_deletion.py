from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.factories.accounts import create_user
from dev.factories.applications import approve_application, create_application
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.gifts import create_gift, create_reservation
from dev.factories.points import DESTINATION_NAME, create_member
from dev.factories.rides import HAMRA, create_ride
from dev.factories.saved_places import create_saved_place
from dev.factories.stores import create_counter_staff, create_store
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import get_driver_state, move_south, post_as_driver
from zammour.accounts.sign_in_codes import send_code
from zammour.chat.service import send_message
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db, metadata
from zammour.core.storage.transactions import insert_row
from zammour.gifts.catalogue import list_gifts
from zammour.gifts.reservations import collect_reservation
from zammour.metering.models import JobFix
from zammour.photos.storage import get_photo_storage
from zammour.points.service import award_ride_points
from zammour.stores.service import list_counter_staff
from zammour.support.review import reply_to_ticket

PHONE = "+96171123456"


def delete_account(user):
    return create_client(user).delete("/me")


def find_stored_values(values):
    """Return those of `values` that occur in any column of any table."""
    results = [db.session.execute(select(table)) for table in metadata.sorted_tables]
    dump = repr([tuple(row) for result in results for row in result])
    return [value for value in values if value in dump]


def test_deletion_leaves_no_personal_value_of_rider_in_any_table():
    rider = create_user(name="Zeina Fakhoury", phone=PHONE, push_token="device-1")
    send_code(PHONE, "127.0.0.1")
    create_saved_place(rider, "other", label="Clinic")
    area = {"en": "By City Pharmacy", "ar": "قرب صيدلية المدينة"}
    ride = create_ride(
        state="in_progress",
        rider=rider,
        share_token="share-1",
        pickup_area=area,
        destination_area=area,
    )
    send_message(ride.id, rider, uuid4(), "Third floor")
    insert_row(JobFix(job_id=ride.id, recorded_at=get_now(), accuracy_meters=5, **HAMRA._asdict()))
    post_as_driver(ride, "complete")
    ticket = create_client(rider).post(
        "/tickets", json={"body": "Lost passport"}, headers={"Idempotency-Key": "tap-1"}
    )
    reply_to_ticket(ticket.json["id"], create_user(), "Passport found")
    personal_values = [
        *("Fakhoury", PHONE, "device-1", "Clinic", "Third floor", "Lost passport"),
        *("Passport found", "share-1", ride.destination_name["en"], area["en"], str(HAMRA.lat)),
    ]
    assert find_stored_values(personal_values) == personal_values

    delete_account(rider)

    assert find_stored_values(personal_values) == []


def test_deletion_leaves_no_personal_value_of_driver_in_any_table():
    application = approve_application(create_application())
    personal_values = [application.full_name, application.licence_number, application.plate]
    assert find_stored_values(personal_values) == personal_values

    delete_account(application.user)

    assert find_stored_values(personal_values) == []


def test_deletion_of_owner_leaves_no_customer_value_in_any_table():
    order = create_delivery(state="delivered")
    customer_values = [order.customer_name, order.customer_phone]
    assert find_stored_values(customer_values) == customer_values

    delete_account(order.store.owner)

    assert find_stored_values(customer_values) == []


def test_deletion_removes_photo_files():
    application = create_application()
    root_directory = get_photo_storage().root_directory
    photo_files = [root_directory / path for path in application.photo_paths.values()]

    delete_account(application.user)

    assert [photo_file.exists() for photo_file in photo_files] == [False] * 5


def test_deletion_revokes_every_session():
    user = create_user()
    other_client = create_client(user)

    delete_account(user)

    assert other_client.get("/me").status_code == 401


def test_driver_keeps_fare_of_deleted_rider():
    ride = create_ride(state="completed")

    delete_account(ride.rider)

    assert create_client(ride.driver.user).get(f"/rides/{ride.id}").json["finalFareLbp"] == 220_000


def test_deletion_returns_reserved_stock():
    member, gift = create_member(200), create_gift(stock=5)
    create_reservation(member, gift)
    create_reservation(member, gift)

    delete_account(member)

    assert gift.stock == 5


def test_deletion_removes_counter_membership():
    store = create_store()

    delete_account(create_counter_staff(store))

    assert list_counter_staff(store) == []


def test_store_of_deleted_owner_leaves_catalogue():
    store = create_store()
    create_gift(store)

    delete_account(store.owner)

    assert list_gifts() == []


def test_reservation_at_store_of_deleted_owner_stays_collectable():
    reservation = create_reservation()
    staff = create_counter_staff(reservation.store)

    delete_account(reservation.store.owner)

    assert collect_reservation(reservation.qr_token, staff).state == "collected"


def test_phone_number_triggers_one_referral_across_deletion():
    inviter = create_user()

    for _ in range(2):
        invitee = create_user(phone=PHONE, invited_by=inviter.id)
        award_ride_points(invitee.id, uuid4(), 220_000, DESTINATION_NAME)
        delete_account(invitee)

    assert inviter.points_balance == 50


@pytest.mark.parametrize("state", ["requested", "accepted", "arriving", "in_progress"])
def test_active_ride_prevents_deletion_of_either_side(state):
    ride = create_ride(state=state)

    assert get_error(delete_account(ride.rider)) == (409, "active_ride")
    assert get_error(delete_account(ride.driver.user)) == (409, "active_ride")


def test_unfinished_ride_prevents_deletion_after_rider_leaves():
    ride = create_ride(state="in_progress", rider_left_at=get_now())

    assert get_error(delete_account(ride.rider)) == (409, "active_ride")


def test_active_delivery_prevents_deletion_of_either_side():
    driver = create_driver()
    order = create_delivery(state="picked_up", driver=driver)

    assert get_error(delete_account(order.store.owner)) == (409, "active_delivery")
    assert get_error(delete_account(driver)) == (409, "active_delivery")


def test_overdue_request_does_not_prevent_deletion():
    ride = create_ride()
    advance_clock(seconds=31)

    assert delete_account(ride.rider).status_code == 204


def test_deletion_passes_pending_delivery_to_next_driver():
    near_driver, far_driver = create_online_driver(HAMRA), create_online_driver(move_south(900))
    order = create_delivery(state="searching")

    delete_account(near_driver)

    assert get_driver_state(far_driver)["offer"]["deliveryId"] == str(order.id)
