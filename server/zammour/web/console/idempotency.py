"""Applies each submission of a console form once, however often the browser sends it.

A submission is identified by its values. Those include `form_id`, which is random for each
rendered form, so the same values from a newly loaded page are a new submission.
"""

import json
from hashlib import sha256

from flask import Response, flash, g, redirect, request
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from zammour.core.http.idempotency import claim_idempotency_record


def replay_submission() -> ResponseReturnValue | None:
    """Return the stored redirect if this reviewer's identical POST has already succeeded."""
    if request.method != "POST" or "reviewer" not in g:
        return None
    record = claim_idempotency_record(g.reviewer.id, request.path, _hash_submission())
    if record.response_body:
        flash(gettext("This was already saved."))
        return redirect(record.response_body["location"])
    g.idempotency_record = record
    return None


def record_submission(response: Response) -> Response:
    """Store a successful POST's redirect, in the transaction of its changes.

    A view may also redirect after `report_api_error`, which sets `g.error_status_code`.
    """
    is_successful = response.location and "error_status_code" not in g
    if "idempotency_record" in g and is_successful:
        g.idempotency_record.status_code = response.status_code
        g.idempotency_record.response_body = {"location": response.location}
    return response


def _hash_submission() -> str:
    """Exclude the CSRF token, which differs when drafts.js restores a form on a reloaded page."""
    values = [item for item in request.form.lists() if item[0] != "csrf_token"]
    digest = sha256(json.dumps(values).encode())
    for file in request.files.values():
        digest.update(file.read())
        file.seek(0)
    return digest.hexdigest()
