"""Fills the console pages that finished jobs leave empty."""

from dev.factories.accounts import create_user
from dev.factories.drivers import create_driver
from dev.factories.rides import create_flagged_ride, create_held_award
from dev.seeds.accounts import ensure_test_user
from zammour.audit.models import AuditAction, AuditEntry
from zammour.audit.service import record_audit_entry
from zammour.core.auth.access import Role
from zammour.core.storage.transactions import count_rows
from zammour.moderation.service import suspend_user
from zammour.rides.point_holds import resolve_hold


def seed_reviews() -> None:
    if count_rows(AuditEntry, AuditEntry.action == AuditAction.HOLD_DROPPED):
        return
    create_flagged_ride(create_driver(name="Tony Matar"))
    create_held_award(create_user(name="Rana Itani"))

    reviewer, rider = ensure_test_user(Role.REVIEWER), create_user(name="Ziad Karam")
    award = resolve_hold(create_held_award(rider).id, is_released=False)
    record_audit_entry(reviewer, AuditAction.HOLD_DROPPED, award, rider)
    suspend_user(rider.id, reviewer)
    record_audit_entry(reviewer, AuditAction.USER_SUSPENDED, rider, rider)
