"""A reviewer's changes to an account: suspension and roles."""

from uuid import UUID

from zammour.accounts.models import User
from zammour.accounts.service import grant_role, lock_user, revoke_role
from zammour.accounts.sessions import revoke_user_sessions
from zammour.core.auth.access import Role
from zammour.core.auth.account_locks import LockMode, lock_account
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.deliveries.cancellation import cancel_unstarted_deliveries
from zammour.deliveries.queries import list_active_deliveries
from zammour.dispatch.assignment_cache import invalidate_assignment
from zammour.drivers.models import DriverProfile
from zammour.drivers.service import take_driver_offline
from zammour.jobs.handlers import decline_pending_offer
from zammour.rides.cancellation import cancel_unstarted_rides
from zammour.rides.models import Ride
from zammour.rides.offering import expire_overdue_rides
from zammour.rides.queries import list_active_rides
from zammour.stores.service import list_owned_stores, remove_counter_staff
from zammour.support.review import create_suspension_tickets


def suspend_user(user_id: UUID, reviewer: User) -> User:
    """Sign the user out, cancel jobs that have not started, and open a ticket for the others."""
    user = _lock_existing_account(user_id)
    _require_other_account(user, reviewer)
    if user.suspended_at:
        raise ConflictError("invalid_transition", f"User {user.id} is already suspended")
    started_rides = cancel_unstarted_rides(user)
    started_orders = cancel_unstarted_deliveries(user)
    take_driver_offline(user)

    lock_user(user.id).suspended_at = get_now()
    revoke_user_sessions(user)
    create_suspension_tickets(user, started_rides, started_orders)
    return user


def reinstate_user(user_id: UUID) -> User:
    user = _lock_existing_account(user_id)
    if not user.suspended_at:
        raise ConflictError("invalid_transition", f"User {user.id} is not suspended")
    user.suspended_at = None
    return user


def add_role(user_id: UUID, role: Role) -> User:
    user = _lock_existing_account(user_id)
    if role in (Role.STORE, Role.COUNTER):
        raise ConflictError("store_required", f"The {role} role is granted by assigning a store")
    if role == Role.DRIVER and db.session.get(DriverProfile, user.id) is None:
        raise ConflictError("driver_profile_required", f"User {user.id} has no driver profile")
    if role in user.roles:
        raise ConflictError("invalid_transition", f"User {user.id} already has the {role} role")
    grant_role(user, role)
    return user


def remove_role(user_id: UUID, role: Role, reviewer: User) -> User:
    user = _lock_existing_account(user_id)
    if role not in user.roles:
        raise ConflictError("invalid_transition", f"User {user.id} does not have the {role} role")
    match role:
        case Role.RIDER:
            raise ConflictError("rider_role_fixed", "Every account has the rider role")
        case Role.STORE if list_owned_stores(user):
            raise ConflictError("store_owned", f"User {user.id} still owns a store")
        case Role.REVIEWER:
            _require_other_account(user, reviewer)
        case Role.DRIVER:
            _require_no_driver_job(user)
            decline_pending_offer(user)
            take_driver_offline(user)
            invalidate_assignment(user.id)
        case Role.COUNTER:
            remove_counter_staff(user)
    revoke_role(user, role)
    return user


def _lock_existing_account(user_id: UUID) -> User:
    lock_account(user_id, LockMode.EXCLUSIVE)
    user = get_row(User, User.id == user_id)
    if user.deleted_at:
        raise ConflictError("account_deleted", f"User {user.id} has deleted the account")
    return user


def _require_other_account(user: User, reviewer: User) -> None:
    if user.id == reviewer.id:
        raise ConflictError("own_account", "A reviewer cannot revoke their own access")


def _require_no_driver_job(user: User) -> None:
    expire_overdue_rides(Ride.driver_id == user.id)
    has_ride = any(ride.driver_id == user.id for ride in list_active_rides(user))
    has_delivery = any(order.driver_id == user.id for order in list_active_deliveries(user))
    if has_ride or has_delivery:
        raise ConflictError("active_job", f"Driver {user.id} has an active ride or delivery")
