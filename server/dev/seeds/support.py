"""An answered ticket for the test rider, and an open one for the reviewer's inbox."""

from sqlalchemy import select

from dev.factories.support import create_ticket
from dev.seeds.accounts import ensure_test_user
from zammour.core.auth.access import Role
from zammour.core.storage.database import db
from zammour.support.models import Ticket
from zammour.support.review import close_ticket, reply_to_ticket


def seed_data() -> None:
    if db.session.scalar(select(Ticket.id).limit(1)):
        return
    ticket = create_ticket(ensure_test_user(Role.RIDER), body="I left my scarf in the tuk-tuk.")
    reply = "Your driver found it. You can collect it from Saab Bakery in Hamra."
    reply_to_ticket(ticket.id, ensure_test_user(Role.REVIEWER), reply)
    close_ticket(ticket.id)
    create_ticket(
        ensure_test_user(Role.DRIVER), body="I am repainting my tuk-tuk. Do I need to tell you?"
    )
