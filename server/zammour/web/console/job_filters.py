"""Filters the lists of rides and deliveries by `state`, `from`, `to` and `query`."""

from datetime import date

from flask import abort
from flask_babel import lazy_gettext
from sqlalchemy import ColumnElement, Select, select
from wtforms import DateField, SearchField
from wtforms.validators import DateRange, Optional

from zammour.core.runtime.clock import SUPPORTED_YEARS, get_day_end, get_day_start
from zammour.deliveries.models import DeliveryCancelReason, DeliveryOrder, DeliveryState
from zammour.rides.models import Ride, RideState
from zammour.rides.queries import build_booking_condition, build_unaccepted_condition
from zammour.stores.models import Store
from zammour.web.console import search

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
    conditions = _build_state_and_date_conditions(Ride, RIDE_STATE_CONDITIONS)
    statement = select(Ride).where(build_booking_condition(), *conditions)
    words = search.get_search_words()
    if not words:
        return statement
    user_ids = search.select_user_ids(words)
    return search.apply_search(
        statement, words, Ride.rider_id.in_(user_ids), Ride.driver_id.in_(user_ids)
    )


def select_filtered_orders() -> Select[DeliveryOrder]:
    conditions = _build_state_and_date_conditions(DeliveryOrder, ORDER_STATE_CONDITIONS)
    statement = select(DeliveryOrder).where(*conditions)
    words = search.get_search_words()
    if not words:
        return statement
    user_ids = search.select_user_ids(words)
    store_ids = select(Store.id).where(*search.build_name_conditions(Store.name, words))
    return search.apply_search(
        statement,
        words,
        DeliveryOrder.owner_id.in_(user_ids),
        DeliveryOrder.driver_id.in_(user_ids),
        DeliveryOrder.store_id.in_(store_ids),
        search.build_customer_condition(words),
    )


def _build_state_and_date_conditions(
    model: type[Ride | DeliveryOrder], conditions_by_state: dict[str, ColumnElement[bool]]
) -> list[ColumnElement[bool]]:
    form = JobFilterForm()
    if not form.validate():
        abort(404)
    conditions = []
    if form.state.data in conditions_by_state:
        conditions.append(conditions_by_state[form.state.data])
    if form.first_day.data:
        conditions.append(model.created_at >= get_day_start(form.first_day.data))
    if form.last_day.data:
        conditions.append(model.created_at < get_day_end(form.last_day.data))
    return conditions
