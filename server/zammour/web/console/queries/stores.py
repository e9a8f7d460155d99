from sqlalchemy import bindparam, select

from zammour.accounts.models import User
from zammour.core.pagination import PagedQuery
from zammour.stores.models import StaffMembership, Store
from zammour.web.console.people import select_person

LIST_STATEMENT = select(
    Store.id,
    Store.created_at,
    Store.name,
    Store.is_gift_pickup,
    select_person(Store.owner_id).label("owner"),
)
LIST_QUERY = PagedQuery(LIST_STATEMENT)
ITEM_STATEMENT = LIST_STATEMENT.add_columns(Store.lat, Store.lng).where(Store.id == bindparam("id"))
STAFF_STATEMENT = (
    select(User.id, User.name, User.phone)
    .join(StaffMembership)
    .where(StaffMembership.store_id == bindparam("id"))
    .order_by(User.name)
)
