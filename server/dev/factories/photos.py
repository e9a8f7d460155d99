from io import BytesIO
from typing import Any

from PIL import Image
from werkzeug.datastructures import FileStorage


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_upload(content: bytes | None = None) -> FileStorage:
    """Return `content`, by default a small JPEG, as an uploaded file."""
    if content is None:
        content = encode_image(Image.new("RGB", (64, 48), "orange"))
    return FileStorage(BytesIO(content), filename="photo.jpg", content_type="image/jpeg")
