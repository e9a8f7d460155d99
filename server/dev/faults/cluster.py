"""Two production servers and a worker, on a PostgreSQL and a Redis of their own."""

import os
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO, NamedTuple

from flask_migrate import upgrade

from dev.demo_map import write_demo_map
from dev.environments import build_production_variables
from dev.faults.services import Service, create_postgres, create_redis, create_server, create_worker
from dev.processes import find_free_port
from zammour.geo.importer import import_map
from zammour.production import create_production_app

# Short deadlines let offers, searches and waits at the pickup expire during a run.
DEADLINE_VARIABLES = {
    "OFFER_TIMEOUT_SECONDS": "3",
    "DELIVERY_SEARCH_MINUTES": "1",
    "NO_SHOW_WAIT_MINUTES": "0.1",
}


class Cluster(NamedTuple):
    postgres: Service
    redis: Service
    worker: Service
    first_server: Service
    second_server: Service

    @property
    def servers(self) -> list[Service]:
        return [self.first_server, self.second_server]


@contextmanager
def run_cluster(log_file: IO[str]) -> Iterator[Cluster]:
    """Yield the running cluster, inside an application context on its database."""
    with ExitStack() as stack:
        postgres_directory = Path(stack.enter_context(TemporaryDirectory()))
        data_directory = Path(stack.enter_context(TemporaryDirectory()))
        postgres = stack.enter_context(create_postgres(postgres_directory, log_file))
        redis = stack.enter_context(create_redis())
        environment = {
            **build_production_variables(smtp_port=find_free_port()),
            **DEADLINE_VARIABLES,
            "DATABASE_URL": postgres.url,
            "REDIS_URL": redis.url,
            "DATA_DIRECTORY": str(data_directory),
        }
        os.environ.update(environment, LOG_LEVEL="WARNING")
        stack.enter_context(create_production_app().app_context())
        upgrade()
        write_demo_map(data_directory / "demo.osm.pbf")
        import_map(data_directory / "demo.osm.pbf", lambda line: print(line, file=log_file))

        worker = stack.enter_context(create_worker(environment, log_file))
        servers = [stack.enter_context(create_server(environment, log_file)) for _ in range(2)]
        yield Cluster(postgres, redis, worker, *servers)
