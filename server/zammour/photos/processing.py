"""Converts an uploaded image to an upright JPEG without metadata."""

from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from zammour.core.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_EDGE_PIXELS = 2000
JPEG_QUALITY = 85
SHRINK_FACTOR = 0.8


def convert_to_jpeg(content: bytes, max_pixels: int, max_output_bytes: int) -> bytes:
    """Return `content` as a JPEG smaller than `max_output_bytes`, or raise InvalidInputError."""
    try:
        return _encode_jpeg(_decode_image(content, max_pixels), max_output_bytes)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            "photo_too_many_pixels",
            f"file must have at most {max_pixels} pixels",
            {"maxMegapixels": max_pixels // 1_000_000},
        ) from error
    except UnidentifiedImageError as error:
        raise InvalidInputError(
            "photo_unsupported_type", "file must be a JPEG, PNG or WebP image"
        ) from error
    except Exception as error:  # Damaged pixel or EXIF data raises many unrelated types.
        raise InvalidInputError("photo_corrupt", f"file cannot be decoded: {error}") from error


def create_thumbnail(jpeg_content: bytes, edge_pixels: int) -> bytes:
    """Crop a stored portrait to a square PNG, around the height at which a selfie has its face."""
    image = Image.open(BytesIO(jpeg_content))
    image.draft("RGB", (2 * edge_pixels, 2 * edge_pixels))  # Decodes at a fraction of the size.
    output = BytesIO()
    ImageOps.fit(image, (edge_pixels, edge_pixels), centering=(0.5, 0.35)).save(output, "PNG")
    return output.getvalue()


def _decode_image(content: bytes, max_pixels: int) -> Image.Image:
    # Image.open reads only the header, so the pixel count is checked before any decoding.
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > max_pixels:
        raise Image.DecompressionBombError
    if image.mode == "I;16":  # Image.convert clips 16-bit grey values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    return _copy_pixels(ImageOps.exif_transpose(image))


def _copy_pixels(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white image, which has no metadata and no transparency."""
    rgba_image = image.convert("RGBA")
    rgb_image = Image.new("RGB", image.size, "white")
    rgb_image.paste(rgba_image, mask=rgba_image)
    return rgb_image


def _encode_jpeg(image: Image.Image, max_output_bytes: int) -> bytes:
    while True:
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        if output.tell() < max_output_bytes:
            return output.getvalue()
        image = ImageOps.scale(image, SHRINK_FACTOR)
