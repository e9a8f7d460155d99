"""The application factory."""

import json
from importlib import import_module
from pathlib import Path

from flask import Flask, Response
from flask_babel import Babel
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from gevent.monkey import is_module_patched
from werkzeug.middleware.proxy_fix import ProxyFix

from zammour.accounts.sessions import load_user
from zammour.accounts.sockets import register_connection_handlers
from zammour.core.http.api import SPEC_OPTIONS, Api, Blueprint
from zammour.core.http.error_handlers import register_error_handlers
from zammour.core.http.rate_limits import create_rate_limiter, enforce_shared_limit
from zammour.core.http.request_logging import assign_request_id, log_response
from zammour.core.locales import get_request_locale
from zammour.core.realtime.event_queue import create_client_manager
from zammour.core.realtime.events import socketio
from zammour.core.realtime.handshake_throttle import HandshakeThrottle
from zammour.core.runtime.adapters import Adapters
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import Settings
from zammour.core.runtime.task_queue import create_celery
from zammour.core.storage.database import db, parse_database_url
from zammour.core.storage.redis_client import create_redis_client
from zammour.core.storage.transactions import finish_request_transaction
from zammour.tracking.sockets import register_location_handler

PACKAGE_DIRECTORY = Path(__file__).parent

# Importing a feature's modules of these names registers its tables, routes, tasks and commands.
FEATURE_MODULE_NAMES = ("models", "routes", "tasks", "commands")


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    app = Flask("zammour", static_folder="web/static", static_url_path="/static")
    app.config.update(_build_flask_config(settings))
    app.extensions.update(
        settings=settings,
        adapters=adapters,
        redis=create_redis_client(settings.redis_url),
        rate_limiter=create_rate_limiter(settings.redis_url),
        user_loader=load_user,
    )

    # Registered first, these hooks run before and after all others.
    app.before_request(assign_request_id)
    app.after_request(log_response)
    db.init_app(app)
    Migrate(app, db, directory=str(PACKAGE_DIRECTORY / "migrations"))
    Babel(app, locale_selector=get_request_locale, default_timezone=settings.time_zone)
    JWTManager(app)
    app.before_request(enforce_shared_limit)
    _register_features(app)
    register_error_handlers(app)
    app.after_request(_add_server_time_header)
    app.after_request(finish_request_transaction)
    app.extensions["celery"] = create_celery(app, settings.redis_url)
    socketio.init_app(
        app,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=create_client_manager(settings.redis_url),
        transports=["websocket"],
        async_handlers=False,
        json=json,  # The default builds a new decoder for each packet.
        max_http_buffer_size=settings.max_body_bytes,
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    # These use the underlying server, which builds no Flask request context per event.
    register_connection_handlers(app)
    register_location_handler(app)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(HandshakeThrottle(app.wsgi_app), x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _build_flask_config(settings: Settings) -> dict[str, object]:
    translation_directories = sorted(PACKAGE_DIRECTORY.rglob("translations"))
    return {
        "SECRET_KEY": settings.secret_key,
        "MAX_CONTENT_LENGTH": settings.max_body_bytes,
        "SQLALCHEMY_DATABASE_URI": parse_database_url(settings.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 5,
            "hide_parameters": True,
        },
        "BABEL_TRANSLATION_DIRECTORIES": ";".join(map(str, translation_directories)),
    }


def _register_features(app: Flask) -> None:
    api = Api(app, spec_kwargs=SPEC_OPTIONS)
    for module_name in FEATURE_MODULE_NAMES:
        for path in sorted(PACKAGE_DIRECTORY.rglob(f"{module_name}.py")):
            package_parts = path.parent.relative_to(PACKAGE_DIRECTORY.parent).parts
            module = import_module(".".join([*package_parts, module_name]))
            blueprint = getattr(module, "blueprint", None)
            if isinstance(blueprint, Blueprint):
                api.register_blueprint(blueprint)
            elif blueprint:  # Web pages and commands stay out of openapi.json.
                app.register_blueprint(blueprint)


def _add_server_time_header(response: Response) -> Response:
    """Let the app correct countdowns and fix timestamps when the phone's clock is wrong."""
    response.headers["X-Server-Time"] = get_now().isoformat(timespec="milliseconds")
    return response
