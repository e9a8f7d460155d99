from dev.factories.accounts import create_user
from dev.factories.rides import HAMRA
from zammour.accounts.models import User
from zammour.rides.models import Ride
from zammour.support import alerts, service
from zammour.support.models import Ticket


def create_ticket(
    user: User | None = None,
    *,
    body: str = "I left my bag in the tuk-tuk.",
    ride: Ride | None = None,
    is_urgent: bool = False,
) -> Ticket:
    """By default the author is the rider of `ride`, or a new user."""
    user = user or (ride.rider if ride else create_user())
    return service.create_ticket(user, body, ride.id if ride else None, is_urgent)


def create_alert(user: User | None = None) -> Ticket:
    return alerts.raise_alert(user or create_user(), HAMRA._asdict())
