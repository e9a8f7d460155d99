from io import BytesIO

import pytest
from PIL import Image

from dev.factories.applications import (
    approve_application,
    create_application,
    create_driver_with_photo,
)
from dev.factories.rides import create_ride
from tests.helpers.clients import create_client
from zammour.core.storage.database import db
from zammour.photos.storage import get_photo_storage
from zammour.privacy.deletion import delete_account
from zammour.rides.sharing import create_share_url


def put_consent(driver, has_consent):
    return create_client(driver).put("/driver/photo-consent", json={"hasPhotoConsent": has_consent})


def test_rider_sees_no_photo_before_consent():
    ride = create_ride(state="accepted", driver=approve_application(create_application()).user)

    assert create_client(ride.rider).get(f"/rides/{ride.id}").json["driver"]["photoUrl"] is None


def test_photo_is_small_copy():
    response = create_client().get(create_driver_with_photo().photo_url)

    assert Image.open(BytesIO(response.data)).size == (160, 160)


def test_trip_page_shows_photo():
    profile = create_driver_with_photo()
    ride = create_ride(state="accepted", driver=profile.user)

    assert profile.photo_url in create_client().get(create_share_url(ride.id, ride.rider)).text


def test_withdrawn_address_stays_invalid_after_new_consent():
    profile = create_driver_with_photo()
    photo_url = profile.photo_url
    put_consent(profile.user, False)

    put_consent(profile.user, True)

    assert create_client().get(photo_url).status_code == 404


def test_account_deletion_deletes_file():
    profile = create_driver_with_photo()
    photo_path = profile.photo_path
    db.session.commit()

    delete_account(profile.user)
    db.session.commit()

    with pytest.raises(FileNotFoundError):
        get_photo_storage().read_file(photo_path)
