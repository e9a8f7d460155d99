from dev.factories.rides import create_ride
from dev.history.jobs import seed_history
from zammour.core.auth.access import allow_anonymous
from zammour.core.http.api import Blueprint
from zammour.rides.models import RideState
from zammour.support.models import Ticket
from zammour.support.schemas import TicketSchema
from zammour.support.service import report_left_ride

blueprint = Blueprint("dev_console", __name__)


@blueprint.post("/history")
@allow_anonymous
@blueprint.response(204)
def create_history() -> None:
    """Seed two weeks of finished jobs, unless it exists."""
    seed_history(day_count=14)


@blueprint.post("/left-ride-tickets")
@allow_anonymous
@blueprint.response(201, TicketSchema)
def create_left_ride_ticket() -> Ticket:
    """Create a ride in progress that its rider has left, and return its urgent ticket."""
    ride = create_ride(state=RideState.IN_PROGRESS)
    return report_left_ride(ride.id, ride.rider)
