"""Builds finished jobs as rows, because running thousands through the services would be slow."""

from collections import Counter, defaultdict
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import delete

from dev.history.towns import TOWN_LAYOUTS, Town, create_towns, generate_name
from zammour.business_settings.service import get_business_settings
from zammour.core.runtime.clock import get_day_start, get_local_date, get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows
from zammour.deliveries.booking import MAX_ORDER_NUMBER
from zammour.deliveries.models import DebtKind, DeliveryCancelReason, DeliveryOrder, DeliveryState
from zammour.dispatch.driver_statistics import DriverStatistics
from zammour.dispatch.empty_searches import EmptySearch
from zammour.drivers.models import DriverProfile
from zammour.metering.measurement import DistanceMethod
from zammour.points.models import PointsEntry, PointsReason
from zammour.points.service import calculate_ride_points
from zammour.pricing.fares import calculate_fare, get_current_tariff
from zammour.reports.daily_reports import list_days
from zammour.reports.models import DailyReport
from zammour.rides.models import (
    DistanceSource,
    RatingReason,
    Ride,
    RideActor,
    RideCancelReason,
    RideState,
)
from zammour.stores.models import Store

DAILY_RIDES_PER_DRIVER = 4
# From Monday to Sunday.
WEEKDAY_FACTORS = (0.9, 0.85, 0.95, 1.1, 1.35, 1.2, 0.8)


def seed_history(day_count: int = 30) -> None:
    if count_rows(Store, Store.name == TOWN_LAYOUTS[0][0]):
        return
    random = Random(1)
    builder = HistoryBuilder(random)
    for town in create_towns(random):
        for user in [town.store.owner, *town.riders, *(driver.user for driver in town.drivers)]:
            user.created_at = builder.now - timedelta(days=day_count + random.uniform(0, 10))
        for created_at in builder.generate_request_times(day_count, len(town.drivers)):
            builder.add_ride(town, created_at)
            if random.random() < 0.25:
                builder.add_order(town, created_at)
            if random.random() < 0.5 / len(town.drivers):
                db.session.add(
                    EmptySearch(lat=town.store.lat, lng=town.store.lng, created_at=created_at)
                )
    for driver_id, counters in builder.counters_by_driver.items():
        db.session.add(DriverStatistics(driver_id=driver_id, **counters))
    db.session.execute(delete(DailyReport))  # The stored days lack these jobs.


class HistoryBuilder:
    def __init__(self, random: Random) -> None:
        self.random = random
        self.now = get_now()
        self.tariff = get_current_tariff()
        self.lbp_per_usd = get_business_settings().lbp_per_usd
        self.counters_by_driver: dict[UUID, Counter[str]] = defaultdict(Counter)
        self.order_counts_by_store: Counter[UUID] = Counter()

    def generate_request_times(self, day_count: int, driver_count: int) -> list[datetime]:
        """Demand grows through the month, and peaks on Fridays and in the early evening."""
        times = []
        for day_index, day in enumerate(list_days(get_local_date(), day_count)):
            factor = WEEKDAY_FACTORS[day.weekday()] * (0.7 + day_index / 70)
            for _ in range(round(driver_count * DAILY_RIDES_PER_DRIVER * factor)):
                times.append(
                    get_day_start(day) + timedelta(hours=self.random.triangular(6, 23, 17))
                )
        return sorted(time for time in times if time < self.now - timedelta(hours=1))

    def add_ride(self, town: Town, created_at: datetime) -> None:
        trip, driver = self.random.choice(town.trips), self.random.choice(town.drivers)
        fare = calculate_fare(trip.route.distance_meters, self.tariff)
        expires_at = created_at + timedelta(seconds=30)
        ride = Ride(
            id=uuid4(),
            rider=self.random.choice(town.riders),
            driver=driver,
            state=RideState.EXPIRED,
            pickup_lat=trip.route.path[0].lat,
            pickup_lng=trip.route.path[0].lng,
            drop_lat=trip.route.path[-1].lat,
            drop_lng=trip.route.path[-1].lng,
            pickup_name=trip.pickup_name,
            destination_name=trip.destination_name,
            trip=trip.route,
            tariff=self.tariff,
            lbp_per_usd=self.lbp_per_usd,
            distance_meters=fare.distance_meters,
            est_fare_lbp=fare.total_lbp,
            pin="4807",
            created_at=created_at,
            offer_expires_at=expires_at,
            ended_at=expires_at,
        )
        db.session.add(ride)
        if not self._offer_job(driver):
            return
        ride.assigned_at = created_at + timedelta(seconds=self.random.uniform(4, 25))
        if self.random.random() < 0.07:
            self._cancel_ride(ride)
        else:
            self._complete_ride(ride)

    def add_order(self, town: Town, created_at: datetime) -> None:
        trip, driver = self.random.choice(town.store_trips), self.random.choice(town.drivers)
        fare = calculate_fare(trip.route.distance_meters, self.tariff)
        order = DeliveryOrder(
            store=town.store,
            owner_id=town.store.owner_id,
            number=self.order_counts_by_store[town.store.id] % MAX_ORDER_NUMBER + 1,
            customer_name=generate_name(self.random),
            customer_phone=f"+96176{self.random.randrange(100_000, 1_000_000)}",
            note="",
            collect_amount_lbp=self.random.randrange(3, 30) * 50_000,
            drop_lat=trip.route.path[-1].lat,
            drop_lng=trip.route.path[-1].lng,
            destination_name=trip.destination_name,
            trip=trip.route,
            distance_meters=fare.distance_meters,
            fee_lbp=fare.total_lbp,
            lbp_per_usd=self.lbp_per_usd,
            created_at=created_at,
            link_expires_at=created_at + timedelta(days=1),
            fee_accepted_at=created_at + timedelta(minutes=2),
            ended_at=created_at + timedelta(minutes=22),
        )
        self.order_counts_by_store[town.store.id] += 1
        db.session.add(order)
        if not self._offer_job(driver):
            order.state, order.cancel_reason = (
                DeliveryState.CANCELLED,
                DeliveryCancelReason.NO_DRIVER,
            )
            return
        order.state, order.driver = DeliveryState.DELIVERED, driver
        order.assigned_at = created_at + timedelta(minutes=3)
        order.picked_up_at = created_at + timedelta(minutes=9)
        if self.now - created_at < timedelta(days=4) and order.number % 8 == 0:
            order.debt = DebtKind.CASH
        else:
            order.settled_at = created_at + timedelta(minutes=50)
        self.counters_by_driver[driver.user_id]["completed_count"] += 1

    def _offer_job(self, driver: DriverProfile) -> bool:
        is_accepted = self.random.random() < 0.88
        self.counters_by_driver[driver.user_id][
            "accepted_count" if is_accepted else "missed_count"
        ] += 1
        return is_accepted

    def _cancel_ride(self, ride: Ride) -> None:
        ride.state, ride.cancel_reason = RideState.CANCELLED, RideCancelReason.CANCELLED
        ride.cancelled_by = self.random.choice([RideActor.RIDER, RideActor.DRIVER])
        ride.ended_at = ride.assigned_at + timedelta(minutes=2)
        if ride.cancelled_by == RideActor.DRIVER:
            self.counters_by_driver[ride.driver.user_id]["cancelled_count"] += 1

    def _complete_ride(self, ride: Ride) -> None:
        ride.state = RideState.COMPLETED
        ride.arrived_at = ride.assigned_at + timedelta(minutes=self.random.triangular(1, 10, 3))
        ride.started_at = ride.arrived_at + timedelta(minutes=1)
        ride.ended_at = ride.started_at + timedelta(seconds=ride.trip.duration_seconds)
        ride.dropped_off_at = ride.driver.last_seen_at = ride.ended_at
        ride.driver.ride_count += 1
        ride.final_fare_lbp = ride.est_fare_lbp
        ride.distance_source, ride.distance_method = DistanceSource.GPS, DistanceMethod.QUOTED_ROUTE
        ride.driven_path = ride.trip.path
        ride.points_earned = calculate_ride_points(ride.final_fare_lbp)
        ride.rider.points_balance += ride.points_earned
        entry = PointsEntry(
            user_id=ride.rider.id,
            delta=ride.points_earned,
            reason=PointsReason.RIDE,
            ref_id=ride.id,
            subject=ride.destination_name,
            created_at=ride.ended_at,
        )
        db.session.add(entry)
        self.counters_by_driver[ride.driver.user_id]["completed_count"] += 1
        if self.random.random() < 0.5:
            self._rate_ride(ride)

    def _rate_ride(self, ride: Ride) -> None:
        [ride.rating] = self.random.choices([5, 4, 3, 2], weights=[70, 20, 7, 3])
        if ride.rating <= 3:
            ride.rating_reasons = [self.random.choice(list(RatingReason))]
        ride.driver.rating_sum += ride.rating
        ride.driver.rating_count += 1
