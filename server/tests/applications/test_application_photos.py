import pytest
from PIL import ExifTags, Image

from dev.factories.accounts import create_reviewer
from dev.factories.applications import create_draft_application
from dev.factories.photos import create_upload, encode_image
from tests.helpers.clients import create_client, get_error
from tests.helpers.images import (
    create_blank_png,
    create_noise_image,
    create_truncated_image,
    decode_image,
)
from zammour.photos.storage import get_photo_storage

INVALID_UPLOADS = {
    "renamed text file": (b"This is not a photo", (422, "photo_unsupported_type")),
    "empty file": (b"", (422, "photo_unsupported_type")),
    "GIF": (encode_image(Image.new("P", (8, 8)), "GIF"), (422, "photo_unsupported_type")),
    "truncated JPEG": (create_truncated_image("JPEG"), (422, "photo_corrupt")),
    "truncated PNG": (create_truncated_image("PNG"), (422, "photo_corrupt")),
    "oversized body": (bytes(2_000_000), (413, "photo_too_large")),
    "25-megapixel PNG": (create_blank_png(5_000, 5_000), (422, "photo_too_many_pixels")),
    "400-megapixel PNG": (create_blank_png(20_000, 20_000), (422, "photo_too_many_pixels")),
}


@pytest.fixture
def application():
    return create_draft_application()


@pytest.fixture
def client(application):
    return create_client(application.user)


@pytest.fixture
def selfie_url(application):
    return f"/applications/{application.id}/photos/selfie"


def test_12_megapixel_portrait_is_stored_upright(client, selfie_url):
    sensor_image = Image.new("L", (4000, 3000), "black")
    sensor_image.paste("white", (0, 0, 2000, 3000))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # The sensor's left edge is the top.

    client.put(selfie_url, data={"file": create_upload(encode_image(sensor_image, exif=exif))})

    content = client.get(selfie_url).data
    image = decode_image(content).convert("L")
    assert image.size == (1500, 2000)
    assert (image.getpixel((1400, 100)), image.getpixel((100, 1900))) == (255, 0)


def test_upload_may_exceed_general_body_limit(client, selfie_url):
    content = encode_image(create_noise_image(1200, 1200))

    response = client.put(selfie_url, data={"file": create_upload(content)})

    assert len(content) > 800_000
    assert response.status_code == 200


@pytest.mark.parametrize("upload_name", INVALID_UPLOADS)
def test_invalid_upload_is_rejected_and_draft_is_kept(client, selfie_url, upload_name):
    content, expected_error = INVALID_UPLOADS[upload_name]
    expected_draft = client.get("/applications/current").json

    response = client.put(selfie_url, data={"file": create_upload(content)})

    assert get_error(response) == expected_error
    assert client.get("/applications/current").json == expected_draft
    assert client.get(selfie_url).status_code == 200


def test_upload_without_file_is_rejected(client, selfie_url):
    assert get_error(client.put(selfie_url, data={"file": "text"})) == (422, "invalid_input")


def test_replaced_photo_alone_gets_new_url(application, client, selfie_url):
    previous_photos = application.photos

    photos = client.put(selfie_url, data={"file": create_upload()}).json["photos"]

    assert [photo["kind"] for photo in photos if photo not in previous_photos] == ["selfie"]


def test_replaced_photo_file_is_removed(application, client, selfie_url):
    previous_path = application.photo_paths["selfie"]

    client.put(selfie_url, data={"file": create_upload()})

    with pytest.raises(FileNotFoundError):
        get_photo_storage().read_file(previous_path)


def test_download_forbids_caching(client, selfie_url):
    assert client.get(selfie_url).headers["Cache-Control"] == "private, no-store"


def test_reviewer_can_download_photo(selfie_url):
    assert create_client(create_reviewer()).get(selfie_url).mimetype == "image/jpeg"
