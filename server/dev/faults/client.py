"""An HTTP client that retries as the app's user does, through a load balancer."""

import time
from dataclasses import dataclass
from random import Random
from typing import Any
from uuid import uuid4

import requests

from dev.faults.journal import Acknowledgement, Attempt, Journal
from dev.faults.services import Service
from zammour.core.http.app_version import APP_VERSION_HEADER
from zammour.core.storage.database import Entity

REQUEST_TIMEOUT_SECONDS = 10
RETRY_INTERVAL_SECONDS = 0.3
MAX_ATTEMPT_COUNT = 200
REPEAT_PROBABILITY = 0.15


@dataclass
class RetryingClient:
    servers: list[Service]
    journal: Journal
    random: Random
    token: str

    def send_request(
        self, method: str, path: str, idempotency_key: str | None = None, **options: Any
    ) -> requests.Response:
        """Retry until a server responds with a status below 500."""
        headers = {
            "Authorization": f"Bearer {self.token}",
            "Idempotency-Key": idempotency_key,
            APP_VERSION_HEADER: "1.2.0",
        }
        for _ in range(MAX_ATTEMPT_COUNT):
            response = self._attempt_request(method, path, headers=headers, **options)
            if response is not None and response.status_code < 500:
                return response
            time.sleep(RETRY_INTERVAL_SECONDS)
        raise TimeoutError(f"{method} {path} failed {MAX_ATTEMPT_COUNT} times")

    def fetch_json(self, path: str, **query: Any) -> Any:
        return self.send_request("GET", path, params=query).json()

    def post_with_repeat(self, path: str, **body: Any) -> requests.Response:
        """Sometimes repeat a successful request, as if its response had been lost."""
        options = {"json": body, "idempotency_key": str(uuid4())}
        response = self.send_request("POST", path, **options)
        if response.ok and self.random.random() < REPEAT_PROBABILITY:
            self.send_request("POST", path, **options)
        return response

    def send_command(
        self, model: type[Entity], path: str, *, row_id: str | None = None, **body: Any
    ) -> Any:
        """Record and return the acknowledged snapshot of a `model` row, or None on a conflict."""
        response = self.post_with_repeat(path, **body)
        if not response.ok or not response.content:
            return None
        # A delivery link's response has no ID, and a scan's response nests the reservation.
        snapshot = {"id": row_id} | response.json().get("reservation", response.json())
        is_creation = response.status_code == 201
        self.journal.acknowledgements.append(Acknowledgement(model, snapshot, is_creation))
        return snapshot

    def _attempt_request(self, method: str, path: str, **options: Any) -> requests.Response | None:
        server_urls = [server.url for server in self.servers if server.is_running]
        url = self.random.choice(server_urls) + path
        response = None
        start_time = time.monotonic()
        try:
            response = requests.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS, **options)
            outcome = response.status_code
        except requests.Timeout:
            outcome = "timeout"
        except requests.RequestException:
            outcome = "disconnected"
        elapsed_seconds = time.monotonic() - start_time
        self.journal.attempts.append(Attempt(f"{method} {path}", outcome, elapsed_seconds))
        return response
