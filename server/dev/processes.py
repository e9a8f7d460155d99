"""Starts servers on free loopback ports, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Any
from urllib.request import urlopen

SERVER_DIRECTORY = Path(__file__).parent.parent


def wait_until[ResultT](get_result: Callable[[], ResultT], timeout_seconds: float = 60) -> ResultT:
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


def start_process(
    command: Sequence[str], environment: Mapping[str, str] | None = None, **popen_options: Any
) -> subprocess.Popen[bytes]:
    options = {"cwd": SERVER_DIRECTORY, "env": {**os.environ, **(environment or {})}}
    return subprocess.Popen(command, **options | popen_options)


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str] | None = None, **popen_options: Any
) -> Iterator[subprocess.Popen[bytes]]:
    process = start_process(command, environment, **popen_options)
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


def build_redis_command(port: int) -> list[str]:
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--logfile", os.devnull]
    return ["redis-server", *options]


def build_server_command(port: int, entry: str = "dev.wsgi:app") -> list[str]:
    command = [sys.executable, "-m", "gunicorn", "-c", "python:zammour.gunicorn_config", entry]
    return [*command, f"--bind=127.0.0.1:{port}", "--log-level=warning"]


def build_worker_command(entry: str) -> list[str]:
    """Return the command of a Celery worker with an embedded scheduler."""
    command = [sys.executable, "-m", "celery", "--quiet", f"--app={entry}", "worker"]
    return [*command, "--concurrency=1", "--beat", "--scheduler=celery.beat:Scheduler"]


def wait_for_server(port: int) -> str:
    """Return the URL of the server on `port` once it answers."""
    url = f"http://127.0.0.1:{port}"
    wait_until(lambda: is_port_open(port))
    # gunicorn listens before its worker has loaded the application.
    urlopen(f"{url}/health", timeout=120).close()
    return url


@contextmanager
def run_redis() -> Iterator[str]:
    """Yield the URL of a new, empty Redis server."""
    port = find_free_port()
    with run_process(build_redis_command(port)):
        wait_until(lambda: is_port_open(port))
        yield f"redis://127.0.0.1:{port}/0"


@contextmanager
def run_api_server(environment: Mapping[str, str], entry: str = "dev.wsgi:app") -> Iterator[str]:
    """Yield the URL of `entry`, served by one gunicorn worker."""
    port = find_free_port()
    server_environment = {**environment, "PUBLIC_URL": f"http://127.0.0.1:{port}"}
    with run_process(build_server_command(port, entry), server_environment):
        yield wait_for_server(port)
