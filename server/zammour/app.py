"""The application factory."""

import json
from pathlib import Path

from flask import Flask, Response
from flask_babel import Babel
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from gevent.monkey import is_module_patched
from sqlalchemy import event
from werkzeug.middleware.proxy_fix import ProxyFix

from zammour.accounts.routes import blueprint as accounts_blueprint
from zammour.accounts.sessions import load_user
from zammour.accounts.sockets import register_connection_handlers
from zammour.applications.eligibility import enforce_driver_eligibility
from zammour.applications.routes import blueprint as applications_blueprint
from zammour.business_settings.routes import blueprint as config_blueprint
from zammour.cash.routes import blueprint as cash_blueprint
from zammour.chat.routes import blueprint as chat_blueprint
from zammour.core.auth.tokens import verify_request_token
from zammour.core.http.api import SPEC_OPTIONS, Api
from zammour.core.http.error_handlers import register_error_handlers
from zammour.core.http.proxies import ProxyMonitor
from zammour.core.http.rate_limits import limiter, throttle_anonymous_request
from zammour.core.http.request_logging import assign_request_id, log_response
from zammour.core.locales import get_request_locale
from zammour.core.realtime.event_queue import create_client_manager
from zammour.core.realtime.events import socketio
from zammour.core.realtime.handshake_throttle import HandshakeThrottle
from zammour.core.realtime.socket_limits import SocketLimiter
from zammour.core.runtime.adapters import Adapters
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import Settings
from zammour.core.runtime.task_queue import create_celery
from zammour.core.storage.database import db, disable_jit, parse_database_url
from zammour.core.storage.redis_client import create_connection_pool, create_redis_client
from zammour.core.storage.transactions import finish_request_transaction
from zammour.deliveries import tasks as delivery_tasks
from zammour.deliveries.links.routes import blueprint as delivery_links_blueprint
from zammour.deliveries.routes import blueprint as deliveries_blueprint
from zammour.dispatch.assignment_cache import invalidate_assignment
from zammour.dispatch.demand import refresh_busy_areas
from zammour.dispatch.routes import blueprint as dispatch_blueprint
from zammour.dispatch.unlisting import notify_unlisted_drivers
from zammour.driver_photos.routes import blueprint as driver_photos_blueprint
from zammour.drivers import tasks as driver_tasks
from zammour.earnings.routes import blueprint as earnings_blueprint
from zammour.geo.basemap.routes import blueprint as tiles_blueprint
from zammour.geo.places.routes import blueprint as places_blueprint
from zammour.gifts import tasks as gift_tasks
from zammour.gifts.routes import blueprint as gifts_blueprint
from zammour.health.app_errors import blueprint as app_errors_blueprint
from zammour.health.checks import record_worker_heartbeat
from zammour.health.routes import blueprint as health_blueprint
from zammour.jobs.deadlines import apply_job_deadlines
from zammour.points.routes import blueprint as points_blueprint
from zammour.privacy import tasks as privacy_tasks
from zammour.privacy.routes import blueprint as privacy_blueprint
from zammour.push.routes import blueprint as push_blueprint
from zammour.push.tasks import send_push
from zammour.reports.daily_reports import store_daily_reports
from zammour.reports.fleet import ONLINE_COUNTS_INTERVAL_SECONDS, store_online_counts
from zammour.rides.offering import expire_ride_requests
from zammour.rides.routes import blueprint as rides_blueprint
from zammour.rides.safety_checks import check_ride_safety
from zammour.saved_places.routes import blueprint as saved_places_blueprint
from zammour.socket_events import document_socket_events
from zammour.stores.routes import blueprint as stores_blueprint
from zammour.support import escalation
from zammour.support.routes import blueprint as support_blueprint
from zammour.tracking.rerouting import reroute_job
from zammour.tracking.routes import blueprint as tracking_blueprint
from zammour.tracking.sockets import register_location_handler
from zammour.trusted_contacts.routes import blueprint as trusted_contacts_blueprint
from zammour.web.console.commands import blueprint as reviewers_commands
from zammour.web.console.map_commands import blueprint as map_commands
from zammour.web.console.routes import blueprint as console_blueprint
from zammour.web.pages.routes import blueprint as pages_blueprint
from zammour.web.routes import blueprint as web_blueprint
from zammour.web.site.routes import blueprint as site_blueprint

PACKAGE_DIRECTORY = Path(__file__).parent

API_BLUEPRINTS = (
    accounts_blueprint,
    app_errors_blueprint,
    applications_blueprint,
    cash_blueprint,
    chat_blueprint,
    config_blueprint,
    delivery_links_blueprint,
    deliveries_blueprint,
    dispatch_blueprint,
    driver_photos_blueprint,
    earnings_blueprint,
    places_blueprint,
    gifts_blueprint,
    points_blueprint,
    privacy_blueprint,
    push_blueprint,
    rides_blueprint,
    saved_places_blueprint,
    stores_blueprint,
    support_blueprint,
    tracking_blueprint,
    trusted_contacts_blueprint,
)
# Web pages, health checks and map tiles are not described in openapi.json.
WEB_BLUEPRINTS = (
    tiles_blueprint,
    health_blueprint,
    console_blueprint,
    pages_blueprint,
    site_blueprint,
    web_blueprint,
)
COMMAND_BLUEPRINTS = (map_commands, reviewers_commands)

# Pairs of a task and its interval in seconds. A task without one runs only when it is enqueued.
# A task with an interval must be idempotent.
TASKS = (
    (send_push, None),
    (reroute_job, None),
    (expire_ride_requests, None),
    (gift_tasks.expire_reservation, None),
    (delivery_tasks.dispatch_deliveries, 5),
    (record_worker_heartbeat, 5),
    (apply_job_deadlines, 10),
    (check_ride_safety, 30),
    (escalation.escalate_overdue_alerts, escalation.CHECK_INTERVAL_SECONDS),
    (driver_tasks.persist_last_positions, driver_tasks.PERSIST_INTERVAL_SECONDS),
    (refresh_busy_areas, 30),
    (notify_unlisted_drivers, 30),
    (driver_tasks.delete_stale_positions, 600),
    (store_daily_reports, 300),
    (store_online_counts, ONLINE_COUNTS_INTERVAL_SECONDS),
    (gift_tasks.expire_overdue_reservations, 10),
    (enforce_driver_eligibility, 60),
    (privacy_tasks.delete_expired_traces, 3_600),
    (privacy_tasks.delete_expired_documents, 3_600),
    (privacy_tasks.erase_expired_customers, 3_600),
    (privacy_tasks.delete_expired_rows, 3_600),
)


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    app = Flask("zammour", static_folder="web/static", static_url_path="/static")
    app.config.update(_build_flask_config(settings))
    app.extensions.update(
        settings=settings,
        adapters=adapters,
        redis=create_redis_client(settings.redis_url),
        user_loader=load_user,
        revocation_listener=invalidate_assignment,
    )

    # Flask calls after_request hooks in reverse order, so log_response sees the final status.
    app.before_request(assign_request_id)
    app.before_request(ProxyMonitor(settings.trusted_proxy_count).check_request)
    app.after_request(log_response)
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "connect", disable_jit)
    Migrate(app, db, directory=str(PACKAGE_DIRECTORY / "migrations"))
    Babel(app, locale_selector=get_request_locale, default_timezone=settings.time_zone)
    JWTManager(app)
    app.before_request(verify_request_token)  # The limiter counts by the token's session ID.
    app.before_request(throttle_anonymous_request)
    limiter.init_app(app)
    _register_blueprints(app)
    register_error_handlers(app)
    app.after_request(_add_server_time_header)
    app.after_request(finish_request_transaction)
    app.extensions["celery"] = create_celery(app, settings.redis_url, TASKS)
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
    # These handlers attach to python-socketio's server, to avoid a request context per event.
    register_connection_handlers(app)
    register_location_handler(app)

    proxy_count = settings.trusted_proxy_count
    wsgi_app = HandshakeThrottle(SocketLimiter(app.wsgi_app, settings.socket_messages_per_minute))
    app.wsgi_app = ProxyFix(wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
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
        # Omit the unused `csrf` and `nbf` claims. Decoding time grows with the token's length.
        "JWT_COOKIE_CSRF_PROTECT": False,
        "JWT_ENCODE_NBF": False,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "connection_pool": create_connection_pool(settings.redis_url)
        },
        "BABEL_TRANSLATION_DIRECTORIES": ";".join(map(str, translation_directories)),
    }


def _register_blueprints(app: Flask) -> None:
    api = Api(app, spec_kwargs=SPEC_OPTIONS)
    for api_blueprint in API_BLUEPRINTS:
        api.register_blueprint(api_blueprint)
    document_socket_events(api)
    for blueprint in (*WEB_BLUEPRINTS, *COMMAND_BLUEPRINTS):
        app.register_blueprint(blueprint)


def _add_server_time_header(response: Response) -> Response:
    """Let the app correct countdowns and fix timestamps when the phone's clock is wrong."""
    response.headers["X-Server-Time"] = get_now().isoformat(timespec="milliseconds")
    return response
