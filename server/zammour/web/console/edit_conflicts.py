"""Detects that another reviewer saved a store or gift while its form was open."""

import json
from collections.abc import Mapping
from hashlib import sha256

from flask import request

from zammour.core.errors import ConflictError


def calculate_checksum(values: Mapping[str, object]) -> str:
    return sha256(json.dumps(values).encode()).hexdigest()


def require_shown_checksum(checksum: str) -> None:
    """Raise ConflictError if the form was rendered from other values than those of `checksum`."""
    if request.form.get("checksum", checksum) != checksum:
        raise ConflictError("stale_form", "checksum does not match the stored values")
