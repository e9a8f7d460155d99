from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import joinedload

from zammour.applications.models import ApplicationState, DriverApplication
from zammour.core.http.pagination import PagedQuery
from zammour.web.console.navigation import PENDING_COUNT_COLUMNS

LIST_STATEMENT = select(
    DriverApplication.id,
    DriverApplication.submitted_at,
    DriverApplication.full_name,
    DriverApplication.town,
    func.jsonb_array_length(DriverApplication.resolved_flags).label("correction_count"),
    *PENDING_COUNT_COLUMNS,
).where(DriverApplication.state == bindparam("state"), DriverApplication.submitted_at.is_not(None))
QUEUE_QUERY = PagedQuery(LIST_STATEMENT, oldest_first=True, time_column_name="submitted_at")
DECIDED_QUERY = PagedQuery(LIST_STATEMENT, time_column_name="submitted_at")
ITEM_STATEMENT = (
    select(DriverApplication)
    .filter_by(id=bindparam("id"))
    .where(DriverApplication.state != ApplicationState.DRAFT)
    .options(joinedload(DriverApplication.user, innerjoin=True))
)
