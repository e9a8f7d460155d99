from dataclasses import replace
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, func, or_, select, update
from sqlalchemy.orm import InstrumentedAttribute

from zammour.accounts.models import User
from zammour.core.locales import LocalizedText
from zammour.core.storage.database import db
from zammour.dispatch.redaction import anonymize_coordinate
from zammour.metering.traces import delete_traces
from zammour.rides.models import Ride
from zammour.rides.queries import build_participant_condition

ERASED_NAME: LocalizedText = {"en": "—", "ar": "—"}
BOOKING_COLUMNS = (Ride.passenger_name, Ride.passenger_phone, Ride.pickup_note)


def anonymize_rides(user: User) -> None:
    """Erase the traces and notes of `user`'s rides, and the addresses where `user` was rider."""
    delete_traces(select(Ride.id).where(build_participant_condition(user)))
    _erase_driven_paths(build_participant_condition(user))
    _clear_columns(build_participant_condition(user), Ride.cancel_note)
    _clear_columns(Ride.rider_id == user.id, *BOOKING_COLUMNS)
    for ride in db.session.scalars(select(Ride).where(Ride.rider_id == user.id)).all():
        ride.pickup_lat, ride.pickup_lng = anonymize_coordinate(ride.pickup)
        ride.drop_lat, ride.drop_lng = anonymize_coordinate(ride.destination)
        ride.pickup_name = ride.destination_name = ERASED_NAME
        ride.pickup_area = ride.destination_area = None
        ride.trip = replace(ride.trip, path=[ride.pickup, ride.destination])
        ride.share_token = None


def erase_driven_paths_before(cutoff: datetime) -> None:
    _erase_driven_paths(Ride.started_at < cutoff)


def erase_booking_details_before(cutoff: datetime) -> None:
    _clear_columns(Ride.ended_at < cutoff, *BOOKING_COLUMNS, Ride.cancel_note)


def _clear_columns(condition: ColumnElement[bool], *columns: InstrumentedAttribute[Any]) -> None:
    has_value = or_(*(column.is_not(None) for column in columns))
    db.session.execute(update(Ride).where(condition, has_value).values(dict.fromkeys(columns)))


def _erase_driven_paths(condition: ColumnElement[bool]) -> None:
    _clear_columns(condition, Ride.driven_path)
    # After a change of destination, `trip.path` starts with the path driven before the change.
    point_count = func.jsonb_array_length(func.jsonb_extract_path(Ride.trip, "path"))
    statement = select(Ride).where(condition, Ride.destination_change_count > 0, point_count > 2)
    for ride in db.session.scalars(statement).all():
        ride.trip = replace(ride.trip, path=[ride.pickup, ride.destination])
