"""Account deletion. Rides and the ledger keep referring to the emptied User row."""

from sqlalchemy import delete

from zammour.accounts.models import SignInCode, User
from zammour.accounts.service import lock_user
from zammour.accounts.sessions import revoke_user_sessions
from zammour.applications.service import delete_user_applications
from zammour.audit.service import erase_driver_changes
from zammour.cash.settlement import report_account_deletion
from zammour.chat.service import delete_user_messages
from zammour.core.errors import ConflictError
from zammour.core.http.models import IdempotencyRecord
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.deliveries.queries import list_active_deliveries
from zammour.deliveries.retention import anonymize_deliveries
from zammour.dispatch.blocks import delete_user_blocks
from zammour.dispatch.demand import delete_search
from zammour.driver_photos.service import erase_driver_photo
from zammour.drivers.service import erase_driver_profile
from zammour.gifts.reservations import cancel_user_reservations
from zammour.jobs.handlers import decline_pending_offer
from zammour.points.service import drop_held_points, erase_entry_subjects
from zammour.rides.offering import expire_overdue_rides
from zammour.rides.queries import build_participant_condition, has_unfinished_ride
from zammour.rides.retention import anonymize_rides
from zammour.saved_places.service import delete_user_places
from zammour.stores.service import deactivate_owned_stores, remove_counter_staff
from zammour.support.service import delete_user_tickets
from zammour.trusted_contacts.service import delete_user_contacts


def delete_account(user: User) -> None:
    """Erase the user's personal data. The caller holds the exclusive account lock.

    The steps follow the order of row locks, so the user's row comes last.
    """
    _require_no_active_job(user)
    decline_pending_offer(user)

    anonymize_rides(user)
    report_account_deletion(user)
    anonymize_deliveries(user)
    drop_held_points(user)
    delete_user_applications(user)
    erase_driver_changes(user)
    delete_user_places(user)
    delete_search(user.id)
    delete_user_messages(user)
    delete_user_tickets(user)
    delete_user_contacts(user)
    delete_user_blocks(user)
    deactivate_owned_stores(user)
    erase_driver_photo(user)
    erase_driver_profile(user)
    cancel_user_reservations(user)
    erase_entry_subjects(user)
    remove_counter_staff(user)
    _erase_identity(lock_user(user.id))


def _require_no_active_job(user: User) -> None:
    expire_overdue_rides(build_participant_condition(user))
    # This includes a ride with `rider_left_at`, whose trace is needed for its fare and its ticket.
    if has_unfinished_ride(user):
        raise ConflictError("active_ride", f"User {user.id} has an unfinished ride")
    if list_active_deliveries(user):
        raise ConflictError("active_delivery", f"User {user.id} has an active delivery")


def _erase_identity(user: User) -> None:
    revoke_user_sessions(user)
    db.session.execute(delete(SignInCode).where(SignInCode.phone == user.phone))
    # IdempotencyRecord.response_body can contain the user's name and addresses.
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.user_id == user.id))
    user.phone = None
    user.name = None
    user.invited_by = None
    user.roles = []
    user.deleted_at = get_now()
