"""Shows ApiErrors in the reviewer's language: beside a field, above the page, or as a page."""

from collections.abc import Iterator
from contextlib import contextmanager

from flask import Blueprint, flash, g, render_template
from flask.typing import ResponseReturnValue
from flask_babel import lazy_gettext
from werkzeug.exceptions import HTTPException
from wtforms import Field

from zammour.core.errors import ApiError
from zammour.core.http.error_handlers import OUTAGE_ERRORS, handle_outage
from zammour.core.storage.database import db

MESSAGES_BY_CODE = {
    "invalid_phone": lazy_gettext("Check the phone number."),
    "mobile_required": lazy_gettext("Use a mobile number. A landline cannot receive the code."),
    "code_resend_too_soon": lazy_gettext("We just sent a code. Wait a little before asking again."),
    "too_many_codes": lazy_gettext("Too many codes were sent. Try again in an hour."),
    "code_not_sent": lazy_gettext("We could not send the code. Try again."),
    "wrong_code": lazy_gettext("That code is not right."),
    "code_expired": lazy_gettext("This code has expired. Ask for a new one."),
    "code_locked": lazy_gettext("Too many wrong tries. Ask for a new code."),
    "account_suspended": lazy_gettext("This account is suspended."),
    "role_required": lazy_gettext("This account does not have access to the console."),
    "own_application": lazy_gettext("Another reviewer must decide your own application."),
    "stale_application": lazy_gettext(
        "This application changed after you opened it. Check it again."
    ),
    "stale_form": lazy_gettext(
        "Another reviewer changed this meanwhile. Reload to see it, or save again to replace it."
    ),
    "flag_required": lazy_gettext("Flag at least one field or photo first."),
    "invalid_transition": lazy_gettext("The status has changed, so this is no longer possible."),
    "ticket_closed": lazy_gettext("This ticket is already closed."),
    "insufficient_stock": lazy_gettext("Members reserved some meanwhile. Enter a higher number."),
    "photo_unsupported_type": lazy_gettext("Choose a JPEG, PNG or WebP picture."),
    "photo_corrupt": lazy_gettext("This picture is damaged. Choose another one."),
    "photo_too_many_pixels": lazy_gettext("This picture is too large. Choose a smaller one."),
    "photo_too_large": lazy_gettext("This picture is too large. Choose a smaller one."),
    "insufficient_points": lazy_gettext("That is more than this member has."),
    "reservation_collected": lazy_gettext("This gift was already collected."),
    "reservation_cancelled": lazy_gettext("This reservation has already ended."),
    "reservation_expired": lazy_gettext("This reservation has already ended."),
    "ticket_required": lazy_gettext("The chat stays private unless a ticket refers to this ride."),
    "own_account": lazy_gettext("You cannot remove your own access."),
    "account_deleted": lazy_gettext("This account was deleted."),
    "driver_profile_required": lazy_gettext("A driver needs an approved application first."),
    "active_job": lazy_gettext("This driver is on a ride or delivery. Try again when it ends."),
}

MESSAGES_BY_STATUS = {
    400: lazy_gettext("This page was out of date, so nothing was saved."),
    404: lazy_gettext("The link is wrong, or what it led to no longer exists."),
    413: lazy_gettext("What you sent is too large. Go back and shorten it."),
    429: lazy_gettext("Too many tries. Wait a while and try again."),
    503: lazy_gettext("Zammour is unavailable right now. Try again in a moment."),
}
DEFAULT_MESSAGE = lazy_gettext("Something went wrong on our side.")


@contextmanager
def report_api_error(field: Field | None = None, **fields_by_code: Field) -> Iterator[None]:
    """On an ApiError, roll back and show its message beside `field`, or else above the page.

    `fields_by_code` selects another field for an error code. After an error, the view continues
    below the block.
    """
    try:
        yield
    except ApiError as error:
        if error.code not in MESSAGES_BY_CODE:
            raise
        db.session.rollback()
        g.error_status_code = error.status_code
        message = str(MESSAGES_BY_CODE[error.code])
        if invalid_field := fields_by_code.get(error.code, field):
            invalid_field.errors = [message]
        else:
            flash(message, "error")


def register_error_pages(blueprint: Blueprint) -> None:
    blueprint.register_error_handler(ApiError, _handle_api_error)
    blueprint.register_error_handler(HTTPException, _handle_http_exception)
    for error_class in OUTAGE_ERRORS:
        blueprint.register_error_handler(error_class, _handle_outage)


def _handle_api_error(error: ApiError) -> ResponseReturnValue:
    return _render_error_page(error.status_code, error.code)


def _handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    return _render_error_page(error.code or 500)


def _handle_outage(error: Exception) -> ResponseReturnValue:
    return _render_error_page(handle_outage(error).status_code)


def _render_error_page(status_code: int, code: str = "") -> ResponseReturnValue:
    message = MESSAGES_BY_CODE.get(code, MESSAGES_BY_STATUS.get(status_code, DEFAULT_MESSAGE))
    page = render_template("console/error.html", message=message, status_code=status_code)
    return page, status_code
