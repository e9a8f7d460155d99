from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import select

from zammour.accounts.models import User
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.rides.models import Ride, RideState


@dataclass(frozen=True)
class DailyEarnings:
    date: date
    cash_lbp: int
    ride_count: int
    delivery_count: int


def calculate_today_earnings(driver: User) -> DailyEarnings:
    """Sum the fares and fees of the local day. Cash collected for goods belongs to the store."""
    time_zone = ZoneInfo(get_settings().time_zone)
    today = get_now().astimezone(time_zone).date()
    day_start = datetime.combine(today, time.min, time_zone)
    fares = db.session.scalars(
        select(Ride.final_fare_lbp).where(
            Ride.driver_id == driver.id,
            Ride.state == RideState.COMPLETED,
            Ride.ended_at >= day_start,
        )
    ).all()
    fees = db.session.scalars(
        select(DeliveryOrder.fee_lbp).where(
            DeliveryOrder.driver_id == driver.id,
            DeliveryOrder.state == DeliveryState.DELIVERED,
            DeliveryOrder.ended_at >= day_start,
        )
    ).all()
    return DailyEarnings(today, sum(filter(None, [*fares, *fees])), len(fares), len(fees))
