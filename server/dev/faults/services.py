"""Processes that the simulation starts, kills and restarts."""

import os
import shutil
import subprocess
from collections.abc import Callable, Mapping
from contextlib import suppress
from functools import partial
from pathlib import Path
from typing import IO, Any, Self

import psutil
from flask import current_app

from dev.processes import (
    build_redis_command,
    build_server_command,
    build_worker_command,
    find_free_port,
    is_port_open,
    start_process,
    wait_for_server,
    wait_until,
)

# PostgreSQL exits with an error when it is started as root.
UNPRIVILEGED_USER = "nobody"


class Service:
    def __init__(
        self,
        spawn_process: Callable[[], subprocess.Popen[bytes]],
        is_ready: Callable[[], object],
        url: str = "",
    ) -> None:
        self._spawn_process = spawn_process
        self._is_ready = is_ready
        self.url = url
        self.is_running = False

    def __enter__(self) -> Self:
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    def start(self) -> None:
        self._process = self._spawn_process()
        wait_until(self._is_ready)
        self.is_running = True

    def kill(self) -> None:
        """Send SIGKILL to the process and all of its descendants."""
        if self._process.poll() is None:
            parent = psutil.Process(self._process.pid)
            parent.suspend()  # A suspended parent starts no child that the list would miss.
            for process in [*parent.children(recursive=True), parent]:
                with suppress(psutil.NoSuchProcess):
                    process.kill()
            self._process.wait()
        self.is_running = False


def create_postgres(directory: Path, log_file: IO[str]) -> Service:
    """Create a cluster in the empty `directory`."""
    bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    options: dict[str, Any] = {"cwd": directory, "stdout": log_file, "stderr": log_file}
    if os.geteuid() == 0:
        shutil.chown(directory, UNPRIVILEGED_USER)
        options["user"] = UNPRIVILEGED_USER
    initdb_options = ["--username=zammour", "--auth=trust", "--encoding=UTF8", "--no-locale"]
    subprocess.check_call([f"{bin_directory}/initdb", *initdb_options, "--no-sync", "."], **options)

    port = find_free_port()
    address = ["-h", "127.0.0.1", "-p", str(port)]
    command = [f"{bin_directory}/postgres", "-D", ".", *address, "--unix_socket_directories="]
    ready_command = [f"{bin_directory}/pg_isready", "-q", *address, "-Uzammour", "-dpostgres"]
    return Service(
        partial(start_process, command, **options),
        lambda: subprocess.call(ready_command) == 0,
        f"postgresql://zammour@127.0.0.1:{port}/postgres",
    )


def create_redis() -> Service:
    port = find_free_port()
    spawn_process = partial(start_process, build_redis_command(port))
    return Service(spawn_process, partial(is_port_open, port), f"redis://127.0.0.1:{port}/0")


def create_server(environment: Mapping[str, str], log_file: IO[str]) -> Service:
    port = find_free_port()
    command = build_server_command(port, "zammour.wsgi:app")
    spawn_process = partial(start_process, command, environment, stderr=log_file)
    return Service(spawn_process, partial(wait_for_server, port), f"http://127.0.0.1:{port}")


def create_worker(environment: Mapping[str, str], log_file: IO[str]) -> Service:
    command = build_worker_command("zammour.worker")
    return Service(
        partial(start_process, command, environment, stderr=log_file), is_worker_responding
    )


def is_worker_responding() -> bool:
    celery = current_app.extensions["celery"]
    with celery.connection_for_write() as connection:
        return bool(celery.control.ping(connection=connection, limit=1))
