"""Three finished orders and two open ones for the test store."""

from datetime import timedelta

from sqlalchemy import select

from dev.factories.deliveries import create_delivery
from dev.seeds.accounts import ensure_test_user
from dev.seeds.stores import ensure_test_stores
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder, DeliveryState

# Age in hours, state, customer, package, drop-off latitude and longitude
ORDERS = [
    (50, DeliveryState.DELIVERED, "Nour Hamdan", "2 manakish", 33.8869, 35.5200),
    (29, DeliveryState.DECLINED, "Walid Itani", "Tray of baklava", 33.8745, 35.5155),
    (26, DeliveryState.DELIVERED, "Hiba Mansour", "3 bags of bread", 33.8852, 35.4860),
    (0, DeliveryState.AWAITING_ACCEPTANCE, "Sami Daher", "Birthday cake", 33.8950, 35.5140),
    (0, DeliveryState.AWAITING_LOCATION, "Lina Abboud", "Kaak and croissants", 33.8869, 35.5200),
]

GOODS_AMOUNTS = [{"collect_amount_lbp": 450_000}, {}, {"collect_amount_usd_cents": 850}]
MINUTES_AFTER_CREATION = {"fee_accepted_at": 2, "assigned_at": 3, "picked_up_at": 8, "ended_at": 21}


def seed_data() -> None:
    if db.session.scalar(select(DeliveryOrder.id).limit(1)):
        return
    for index, (age_hours, state, customer_name, note, lat, lng) in enumerate(ORDERS):
        order = create_delivery(
            state=state,
            store=ensure_test_stores()[0],
            driver=ensure_test_user(Role.DRIVER),
            destination=Coordinate(lat, lng),
            customer_name=customer_name,
            customer_phone=f"+9617012345{index}",
            note=note,
            **GOODS_AMOUNTS[index % len(GOODS_AMOUNTS)],
        )
        _backdate_order(order, timedelta(hours=age_hours))


def _backdate_order(order: DeliveryOrder, age: timedelta) -> None:
    order.created_at -= age
    order.link_expires_at -= age
    for column_name, minutes in MINUTES_AFTER_CREATION.items():
        if getattr(order, column_name):
            setattr(order, column_name, order.created_at + timedelta(minutes=minutes))
