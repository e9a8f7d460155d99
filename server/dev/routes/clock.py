from typing import Any

from flask import current_app
from marshmallow import fields

from zammour.core.auth.access import allow_anonymous
from zammour.core.http.api import Blueprint
from zammour.core.http.schemas import Schema
from zammour.core.runtime.adapters import get_adapters
from zammour.core.runtime.clock import get_now

blueprint = Blueprint("dev_clock", __name__)


class ClockAdvanceSchema(Schema):
    advance_seconds = fields.Float(required=True)


@blueprint.post("/clock")
@allow_anonymous
@blueprint.arguments(ClockAdvanceSchema)
def advance_clock(body: dict[str, Any]) -> dict[str, Any]:
    get_adapters().clock.advance(body["advance_seconds"])
    return {"now": get_now().isoformat()}


@blueprint.post("/periodic-tasks")
@allow_anonymous
def run_periodic_tasks() -> dict[str, Any]:
    """Apply the deadlines that have passed, without waiting for the scheduler."""
    celery = current_app.extensions["celery"]
    for task_name in celery.conf.beat_schedule:
        celery.tasks[task_name]()
    return {}
