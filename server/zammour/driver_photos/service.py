"""The small copy of a driver's approved selfie. It exists only while the driver consents."""

from io import BytesIO
from uuid import UUID

from werkzeug.datastructures import FileStorage

from zammour.accounts.models import User
from zammour.applications.models import PhotoKind
from zammour.applications.queries import find_approved_application
from zammour.core.errors import ConflictError
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.drivers.models import DriverProfile
from zammour.drivers.service import lock_driver_profile
from zammour.photos.processing import create_thumbnail
from zammour.photos.service import delete_photo, save_photo
from zammour.photos.storage import get_photo_storage

DIRECTORY_NAME = "drivers"
THUMBNAIL_PIXELS = 160


def set_photo_consent(driver: User, has_photo_consent: bool) -> DriverProfile:
    profile = lock_driver_profile(driver.id)
    profile.has_photo_consent = has_photo_consent
    if has_photo_consent:
        profile.photo_path = profile.photo_path or _copy_selfie(driver)
    elif profile.photo_path:
        delete_photo(profile.photo_path)
        profile.photo_path = None
    return profile


def erase_driver_photo(user: User) -> None:
    if db.session.get(DriverProfile, user.id):
        set_photo_consent(user, has_photo_consent=False)


def get_photo_path(photo_id: UUID) -> str:
    """Return the storage path of a photo that is currently shown, or raise NotFoundError."""
    photo_path = f"{DIRECTORY_NAME}/{photo_id.hex}.jpg"
    get_row(DriverProfile, DriverProfile.photo_path == photo_path)
    return photo_path


def _copy_selfie(driver: User) -> str:
    application = find_approved_application(driver.id, PhotoKind.SELFIE)
    if application is None:
        raise ConflictError("no_approved_selfie", f"Driver {driver.id} has no approved selfie")
    selfie = get_photo_storage().read_file(application.photo_paths[PhotoKind.SELFIE])
    thumbnail = create_thumbnail(selfie, THUMBNAIL_PIXELS)
    return save_photo(FileStorage(BytesIO(thumbnail)), DIRECTORY_NAME)
