from sqlalchemy import bindparam, select

from zammour.core.http.pagination import PagedQuery
from zammour.drivers.models import DriverProfile
from zammour.rides.models import Ride
from zammour.web.console.navigation import PENDING_COUNT_COLUMNS
from zammour.web.console.people import select_person

RIDER = select_person(Ride.rider_id).label("rider")
# Oldest first, which puts stuck rides at the top.
LIST_QUERY = PagedQuery(
    select(
        Ride.id, Ride.created_at, Ride.state, Ride.rider_left_at, RIDER, *PENDING_COUNT_COLUMNS
    ).where(Ride.ended_at.is_(None)),
    oldest_first=True,
)
ITEM_STATEMENT = (
    select(
        Ride.id,
        Ride.state,
        Ride.pickup_name,
        Ride.destination_name,
        Ride.distance_meters,
        Ride.est_fare_lbp,
        Ride.final_fare_lbp,
        Ride.created_at,
        Ride.assigned_at,
        Ride.arrived_at,
        Ride.started_at,
        Ride.rider_left_at,
        Ride.dropped_off_at,
        Ride.ended_at,
        RIDER,
        select_person(Ride.driver_id).label("driver"),
        DriverProfile.plate,
        DriverProfile.vehicle_colour,
        DriverProfile.last_seen_at,
    )
    .join(Ride.driver)
    .where(Ride.id == bindparam("id"))
)
