from flask.typing import ResponseReturnValue
from redis import RedisError

from zammour.core.auth.access import allow_anonymous
from zammour.core.http.api import Blueprint
from zammour.web.pages.routes import show_outage

blueprint = Blueprint("dev_pages", __name__)


@blueprint.get("/outage-page")
@allow_anonymous
def show_outage_page() -> ResponseReturnValue:
    """Show what a link page shows while Redis or PostgreSQL is down."""
    return show_outage(RedisError("Simulated outage"))
