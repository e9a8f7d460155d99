from datetime import datetime

from sqlalchemy import ColumnElement, update

from zammour.accounts.models import User
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder


def anonymize_deliveries(owner: User) -> None:
    _erase_customers(DeliveryOrder.owner_id == owner.id)


def anonymize_deliveries_before(cutoff: datetime) -> None:
    _erase_customers(DeliveryOrder.ended_at < cutoff)


def _erase_customers(condition: ColumnElement[bool]) -> None:
    """Erase the customers of the finished orders that match `condition`, and expire their links."""
    db.session.execute(
        update(DeliveryOrder)
        .where(condition, DeliveryOrder.ended_at.is_not(None), DeliveryOrder.customer_phone != "")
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
