"""What a list shows of each row. Templates are slow at logic, so views prepare these."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID


class Badge(NamedTuple):
    tone: str
    text: str


class ListItem(NamedTuple):
    """It leads with its picture, or else its icon, or else the initial of its title."""

    id: UUID
    title: str
    caption: str
    time: datetime | None = None
    badge: Badge | None = None
    icon: str | None = None
    picture_url: str | None = None
