import pytest
from sqlalchemy import select

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver
from dev.factories.rides import create_ride
from dev.processes import wait_until
from tests.helpers.clients import create_client
from zammour.accounts.sessions import issue_token
from zammour.core.errors import ConflictError
from zammour.core.storage.database import db
from zammour.moderation.service import reinstate_user, suspend_user
from zammour.push.tokens import list_push_tokens
from zammour.support.models import Ticket


def list_tickets():
    return db.session.scalars(select(Ticket)).all()


def test_suspension_disconnects_socket(connect_socket):
    user = create_user()
    socket = connect_socket(issue_token(user))

    suspend_user(user.id, create_reviewer())
    db.session.commit()

    assert wait_until(lambda: not socket.client.connected)


def test_suspension_clears_push_token():
    user = create_user(push_token="device-1")

    suspend_user(user.id, create_reviewer())

    assert list_push_tokens(user.id) == []


def test_token_stays_revoked_after_reinstatement():
    user = create_user()
    client = create_client(user)
    suspend_user(user.id, create_reviewer())

    reinstate_user(user.id)

    assert client.get("/me").status_code == 401


def test_reinstated_user_can_use_new_session():
    user = suspend_user(create_user().id, create_reviewer())

    reinstate_user(user.id)

    assert create_client(user).get("/me").status_code == 200


@pytest.mark.parametrize("state", ["requested", "accepted", "arriving"])
def test_suspension_cancels_unstarted_ride(state):
    ride = create_ride(state=state)

    suspend_user(ride.rider_id, create_reviewer())

    assert (ride.state, ride.cancel_reason) == ("cancelled", "suspended")


def test_suspension_opens_no_ticket_for_unstarted_ride():
    suspend_user(create_ride(state="arriving").driver_id, create_reviewer())

    assert list_tickets() == []


def test_suspension_takes_driver_offline():
    ride = create_ride(state="accepted")

    suspend_user(ride.driver_id, create_reviewer())

    assert ride.driver.status == "offline"


def test_suspension_opens_urgent_ticket_for_started_ride():
    ride = create_ride(state="in_progress")

    suspend_user(ride.driver_id, create_reviewer())

    [ticket] = list_tickets()
    assert (ticket.ride, ticket.is_urgent, ride.state) == (ride, True, "in_progress")


def test_repeated_suspension_opens_one_ticket():
    ride = create_ride(state="in_progress")
    suspend_user(ride.driver_id, create_reviewer())

    with pytest.raises(ConflictError, match="already suspended"):
        suspend_user(ride.driver_id, create_reviewer())

    assert len(list_tickets()) == 1


def test_suspension_of_courier_returns_assigned_order_to_search():
    order = create_delivery(state="assigned", driver=create_driver())

    suspend_user(order.driver_id, create_reviewer())

    assert (order.state, order.driver_id) == ("searching", None)


def test_suspension_of_owner_cancels_order_before_pickup():
    order = create_delivery(state="assigned")

    suspend_user(order.owner_id, create_reviewer())

    assert order.state == "cancelled"


@pytest.mark.parametrize("column_name", ["owner_id", "driver_id"])
def test_suspension_opens_ticket_for_picked_up_order(column_name):
    order = create_delivery(state="picked_up")

    suspend_user(getattr(order, column_name), create_reviewer())

    assert [ticket.delivery_order for ticket in list_tickets()] == [order]


def test_reviewer_cannot_suspend_own_account():
    reviewer = create_reviewer()

    with pytest.raises(ConflictError, match="own access"):
        suspend_user(reviewer.id, reviewer)
