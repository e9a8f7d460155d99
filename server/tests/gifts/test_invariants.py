"""Random sequences of rides, reservations, cancellations, scans and expiries."""

from uuid import uuid4

from hypothesis import HealthCheck, settings, strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from dev.factories.accounts import create_user
from dev.factories.gifts import create_gift
from dev.factories.points import DESTINATION_NAME, create_member
from dev.factories.stores import create_counter_staff, create_store
from tests.helpers.clock import advance_clock
from tests.helpers.trips import run_task
from zammour.core.errors import ConflictError
from zammour.core.storage.database import db
from zammour.gifts.models import Reservation, ReservationState
from zammour.gifts.reservations import cancel_reservation, collect_reservation, reserve_gift
from zammour.gifts.tasks import expire_overdue_reservations
from zammour.points.models import PointsEntry
from zammour.points.service import award_ride_points

INITIAL_STOCK = 2
INVITER_BALANCE = 60
IS_PAID = Reservation.state.in_([ReservationState.RESERVED, ReservationState.COLLECTED])

member_indexes = strategies.integers(0, 2)


def run_transaction(function, *arguments):
    """Commit the call and return its result, or roll back on an ApiError and return None."""
    try:
        result = function(*arguments)
    except ConflictError:
        db.session.rollback()
        return None
    db.session.commit()
    return result


def sum_column(column, *conditions):
    return db.session.scalar(select(func.sum(column)).where(*conditions)) or 0


class RewardsMachine(RuleBasedStateMachine):
    reservations = Bundle("reservations")

    def __init__(self):
        super().__init__()
        self.inviter = create_member(INVITER_BALANCE)
        invitees = [create_user(invited_by=self.inviter.id) for _ in range(2)]
        self.members = [self.inviter, *invitees]
        self.earned_points = {self.inviter: INVITER_BALANCE} | dict.fromkeys(invitees, 0)
        self.store = create_store()
        self.staff = create_counter_staff(self.store)
        self.gifts = [
            create_gift(self.store, cost_points=cost_points, stock=INITIAL_STOCK)
            for cost_points in (12, 40)
        ]
        db.session.commit()

    @rule(member_index=member_indexes, fare_lbp=strategies.integers(100_000, 2_000_000))
    def complete_ride(self, member_index, fare_lbp):
        rider = self.members[member_index]
        run_transaction(award_ride_points, rider.id, uuid4(), fare_lbp, DESTINATION_NAME)
        is_first_ride = self.earned_points[rider] == 0
        if is_first_ride:
            self.earned_points[self.inviter] += 50
        self.earned_points[rider] += 10 + fare_lbp // 50_000

    @rule(target=reservations, member_index=member_indexes, gift_index=strategies.integers(0, 1))
    def reserve_gift(self, member_index, gift_index):
        member, gift = self.members[member_index], self.gifts[gift_index]
        return run_transaction(reserve_gift, gift.id, member, self.store.id) or multiple()

    @rule(reservation=reservations)
    def cancel_reservation(self, reservation):
        run_transaction(cancel_reservation, reservation.id, reservation.user)

    @rule(reservation=reservations)
    def scan_reservation(self, reservation):
        run_transaction(collect_reservation, reservation.qr_token, self.staff)

    @rule(days=strategies.sampled_from([14, 7]), is_worker_stopped=strategies.booleans())
    def advance_days(self, days, is_worker_stopped):
        advance_clock(days=days)
        if not is_worker_stopped:
            run_task(expire_overdue_reservations)

    @invariant()
    def check_balance_equals_ledger_sum(self):
        for member in self.members:
            ledger_sum = sum_column(PointsEntry.delta, PointsEntry.user_id == member.id)
            assert member.points_balance == ledger_sum

    @invariant()
    def check_points_are_conserved(self):
        for member in self.members:
            paid_points = sum_column(Reservation.cost_points, Reservation.user == member, IS_PAID)
            assert member.points_balance + paid_points == self.earned_points[member]

    @invariant()
    def check_stock_is_conserved(self):
        for gift in self.gifts:
            statement = select(func.count()).where(Reservation.gift_id == gift.id, IS_PAID)
            assert gift.stock + db.session.scalar(statement) == INITIAL_STOCK


def test_random_sequences_conserve_points_and_stock():
    run_state_machine_as_test(
        RewardsMachine,
        settings=settings(
            derandomize=True,
            max_examples=25,
            stateful_step_count=30,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
