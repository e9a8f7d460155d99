from uuid import UUID

from flask import Blueprint
from flask.typing import ResponseReturnValue

from zammour.core.http.pagination import Page
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.deliveries.models import DeliveryOrder
from zammour.jobs.deadlines import list_flagged_jobs
from zammour.rides.models import Ride
from zammour.web.console.access import require_reviewer
from zammour.web.console.deadlines import apply_missed_deadlines
from zammour.web.console.pages import get_first_item, render_section

blueprint = Blueprint("flags", __name__, url_prefix="/flags")


@blueprint.get("")
@blueprint.get("/<uuid:job_id>")
@require_reviewer
def show_flags(job_id: UUID | None = None) -> ResponseReturnValue:
    apply_missed_deadlines()
    page = Page(list_flagged_jobs())
    job = get_first_item(page)
    if job_id:
        job = db.session.get(Ride, job_id) or _get_picked_up_order(job_id)
    return render_section("flags", page, job=job)


def _get_picked_up_order(order_id: UUID) -> DeliveryOrder:
    is_picked_up = DeliveryOrder.picked_up_at.is_not(None)
    return get_row(DeliveryOrder, DeliveryOrder.id == order_id, is_picked_up)
