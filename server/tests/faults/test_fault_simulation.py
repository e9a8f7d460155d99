import subprocess
import sys

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from dev.faults import invariants
from dev.faults.journal import Acknowledgement, Journal
from dev.processes import SERVER_DIRECTORY
from tests.helpers.trips import post_as_driver
from zammour.core.runtime.clock import get_now
from zammour.rides.models import Ride


def test_short_simulation_finds_no_violation(tmp_path):
    options = ["--jobs=20", "--rounds=1", f"--log-file={tmp_path / 'faults.log'}"]
    command = [sys.executable, "-m", "dev.faults", *options]

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE, text=True)

    assert result.stdout.endswith("Violations: 0\n"), result.stdout


def test_check_reports_action_that_was_lost_and_repeated():
    ride = create_ride()
    journal = Journal([Acknowledgement(Ride, post_as_driver(ride, "accept").json, False)])
    ride.assigned_at = get_now()

    [violation] = invariants.find_lost_actions(journal)

    assert "lost assigned_at" in violation


def test_check_reports_row_that_no_client_created():
    ride = create_ride()

    assert invariants.find_duplicate_rows(Journal()) == [f"Ride {ride.id} was never acknowledged"]


def test_check_reports_balance_that_differs_from_ledger():
    user = create_user(points_balance=10)

    assert invariants.find_inconsistent_rows() == [
        f"Balance differs from the ledger for user {user.id}"
    ]


def test_check_reports_overlapping_jobs():
    order = create_delivery(state="assigned")
    create_ride(state="cancelled", driver=order.driver.user, assigned_at=order.assigned_at)

    assert invariants.find_inconsistent_rows() == [
        f"Two jobs overlapped for driver {order.driver_id}"
    ]


def test_check_reports_unfinished_ride():
    ride = create_ride(state="accepted")

    assert f"Unfinished ride {ride.id}" in invariants.find_unfinished_rows()
