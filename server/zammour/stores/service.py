"""Stores and their counter staff. These functions also grant and revoke the matching roles."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.service import grant_role, lock_user, publish_user, revoke_role
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError, ForbiddenError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row, insert_row, lock_row
from zammour.geo.coverage import require_coverage
from zammour.stores.models import StaffMembership, Store


def create_store(owner: User, name: str, coordinate: Coordinate, is_gift_pickup: bool) -> Store:
    require_coverage(coordinate)
    grant_role(owner, Role.STORE)
    _publish_store_change(owner)
    lat, lng = coordinate
    return insert_row(
        Store(owner=owner, name=name, lat=lat, lng=lng, is_gift_pickup=is_gift_pickup)
    )


def update_store(
    store_id: UUID, owner: User, name: str, coordinate: Coordinate, is_gift_pickup: bool
) -> Store:
    require_coverage(coordinate)
    store = lock_row(Store, Store.id == store_id)
    store.name = name
    store.lat, store.lng = coordinate
    store.is_gift_pickup = is_gift_pickup
    if store.owner_id != owner.id:
        _transfer_store(store, owner)
    _publish_store_change(owner)
    return store


def set_store_phone(store: Store, phone: str) -> Store:
    store.phone = normalize_phone(phone, allow_landline=True) if phone else None
    return store


def deactivate_owned_stores(owner: User) -> None:
    """Erase the stores' phones, and stop new reservations. Existing ones stay collectable."""
    statement = update(Store).where(Store.owner_id == owner.id)
    db.session.execute(statement.values(phone=None, is_gift_pickup=False))


def list_owned_stores(owner: User) -> Sequence[Store]:
    statement = select(Store).where(Store.owner_id == owner.id).order_by(Store.created_at)
    return db.session.scalars(statement).all()


def get_owned_store(store_id: UUID, owner: User) -> Store:
    return get_row(Store, Store.id == store_id, Store.owner_id == owner.id)


def get_open_store(store_id: UUID, owner: User) -> Store:
    store = get_owned_store(store_id, owner)
    if store.closed_at:
        raise ConflictError("store_closed", f"Store {store_id} is closed")
    return store


def set_store_closed(store_id: UUID, is_closed: bool) -> Store:
    """Close or reopen a store. Its open orders and reservations continue."""
    store = lock_row(Store, Store.id == store_id)
    if is_closed == bool(store.closed_at):
        raise ConflictError("invalid_transition", f"Store {store_id} has is_closed={is_closed}")
    store.closed_at = get_now() if is_closed else None
    _publish_store_change(store.owner)
    return store


def add_counter_staff(store: Store, user: User) -> None:
    """Make `user` counter staff of `store`, in place of any other store."""
    grant_role(user, Role.COUNTER)
    db.session.merge(StaffMembership(user_id=user.id, store_id=store.id))
    _publish_store_change(user)


def remove_counter_staff(user: User) -> None:
    revoke_role(user, Role.COUNTER)
    db.session.execute(delete(StaffMembership).where(StaffMembership.user_id == user.id))


def list_counter_staff(store: Store) -> Sequence[User]:
    statement = select(User).join(StaffMembership).where(StaffMembership.store_id == store.id)
    return db.session.scalars(statement.order_by(User.name)).all()


def find_counter_store(user: User) -> Store | None:
    statement = select(Store).join(StaffMembership).where(StaffMembership.user_id == user.id)
    return db.session.scalar(statement)


def get_counter_store(user: User) -> Store:
    store = find_counter_store(user)
    if store is None:
        raise ForbiddenError("no_counter_store", f"User {user.id} is not staff of any store")
    return store


def _transfer_store(store: Store, new_owner: User) -> None:
    previous_owner = store.owner
    for user_id in sorted([previous_owner.id, new_owner.id]):
        lock_user(user_id)
    store.owner = new_owner
    grant_role(new_owner, Role.STORE)
    if not list_owned_stores(previous_owner):
        revoke_role(previous_owner, Role.STORE)
    _publish_store_change(previous_owner)


def _publish_store_change(user: User) -> None:
    """Stores have no event of their own: the app refetches them on each `user:update`."""
    publish_user(user)
