"""The application with fake adapters and the /dev routes."""

from flask import Flask
from flask_cors import CORS

from dev.adapters import AdjustableClock, FakeCodeSender, FakePushSender
from dev.routes import (
    applications,
    clock,
    console,
    gifts,
    pages,
    point_holds,
    sign_in,
    simulation,
    stores,
    users,
)
from dev.settings import DevSettings
from zammour.app import create_app
from zammour.core.runtime.adapters import Adapters
from zammour.core.runtime.clock import SystemClock
from zammour.core.runtime.config import Settings
from zammour.core.runtime.log_format import configure_logging
from zammour.core.storage.redis_client import create_redis_client

DEV_BLUEPRINTS = (
    applications.blueprint,
    clock.blueprint,
    console.blueprint,
    gifts.blueprint,
    pages.blueprint,
    point_holds.blueprint,
    sign_in.blueprint,
    simulation.blueprint,
    stores.blueprint,
    users.blueprint,
)


def create_fake_adapters(settings: Settings) -> Adapters:
    redis = create_redis_client(settings.redis_url)
    clock = AdjustableClock(redis, SystemClock())
    return Adapters(clock, FakeCodeSender(redis), FakePushSender(redis))


def create_dev_app() -> Flask:
    settings = DevSettings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_fake_adapters(settings))
    # The browser preview is served from another port.
    CORS(app, expose_headers=["X-Server-Time"], max_age=600)
    for blueprint in DEV_BLUEPRINTS:
        app.register_blueprint(blueprint, url_prefix="/dev")
    return app
