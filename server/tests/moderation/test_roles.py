import pytest

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_ride
from dev.factories.stores import create_counter_staff, create_store
from tests.helpers.clock import advance_clock
from zammour.core.auth.access import Role
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.dispatch.offers import find_open_offer
from zammour.drivers.models import DriverProfile
from zammour.moderation.service import add_role, remove_role
from zammour.stores.service import list_counter_staff


def expect_conflict(code):
    return pytest.raises(ConflictError, check=lambda error: error.code == code)


def test_add_role_grants_reviewer_role():
    assert add_role(create_user().id, Role.REVIEWER).roles == ["rider", "reviewer"]


def test_add_role_restores_driver_role():
    driver = remove_role(create_driver().id, Role.DRIVER, create_reviewer())

    assert add_role(driver.id, Role.DRIVER).roles == ["rider", "driver"]


@pytest.mark.parametrize(
    ("role", "expected_code"),
    [
        (Role.DRIVER, "driver_profile_required"),
        (Role.STORE, "store_required"),
        (Role.COUNTER, "store_required"),
    ],
)
def test_add_role_requires_profile_or_store(role, expected_code):
    with expect_conflict(expected_code):
        add_role(create_user().id, role)


def test_add_role_rejects_deleted_account():
    with expect_conflict("account_deleted"):
        add_role(create_user(deleted_at=get_now()).id, Role.REVIEWER)


def test_removing_driver_role_takes_driver_offline():
    driver = create_online_driver(HAMRA)

    remove_role(driver.id, Role.DRIVER, create_reviewer())

    assert db.session.get(DriverProfile, driver.id).status == "offline"


def test_driver_role_is_kept_during_ride():
    with expect_conflict("active_job"):
        remove_role(create_ride(state="accepted").driver_id, Role.DRIVER, create_reviewer())


def test_driver_role_is_kept_during_delivery():
    order = create_delivery(state="assigned", driver=create_driver())

    with expect_conflict("active_job"):
        remove_role(order.driver_id, Role.DRIVER, create_reviewer())


def test_overdue_request_does_not_keep_driver_role():
    ride = create_ride()
    advance_clock(seconds=31)

    assert remove_role(ride.driver_id, Role.DRIVER, create_reviewer()).roles == ["rider"]


def test_removing_driver_role_declines_pending_delivery():
    driver = create_online_driver(HAMRA)
    create_delivery(state="searching")
    db.session.commit()
    offer = find_open_offer(driver.id)

    remove_role(driver.id, Role.DRIVER, create_reviewer())

    assert offer.state == "declined"


def test_removing_counter_role_removes_membership():
    store = create_store()

    remove_role(create_counter_staff(store).id, Role.COUNTER, create_reviewer())

    assert list_counter_staff(store) == []


def test_store_role_is_kept_while_user_owns_store():
    with expect_conflict("store_owned"):
        remove_role(create_store().owner_id, Role.STORE, create_reviewer())


def test_rider_role_cannot_be_removed():
    with expect_conflict("rider_role_fixed"):
        remove_role(create_user().id, Role.RIDER, create_reviewer())


def test_reviewer_removes_role_of_another_reviewer():
    assert remove_role(create_reviewer().id, Role.REVIEWER, create_reviewer()).roles == ["rider"]


def test_reviewer_cannot_remove_own_role():
    reviewer = create_reviewer()

    with expect_conflict("own_account"):
        remove_role(reviewer.id, Role.REVIEWER, reviewer)
