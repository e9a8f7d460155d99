from dataclasses import replace
from datetime import datetime

from sqlalchemy import ColumnElement, select, update

from zammour.accounts.models import User
from zammour.core.locales import LocalizedText
from zammour.core.storage.database import db
from zammour.dispatch.redaction import anonymize_coordinate
from zammour.metering.traces import delete_traces
from zammour.rides.models import Ride
from zammour.rides.queries import build_participant_condition

ERASED_NAME: LocalizedText = {"en": "—", "ar": "—"}


def anonymize_rides(user: User) -> None:
    """Erase the traces and notes of `user`'s rides, and the addresses where `user` was rider."""
    delete_traces(select(Ride.id).where(build_participant_condition(user)))
    _erase_driven_paths(build_participant_condition(user))
    has_note = build_participant_condition(user) & Ride.cancel_note.is_not(None)
    db.session.execute(update(Ride).where(has_note).values(cancel_note=None))
    _erase_booking_details(Ride.rider_id == user.id)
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
    _erase_booking_details(Ride.ended_at < cutoff)


def _erase_booking_details(condition: ColumnElement[bool]) -> None:
    has_details = Ride.passenger_name.is_not(None) | Ride.pickup_note.is_not(None)
    statement = update(Ride).where(condition, has_details)
    db.session.execute(
        statement.values(passenger_name=None, passenger_phone=None, pickup_note=None)
    )


def _erase_driven_paths(condition: ColumnElement[bool]) -> None:
    has_path = Ride.driven_path.is_not(None)
    db.session.execute(update(Ride).where(condition, has_path).values(driven_path=None))
