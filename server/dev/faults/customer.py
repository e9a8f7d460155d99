"""A user who takes rides, sends deliveries from a store and reserves gifts."""

import time
from dataclasses import dataclass
from functools import partial
from typing import Any

from dev.factories.rides import ACHRAFIEH, HAMRA
from dev.faults.client import RetryingClient
from dev.faults.journal import Acknowledgement
from dev.processes import wait_until
from zammour.core.coordinates import Coordinate
from zammour.deliveries.models import DeliveryOrder
from zammour.gifts.models import Reservation
from zammour.rides.models import Ride, RideState
from zammour.support.alerts import MAX_RECENT_ALERTS
from zammour.support.models import Ticket

POLL_INTERVAL_SECONDS = 0.4
JOB_TIMEOUT_SECONDS = 150
CANCEL_PROBABILITY = 0.1
ALERT_PROBABILITY = 0.3
DESTINATION_CHANGE_PROBABILITY = 0.3
NO_SHOW_PROBABILITY = 0.1
HANDOVER_WAIT_PROBABILITY = 0.5
GEMMAYZEH = Coordinate(33.8950, 35.5140)
GOODS_AMOUNTS = ({}, {"collectAmountLbp": 1_075_000}, {"collectAmountUsdCents": 1250})


@dataclass
class Customer:
    client: RetryingClient
    counter_client: RetryingClient
    store_id: str
    gift_id: str
    gift_store_id: str
    alert_count: int = 0

    def take_step(self) -> None:
        self.client.random.choice([self._take_ride, self._send_delivery, self._reserve_gift])()

    def _take_ride(self) -> None:
        client = self.client
        drivers = client.fetch_json("/drivers/nearby", **HAMRA._asdict())["items"]
        if not drivers:
            return
        trip = {"pickup": HAMRA._asdict(), "destination": ACHRAFIEH._asdict()}
        # A null driverId requests the nearest drivers in turn.
        driver_id = client.random.choice([None, client.random.choice(drivers)["id"]])
        ride = client.send_command(Ride, "/rides", driverId=driver_id, **trip)
        if ride is None:  # Another job got the driver first.
            return
        if client.random.random() < ALERT_PROBABILITY:
            self._raise_alert()
        if client.random.random() < CANCEL_PROBABILITY:
            client.send_command(Ride, f"/rides/{ride['id']}/cancel", reason="plans_changed")

        ride = self._wait_for_driver(ride["id"])
        path = f"/rides/{ride['id']}"
        client.send_request("PUT", f"{path}/call-permission", json={"isCallAllowed": True})
        if client.random.random() < DESTINATION_CHANGE_PROBABILITY:
            client.send_command(Ride, f"{path}/destination", destination=GEMMAYZEH._asdict())
        if client.random.random() >= NO_SHOW_PROBABILITY:
            client.journal.pins_by_ride_id[ride["id"]] = ride["pin"]
        if self._wait_for_any_field(path, "endedAt")["state"] == RideState.COMPLETED:
            # One star would soon leave this customer without any of the few drivers.
            client.send_command(Ride, f"{path}/rating", rating=client.random.randint(2, 5))

    def _wait_for_driver(self, ride_id: str) -> dict[str, Any]:
        """Follow `nextRideId`, and return the ride that was accepted or that ended the search."""
        ride = self._wait_for_any_field(f"/rides/{ride_id}", "acceptedAt", "endedAt")
        while ride["nextRideId"]:
            ride = self._wait_for_any_field(f"/rides/{ride['nextRideId']}", "acceptedAt", "endedAt")
            self.client.journal.acknowledgements.append(
                Acknowledgement(Ride, ride, is_creation=True)
            )
        return ride

    def _raise_alert(self) -> None:
        if self.alert_count == MAX_RECENT_ALERTS:
            return
        self.alert_count += 1
        alert = self.client.send_command(Ticket, "/alerts", position=HAMRA._asdict())
        alert_path, ticket_path = f"/alerts/{alert['id']}", f"/tickets/{alert['id']}"
        self.client.send_request("PUT", f"{alert_path}/position", json=ACHRAFIEH._asdict())
        contact = self.client.post_with_repeat("/trusted-contacts", name="Mama", phone="03123456")
        self.client.send_request("DELETE", f"/trusted-contacts/{contact.json()['id']}")
        self.client.send_command(Ticket, f"{ticket_path}/replies", body="In Hamra.")
        self.client.send_command(Ticket, f"{ticket_path}/read", replyCount=1)
        self.client.send_command(Ticket, f"{alert_path}/safe")

    def _send_delivery(self) -> None:
        client, choose = self.client, self.client.random.choice
        order = client.send_command(
            DeliveryOrder,
            "/deliveries",
            storeId=self.store_id,
            customerName="Nour Hamdan",
            customerPhone="03123456",
            **choose(GOODS_AMOUNTS),
        )
        path, link_path = f"/deliveries/{order['id']}", f"/delivery-links/{order['linkToken']}"
        send_order_command = partial(client.send_command, DeliveryOrder, row_id=order["id"])
        quote = send_order_command(f"{choose([path, link_path])}/location", **ACHRAFIEH._asdict())
        acceptance_path = choose([f"{path}/fee-agreement", f"{link_path}/accept"])
        send_order_command(acceptance_path, feeLbp=quote["feeLbp"])
        if client.random.random() < CANCEL_PROBABILITY:
            send_order_command(f"{choose([path, link_path])}/cancel")

        order = self._wait_for_any_field(path, "endedAt")
        if order["debt"]:
            # Waiting detects a lost handover. Otherwise the receipt races with the handover.
            if client.random.random() < HANDOVER_WAIT_PROBABILITY:
                self._wait_for_any_field(path, "handedOverAt")
            client.post_with_repeat(f"/{order['debt']}-receipts", deliveryIds=[order["id"]])
        if order["isFailurePending"]:
            send_order_command(f"{path}/dismiss")

    def _reserve_gift(self) -> None:
        path = f"/gifts/{self.gift_id}/reserve"
        reservation = self.client.send_command(Reservation, path, storeId=self.gift_store_id)
        match self.client.random.choice(["collect", "cancel", "abandon"]):
            case "collect":
                qr_token = reservation["qrToken"]
                self.counter_client.send_command(Reservation, "/scan", qrToken=qr_token)
            case "cancel":
                self.client.send_command(Reservation, f"/reservations/{reservation['id']}/cancel")

    def _wait_for_any_field(self, path: str, *field_names: str) -> dict[str, Any]:
        """Poll the job at `path` until one of `field_names` is not null."""

        def fetch_matching_job() -> dict[str, Any] | None:
            time.sleep(POLL_INTERVAL_SECONDS)
            job = self.client.fetch_json(path)
            return job if any(job[name] for name in field_names) else None

        return wait_until(fetch_matching_job, JOB_TIMEOUT_SECONDS)
