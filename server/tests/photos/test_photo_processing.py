from contextlib import suppress

import pytest
from hypothesis import given, settings, strategies
from PIL import ExifTags, Image

from dev.factories.photos import encode_image
from tests.helpers.images import create_noise_image, decode_image
from zammour.core.errors import InvalidInputError
from zammour.photos.processing import convert_to_jpeg

MAX_BYTES = 1_048_576


def convert_image(content):
    return convert_to_jpeg(content, max_pixels=16_000_000, max_output_bytes=MAX_BYTES)


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Model] = "Private camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (34, 26, 12)
    return exif


def test_metadata_is_dropped():
    content = encode_image(Image.new("RGB", (8, 8)), exif=create_exif(), comment="Private note")

    jpeg = convert_image(content)

    assert b"Private" not in jpeg
    assert not decode_image(jpeg).getexif()


def test_incompressible_image_is_reduced_below_byte_limit():
    content = encode_image(create_noise_image(2000, 2000), quality=95)

    assert len(convert_image(content)) < MAX_BYTES


def test_16_bit_grey_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert decode_image(convert_image(content)).getpixel((0, 0)) == (128, 128, 128)


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert decode_image(convert_image(content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGB")],
)
def test_accepted_image_becomes_rgb_jpeg(image_format, mode):
    image = decode_image(convert_image(encode_image(Image.new(mode, (9000, 8)), image_format)))

    assert (image.format, image.mode) == ("JPEG", "RGB")


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@settings(derandomize=True, deadline=None, database=None)
@given(strategies.dictionaries(strategies.integers(0, 9999), strategies.integers(0, 255)))
def test_damaged_image_is_converted_or_rejected(image_format, bytes_by_offset):
    content = bytearray(encode_image(Image.new("RGB", (8, 8)), image_format, exif=create_exif()))
    for offset, value in bytes_by_offset.items():
        content[offset % len(content)] = value

    with suppress(InvalidInputError):
        assert decode_image(convert_image(bytes(content))).format == "JPEG"
