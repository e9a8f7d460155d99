"""Saves, sends and deletes photos. Files follow the outcome of the database transaction."""

from functools import partial, wraps
from io import BytesIO
from pathlib import PurePosixPath
from typing import Any
from uuid import uuid4

from flask import Response, request, send_file
from gevent import get_hub
from gevent.util import wrap_errors
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from zammour.core.auth.access import View, receive_request_body
from zammour.core.auth.tokens import get_token_claims
from zammour.core.errors import InvalidInputError, NotFoundError, PayloadTooLargeError
from zammour.core.runtime.config import get_settings
from zammour.core.runtime.process_locks import get_process_lock
from zammour.core.storage.database import db
from zammour.core.storage.transactions import run_after_commit
from zammour.photos.processing import convert_to_jpeg
from zammour.photos.storage import get_photo_storage

UNCOMMITTED_PATHS_KEY = "uncommitted_photo_paths"


def limit_upload_size(max_file_bytes: int) -> None:
    """Let the current request carry one file of `max_file_bytes` beside its other fields."""
    request.max_content_length = max_file_bytes + get_settings().max_body_bytes
    if (request.content_length or 0) > request.max_content_length:
        raise PayloadTooLargeError(
            "photo_too_large",
            f"file must be at most {max_file_bytes} bytes",
            {"maxBytes": max_file_bytes},
        )


def allow_photo_upload(view: View) -> View:
    """Decorate a route that receives a compressed photo, above its access rule."""

    @wraps(view)
    def limit_and_call(*args: Any, **kwargs: Any) -> Any:
        user_id = get_token_claims().user_id
        limit_upload_size(get_settings().max_photo_bytes)
        receive_request_body()
        # The view holds a database connection while it converts the photo, so a user's other
        # uploads wait here without one.
        with get_process_lock("photo_upload", user_id):
            return view(*args, **kwargs)

    return limit_and_call


def save_photo(file: FileStorage, directory_name: str) -> str:
    """Store `file` as a JPEG and return its storage path. A rollback removes the file."""
    settings = get_settings()
    # Decoding is CPU-bound, so it runs in a native thread. wrap_errors returns InvalidInputError
    # as a value, because the thread pool logs every raised exception as a crash.
    result = get_hub().threadpool.apply(
        wrap_errors(InvalidInputError, convert_to_jpeg),
        (file.read(), settings.max_photo_pixels, settings.max_photo_bytes),
    )
    if isinstance(result, InvalidInputError):
        raise result

    storage_path = f"{secure_filename(directory_name)}/{uuid4().hex}.jpg"
    uncommitted_paths = db.session.info.setdefault(UNCOMMITTED_PATHS_KEY, set())
    uncommitted_paths.add(storage_path)
    run_after_commit(partial(uncommitted_paths.discard, storage_path))
    get_photo_storage().write_file(storage_path, result)
    return storage_path


def delete_photo(storage_path: str) -> None:
    """Remove the file once the transaction commits."""
    run_after_commit(partial(get_photo_storage().delete_file, storage_path))


def send_photo(storage_path: str) -> Response:
    """Respond with a photo that no cache may keep. The caller authorises the request."""
    try:
        content = get_photo_storage().read_file(storage_path)
    except FileNotFoundError as error:
        raise NotFoundError("not_found", "The photo file does not exist") from error
    response = send_file(BytesIO(content), mimetype="image/jpeg")
    response.headers["Cache-Control"] = "private, no-store"
    return response


def get_photo_version(storage_path: str) -> str:
    """Return a value for a photo's URL that changes whenever the photo is replaced."""
    return PurePosixPath(storage_path).stem


@event.listens_for(Session, "after_transaction_end")
def _delete_uncommitted_photos(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        for storage_path in session.info.pop(UNCOMMITTED_PATHS_KEY, ()):
            get_photo_storage().delete_file(storage_path)
