"""Runs the simulation against a dev server: `python -m dev.simulation http://127.0.0.1:8000`."""

from argparse import ArgumentParser
from contextlib import suppress
from threading import Thread

from dev.simulation.accounts import DRIVER_ACCOUNTS, RIDER_ACCOUNT
from dev.simulation.driver import SimulatedDriver
from dev.simulation.rider import SimulatedRider


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("server_url")
    server_url = parser.parse_args().server_url.rstrip("/")
    for account in DRIVER_ACCOUNTS:
        Thread(target=SimulatedDriver(server_url, account).run_forever, daemon=True).start()
    with suppress(KeyboardInterrupt):
        SimulatedRider(server_url, RIDER_ACCOUNT).run_forever()


if __name__ == "__main__":
    main()
