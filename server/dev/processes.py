"""Starts servers on free loopback ports, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TypeVar
from urllib.request import urlopen

ResultT = TypeVar("ResultT")

SERVER_DIRECTORY = Path(__file__).parent.parent


def wait_until(get_result: Callable[[], ResultT], timeout_seconds: float = 60) -> ResultT:
    """Poll `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} was still falsy after {timeout_seconds} s")
        time.sleep(0.05)
    return result


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(
    command: list[str], environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    process = subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env={**os.environ, **(environment or {})}
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


@contextmanager
def run_redis() -> Iterator[str]:
    """Yield the URL of a new, empty Redis server."""
    port = find_free_port()
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--logfile", os.devnull]
    with run_process(["redis-server", *options]):
        wait_until(lambda: is_port_open(port))
        yield f"redis://127.0.0.1:{port}/0"


@contextmanager
def run_api_server(
    environment: Mapping[str, str], entry: str = "dev.wsgi:app", port: int | None = None
) -> Iterator[str]:
    """Yield the URL of `entry`, served by one gunicorn worker."""
    port = port or find_free_port()
    url = f"http://127.0.0.1:{port}"
    command = [sys.executable, "-m", "gunicorn", "-c", "python:zammour.gunicorn_config", entry]
    options = [f"--bind=127.0.0.1:{port}", "--graceful-timeout=1", "--log-level=warning"]
    with run_process([*command, *options], {**environment, "PUBLIC_URL": url}):
        wait_until(lambda: is_port_open(port))
        # gunicorn listens before its worker has loaded the application.
        urlopen(f"{url}/config", timeout=120).close()
        yield url


@contextmanager
def run_worker(environment: Mapping[str, str], entry: str = "dev.worker") -> Iterator[None]:
    """Run a Celery worker with an embedded scheduler."""
    with TemporaryDirectory() as schedule_directory:
        command = [sys.executable, "-m", "celery", "--quiet", f"--app={entry}", "worker", "--beat"]
        options = ["--concurrency=1", f"--schedule={schedule_directory}/schedule"]
        with run_process([*command, *options], environment):
            yield
