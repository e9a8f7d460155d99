from sqlalchemy import bindparam, select

from zammour.accounts.models import User
from zammour.core.http.pagination import PagedQuery
from zammour.stores.models import StaffMembership, Store
from zammour.web.console.navigation import PENDING_COUNT_COLUMNS
from zammour.web.console.people import select_person

LIST_STATEMENT = select(
    Store.id,
    Store.created_at,
    Store.name,
    Store.lat,
    Store.lng,
    Store.is_gift_pickup,
    select_person(Store.owner_id).label("owner"),
    *PENDING_COUNT_COLUMNS,
)
LIST_QUERY = PagedQuery(LIST_STATEMENT)
ITEM_STATEMENT = LIST_STATEMENT.where(Store.id == bindparam("id"))
STAFF_STATEMENT = (
    select(User.id, User.name, User.phone)
    .join(StaffMembership)
    .where(StaffMembership.store_id == bindparam("id"))
    .order_by(User.name)
)
