from flask import Blueprint, flash, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm

from zammour.accounts.sign_in import request_sign_in_code, verify_sign_in_code
from zammour.accounts.sign_in_codes import limit_sign_in_requests
from zammour.core.auth.access import allow_anonymous
from zammour.core.errors import RateLimitError
from zammour.core.text import normalize_code
from zammour.web.console.access import (
    end_session,
    is_reviewer_signed_in,
    require_reviewer,
    start_session,
)
from zammour.web.console.errors import report_api_error
from zammour.web.console.fields import PhoneField, TextField
from zammour.web.console.pages import render_page

PENDING_PHONE_KEY = "pending_phone"
MAX_CODE_LENGTH = 20

blueprint = Blueprint("sign_in", __name__)


class PhoneForm(FlaskForm):
    phone = PhoneField(lazy_gettext("Mobile number"))


class CodeForm(FlaskForm):
    code = TextField(lazy_gettext("Sign-in code"), MAX_CODE_LENGTH)


@blueprint.route("/sign-in", methods=["GET", "POST"])
@allow_anonymous
@limit_sign_in_requests
def request_code() -> ResponseReturnValue:
    if request.method == "GET" and is_reviewer_signed_in():
        return redirect(url_for("console.redirect_to_overview"))
    form = PhoneForm()
    if form.validate_on_submit():
        with report_api_error(form.phone):
            _send_code(form.phone.data)
            return redirect(url_for(".verify_code"))
    return render_page("sign_in_phone.html", form=form)


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
@allow_anonymous
@limit_sign_in_requests
def verify_code() -> ResponseReturnValue:
    phone = session.get(PENDING_PHONE_KEY)
    if phone is None:
        return redirect(url_for(".request_code"))
    form = CodeForm()
    if form.validate_on_submit():
        with report_api_error(form.code):
            user = verify_sign_in_code(phone, normalize_code(form.code.data))
            return redirect(start_session(user))
    return render_page("sign_in_code.html", form=form, phone=phone)


@blueprint.post("/sign-in/resend")
@allow_anonymous
@limit_sign_in_requests
def resend_code() -> ResponseReturnValue:
    if phone := session.get(PENDING_PHONE_KEY):
        with report_api_error():
            request_sign_in_code(phone)
            flash(gettext("We sent a new code."))
    return redirect(url_for(".verify_code"))


@blueprint.post("/sign-out")
@require_reviewer
def sign_out() -> ResponseReturnValue:
    end_session()
    return redirect(url_for(".request_code"))


def _send_code(phone: str) -> None:
    """Ignore the resend limit if this session already has a pending code for `phone`."""
    try:
        session[PENDING_PHONE_KEY] = request_sign_in_code(phone)
    except RateLimitError:
        if session.get(PENDING_PHONE_KEY) != phone:
            raise
