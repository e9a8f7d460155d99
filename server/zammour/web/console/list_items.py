"""What each section's list shows of a row."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Row

from zammour.core.auth.access import Role
from zammour.gifts.models import build_picture_url
from zammour.web.console.labels import RIDE_STATES, ROLES, TICKET_DESCRIPTIONS
from zammour.web.console.people import format_user_name
from zammour.web.formatting import format_number, format_phone
from zammour.web.messages import get_page_locale, gettext, ngettext


class Badge(NamedTuple):
    tone: str
    text: str


class ListItem(NamedTuple):
    """Its tile shows `picture_url`, or else `icon`, or else the initial of `title`."""

    id: UUID
    title: str
    caption: str
    time: datetime | None = None
    badge: Badge | None = None
    icon: str | None = None
    picture_url: str | None = None


def _build_application_item(row: Row) -> ListItem:
    badge = Badge("success", gettext("Corrected")) if row.correction_count else None
    return ListItem(row.id, row.full_name, row.town, row.submitted_at, badge)


def _build_ticket_item(row: Row) -> ListItem:
    badge = None
    if row.is_urgent:
        badge = Badge("danger", gettext("Urgent"))
    elif row.replied_at:
        badge = Badge("success", gettext("Replied"))
    caption = row.body or str(TICKET_DESCRIPTIONS[row.kind])
    return ListItem(row.id, format_user_name(row.user), caption, row.created_at, badge)


def _build_ride_item(row: Row) -> ListItem:
    badge = Badge("danger", gettext("Rider left")) if row.rider_left_at else None
    caption = str(RIDE_STATES[row.state])
    return ListItem(row.id, format_user_name(row.rider), caption, row.created_at, badge)


def _build_store_item(row: Row) -> ListItem:
    badge = Badge("success", gettext("Gifts")) if row.is_gift_pickup else None
    return ListItem(row.id, row.name, format_user_name(row.owner), badge=badge, icon="stores")


def _build_gift_item(row: Row) -> ListItem:
    badge = None
    if not row.is_listed:
        badge = Badge("neutral", gettext("Hidden"))
    elif not row.stock:
        badge = Badge("warning", gettext("None left"))
    caption = ngettext(
        "%(points)s point · %(stock)s in stock",
        "%(points)s points · %(stock)s in stock",
        row.cost_points,
        points=format_number(row.cost_points),
        stock=format_number(row.stock),
    )
    name = row.name[get_page_locale()]
    picture_url = build_picture_url(row.id, row.picture_path)
    return ListItem(row.id, name, caption, badge=badge, icon=row.icon, picture_url=picture_url)


def _build_user_item(row: Row) -> ListItem:
    badge = None
    if row.suspended_at:
        badge = Badge("danger", gettext("Suspended"))
    elif row.roles[-1] != Role.RIDER:
        badge = Badge("neutral", str(ROLES[row.roles[-1]]))
    if row.name:
        return ListItem(row.id, row.name, format_phone(row.phone), badge=badge)
    caption = gettext("Not registered yet")
    return ListItem(row.id, format_phone(row.phone), caption, badge=badge, icon="person")


ITEM_BUILDERS_BY_SECTION = {
    "applications": _build_application_item,
    "tickets": _build_ticket_item,
    "rides": _build_ride_item,
    "stores": _build_store_item,
    "gifts": _build_gift_item,
    "users": _build_user_item,
}


def build_list_items(rows: Sequence[Row], section: str) -> list[ListItem]:
    return [ITEM_BUILDERS_BY_SECTION[section](row) for row in rows]
