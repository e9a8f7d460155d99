import pytest

from dev.factories.accounts import create_user
from dev.factories.rides import HAMRA, create_ride
from dev.processes import wait_until
from tests.helpers.clock import advance_clock
from zammour.accounts.models import AuthSession, SignInCode, SocketConnection
from zammour.accounts.sessions import create_session, issue_token
from zammour.accounts.sign_in_codes import send_code
from zammour.core.http.models import IdempotencyRecord
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows, insert_row
from zammour.dispatch.models import Offer, OfferState
from zammour.metering.models import JobFix
from zammour.privacy.tasks import delete_expired_rows, delete_expired_traces

RETENTION_DAYS_BY_MODEL = {
    SignInCode: 7,
    SocketConnection: 7,
    IdempotencyRecord: 7,
    Offer: 7,
    AuthSession: 30 + 7,
    JobFix: 90,
}


def create_row_of_each_model():
    ride, now = create_ride(state="completed"), get_now()
    send_code(ride.rider.phone, "127.0.0.1")
    insert_row(SocketConnection(socket_id="socket-1", session_id=create_session(ride.rider).id))
    insert_row(IdempotencyRecord(user_id=ride.rider_id, path="/rides", key="tap-1"))
    insert_row(
        Offer(driver_id=ride.driver_id, ride_id=ride.id, state=OfferState.FINISHED, expires_at=now)
    )
    insert_row(JobFix(job_id=ride.id, recorded_at=now, accuracy_meters=5, **HAMRA._asdict()))


def run_retention_tasks():
    db.session.commit()
    delete_expired_traces()
    delete_expired_rows()


@pytest.mark.parametrize(("model", "retention_days"), RETENTION_DAYS_BY_MODEL.items())
def test_row_is_kept_during_retention_period(model, retention_days):
    create_row_of_each_model()
    advance_clock(days=retention_days, hours=-1)

    run_retention_tasks()

    assert count_rows(model) == 1


@pytest.mark.parametrize(("model", "retention_days"), RETENTION_DAYS_BY_MODEL.items())
def test_row_is_deleted_after_retention_period(model, retention_days):
    create_row_of_each_model()
    advance_clock(days=retention_days, hours=1)

    run_retention_tasks()

    assert count_rows(model) == 0


def test_offer_of_unfinished_ride_is_kept():
    create_ride(state="in_progress")
    advance_clock(days=8)

    run_retention_tasks()

    assert count_rows(Offer) == 1


def test_open_socket_is_disconnected_with_its_row(connect_socket):
    socket = connect_socket(issue_token(create_user()))
    advance_clock(days=8)

    run_retention_tasks()

    assert wait_until(lambda: not socket.client.connected)
