from collections.abc import Callable
from uuid import uuid4

from dev.factories.accounts import create_user
from dev.factories.drivers import create_online_driver
from dev.factories.gifts import create_gift
from dev.factories.rides import HAMRA
from dev.factories.stores import create_counter_staff, create_store
from dev.faults.client import RetryingClient
from dev.faults.customer import Customer
from dev.faults.driver import Driver
from zammour.accounts.models import User
from zammour.points.models import PointsReason
from zammour.points.service import append_entry

CUSTOMER_COUNT = 8
# Fewer drivers than customers, so that jobs compete for them.
DRIVER_COUNT = 6
INITIAL_STOCK = 1_000_000
INITIAL_POINTS = 100_000_000


def create_drivers(create_client: Callable[[User], RetryingClient]) -> list[Driver]:
    return [Driver(create_client(create_online_driver(HAMRA))) for _ in range(DRIVER_COUNT)]


def create_customers(create_client: Callable[[User], RetryingClient]) -> list[Customer]:
    """Create customers who share one inviter and one gift."""
    gift_store = create_store()
    gift = create_gift(gift_store, stock=INITIAL_STOCK)
    staff, inviter = create_counter_staff(gift_store), create_user()
    customers = []
    for _ in range(CUSTOMER_COUNT):
        member = create_user(invited_by=inviter.id)
        # An entry for a ride would count as the first ride, which triggers the referral.
        append_entry(member.id, INITIAL_POINTS, PointsReason.GIFT_REFUND, uuid4())
        customer = Customer(
            client=create_client(member),
            counter_client=create_client(staff),
            store_id=str(create_store(member, coordinate=HAMRA).id),
            gift_id=str(gift.id),
            gift_store_id=str(gift_store.id),
        )
        customers.append(customer)
    return customers
