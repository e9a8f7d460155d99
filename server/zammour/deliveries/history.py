"""A store's finished orders. They are read as columns, because each would be four ORM objects."""

from types import SimpleNamespace

from sqlalchemy import Row, bindparam, select

from zammour.accounts.models import User
from zammour.core.http.pagination import Cursor, Page, PagedQuery
from zammour.deliveries.models import DeliveryOrder, is_resendable
from zammour.drivers.models import DriverProfile, calculate_rating
from zammour.stores.models import Store

FINISHED_ORDERS_QUERY = PagedQuery(
    select(
        DeliveryOrder.id,
        DeliveryOrder.version,
        DeliveryOrder.number,
        DeliveryOrder.state,
        DeliveryOrder.store_id,
        DeliveryOrder.driver_id,
        DeliveryOrder.customer_name,
        DeliveryOrder.customer_phone,
        DeliveryOrder.note,
        DeliveryOrder.collect_amount_lbp,
        DeliveryOrder.drop_lat,
        DeliveryOrder.drop_lng,
        DeliveryOrder.destination_name,
        DeliveryOrder.building_note,
        DeliveryOrder.distance_meters,
        DeliveryOrder.fee_lbp,
        DeliveryOrder.needs_attention,
        DeliveryOrder.cancel_reason,
        DeliveryOrder.failure_reason,
        DeliveryOrder.failure_note,
        DeliveryOrder.created_at,
        DeliveryOrder.accepted_at,
        DeliveryOrder.assigned_at,
        DeliveryOrder.picked_up_at,
        DeliveryOrder.ended_at,
        Store.name.label("store_name"),
        Store.lat,
        Store.lng,
        Store.is_gift_pickup,
        select(User.name).where(User.id == DeliveryOrder.driver_id).label("driver_name"),
        DriverProfile.plate,
        DriverProfile.vehicle_colour,
        DriverProfile.rating_sum,
        DriverProfile.rating_count,
    )
    .join(DeliveryOrder.store)
    .outerjoin(DeliveryOrder.driver)
    .where(DeliveryOrder.owner_id == bindparam("owner_id"), DeliveryOrder.ended_at.is_not(None))
)


def list_finished_orders(owner: User, cursor: Cursor | None, limit: int) -> Page[SimpleNamespace]:
    page = FINISHED_ORDERS_QUERY.fetch_page(cursor, limit, owner_id=owner.id)
    return Page([_build_summary(row) for row in page.items], page.next_cursor)


def _build_summary(row: Row) -> SimpleNamespace:
    """Give `row` the attributes of a DeliveryOrder that DeliverySummarySchema reads."""
    store = SimpleNamespace(
        id=row.store_id,
        name=row.store_name,
        lat=row.lat,
        lng=row.lng,
        is_gift_pickup=row.is_gift_pickup,
    )
    driver = row.driver_id and SimpleNamespace(
        user_id=row.driver_id,
        user=SimpleNamespace(name=row.driver_name),
        plate=row.plate,
        vehicle_colour=row.vehicle_colour,
        rating=calculate_rating(row.rating_sum, row.rating_count),
    )
    can_send_again = is_resendable(row.state, row.customer_phone)
    return SimpleNamespace(
        **row._asdict(), store=store, driver=driver, can_send_again=can_send_again
    )
