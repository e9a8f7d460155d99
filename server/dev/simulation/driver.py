"""A driver who follows random routes near Hamra, completes every job and hands over cash."""

import random
import re
import time
from datetime import datetime
from typing import Any

from dev.simulation.accounts import SimulatedAccount
from dev.simulation.client import STEP_SECONDS, SimulatedClient
from dev.simulation.vehicle import Vehicle, choose_coordinate
from zammour.core.coordinates import Coordinate
from zammour.core.realtime.events import SocketEvent
from zammour.deliveries.models import DeliveryState
from zammour.dispatch.models import JobType
from zammour.drivers.models import DriverStatus
from zammour.rides.models import RideState

IDLE_AREA_CENTER = Coordinate(33.8935, 35.4865)
IDLE_AREA_RADIUS_METERS = 550
IDLE_METERS_PER_SECOND = 5
JOB_METERS_PER_SECOND = 11
PAUSE_STEPS = 2
PIN_PAUSE_STEPS = 5
# Matches the quick reply "One minute, please" in both languages.
WAIT_REQUEST = re.compile("minute|دقيقة", re.IGNORECASE)
CHAT_REPLIES = ["Okay, no problem.", "Sure, got it.", "أكيد، تكرم عينك"]


class SimulatedDriver(SimulatedClient):
    def __init__(self, server_url: str, account: SimulatedAccount) -> None:
        super().__init__(server_url, account)
        self.vehicle = Vehicle(choose_coordinate(IDLE_AREA_CENTER, IDLE_AREA_RADIUS_METERS))
        self.phase: tuple[str, str] | None = None
        self.waited_step_count = 0
        self.may_hold_cash = True
        self.socket.on(SocketEvent.CHAT_MESSAGE, self._reply_to_message)

    def take_step(self) -> None:
        state = self.call_api("GET", "/driver/state")
        if state["profile"]["status"] == DriverStatus.OFFLINE:
            self.call_api("PUT", "/driver/status", status=DriverStatus.ONLINE)
        if state["offer"]:
            self._respond_to_offer(state["offer"])
        elif state["ride"]:
            self._advance_ride(state["ride"])
        elif state["delivery"]:
            self._advance_delivery(state["delivery"])
        elif self.may_hold_cash:
            self._hand_over_cash()
        else:
            self._drive_random_routes()
        fix = {**self.vehicle.position._asdict(), "accuracyMeters": 8}
        self.socket.emit(SocketEvent.DRIVER_LOCATION, {**fix, "recordedAt": self.server_time})

    def _respond_to_offer(self, offer: dict[str, Any]) -> None:
        self._enter_phase((offer["id"], "offered"), route=[])
        if not self._drive_then_wait(PAUSE_STEPS):
            return
        if offer["type"] == JobType.DELIVERY:
            self.call_api("POST", f"/deliveries/{offer['deliveryId']}/accept")
            return
        action = self.call_api("GET", f"/dev/simulation/requests/{offer['rideId']}")["action"]
        # A driver who declines receives neither the passenger nor the note.
        ride = self.call_api("POST", f"/rides/{offer['rideId']}/{action}")
        if ride["passengerName"]:
            self.send_message(ride["id"], f"I'll pick up {ride['passengerName']}.")
        if ride["pickupNote"]:
            self.send_message(ride["id"], f"Got your note: {ride['pickupNote']}")

    def _advance_ride(self, ride: dict[str, Any]) -> None:
        path = f"/rides/{ride['id']}"
        change_count = ride["destinationChangeCount"]
        if change_count > ride["acknowledgedChangeCount"]:
            self.call_api(
                "POST", f"{path}/destination/acknowledge", destinationChangeCount=change_count
            )
        if ride["state"] == RideState.ACCEPTED:
            if self._drive_job(ride, ride["approach"]["route"]):
                self.call_api("POST", f"{path}/arrive")
        elif ride["state"] == RideState.ARRIVING:
            if self._drive_job(ride, [], PIN_PAUSE_STEPS):
                self._pick_up_rider(ride)
        elif ride["finalFareLbp"] is None:
            if self._drive_job(ride, (ride["reroute"] or ride)["route"]):
                self.call_api("POST", f"{path}/dropoff")
        else:
            # A rider who leaves fixes the fare midway, so discard the rest of the route.
            self._enter_phase((ride["id"], "payment"), route=[])
            if self._drive_then_wait(2 * PAUSE_STEPS):
                self.call_api("POST", f"{path}/complete")

    def _pick_up_rider(self, ride: dict[str, Any]) -> None:
        """Start the trip. While the rider's last message is a WAIT_REQUEST, wait for a no-show."""
        path = f"/rides/{ride['id']}"
        messages = self.call_api("GET", f"{path}/messages")["items"]
        bodies = [message["body"] for message in messages if message["senderId"] != self.user_id]
        no_show_allowed_at = datetime.fromisoformat(ride["noShowAllowedAt"])
        if not (bodies and WAIT_REQUEST.search(bodies[-1])):
            self.call_api("POST", f"{path}/pin", **self.call_api("GET", f"/dev{path}/pin"))
        elif datetime.fromisoformat(self.server_time) >= no_show_allowed_at:
            self.call_api("POST", f"{path}/cancel", reason="no_show")

    def _advance_delivery(self, order: dict[str, Any]) -> None:
        is_picked_up = order["state"] == DeliveryState.PICKED_UP
        route = order["route"] if is_picked_up else order["approach"]["route"]
        if self._drive_job(order, route, PAUSE_STEPS):
            action = "complete" if is_picked_up else "pickup"
            self.call_api("POST", f"/deliveries/{order['id']}/{action}")
            self.may_hold_cash = True

    def _hand_over_cash(self) -> None:
        for balance in self.call_api("GET", "/cash-balances")["items"]:
            held_ids = [order["id"] for order in balance["orders"] if not order["handedOverAt"]]
            if not held_ids:
                continue
            phase = (balance["storeId"], "handover")
            if self.phase != phase:
                trip = {"pickup": self.vehicle.position._asdict(), "destination": balance["store"]}
                self._enter_phase(phase, self.call_api("POST", "/estimates", **trip)["route"])
            if self._drive_then_wait(PAUSE_STEPS):
                self.call_api("POST", "/cash-handovers", deliveryIds=held_ids)
            return
        self.may_hold_cash = False

    def _drive_random_routes(self) -> None:
        self._enter_phase(None, route=[])
        if not self.vehicle.waypoints:
            estimate = self.call_api(
                "POST",
                "/estimates",
                pickup=self.vehicle.position._asdict(),
                destination=choose_coordinate(IDLE_AREA_CENTER, IDLE_AREA_RADIUS_METERS)._asdict(),
            )
            # The last point is the random destination, which is not on a road.
            self.vehicle.follow_route(estimate["route"][:-1])
        self.vehicle.drive_distance(IDLE_METERS_PER_SECOND * STEP_SECONDS)

    def _drive_job(self, job: dict[str, Any], route: list[Any], pause_steps: int = 0) -> bool:
        # A new destination starts a new phase, whose route begins near the vehicle.
        phase = (job["id"], f"{job['state']} to {route[-1:]}")
        if self.phase is None and (position := job["driverPosition"]):
            # The simulation was restarted during this job.
            self.phase = phase
            self.vehicle.resume_route(route, Coordinate(position["lat"], position["lng"]))
        self._enter_phase(phase, route)
        return self._drive_then_wait(pause_steps)

    def _enter_phase(self, phase: tuple[str, str] | None, route: list[Any]) -> None:
        if phase != self.phase:
            self.phase = phase
            self.waited_step_count = 0
            self.vehicle.follow_route(route)

    def _drive_then_wait(self, pause_steps: int) -> bool:
        """Return True once the vehicle has stood at the end of its route for `pause_steps`."""
        if self.vehicle.waypoints:
            self.vehicle.drive_distance(JOB_METERS_PER_SECOND * STEP_SECONDS)
            return False
        self.waited_step_count += 1
        return self.waited_step_count > pause_steps

    def _reply_to_message(self, message: dict[str, Any]) -> None:
        if message["senderId"] != self.user_id:
            time.sleep(STEP_SECONDS)
            self.send_message(message["rideId"], random.choice(CHAT_REPLIES))
