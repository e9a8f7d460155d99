"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import sys

from flask import Flask
from flask_migrate import upgrade
from redis import RedisError
from sqlalchemy.exc import OperationalError

from dev.app import create_dev_app
from dev.databases import ensure_database
from dev.history.jobs import seed_history
from dev.history.reviews import seed_reviews
from dev.seeds import (
    accounts,
    applications,
    demo_map,
    rewards,
    rides,
    saved_places,
    store_orders,
    stores,
    support,
)
from dev.settings import DevSettings
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import create_redis_client

# `rides` needs the map, and the ledger entries of `rewards`.
SEED_MODULES = (
    accounts,
    applications,
    demo_map,
    rewards,
    rides,
    saved_places,
    store_orders,
    stores,
    support,
)


def migrate_and_seed(app: Flask) -> None:
    with app.app_context():
        upgrade()
        for module in SEED_MODULES:
            module.seed_data()
            db.session.commit()


def main() -> None:
    settings = DevSettings()
    try:
        ensure_database(settings.database_url)
        create_redis_client(settings.redis_url).ping()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"PostgreSQL is not reachable; start it or set DATABASE_URL ({reason})")
    except RedisError as error:
        sys.exit(f"Redis is not reachable; start it or set REDIS_URL ({error})")

    app = create_dev_app()
    migrate_and_seed(app)
    with app.app_context():
        seed_history()
        seed_reviews()
        db.session.commit()


if __name__ == "__main__":
    main()
