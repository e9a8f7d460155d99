from flask import Blueprint, Response
from sqlalchemy import select

from zammour.core.auth.access import allow_anonymous
from zammour.core.errors import ServiceUnavailableError
from zammour.core.http.rate_limits import limiter
from zammour.core.http.request_logging import skip_access_log
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import get_redis
from zammour.geo.map_storage import get_map_directory
from zammour.health.checks import is_data_directory_writable, is_worker_silent

NO_STORE_HEADERS = {"Cache-Control": "no-store"}

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@limiter.exempt
@skip_access_log
def check_health() -> Response:
    """Respond without I/O. Phones poll this route to learn whether the server is reachable."""
    return Response("ok", mimetype="text/plain", headers=NO_STORE_HEADERS)


@blueprint.get("/ready")
@allow_anonymous
@skip_access_log
def check_readiness() -> Response:
    """Respond with 503 unless PostgreSQL, Redis, the map, the disk and the worker all work."""
    db.session.execute(select(1))
    get_redis().ping()
    if get_map_directory() is None:
        raise ServiceUnavailableError("service_unavailable", "No road map is imported")
    if not is_data_directory_writable():
        raise ServiceUnavailableError("service_unavailable", "DATA_DIRECTORY is not writable")
    if is_worker_silent():
        raise ServiceUnavailableError("service_unavailable", "The worker sends no heartbeat")
    return check_health()
