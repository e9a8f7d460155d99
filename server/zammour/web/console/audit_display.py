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
    AuditAction.APPLICATION_APPROVED: lazy_gettext("Approved an application"),
    AuditAction.LICENCE_EXPIRY_RECORDED: lazy_gettext("Recorded a licence's expiry date"),
    AuditAction.DRIVER_REACTIVATED: lazy_gettext("Approved a driver's return"),
    AuditAction.APPLICATION_FLAGGED: lazy_gettext("Requested changes"),
    AuditAction.APPLICATION_REJECTED: lazy_gettext("Rejected an application"),
    AuditAction.ALERT_TAKEN: lazy_gettext("Took a safety alert"),
    AuditAction.TICKET_ANSWERED: lazy_gettext("Replied to a ticket"),
    AuditAction.TICKET_CLOSED: lazy_gettext("Closed a ticket"),
    AuditAction.DELIVERY_COMPLETED: lazy_gettext("Marked an order as delivered"),
    AuditAction.DELIVERY_CANCELLED: lazy_gettext("Cancelled an order"),
    AuditAction.ORDER_DELIVERED: lazy_gettext("Marked an order as delivered"),
    AuditAction.ORDER_CANCELLED: lazy_gettext("Cancelled an order"),
    AuditAction.RIDE_COMPLETED: lazy_gettext("Completed a ride"),
    AuditAction.RIDE_CANCELLED: lazy_gettext("Cancelled a ride"),
    AuditAction.CHAT_OPENED: lazy_gettext("Opened a ride's chat"),
    AuditAction.VEHICLE_UPDATED: lazy_gettext("Edited a vehicle"),
    AuditAction.HOLD_RELEASED: lazy_gettext("Released points on hold"),
    AuditAction.HOLD_DROPPED: lazy_gettext("Dropped points on hold"),
    AuditAction.STORE_CREATED: lazy_gettext("Added a store"),
    AuditAction.STORE_UPDATED: lazy_gettext("Edited a store"),
    AuditAction.STORE_CLOSED: lazy_gettext("Closed a store"),
    AuditAction.STORE_REOPENED: lazy_gettext("Reopened a store"),
    AuditAction.STAFF_ADDED: lazy_gettext("Added counter staff"),
    AuditAction.STAFF_REMOVED: lazy_gettext("Removed counter staff"),
    AuditAction.GIFT_CREATED: lazy_gettext("Added a gift"),
    AuditAction.GIFT_UPDATED: lazy_gettext("Edited a gift"),
    AuditAction.ROLE_GRANTED: lazy_gettext("Granted a role"),
    AuditAction.ROLE_REVOKED: lazy_gettext("Removed a role"),
    AuditAction.POINTS_ADJUSTED: lazy_gettext("Adjusted points"),
    AuditAction.RESERVATION_CANCELLED: lazy_gettext("Cancelled a reservation"),
    AuditAction.USER_SUSPENDED: lazy_gettext("Suspended an account"),
    AuditAction.USER_REINSTATED: lazy_gettext("Reinstated an account"),
    AuditAction.SETTINGS_UPDATED: lazy_gettext("Changed the settings"),
    AuditAction.MAP_IMPORTED: lazy_gettext("Replaced the road map"),
}

SECTIONS_BY_SUBJECT_TYPE = {
    "application": "applications",
    "delivery": "deliveries",
    "driver": "drivers",
    "gift": "gifts",
    "hold": "holds",
    "map": "map",
    "ride": "rides",
    "settings": "settings",
    "store": "stores",
    "ticket": "tickets",
    "user": "users",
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
    return SECTIONS_BY_SUBJECT_TYPE[entry.action.subject_type]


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
