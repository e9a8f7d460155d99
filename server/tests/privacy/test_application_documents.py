import pytest

from dev.factories.accounts import create_reviewer
from dev.factories.applications import (
    approve_application,
    create_application,
    create_draft_application,
    flag_application,
    reject_application,
)
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import run_task
from zammour.core.storage.database import db
from zammour.photos.storage import get_photo_storage
from zammour.privacy.tasks import delete_expired_documents

FACTORIES_BY_STATE = {
    "draft": create_draft_application,
    "submitted": create_application,
    "needs_changes": lambda: flag_application(create_application(), {"vehicle": "Too dark."}),
    "approved": lambda: approve_application(create_application()),
    "rejected": lambda: reject_application(create_application()),
}


def download_id_photo(application, viewer):
    return create_client(viewer).get(f"/applications/{application.id}/photos/id_front")


def run_retention_after(days):
    db.session.commit()
    advance_clock(days=days)
    run_task(delete_expired_documents)


@pytest.mark.parametrize(
    ("state", "expected_status"), [("needs_changes", 200), ("approved", 404), ("rejected", 404)]
)
def test_applicant_downloads_photo_only_before_decision(state, expected_status):
    application = FACTORIES_BY_STATE[state]()

    assert download_id_photo(application, application.user).status_code == expected_status


def test_reviewer_downloads_photo_after_decision():
    assert download_id_photo(FACTORIES_BY_STATE["approved"](), create_reviewer()).status_code == 200


def test_decided_application_omits_document_data():
    client = create_client(FACTORIES_BY_STATE["approved"]().user)

    application = client.get("/applications/current").json["application"]

    assert application["photos"] == []
    assert set(application["fields"]) == {"fullName", "town", "plate", "vehicleColour"}


@pytest.mark.parametrize(
    ("state", "age_days", "is_kept"),
    [
        ("rejected", 89, True),
        ("rejected", 90, False),
        ("draft", 90, False),
        ("needs_changes", 90, False),
        ("submitted", 90, True),
        ("approved", 90, True),
    ],
)
def test_retention_deletes_rejected_and_abandoned_photos(state, age_days, is_kept):
    storage_path = FACTORIES_BY_STATE[state]().photo_paths["selfie"]

    run_retention_after(age_days)

    assert (get_photo_storage().root_directory / storage_path).exists() == is_kept


def test_edit_restarts_retention_period():
    application = create_draft_application()
    run_retention_after(60)
    create_client(application.user).patch(f"/applications/{application.id}", json={"town": "Tyre"})

    run_retention_after(60)

    assert len(application.photo_paths) == 5


def test_abandoned_correction_becomes_draft_without_document_data():
    application = FACTORIES_BY_STATE["needs_changes"]()

    run_retention_after(90)

    assert application.state == "draft"
    assert set(application.item_values) == {"fullName", "town", "plate", "vehicleColour"}
