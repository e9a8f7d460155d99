from collections.abc import Mapping
from datetime import date, timedelta
from typing import Any

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.photos import create_upload
from dev.specimen_photos import draw_specimen_photo
from zammour.accounts.models import User
from zammour.applications import review, service
from zammour.applications.models import DriverApplication, PhotoKind, UpdateKind
from zammour.core.runtime.clock import get_local_date
from zammour.core.storage.database import db
from zammour.driver_photos.service import set_photo_consent
from zammour.drivers.models import DriverProfile, VehicleColour

DEFAULT_FIELD_VALUES = {
    "full_name": "Samir Youssef Daher",
    "date_of_birth": date(1994, 3, 17),
    "town": "Tripoli",
    "licence_number": "2841937",
    "plate": "M 482193",
    "vehicle_colour": VehicleColour.RED,
}


def create_draft_application(user: User | None = None, **field_values: Any) -> DriverApplication:
    """Create a draft that has every field and photo."""
    user = user or create_user()
    application = service.create_application(user, **{**DEFAULT_FIELD_VALUES, **field_values})
    for kind in PhotoKind:
        content = draw_specimen_photo(kind, **application.field_values)
        service.set_photo(application.id, user, kind, create_upload(content))
    db.session.flush()
    return application


def create_application(user: User | None = None, **field_values: Any) -> DriverApplication:
    """Create a submitted application."""
    application = create_draft_application(user, **field_values)
    return service.submit_application(application.id, application.user)


def create_driver_update(driver: User, kind: UpdateKind, **field_values: Any) -> DriverApplication:
    """Create a submitted update. `field_values` has the fields that `kind` requires."""
    application = service.start_driver_update(driver, kind)
    service.update_application(application.id, driver, **field_values)
    for photo_kind in set(PhotoKind).intersection(application.required_items):
        content = draw_specimen_photo(photo_kind, **{**DEFAULT_FIELD_VALUES, **field_values})
        service.set_photo(application.id, driver, photo_kind, create_upload(content))
    return service.submit_application(application.id, driver)


def flag_application(
    application: DriverApplication, notes_by_item: Mapping[str, str]
) -> DriverApplication:
    reviewer = create_reviewer()
    return review.flag_application(application.id, reviewer, application.version, notes_by_item)


def approve_application(
    application: DriverApplication, licence_valid_days: int = 1_000
) -> DriverApplication:
    expires_on = get_local_date() + timedelta(days=licence_valid_days)
    reviewer = create_reviewer()
    return review.approve_application(application.id, reviewer, application.version, expires_on)


def reject_application(
    application: DriverApplication, note: str = "The licence has expired."
) -> DriverApplication:
    return review.reject_application(application.id, create_reviewer(), application.version, note)


def create_driver_with_photo() -> DriverProfile:
    driver = approve_application(create_application()).user
    return set_photo_consent(driver, has_photo_consent=True)
