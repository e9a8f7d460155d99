"""Logs the app's uncaught errors. A report has no free text, so it can hold no personal data."""

import logging
from typing import Any

from marshmallow import fields
from marshmallow.validate import Regexp

from zammour.core.auth.access import allow_anonymous
from zammour.core.http.api import Blueprint
from zammour.core.http.rate_limits import limiter
from zammour.core.http.schemas import BoundedList, Schema

MAX_FRAME_COUNT = 20

logger = logging.getLogger(__name__)
blueprint = Blueprint("app_errors", __name__)


class AppErrorSchema(Schema):
    app_version = fields.String(required=True, validate=Regexp(r"^[0-9.]{1,20}$(?!\n)"))
    platform = fields.String(required=True, validate=Regexp(r"^[a-z]{1,10}$(?!\n)"))
    error_name = fields.String(required=True, validate=Regexp(r"^[A-Za-z]{1,60}$(?!\n)"))
    frames = BoundedList(
        fields.String(validate=Regexp(r"^[A-Za-z0-9_$.]{0,80}:[0-9]{1,9}:[0-9]{1,9}$(?!\n)")),
        max_length=MAX_FRAME_COUNT,
        required=True,
        metadata={"description": "Each is `function:line:column`, innermost first."},
    )


@blueprint.post("/app-errors")
@allow_anonymous
@limiter.limit("60/hour")
@blueprint.arguments(AppErrorSchema)
@blueprint.response(204)
def report_app_error(report: dict[str, Any]) -> None:
    """Write an uncaught error of the app to the server's log."""
    logger.error("App %(app_version)s on %(platform)s: %(error_name)s at %(frames)s", report)
