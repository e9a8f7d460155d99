from contextlib import suppress
from threading import Thread

import click

from dev.simulation.accounts import DRIVER_ACCOUNTS, RIDER_ACCOUNT
from dev.simulation.driver import SimulatedDriver
from dev.simulation.rider import SimulatedRider


@click.command()
@click.argument("server_url")
def main(server_url: str) -> None:
    """Run the simulated drivers and rider against the dev server at SERVER_URL."""
    server_url = server_url.rstrip("/")
    for account in DRIVER_ACCOUNTS:
        Thread(target=SimulatedDriver(server_url, account).run_forever, daemon=True).start()
    with suppress(KeyboardInterrupt):
        SimulatedRider(server_url, RIDER_ACCOUNT).run_forever()


if __name__ == "__main__":
    main()
