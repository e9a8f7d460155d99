from typing import Any
from uuid import UUID

from marshmallow import fields

from dev.factories.accounts import create_user
from dev.factories.drivers import add_driver_photo
from dev.seeds.accounts import ensure_test_user
from zammour.accounts.schemas import PhoneSchema, SessionSchema
from zammour.accounts.service import find_user_by_phone
from zammour.accounts.sessions import issue_token
from zammour.core.auth.access import Role, allow_anonymous
from zammour.core.http.api import Blueprint
from zammour.core.storage.transactions import count_rows, get_row
from zammour.dispatch.availability import find_available_driver, find_available_drivers
from zammour.drivers.live_positions import load_tracks
from zammour.drivers.models import VehicleColour
from zammour.drivers.service import create_driver_profile
from zammour.rides.models import Ride

blueprint = Blueprint("dev_simulation", __name__)


class SimulatedAccountSchema(PhoneSchema):
    name = fields.String(required=True)
    plate = fields.String(load_default=None)
    vehicle_colour = fields.Enum(VehicleColour, by_value=True, load_default=None)


@blueprint.post("/simulation/sessions")
@allow_anonymous
@blueprint.arguments(SimulatedAccountSchema)
@blueprint.response(200, SessionSchema)
def sign_in_simulated_user(body: dict[str, Any]) -> dict[str, Any]:
    """Sign in to the account of `phone`. A new account with a `plate` is a driver."""
    user = find_user_by_phone(body["phone"])
    if user is None:
        roles = [Role.DRIVER] if body["plate"] else []
        user = create_user(name=body["name"], phone=body["phone"], roles=roles)
        if body["plate"]:
            add_driver_photo(create_driver_profile(user, body["plate"], body["vehicle_colour"]))
    return {"token": issue_token(user), "user": user}


@blueprint.get("/simulation/test-driver")
@allow_anonymous
def get_available_test_driver() -> dict[str, Any]:
    driver_id = ensure_test_user(Role.DRIVER).id
    track = load_tracks([driver_id]).get(driver_id)
    if track and find_available_driver(driver_id, track.fix.coordinate):
        return {"driver": {"id": driver_id, **track.fix.coordinate._asdict()}}
    return {"driver": None}


@blueprint.get("/simulation/requests/<uuid:ride_id>")
@allow_anonymous
def get_scripted_response(ride_id: UUID) -> dict[str, Any]:
    """The first driver of a search declines if another is available, so that it visibly goes on."""
    ride = get_row(Ride, Ride.id == ride_id)
    is_first_request = ride.search_id and count_rows(Ride, Ride.next_ride_id == ride.id) == 0
    other_drivers = find_available_drivers(ride.pickup, excluded_ids={ride.rider_id})
    return {"action": "decline" if is_first_request and other_drivers else "accept"}


@blueprint.get("/rides/<uuid:ride_id>/pin")
@allow_anonymous
def get_ride_pin(ride_id: UUID) -> dict[str, Any]:
    return {"pin": get_row(Ride, Ride.id == ride_id).pin}
