from sqlalchemy import bindparam, exists, select

from zammour.accounts.models import User
from zammour.applications.models import DriverApplication
from zammour.audit.models import AuditEntry
from zammour.core.auth.access import Role
from zammour.core.http.pagination import PagedQuery
from zammour.drivers.models import DriverProfile
from zammour.rides.models import Ride
from zammour.stores.models import StaffMembership, Store
from zammour.web.console.navigation import PENDING_COUNT_COLUMNS


def build_list_query(model: type[User]) -> PagedQuery:
    statement = select(
        model.id,
        model.created_at,
        model.name,
        model.phone,
        model.roles,
        model.suspended_at,
        *PENDING_COUNT_COLUMNS,
    )
    return PagedQuery(statement.where(model.deleted_at.is_(None)))


LIST_QUERY = build_list_query(User)
ACTIVE_RIDE_ID = (
    select(Ride.id)
    .where((Ride.rider_id == User.id) | (Ride.driver_id == User.id), Ride.ended_at.is_(None))
    .limit(1)
)
# The user, their driver profile and their last submitted application.
ITEM_STATEMENT = (
    select(
        User.id,
        User.created_at,
        User.name,
        User.phone,
        User.roles,
        User.points_balance,
        User.suspended_at,
        User.deleted_at,
        DriverProfile.plate,
        DriverProfile.vehicle_colour,
        DriverApplication.id.label("application_id"),
        DriverApplication.state.label("application_state"),
        ACTIVE_RIDE_ID.label("active_ride_id"),
        exists().where(AuditEntry.affected_user_id == User.id).label("has_audit_entries"),
    )
    .where(User.id == bindparam("id"))
    .outerjoin(DriverProfile, DriverProfile.user_id == User.id)
    .outerjoin(
        DriverApplication,
        (DriverApplication.user_id == User.id) & DriverApplication.submitted_at.is_not(None),
    )
    .order_by(DriverApplication.submitted_at.desc())
    .limit(1)
)
STORE_STATEMENTS_BY_ROLE = {
    Role.STORE: select(Store.id, Store.name).where(Store.owner_id == bindparam("user_id")),
    Role.COUNTER: select(Store.id, Store.name)
    .join(StaffMembership)
    .where(StaffMembership.user_id == bindparam("user_id")),
}
