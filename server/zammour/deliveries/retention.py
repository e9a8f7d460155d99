from sqlalchemy import update

from zammour.accounts.models import User
from zammour.core.clock import get_now
from zammour.core.database import db
from zammour.deliveries.models import DeliveryOrder


def anonymize_deliveries(owner: User) -> None:
    """Erase the customers of the owner's finished orders, and expire their links."""
    db.session.execute(
        update(DeliveryOrder)
        .where(DeliveryOrder.owner_id == owner.id, DeliveryOrder.ended_at.is_not(None))
        .values(
            customer_name="",
            customer_phone="",
            note="",
            building_note="",
            failure_note=None,
            drop_lat=None,
            drop_lng=None,
            destination_name=None,
            trip=None,
            link_expires_at=get_now(),
        )
    )
