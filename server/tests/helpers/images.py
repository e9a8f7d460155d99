import struct
import zlib
from io import BytesIO
from random import Random

from PIL import Image

from dev.factories.photos import encode_image


def decode_image(content):
    return Image.open(BytesIO(content))


def create_noise_image(width, height):
    """Return an image that compresses as badly as an image can."""
    return Image.frombytes("RGB", (width, height), Random(0).randbytes(width * height * 3))


def create_truncated_image(image_format):
    content = encode_image(create_noise_image(200, 200), image_format)
    return content[: len(content) // 2]


def create_blank_png(width, height):
    """Return a valid 1-bit PNG without allocating a byte for each of its pixels."""
    row = bytes(1 + (width + 7) // 8)
    chunks = [
        b"IHDR" + struct.pack(">IIBBBBB", width, height, 1, 0, 0, 0, 0),
        b"IDAT" + zlib.compress(row * height),
        b"IEND",
    ]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk))
        for chunk in chunks
    )
