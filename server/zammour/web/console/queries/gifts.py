from sqlalchemy import bindparam, func, select

from zammour.core.http.pagination import PagedQuery
from zammour.gifts.models import Gift, gift_stores
from zammour.stores.models import Store
from zammour.web.console.navigation import PENDING_COUNT_COLUMNS

LIST_STATEMENT = select(
    Gift.id,
    Gift.created_at,
    Gift.name,
    Gift.icon,
    Gift.picture_path,
    Gift.cost_points,
    Gift.stock,
    Gift.is_listed,
)
LIST_QUERY = PagedQuery(LIST_STATEMENT.add_columns(*PENDING_COUNT_COLUMNS))
CHOSEN_STORE_IDS = (
    select(Store.id)
    .join(gift_stores)
    .where(gift_stores.c.gift_id == Gift.id, Store.is_gift_pickup)
    .scalar_subquery()
)
ITEM_STATEMENT = LIST_STATEMENT.where(Gift.id == bindparam("id")).add_columns(
    func.array(CHOSEN_STORE_IDS).label("store_ids")
)
PICKUP_STORES_STATEMENT = (
    select(Store.id, Store.name).where(Store.is_gift_pickup).order_by(Store.name)
)
