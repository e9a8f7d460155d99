"""A simulated phone: one account, its HTTP session and its socket."""

import json
import logging
import time
from abc import ABC, abstractmethod
from typing import Any
from uuid import uuid4

import requests
import socketio
from socketio.exceptions import SocketIOError

from dev.processes import SERVER_DIRECTORY
from dev.simulation.accounts import SimulatedAccount
from zammour.core.http.app_version import APP_VERSION_HEADER
from zammour.core.text import convert_to_camel_case

APP_VERSION = json.loads((SERVER_DIRECTORY.parent / "package.json").read_text())["version"]
STEP_SECONDS = 2
REQUEST_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class SimulatedClient(ABC):
    def __init__(self, server_url: str, account: SimulatedAccount) -> None:
        self.server_url = server_url
        self.account = account
        self.http = requests.Session()
        self.http.headers[APP_VERSION_HEADER] = APP_VERSION
        self.socket = socketio.Client(reconnection=False, handle_sigint=False)
        self.user_id: str | None = None
        self.server_time = ""

    @abstractmethod
    def take_step(self) -> None:
        """Read the server's state and act on it, so that a restart of either side is harmless."""

    def run_forever(self) -> None:
        was_failing = False
        while True:
            try:
                if not self.socket.connected:
                    self.sign_in()
                self.take_step()
                was_failing = False
            except (requests.ConnectionError, requests.Timeout, SocketIOError):
                logger.debug("%s is waiting for the server", self.account.name)
            except requests.RequestException as error:
                if not was_failing:
                    logger.warning("%s will retry: %s", self.account.name, error)
                was_failing = True
            time.sleep(STEP_SECONDS)

    def sign_in(self) -> None:
        # A starting server queues requests, and would then run the timed-out sign-ins at once.
        self.call_api("GET", "/config")
        body = {convert_to_camel_case(key): value for key, value in self.account._asdict().items()}
        session = self.call_api("POST", "/dev/simulation/sessions", **body)
        self.user_id = session["user"]["id"]
        self.http.headers["Authorization"] = f"Bearer {session['token']}"
        self.socket.connect(
            self.server_url, auth={"token": session["token"]}, transports=["websocket"]
        )

    def call_api(self, method: str, path: str, **body: Any) -> Any:
        response = self.http.request(
            method, self.server_url + path, json=body or None, timeout=REQUEST_TIMEOUT_SECONDS
        )
        response.raise_for_status()
        self.server_time = response.headers["X-Server-Time"]
        return response.json()

    def send_message(self, ride_id: str, body: str) -> None:
        self.call_api("POST", f"/rides/{ride_id}/messages", clientId=str(uuid4()), body=body)
