from functools import partial

import pytest

from dev.factories.accounts import create_reviewer
from dev.factories.applications import (
    create_application,
    create_draft_application,
    flag_application,
)
from tests.helpers.concurrency import run_concurrently
from tests.helpers.console import (
    create_console_client,
    get_alerts,
    get_ids,
    get_listed_ids,
    list_audit_entries,
)
from zammour.applications.service import submit_application, update_application


@pytest.fixture
def application():
    return create_application(plate="M 48219")


def prepare_decision(client, application, decision, fields=None):
    path = f"/console/applications/{application.id}/{decision}"
    default_fields = {"version": application.version, "licence_expires_on": "2099-01-31"}
    return partial(client.submit_form, path, default_fields | (fields or {}))


def submit_decision(*arguments):
    return prepare_decision(*arguments)()


def test_queue_is_ordered_by_submission_time(console):
    drafts = [create_draft_application() for _ in range(3)]
    submitted = [submit_application(draft.id, draft.user) for draft in reversed(drafts[1:])]

    assert get_listed_ids(console, "/console/applications") == get_ids(submitted)


def test_link_to_flagged_application_lists_flagged_applications(console, application):
    create_application()
    flag_application(application, {"plate": "A digit is missing."})

    listed_ids = get_listed_ids(console, f"/console/applications/{application.id}")

    assert listed_ids == get_ids([application])


def test_draft_is_hidden(console):
    assert console.get(f"/console/applications/{create_draft_application().id}").status_code == 404


def test_reviewer_can_open_photo(console, application):
    response = console.get(f"/console/applications/{application.id}/photos/id_front")

    assert response.mimetype == "image/jpeg"


def test_approval_grants_driver_role(console, application):
    submit_decision(console, application, "approve")

    assert "driver" in application.user.roles


def test_decision_is_audited(console, reviewer, application):
    submit_decision(console, application, "reject", {"note": "The licence has expired."})

    [entry] = list_audit_entries()
    assert (entry.actor, entry.action) == (reviewer, "application.rejected")
    assert (entry.subject_id, entry.affected_user) == (application.id, application.user)


def test_only_checked_items_are_flagged(console, application):
    fields = {"vehicle-is_flagged": "y", "vehicle-note": " Too dark. ", "town-note": "Unchecked"}

    submit_decision(console, application, "flag", fields)

    assert [(flag["field"], flag["note"]) for flag in application.flags] == [
        ("vehicle", "Too dark.")
    ]


def test_flag_without_note_is_rejected_and_other_notes_are_kept(console, application):
    fields = {"vehicle-is_flagged": "y", "town-is_flagged": "y", "town-note": "Which village?"}

    response = submit_decision(console, application, "flag", fields)

    assert get_alerts(response) == ["Tell the applicant what to change."]
    assert "Which village?</textarea>" in response.text


def test_request_for_changes_requires_flag(console, application):
    response = submit_decision(console, application, "flag")

    assert get_alerts(response) == ["Flag at least one field or photo first."]


def test_rejection_requires_note(console, application):
    response = submit_decision(console, application, "reject", {"note": " \u200f"})

    assert (response.status_code, application.state) == (422, "submitted")


def test_rejection_is_audited_with_previous_status(console, application):
    submit_decision(console, application, "reject", {"note": "Expired."})

    assert "from <bdi>To review</bdi> to <bdi>Rejected</bdi>" in console.get("/console/audit").text


def test_resubmission_shows_previous_value(console, application):
    flag_application(application, {"plate": "A digit is missing."})
    update_application(application.id, application.user, plate="M 482193")
    submit_application(application.id, application.user)

    page_text = console.get(f"/console/applications/{application.id}").text

    assert 'Changed from <bdi dir="ltr">M 48219</bdi>' in " ".join(page_text.split())


def test_resubmission_shows_confirmed_field(console, application):
    flag_application(application, {"plate": "A digit is missing."})
    submit_application(application.id, application.user, confirmed_fields=["plate"])

    page = console.get(f"/console/applications/{application.id}")

    assert "the applicant confirms that it is correct" in page.text


def test_own_application_is_rejected(console, reviewer):
    response = submit_decision(console, create_application(reviewer), "approve")

    assert get_alerts(response) == ["Another reviewer must decide your own application."]


def test_two_concurrent_reviewers_produce_one_decision(console, application):
    other_console = create_console_client(create_reviewer())

    approval, rejection = run_concurrently(
        [
            prepare_decision(console, application, "approve"),
            prepare_decision(other_console, application, "reject", {"note": "Expired."}),
        ]
    )

    assert sorted([approval.status_code, rejection.status_code]) == [200, 409]
    assert len(list_audit_entries()) == 1
    assert ("driver" in application.user.roles) == (approval.status_code == 200)
