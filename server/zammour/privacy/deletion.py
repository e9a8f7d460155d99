"""Account deletion. Rides and the ledger keep referring to the emptied User row."""

from sqlalchemy import delete, select, update

from zammour.accounts.models import SignInCode, User
from zammour.accounts.service import lock_user
from zammour.accounts.sessions import revoke_user_sessions
from zammour.applications.service import delete_user_applications
from zammour.chat.models import Message
from zammour.core.clock import get_now
from zammour.core.database import db
from zammour.core.errors import ConflictError
from zammour.core.models import IdempotencyRecord
from zammour.deliveries.courier import decline_pending_delivery
from zammour.deliveries.queries import list_active_deliveries
from zammour.deliveries.retention import anonymize_deliveries
from zammour.drivers.service import erase_driver_profile
from zammour.gifts.reservations import cancel_user_reservations
from zammour.points.service import erase_entry_subjects
from zammour.rides.ending import expire_overdue_rides
from zammour.rides.models import Ride
from zammour.rides.retention import anonymize_rides
from zammour.saved_places.service import delete_saved_places
from zammour.stores.models import Store
from zammour.stores.service import remove_counter_staff
from zammour.support.models import Ticket


def delete_account(user: User) -> None:
    """Erase the user's personal data. The caller holds the exclusive account lock.

    The steps follow the order of row locks, so the user's row comes last.
    """
    _require_no_active_job(user)
    decline_pending_delivery(user)

    anonymize_rides(user)
    anonymize_deliveries(user)
    delete_user_applications(user.id)
    delete_saved_places(user.id)
    db.session.execute(delete(Message).where(Message.sender_id == user.id))
    db.session.execute(delete(Ticket).where(Ticket.user_id == user.id))
    # Existing reservations stay collectable, and a reviewer can give the store a new owner.
    db.session.execute(update(Store).where(Store.owner_id == user.id).values(is_gift_pickup=False))
    erase_driver_profile(user)
    cancel_user_reservations(user.id)
    erase_entry_subjects(user.id)
    remove_counter_staff(user)
    _erase_identity(lock_user(user.id))


def _require_no_active_job(user: User) -> None:
    is_participant = (Ride.rider_id == user.id) | (Ride.driver_id == user.id)
    expire_overdue_rides(is_participant)
    # A ride that the rider has left counts too: its fare and its ticket still need the trace.
    if db.session.scalar(select(Ride.id).where(is_participant, Ride.ended_at.is_(None))):
        raise ConflictError("active_ride", f"User {user.id} has an unfinished ride")
    if list_active_deliveries(user):
        raise ConflictError("active_delivery", f"User {user.id} has an active delivery")


def _erase_identity(user: User) -> None:
    revoke_user_sessions(user)
    db.session.execute(delete(SignInCode).where(SignInCode.phone == user.phone))
    # These records hold copies of responses, with names and places.
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.user_id == user.id))
    user.phone = None
    user.name = None
    user.push_token = None
    user.invited_by = None
    user.roles = []
    user.deleted_at = get_now()
