"""Runs the actors while it kills one service after another."""

import time
from collections.abc import Iterator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager, suppress
from random import Random
from threading import Event

import requests
from sqlalchemy import update

from dev.factories.accounts import create_user
from dev.faults import invariants
from dev.faults.client import REQUEST_TIMEOUT_SECONDS, RetryingClient
from dev.faults.cluster import Cluster
from dev.faults.customer import Customer
from dev.faults.driver import Driver
from dev.faults.journal import Journal
from dev.faults.population import create_customers, create_drivers
from dev.faults.services import Service, is_worker_responding
from dev.faults.socket_recovery import find_socket_failures
from dev.processes import wait_until
from zammour.accounts.models import User
from zammour.accounts.sessions import issue_token
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.gifts.models import Reservation, ReservationState

UPTIME_RANGE_SECONDS = (1, 4)
DOWNTIME_RANGE_SECONDS = (0.5, 3)


class Simulation:
    def __init__(self, cluster: Cluster, seed: int) -> None:
        self.journal = Journal()
        self.round_count = 0
        self._cluster = cluster
        self._random = Random(seed)
        self._violations: list[str] = []
        self._probe_client = self._create_client(create_user())

    def run(self, min_job_count: int, min_round_count: int) -> list[str]:
        """Return the violations. One round kills each service once."""
        drivers = create_drivers(self._create_client)
        customers = create_customers(self._create_client)
        db.session.commit()
        # The drivers stop last, because each customer waits for the end of its job.
        with _run_actors(drivers) as driver_futures, _run_actors(customers) as customer_futures:
            while (
                self.round_count < min_round_count
                or len(self.journal.list_creations()) < min_job_count
            ) and not any(future.done() for future in driver_futures + customer_futures):
                self._run_round()
        return self._violations + self._check_invariants()

    def _create_client(self, user: User) -> RetryingClient:
        random = Random(self._random.random())
        return RetryingClient(self._cluster.servers, self.journal, random, issue_token(user))

    def _run_round(self) -> None:
        for service in self._random.sample(self._cluster, len(self._cluster)):
            time.sleep(self._random.uniform(*UPTIME_RANGE_SECONDS))
            _make_reservations_overdue()
            self._interrupt_service(service)
        self.round_count += 1

    def _interrupt_service(self, service: Service) -> None:
        service.kill()
        if service in (self._cluster.postgres, self._cluster.redis):
            self._check_outage_responses()
        time.sleep(self._random.uniform(*DOWNTIME_RANGE_SECONDS))
        service.start()
        if service is self._cluster.postgres:
            db.engine.dispose()  # The restart closed this process's pooled connection too.
        wait_until(is_worker_responding)  # It must survive the other services' faults.

    def _check_outage_responses(self) -> None:
        headers = {"Authorization": f"Bearer {self._probe_client.token}"}
        for server in self._cluster.servers:
            for path, expected_status in {"/me": 503, "/ready": 503, "/health": 200}.items():
                url = server.url + path
                response = requests.get(url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)
                if response.status_code != expected_status:
                    self._violations.append(f"{path} returned {response.status_code} in an outage")

    def _check_invariants(self) -> list[str]:
        _make_reservations_overdue()
        with suppress(TimeoutError):  # The rows that remain are reported below.
            wait_until(lambda: not invariants.find_unfinished_rows())
        return [
            *invariants.find_unfinished_rows(),
            *invariants.find_inconsistent_rows(),
            *invariants.find_lost_actions(self.journal),
            *invariants.find_duplicate_rows(self.journal),
            *find_socket_failures(self._cluster, self._probe_client),
            *invariants.find_unexpected_outcomes(self.journal),
        ]


@contextmanager
def _run_actors(actors: Sequence[Customer | Driver]) -> Iterator[list[Future[None]]]:
    """Run each actor in a thread until the block ends, and then raise any actor's exception."""
    stop_event = Event()

    def run_actor(actor: Customer | Driver) -> None:
        while not stop_event.is_set():
            actor.take_step()

    with ThreadPoolExecutor(len(actors)) as executor:
        futures = [executor.submit(run_actor, actor) for actor in actors]
        try:
            yield futures
        finally:
            stop_event.set()
    for future in futures:
        future.result()


def _make_reservations_overdue() -> None:
    """A reservation lasts at least a day, so the simulation moves its deadline."""
    is_open = Reservation.state == ReservationState.RESERVED
    db.session.execute(update(Reservation).where(is_open).values(expires_at=get_now()))
    db.session.commit()
