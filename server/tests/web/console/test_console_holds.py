import pytest

from dev.factories.rides import create_held_award
from tests.helpers.console import get_alerts, get_ids, get_listed_ids, list_audit_entries
from zammour.rides.point_holds import resolve_hold


def test_list_has_only_held_awards_oldest_first(console):
    resolve_hold(create_held_award().id, is_released=False)
    awards = [create_held_award(), create_held_award()]

    assert get_listed_ids(console, "/console/holds") == get_ids(awards)


@pytest.mark.parametrize(("outcome", "expected_balance"), [("release", 14), ("drop", 0)])
def test_outcome_determines_balance(console, outcome, expected_balance):
    award = create_held_award()

    console.submit_form(f"/console/holds/{award.id}/{outcome}")

    assert award.user.points_balance == expected_balance


@pytest.mark.parametrize(
    ("outcome", "expected_action"), [("release", "hold.released"), ("drop", "hold.dropped")]
)
def test_outcome_is_audited(console, outcome, expected_action):
    award = create_held_award()

    console.submit_form(f"/console/holds/{award.id}/{outcome}")

    [entry] = list_audit_entries()
    assert (entry.action, entry.affected_user_id) == (expected_action, award.user_id)


def test_releasing_dropped_award_is_rejected(console):
    award = resolve_hold(create_held_award().id, is_released=False)

    response = console.submit_form(f"/console/holds/{award.id}/release")

    assert get_alerts(response) == ["The status has changed, so this is no longer possible."]
