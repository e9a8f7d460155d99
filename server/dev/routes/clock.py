from typing import Any

from marshmallow import fields

from zammour.core.access import allow_anonymous
from zammour.core.adapters import get_adapters
from zammour.core.api import Blueprint
from zammour.core.clock import get_now
from zammour.core.schemas import Schema

blueprint = Blueprint("dev_clock", __name__)


class ClockAdvanceSchema(Schema):
    advance_seconds = fields.Float(required=True)


@blueprint.post("/clock")
@allow_anonymous
@blueprint.arguments(ClockAdvanceSchema)
def advance_clock(body: dict[str, Any]) -> dict[str, Any]:
    get_adapters().clock.advance(body["advance_seconds"])
    return {"now": get_now().isoformat()}
