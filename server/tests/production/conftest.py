"""The server as an operator installs it: from a wheel, outside the checkout."""

import re
import shutil
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

import pytest
import requests
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.demo_map import write_demo_map
from dev.environments import build_production_variables, create_temporary_environment
from dev.processes import (
    SERVER_DIRECTORY,
    build_server_command,
    find_free_port,
    run_process,
    start_process,
    wait_for_server,
)


class RecordingMailHandler(Message):
    def __init__(self):
        super().__init__()
        self.bodies_by_recipient = {}

    def handle_message(self, message):
        self.bodies_by_recipient[message["X-RcptTo"]] = message.get_payload(decode=True).decode()


@dataclass
class Deployment:
    url: str
    variables: dict[str, str]
    log_path: Path
    mail_handler: RecordingMailHandler

    def send_request(self, method, path, token=None, **body):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        options = {"headers": headers, "json": body or None, "timeout": 60}
        return requests.request(method, self.url + path, **options)

    def get_mailed_code(self, phone):
        body = self.mail_handler.bodies_by_recipient[f"{phone.removeprefix('+')}@sms.example"]
        return re.search(r"\d{6}", body)[0]

    def sign_in(self, phone):
        self.send_request("POST", "/auth/code", phone=phone).raise_for_status()
        code = self.get_mailed_code(phone)
        return self.send_request("POST", "/auth/verify", phone=phone, code=code).json()


def copy_checkout(destination):
    """Omit the files that git ignores, as a fresh clone does."""
    command = ["git", "ls-files", "--cached", "--others", "--exclude-standard"]
    for path in subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True).splitlines():
        (destination / path).parent.mkdir(parents=True, exist_ok=True)
        shutil.copy(SERVER_DIRECTORY / path, destination / path)


@pytest.fixture(scope="package")
def installation_directory(tmp_path_factory):
    """Holds the installed package alone. Its libraries come from the tests' environment."""
    source_directory, directory = map(tmp_path_factory.mktemp, ["source", "installation"])
    copy_checkout(source_directory)
    install_command = [sys.executable, "-m", "pip", "install", "--no-deps", f"--target={directory}"]
    subprocess.run([*install_command, source_directory], check=True)
    return directory


@pytest.fixture(scope="package")
def smtp_server():
    controller = Controller(RecordingMailHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="package")
def deployment(installation_directory, smtp_server):
    """Follows the deployment page. The phone +96170000005 becomes the first reviewer."""
    write_demo_map(installation_directory / "demo.osm.pbf")
    log_path = installation_directory / "server.log"
    with create_temporary_environment() as storage_variables, log_path.open("w") as log_file:
        variables = storage_variables | build_production_variables(smtp_server.port)
        for arguments in ("db upgrade", "reviewers grant 70000005", "map import demo.osm.pbf"):
            command = [sys.executable, "-m", "flask", "--app=zammour.cli", *arguments.split()]
            assert start_process(command, variables, cwd=installation_directory).wait() == 0

        port = find_free_port()
        command = build_server_command(port, "zammour.wsgi:app")
        with run_process(command, variables, cwd=installation_directory, stderr=log_file):
            url = wait_for_server(port)
            yield Deployment(url, variables, log_path, smtp_server.handler)
