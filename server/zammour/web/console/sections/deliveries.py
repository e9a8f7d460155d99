from uuid import UUID

from flask import Blueprint, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from sqlalchemy import Select
from sqlalchemy.orm import defer, joinedload

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.http.pagination import fetch_page
from zammour.core.locales import get_request_locale
from zammour.core.storage.transactions import get_row, lock_row
from zammour.deliveries import cancellation
from zammour.deliveries.deadlines import apply_order_deadlines
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.pricing.fares import METERS_PER_KM
from zammour.web.console import labels
from zammour.web.console.access import require_reviewer
from zammour.web.console.csv_export import Columns, format_phone_cell, stream_csv
from zammour.web.console.deadlines import apply_missed_deadlines
from zammour.web.console.errors import report_api_error
from zammour.web.console.job_filters import JobFilterForm, select_filtered_orders
from zammour.web.console.pages import get_request_cursor, render_item_page, render_section

CENTS_PER_DOLLAR = 100

blueprint = Blueprint("deliveries", __name__, url_prefix="/deliveries")


@blueprint.get("")
@require_reviewer
def show_deliveries() -> ResponseReturnValue:
    apply_missed_deadlines()
    page = fetch_page(_select_orders(), get_request_cursor())
    return render_section("deliveries", page, filter_form=JobFilterForm())


@blueprint.get("/export.csv")
@require_reviewer
def export_deliveries() -> ResponseReturnValue:
    apply_missed_deadlines()
    return stream_csv("deliveries", _select_orders(), _build_export_columns())


@blueprint.get("/<uuid:delivery_id>")
@require_reviewer
def show_delivery(delivery_id: UUID) -> ResponseReturnValue:
    order = get_row(DeliveryOrder, DeliveryOrder.id == delivery_id)
    apply_order_deadlines([order])
    return render_item_page("deliveries", "delivery.html", order=order)


@blueprint.post("/<uuid:delivery_id>/<any(complete, cancel):outcome>")
@require_reviewer
def close_delivery(delivery_id: UUID, outcome: str) -> ResponseReturnValue:
    is_delivered = outcome == "complete"
    with report_api_error():
        previous_state = lock_row(DeliveryOrder, DeliveryOrder.id == delivery_id).state
        order = cancellation.close_delivery(delivery_id, is_delivered)
        action = AuditAction.ORDER_DELIVERED if is_delivered else AuditAction.ORDER_CANCELLED
        changes = {"delivery_state": [previous_state, order.state]}
        record_audit_entry(g.reviewer, action, order, order.owner, changes=changes)
        flash(gettext("Order closed."))

    if ticket_id := request.args.get("ticket_id", type=UUID):
        return redirect(url_for("console.tickets.show_tickets", ticket_id=ticket_id))
    return redirect(url_for(".show_delivery", delivery_id=delivery_id))


def _select_orders() -> Select[DeliveryOrder]:
    return select_filtered_orders().options(
        joinedload(DeliveryOrder.store),
        joinedload(DeliveryOrder.driver),
        defer(DeliveryOrder.trip),
        defer(DeliveryOrder.approach),
        defer(DeliveryOrder.reroute),
    )


def _build_export_columns() -> Columns[DeliveryOrder]:
    locale = get_request_locale().value
    state_labels = {state: str(label) for state, label in labels.DELIVERY_STATES.items()}
    return {
        gettext("Created"): lambda order: order.created_at,
        gettext("Ended"): lambda order: order.ended_at,
        gettext("Status"): lambda order: state_labels[order.state],
        gettext("Store"): lambda order: order.store.name,
        gettext("Order"): lambda order: order.number,
        gettext("Customer"): lambda order: order.customer_name,
        gettext("Customer's phone"): lambda order: format_phone_cell(order.customer_phone),
        gettext("Driver"): lambda order: order.driver and order.driver.user.name,
        gettext("Driver's phone"): lambda order: (
            order.driver and format_phone_cell(order.driver.user.phone)
        ),
        gettext("Plate"): lambda order: order.driver and order.driver.plate,
        gettext("Destination"): lambda order: (
            order.destination_name and order.destination_name[locale]
        ),
        gettext("Distance, km"): lambda order: (
            order.distance_meters and order.distance_meters / METERS_PER_KM
        ),
        gettext("Fee, LBP"): lambda order: (
            order.fee_lbp if order.state == DeliveryState.DELIVERED else None
        ),
        gettext("LBP per dollar"): lambda order: order.lbp_per_usd,
        gettext("Goods, LBP"): lambda order: order.collect_amount_lbp,
        gettext("Goods, dollars"): lambda order: (
            order.collect_amount_usd_cents and order.collect_amount_usd_cents / CENTS_PER_DOLLAR
        ),
        gettext("Reference"): lambda order: order.id,
    }
