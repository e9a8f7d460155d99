from datetime import datetime

from sqlalchemy import ColumnElement, select, update

from zammour.accounts.models import User
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder
from zammour.metering.traces import delete_traces


def anonymize_deliveries(user: User) -> None:
    """Erase the traces of `user` as a courier, and the customers of `user` as an owner."""
    delete_traces(select(DeliveryOrder.id).where(DeliveryOrder.driver_id == user.id))
    _erase_customers(DeliveryOrder.owner_id == user.id)


def anonymize_deliveries_before(cutoff: datetime) -> None:
    _erase_customers(DeliveryOrder.ended_at < cutoff)


def _erase_customers(condition: ColumnElement[bool]) -> None:
    """Erase the customers of the finished orders that match `condition`, and expire their links."""
    condition &= DeliveryOrder.ended_at.is_not(None) & (DeliveryOrder.customer_phone != "")
    # A trace ends at the customer's address.
    delete_traces(select(DeliveryOrder.id).where(condition))
    db.session.execute(
        update(DeliveryOrder)
        .where(condition)
        .values(
            customer_name="",
            customer_phone="",
            note="",
            building_note="",
            failure_note=None,
            is_failure_pending=False,
            drop_lat=None,
            drop_lng=None,
            destination_name=None,
            destination_area=None,
            trip=None,
            link_expires_at=get_now(),
        )
    )
