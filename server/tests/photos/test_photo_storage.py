import pytest

from dev.factories.photos import create_upload
from zammour.core.errors import NotFoundError
from zammour.core.storage.database import db
from zammour.photos.service import delete_photo, save_photo, send_photo
from zammour.photos.storage import get_photo_storage


def is_stored(storage_path):
    return (get_photo_storage().root_directory / storage_path).exists()


@pytest.fixture
def storage_path():
    storage_path = save_photo(create_upload(), "tests")
    db.session.commit()
    return storage_path


def test_saved_photo_remains_after_commit(storage_path):
    assert is_stored(storage_path)


def test_saved_photo_is_removed_after_rollback():
    storage_path = save_photo(create_upload(), "tests")

    db.session.rollback()

    assert not is_stored(storage_path)


def test_deleted_photo_is_removed_after_commit(storage_path):
    delete_photo(storage_path)

    db.session.commit()

    assert not is_stored(storage_path)


def test_deleted_photo_remains_after_rollback(storage_path):
    delete_photo(storage_path)

    db.session.rollback()

    assert is_stored(storage_path)


def test_send_photo_raises_not_found_for_missing_file():
    with pytest.raises(NotFoundError):
        send_photo("tests/missing.jpg")
