"""Loads each driver's Assignment from the cache, or else from PostgreSQL."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from zammour.accounts.models import AuthSession
from zammour.accounts.sessions import load_users
from zammour.dispatch.assignment_cache import Assignment, cache_assignments, read_cached_assignments
from zammour.dispatch.models import OfferState
from zammour.jobs.handlers import JOB_HANDLERS
from zammour.jobs.queries import OpenJob, fetch_open_jobs
from zammour.tracking.driving_sessions import fetch_driving_sessions


def load_assignments(user_ids: Sequence[UUID]) -> dict[UUID, Assignment]:
    """Map each driver in `user_ids` to an Assignment. Other users are omitted."""
    assignments = read_cached_assignments(user_ids)
    uncached_ids = [user_id for user_id in user_ids if user_id not in assignments]
    if uncached_ids:
        sessions = fetch_driving_sessions(uncached_ids)
        load_users([session.id for session in sessions.values()])  # Renews the sessions.
        fetched_assignments = {
            driver_id: _add_session(_build_assignment(open_job), sessions.get(driver_id))
            for driver_id, open_job in fetch_open_jobs(uncached_ids).items()
        }
        cache_assignments(fetched_assignments)
        assignments.update(fetched_assignments)
    return assignments


def _build_assignment(open_job: OpenJob | None) -> Assignment:
    if open_job is None:
        return Assignment()
    offer, job = open_job
    if offer.state == OfferState.PENDING:
        return Assignment(has_pending_offer=True)
    return JOB_HANDLERS[offer.type].build_assignment(job)


def _add_session(assignment: Assignment, session: AuthSession | None) -> Assignment:
    if session is None:
        return assignment
    return replace(
        assignment,
        driving_session_id=session.id.hex,
        session_expiry_timestamp=session.expires_at.timestamp(),
    )
