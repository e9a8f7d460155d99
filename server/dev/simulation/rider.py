"""A rider who requests the test driver once that driver has been available for PAUSE_STEPS."""

from typing import Any

from dev.simulation.accounts import SimulatedAccount
from dev.simulation.client import SimulatedClient
from dev.simulation.vehicle import choose_coordinate
from zammour.core.coordinates import Coordinate
from zammour.geo.coverage import is_covered

PAUSE_STEPS = 8
PICKUP_DISTANCE_METERS = 350
TRIP_DISTANCE_METERS = 2_500


class SimulatedRider(SimulatedClient):
    def __init__(self, server_url: str, account: SimulatedAccount) -> None:
        super().__init__(server_url, account)
        self.waited_step_count = 0
        self.messaged_ride_id: str | None = None

    def take_step(self) -> None:
        ride = self.call_api("GET", "/rides/active")["ride"]
        if ride:
            self._send_pin_once(ride)
            return
        driver = self.call_api("GET", "/dev/simulation/test-driver")["driver"]
        self.waited_step_count = self.waited_step_count + 1 if driver else 0
        if self.waited_step_count > PAUSE_STEPS:
            self._request_ride(driver["id"], Coordinate(driver["lat"], driver["lng"]))

    def _request_ride(self, driver_id: str, driver_position: Coordinate) -> None:
        pickup = choose_coordinate(driver_position, PICKUP_DISTANCE_METERS)
        destination = choose_coordinate(pickup, TRIP_DISTANCE_METERS)
        if is_covered(pickup) and is_covered(destination):
            self.waited_step_count = 0
            self.call_api(
                "POST",
                "/rides",
                driverId=driver_id,
                pickup=pickup._asdict(),
                destination=destination._asdict(),
                pickupNote="Blue gate, behind the bakery",
            )

    def _send_pin_once(self, ride: dict[str, Any]) -> None:
        if ride["acceptedAt"] and ride["id"] != self.messaged_ride_id:
            self.send_message(ride["id"], f"Hi! My ride PIN is {ride['pin']}.")
            self.messaged_ride_id = ride["id"]
