"""Runs a seeded server and worker on temporary storage, until standard input closes.

Prints `READY <url>` when the server answers. Each Playwright worker starts one.
"""

import os
import subprocess
import sys

from dev.environments import create_temporary_environment
from dev.processes import find_free_port, run_api_server, run_worker


def main() -> None:
    port = find_free_port()
    with create_temporary_environment() as storage_environment:
        environment = {**storage_environment, "PUBLIC_URL": f"http://127.0.0.1:{port}"}
        subprocess.run(
            [sys.executable, "-m", "dev.prepare"], env={**os.environ, **environment}, check=True
        )
        with run_worker(environment), run_api_server(environment, port=port) as url:
            print(f"READY {url}", flush=True)
            sys.stdin.read()


if __name__ == "__main__":
    main()
