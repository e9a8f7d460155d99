"""Turns an audit entry's stored values into the text and the link that the log shows."""

from typing import Any, NamedTuple
from uuid import UUID

from flask_babel import gettext, lazy_gettext

from zammour.accounts.models import User
from zammour.audit.models import AuditAction, AuditEntry
from zammour.core.storage.database import db
from zammour.photos.service import get_photo_version
from zammour.web.console import labels
from zammour.web.console.field_labels import FIELDS
from zammour.web.formatting import format_number, format_user_name

ACTION_LABELS = {
    "application.approved": lazy_gettext("Approved an application"),
    "application.expiry_recorded": lazy_gettext("Recorded a licence's expiry date"),
    "application.driver_reactivated": lazy_gettext("Approved a driver's return"),
    "application.flagged": lazy_gettext("Requested changes"),
    "application.rejected": lazy_gettext("Rejected an application"),
    "ticket.alert_taken": lazy_gettext("Took a safety alert"),
    "ticket.answered": lazy_gettext("Replied to a ticket"),
    "ticket.closed": lazy_gettext("Closed a ticket"),
    "ticket.delivery_completed": lazy_gettext("Marked an order as delivered"),
    "ticket.delivery_cancelled": lazy_gettext("Cancelled an order"),
    "delivery.completed": lazy_gettext("Marked an order as delivered"),
    "delivery.cancelled": lazy_gettext("Cancelled an order"),
    "ride.completed": lazy_gettext("Completed a ride"),
    "ride.cancelled": lazy_gettext("Cancelled a ride"),
    "ride.chat_opened": lazy_gettext("Opened a ride's chat"),
    "driver.vehicle_updated": lazy_gettext("Edited a vehicle"),
    "hold.released": lazy_gettext("Released points on hold"),
    "hold.dropped": lazy_gettext("Dropped points on hold"),
    "store.created": lazy_gettext("Added a store"),
    "store.updated": lazy_gettext("Edited a store"),
    "store.closed": lazy_gettext("Closed a store"),
    "store.reopened": lazy_gettext("Reopened a store"),
    "store.staff_added": lazy_gettext("Added counter staff"),
    "store.staff_removed": lazy_gettext("Removed counter staff"),
    "gift.created": lazy_gettext("Added a gift"),
    "gift.updated": lazy_gettext("Edited a gift"),
    "user.role_granted": lazy_gettext("Granted a role"),
    "user.role_revoked": lazy_gettext("Removed a role"),
    "user.points_adjusted": lazy_gettext("Adjusted points"),
    "user.reservation_cancelled": lazy_gettext("Cancelled a reservation"),
    "user.suspended": lazy_gettext("Suspended an account"),
    "user.reinstated": lazy_gettext("Reinstated an account"),
    "settings.updated": lazy_gettext("Changed the settings"),
    "map.imported": lazy_gettext("Replaced the road map"),
}

LABELS_BY_FIELD: dict[str, dict[str, Any]] = {
    "vehicle_colour": labels.VEHICLE_COLOURS,
    "icon": labels.GIFT_ICONS,
    "application_state": labels.APPLICATION_STATES,
    "ride_state": labels.RIDE_STATES,
    "delivery_state": labels.DELIVERY_STATES,
}

TO_REVIEW, OPEN, CLOSED = lazy_gettext("To review"), lazy_gettext("Open"), lazy_gettext("Closed")
ACTIVE, SUSPENDED = lazy_gettext("Active"), lazy_gettext("Suspended")
GRANTED, NOT_GRANTED = lazy_gettext("Granted"), lazy_gettext("Not granted")

# These actions are possible from one status only, so their entries need not store it.
STATUS_CHANGES = {
    AuditAction.APPLICATION_APPROVED: (TO_REVIEW, labels.APPLICATION_STATES["approved"]),
    AuditAction.APPLICATION_FLAGGED: (TO_REVIEW, labels.APPLICATION_STATES["needs_changes"]),
    AuditAction.DRIVER_REACTIVATED: (lazy_gettext("Away too long"), ACTIVE),
    AuditAction.ALERT_TAKEN: (lazy_gettext("Not taken"), lazy_gettext("Taken")),
    AuditAction.TICKET_CLOSED: (OPEN, CLOSED),
    AuditAction.HOLD_RELEASED: (TO_REVIEW, labels.AWARD_STATES["released"]),
    AuditAction.HOLD_DROPPED: (TO_REVIEW, labels.AWARD_STATES["dropped"]),
    AuditAction.STORE_CLOSED: (OPEN, CLOSED),
    AuditAction.STORE_REOPENED: (CLOSED, OPEN),
    AuditAction.ROLE_GRANTED: (NOT_GRANTED, GRANTED),
    AuditAction.ROLE_REVOKED: (GRANTED, NOT_GRANTED),
    AuditAction.USER_SUSPENDED: (ACTIVE, SUSPENDED),
    AuditAction.USER_REINSTATED: (SUSPENDED, ACTIVE),
    AuditAction.RESERVATION_CANCELLED: (lazy_gettext("Reserved"), lazy_gettext("Cancelled")),
}


class Change(NamedTuple):
    label: Any
    old_text: Any = None
    new_text: Any = None


def get_action_label(entry: AuditEntry) -> str:
    return str(ACTION_LABELS[entry.action])


def get_subject_section(entry: AuditEntry) -> str:
    subject_type = entry.action.subject_type
    if subject_type in labels.SECTIONS:
        return subject_type
    return "deliveries" if subject_type == "delivery" else f"{subject_type}s"


def list_changes(entry: AuditEntry) -> list[Change]:
    """Release 1.1.0 stored no values of text fields, so such a change has only a label."""
    changes = [
        Change(FIELDS[name], *(_format_value(name, value) for value in values))
        for name, values in entry.details.get("changes", {}).items()
    ]
    if entry.action in STATUS_CHANGES:
        changes.insert(0, Change(gettext("Status"), *STATUS_CHANGES[entry.action]))
    return changes


def _format_value(field_name: str, value: Any) -> Any:
    match field_name, value:
        case _, None | []:
            return gettext("none")
        case "owner_id", _:
            return format_user_name(db.session.get_one(User, UUID(value)))
        case "picture", _:
            return get_photo_version(value)
        case _, bool():
            return gettext("on") if value else gettext("off")
        case _, int():
            return format_number(value)
        case _, list():
            return " / ".join(value)
        case _, dict():
            return " / ".join(value.values())
    return LABELS_BY_FIELD.get(field_name, {}).get(value, value)
