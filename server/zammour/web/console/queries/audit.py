from sqlalchemy import bindparam, select

from zammour.audit.models import AuditEntry
from zammour.core.http.pagination import PagedQuery
from zammour.web.console.navigation import PENDING_COUNT_COLUMNS
from zammour.web.console.people import select_person

LOG_STATEMENT = select(
    AuditEntry.id,
    AuditEntry.created_at,
    AuditEntry.action,
    AuditEntry.subject_id,
    AuditEntry.details,
    select_person(AuditEntry.actor_id).label("actor"),
    select_person(AuditEntry.affected_user_id).label("affected_user"),
    *PENDING_COUNT_COLUMNS,
)
LOG_QUERY = PagedQuery(LOG_STATEMENT)
USER_LOG_QUERY = PagedQuery(
    LOG_STATEMENT.where(AuditEntry.affected_user_id == bindparam("user_id"))
)
