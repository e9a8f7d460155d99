from dataclasses import replace
from datetime import datetime

from sqlalchemy import delete, select

from zammour.accounts.models import User
from zammour.core.database import db
from zammour.core.locales import LocalizedText
from zammour.rides.models import Ride, RideFix

ERASED_NAME: LocalizedText = {"en": "—", "ar": "—"}
# Two decimals are about 1 km, which identifies no address.
ANONYMOUS_COORDINATE_DECIMALS = 2


def anonymize_rides(user: User) -> None:
    """Delete the traces of the user's rides, and the addresses of those taken as the rider."""
    ride_ids = select(Ride.id).where((Ride.rider_id == user.id) | (Ride.driver_id == user.id))
    db.session.execute(delete(RideFix).where(RideFix.ride_id.in_(ride_ids)))
    for ride in db.session.scalars(select(Ride).where(Ride.rider_id == user.id)).all():
        ride.pickup_lat, ride.pickup_lng, ride.drop_lat, ride.drop_lng = (
            round(degrees, ANONYMOUS_COORDINATE_DECIMALS)
            for degrees in (*ride.pickup, *ride.destination)
        )
        ride.pickup_name = ride.destination_name = ERASED_NAME
        ride.trip = replace(ride.trip, path=[ride.pickup, ride.destination])
        ride.approach = ride.share_token = ride.cancel_note = None


def delete_fixes_before(cutoff: datetime) -> None:
    db.session.execute(delete(RideFix).where(RideFix.recorded_at < cutoff))
