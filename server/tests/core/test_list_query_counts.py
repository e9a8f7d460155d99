import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver
from dev.factories.gifts import create_gift, create_reservation
from dev.factories.points import credit_points
from dev.factories.rides import HAMRA, create_ride
from dev.factories.stores import create_store
from dev.factories.support import create_ticket
from tests.helpers.clients import count_queries, create_client


def create_owned_delivery(owner, state):
    create_delivery(state=state, store=create_store(owner, coordinate=HAMRA))


def create_paid_reservation(user):
    credit_points(user, 100)
    create_reservation(user)


ITEM_FACTORIES = {
    "/rides": lambda user: create_ride(state="completed", rider=user),
    "/rides?role=driver": lambda user: create_ride(state="completed", driver=user),
    "/deliveries/active": lambda user: create_owned_delivery(user, "picked_up"),
    "/deliveries/finished": lambda user: create_owned_delivery(user, "delivered"),
    "/points/entries": lambda user: credit_points(user, 10),
    "/gifts": lambda _user: create_gift(),
    "/reservations": create_paid_reservation,
    "/reservations/active": create_paid_reservation,
    "/stores": create_store,
    "/tickets": lambda user: create_ticket(user, ride=create_ride(state="completed", rider=user)),
}


@pytest.mark.parametrize("path", ITEM_FACTORIES)
def test_query_count_does_not_depend_on_item_count(path):
    user, create_item = create_driver(), ITEM_FACTORIES[path]
    client = create_client(user)
    create_item(user)
    expected_count = count_queries(client, path)

    for _ in range(3):
        create_item(user)

    assert len(client.get(path).json["items"]) == 4
    assert count_queries(client, path) == expected_count
