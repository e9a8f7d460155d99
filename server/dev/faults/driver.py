"""A driver who accepts most offers, and sometimes cancels a job."""

import time
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Any

from dev.factories.rides import HAMRA
from dev.faults.client import RetryingClient
from dev.faults.customer import CANCEL_PROBABILITY, POLL_INTERVAL_SECONDS
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.dispatch.models import JobType
from zammour.rides.models import Ride, RideState

OFFER_ACTIONS = [*["accept"] * 8, "decline", "ignore"]
RESUME_PROBABILITY = 0.2
OFFLINE_COMPLETION_PROBABILITY = 0.3
JOB_RESOURCES = {
    JobType.RIDE: (Ride, "/rides/{rideId}"),
    JobType.DELIVERY: (DeliveryOrder, "/deliveries/{deliveryId}"),
}


@dataclass
class Driver:
    client: RetryingClient
    seen_offer_ids: set[str] = field(default_factory=set)

    def take_step(self) -> None:
        state = self.client.fetch_json("/driver/state")
        if state["ride"]:
            self._advance_ride(state["ride"])
        elif state["delivery"]:
            self._advance_delivery(state["delivery"])
        elif state["offer"] and state["offer"]["id"] not in self.seen_offer_ids:
            self._respond_to_offer(state["offer"])
        else:
            self._upload_location()
            time.sleep(POLL_INTERVAL_SECONDS)

    def _respond_to_offer(self, offer: dict[str, Any]) -> None:
        self.seen_offer_ids.add(offer["id"])
        action = self.client.random.choice(OFFER_ACTIONS)
        if action != "ignore":
            model, path_template = JOB_RESOURCES[offer["type"]]
            self.client.send_command(model, f"{path_template.format_map(offer)}/{action}")

    def _advance_ride(self, ride: dict[str, Any]) -> None:
        client, path = self.client, f"/rides/{ride['id']}"
        change_count = ride["destinationChangeCount"]
        if ride["state"] == RideState.ACCEPTED:
            action = "cancel" if client.random.random() < CANCEL_PROBABILITY else "arrive"
            client.send_command(Ride, f"{path}/{action}")
        elif ride["acknowledgedChangeCount"] < change_count:
            client.send_command(
                Ride, f"{path}/destination/acknowledge", destinationChangeCount=change_count
            )
        elif ride["state"] == RideState.IN_PROGRESS:
            self._finish_ride(path, change_count)
        elif pin := client.journal.pins_by_ride_id.get(ride["id"]):
            client.send_command(Ride, f"{path}/pin", pin=pin)
        elif datetime.fromisoformat(ride["noShowAllowedAt"]) <= datetime.now(UTC):
            client.send_command(Ride, f"{path}/cancel", reason="no_show")
        else:
            time.sleep(POLL_INTERVAL_SECONDS)

    def _finish_ride(self, path: str, change_count: int) -> None:
        client = self.client
        self._upload_location()
        if client.random.random() < RESUME_PROBABILITY:
            # The journal omits this drop-off, because resuming clears its time and fare.
            client.post_with_repeat(f"{path}/dropoff")
            client.send_command(Ride, f"{path}/resume")
        if client.random.random() >= OFFLINE_COMPLETION_PROBABILITY:
            client.send_command(Ride, f"{path}/dropoff")
        completion = {"completedAt": _format_now(), "destinationChangeCount": change_count}
        client.send_command(Ride, f"{path}/complete", **completion)

    def _advance_delivery(self, order: dict[str, Any]) -> None:
        client, path = self.client, f"/deliveries/{order['id']}"
        should_cancel = client.random.random() < CANCEL_PROBABILITY
        if order["state"] == DeliveryState.ASSIGNED:
            client.send_command(DeliveryOrder, f"{path}/{'decline' if should_cancel else 'pickup'}")
        elif should_cancel:
            client.send_command(DeliveryOrder, f"{path}/fail", reason="other")
            client.post_with_repeat("/package-handovers", deliveryIds=[order["id"]])
        else:
            client.send_command(DeliveryOrder, f"{path}/complete", completedAt=_format_now())
            client.post_with_repeat("/cash-handovers", deliveryIds=[order["id"]])

    def _upload_location(self) -> None:
        fix = {**HAMRA._asdict(), "accuracyMeters": 10, "recordedAt": _format_now()}
        self.client.send_request("POST", "/driver/locations", json={"locations": [fix]})


def _format_now() -> str:
    return datetime.now(UTC).isoformat()
