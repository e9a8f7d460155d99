"""Filters the lists of rides and deliveries by `state`, `from`, `to` and `query`."""

from datetime import date

from flask import abort
from flask_babel import lazy_gettext
from sqlalchemy import ColumnElement, Select, select, true
from wtforms import DateField, SearchField
from wtforms.validators import DateRange, Optional

from zammour.core.runtime.clock import SUPPORTED_YEARS, get_day_end, get_day_start
from zammour.deliveries.models import DeliveryCancelReason, DeliveryOrder, DeliveryState
from zammour.rides.models import Ride, RideState
from zammour.rides.queries import build_booking_condition, build_unaccepted_condition
from zammour.stores.models import Store
from zammour.web.console import search
from zammour.web.console.search_plan import SearchPlan

# The keys are those of labels.JOB_FILTERS.
RIDE_STATE_CONDITIONS = {
    "active": Ride.ended_at.is_(None),
    "completed": Ride.state == RideState.COMPLETED,
    "cancelled": (Ride.state == RideState.CANCELLED) & build_unaccepted_condition().is_not(True),
    "unaccepted": build_unaccepted_condition(),
}
ORDER_STATE_CONDITIONS = {
    "active": DeliveryOrder.ended_at.is_(None),
    "completed": DeliveryOrder.state == DeliveryState.DELIVERED,
    "cancelled": DeliveryOrder.state.in_([DeliveryState.CANCELLED, DeliveryState.DECLINED])
    & DeliveryOrder.cancel_reason.is_distinct_from(DeliveryCancelReason.NO_DRIVER),
    "unaccepted": (DeliveryOrder.state == DeliveryState.CANCELLED)
    & (DeliveryOrder.cancel_reason == DeliveryCancelReason.NO_DRIVER),
}
DATE_VALIDATORS = (
    Optional(),
    DateRange(date(SUPPORTED_YEARS[0], 1, 1), date(SUPPORTED_YEARS[-1], 12, 31)),
)


class JobFilterForm(search.SearchForm):
    query = SearchField(lazy_gettext("Name, phone or plate"))
    first_day = DateField(lazy_gettext("From"), DATE_VALIDATORS, name="from")
    last_day = DateField(lazy_gettext("To"), DATE_VALIDATORS, name="to")


def select_filtered_rides() -> Select[Ride]:
    form = _load_filter_form()
    period = _build_period_conditions(Ride, form)
    has_state = RIDE_STATE_CONDITIONS.get(form.state.data or "", true())
    statement = select(Ride).where(build_booking_condition())
    words = search.get_search_words()
    if not words:
        return statement.where(has_state, *period)
    return SearchPlan(words).filter_rows(
        statement,
        user_id_columns=[Ride.rider_id, Ride.driver_id],
        has_state=has_state,
        period=period,
    )


def select_filtered_orders() -> Select[DeliveryOrder]:
    form = _load_filter_form()
    period = _build_period_conditions(DeliveryOrder, form)
    has_state = ORDER_STATE_CONDITIONS.get(form.state.data or "", true())
    words = search.get_search_words()
    if not words:
        return select(DeliveryOrder).where(has_state, *period)
    store_ids = select(Store.id).where(*search.build_name_conditions(Store.name, words))
    return SearchPlan(words).filter_rows(
        select(DeliveryOrder),
        conditions=[search.build_customer_condition(words), DeliveryOrder.store_id.in_(store_ids)],
        user_id_columns=[DeliveryOrder.owner_id, DeliveryOrder.driver_id],
        has_state=has_state,
        period=period,
    )


def _load_filter_form() -> JobFilterForm:
    form = JobFilterForm()
    if not form.validate():
        abort(404)
    return form


def _build_period_conditions(
    model: type[Ride | DeliveryOrder], form: JobFilterForm
) -> list[ColumnElement[bool]]:
    conditions = []
    if form.first_day.data:
        conditions.append(model.created_at >= get_day_start(form.first_day.data))
    if form.last_day.data:
        conditions.append(model.created_at < get_day_end(form.last_day.data))
    return conditions
