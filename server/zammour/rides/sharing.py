from uuid import UUID

from zammour.accounts.models import User
from zammour.core.errors import ConflictError, NotFoundError
from zammour.core.runtime.clock import has_passed
from zammour.core.storage.transactions import get_row
from zammour.dispatch.link_tokens import build_public_url, generate_link_token, validate_link_token
from zammour.rides.deadlines import apply_ride_deadlines
from zammour.rides.models import Ride, RideActor
from zammour.rides.queries import lock_ride_as


def create_share_url(ride_id: UUID, rider: User) -> str:
    """Return the ride's public link, which is the same on every call."""
    ride = lock_ride_as(RideActor.RIDER, ride_id, rider)
    if ride.ended_at:
        raise ConflictError("ride_ended", f"A ride in state {ride.state} cannot be shared")
    ride.share_token = ride.share_token or generate_link_token()
    return build_public_url(f"/t/{ride.share_token}")


def get_shared_ride(token: str) -> Ride:
    """Raise NotFoundError with the code `not_found` or, after the link's expiry, `trip_ended`."""
    validate_link_token(token)
    ride = get_row(Ride, Ride.share_token == token)
    apply_ride_deadlines([ride])
    if has_passed(ride.share_expires_at):
        raise NotFoundError("trip_ended", "The share link has expired")
    return ride
