"""HTTP calls that the tests of rides, deliveries and tracking share."""

from datetime import timedelta
from functools import partial

from dev.factories.accounts import create_user
from dev.factories.rides import ACHRAFIEH, HAMRA
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from zammour.core.auth.tokens import TokenClaims, sign_token
from zammour.core.coordinates import Coordinate
from zammour.core.runtime.adapters import get_adapters
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.tracking.driving_sessions import fetch_driving_sessions

AIRPORT = Coordinate(33.8209, 35.4884)
DAMASCUS = Coordinate(33.5138, 36.2765)
METERS_PER_SECOND = 10
METERS_PER_LATITUDE_DEGREE = 111_195


def move_south(meters, origin=HAMRA):
    return Coordinate(origin.lat - meters / METERS_PER_LATITUDE_DEGREE, origin.lng)


def build_location(coordinate, *, age_seconds=0, accuracy_meters=10):
    return {
        **coordinate._asdict(),
        "accuracyMeters": accuracy_meters,
        "recordedAt": (get_now() - timedelta(seconds=age_seconds)).isoformat(),
    }


def create_driving_client(driver):
    """Return a client of the driver's driving session, or of a new session if there is none."""
    session = fetch_driving_sessions([driver.id]).get(driver.id)
    return create_client(driver, token=session and sign_token(TokenClaims(driver.id, session.id)))


def upload_locations(driver, *locations):
    return create_driving_client(driver).post("/driver/locations", json={"locations": locations})


def drive_route(ride, start_meters, end_meters):
    """Advance the clock, and upload a fix for each 100 m of that stretch south of HAMRA."""
    advance_clock(seconds=(end_meters - start_meters) / METERS_PER_SECOND)
    locations = [
        build_location(move_south(meters), age_seconds=(end_meters - meters) / METERS_PER_SECOND)
        for meters in range(start_meters, end_meters + 1, 100)
    ]
    upload_locations(ride.driver.user, *locations)


def list_nearby_drivers(rider=None, pickup=HAMRA):
    client = create_client(rider or create_user())
    return client.get("/drivers/nearby", query_string=pickup._asdict()).json["items"]


def get_driver_state(driver):
    return create_client(driver).get("/driver/state").json


def build_ride_body(driver):
    return {
        "driverId": str(driver.id),
        "pickup": HAMRA._asdict(),
        "destination": ACHRAFIEH._asdict(),
    }


def prepare_ride_request(rider, driver, **options):
    return partial(create_client(rider).post, "/rides", json=build_ride_body(driver), **options)


def request_ride(rider, driver, **fields):
    return create_client(rider).post("/rides", json=build_ride_body(driver) | fields)


def post_as_rider(ride, action, **body):
    return create_client(ride.rider).post(f"/rides/{ride.id}/{action}", json=body)


def post_as_driver(ride, action, **body):
    return create_client(ride.driver.user).post(f"/rides/{ride.id}/{action}", json=body)


def fetch_ride(ride, user):
    return create_client(user).get(f"/rides/{ride.id}").json


def fetch_delivery(order, user):
    return create_client(user).get(f"/deliveries/{order.id}").json


def post_to_delivery(order, user, action, **body):
    return create_client(user).post(f"/deliveries/{order.id}/{action}", json=body)


def post_to_link(order, action, **body):
    return create_client().post(f"/delivery-links/{order.link_token}/{action}", json=body)


def enable_pushes(user):
    create_client(user).put("/me/push-token", json={"token": str(user.id)})


def list_pushes(user):
    return get_adapters().push_sender.get_sent_payloads(user.id)


def run_task(task):
    """Run `task` in a transaction of its own, as the worker does."""
    db.session.commit()
    task()
    db.session.expire_all()
