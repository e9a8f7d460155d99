from typing import Any

from zammour.business_settings.schemas import ConfigSchema
from zammour.business_settings.service import get_app_config
from zammour.core.auth.access import allow_anonymous
from zammour.core.http.api import Blueprint

blueprint = Blueprint("config", __name__)


@blueprint.get("/config")
@allow_anonymous
@blueprint.response(200, ConfigSchema)
def get_config() -> dict[str, Any]:
    """Get the settings that the app displays."""
    return get_app_config()
