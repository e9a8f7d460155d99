"""Account deletion without the app: a phone number, its code, then a confirmation.

No step uses a cookie. The confirmation form carries a signed token that proves the code was right.
"""

from typing import Any
from uuid import UUID

from flask import Blueprint, abort, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import lazy_gettext
from itsdangerous import BadData, URLSafeSerializer
from wtforms import Form

from zammour.accounts.models import User
from zammour.accounts.sign_in import authenticate_phone, request_sign_in_code
from zammour.accounts.sign_in_codes import limit_sign_in_requests
from zammour.cash.balances import list_balances
from zammour.core.auth.access import allow_anonymous
from zammour.core.auth.account_locks import LockMode, lock_account
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.text import normalize_code
from zammour.jobs.deadlines import apply_user_deadlines
from zammour.privacy.deletion import delete_account
from zammour.web.console.errors import report_api_error
from zammour.web.console.fields import PhoneField, TextField
from zammour.web.console.sections.sign_in import MAX_CODE_LENGTH

CONFIRMATION_LIFETIME_SECONDS = 600
UUID_LENGTH = 36

blueprint = Blueprint("deletion", __name__, url_prefix="/delete-account")


class PhoneForm(Form):
    phone = PhoneField(lazy_gettext("Mobile number"))


class CodeForm(PhoneForm):
    code = TextField(lazy_gettext("Sign-in code"), MAX_CODE_LENGTH)
    # The idempotency key, so that a form that is sent twice does not find its code used.
    form_id = TextField("", UUID_LENGTH)


@blueprint.before_request
def reject_cross_site_form() -> None:
    """Another site could otherwise send codes from its visitors' addresses, past the limits."""
    if request.method == "POST" and request.headers.get("Sec-Fetch-Site") == "cross-site":
        abort(400)


@blueprint.get("")
@allow_anonymous
def show_phone_form() -> ResponseReturnValue:
    return _render_step("phone", form=PhoneForm())


@blueprint.get("/code")
@blueprint.get("/confirmation")
@allow_anonymous
def redirect_to_phone_form() -> ResponseReturnValue:
    return redirect(url_for(".show_phone_form"))


@blueprint.post("")
@allow_anonymous
@limit_sign_in_requests
def request_code() -> ResponseReturnValue:
    phone_form = PhoneForm(request.form)
    if not phone_form.validate():
        return _render_step("phone", form=phone_form), 422
    # The code form also follows a resend limit, because the earlier code is still valid.
    form = CodeForm(phone=phone_form.phone.data)
    with report_api_error(form.code):
        request_sign_in_code(form.phone.data)
    return _render_step("code", form=form), g.get("error_status_code", 200)


@blueprint.post("/code")
@allow_anonymous
@limit_sign_in_requests
def verify_code() -> ResponseReturnValue:
    form = CodeForm(request.form)
    if form.validate():
        with report_api_error(form.code):
            code = normalize_code(form.code.data)
            user = authenticate_phone(form.phone.data, code, form.form_id.data)
            if user is None:
                return _render_step("no_account")
            apply_user_deadlines(user)
            return _render_confirmation(user)
    step_name = "phone" if form.phone.errors else "code"
    return _render_step(step_name, form=form), g.get("error_status_code", 422)


@blueprint.post("/confirmation")
@allow_anonymous
def confirm_deletion() -> ResponseReturnValue:
    token = request.form.get("token", "")
    user = _lock_confirmed_user(token)
    if user is None:
        return _render_step("phone", form=PhoneForm(), is_expired=True), 400
    if user.deleted_at is None:
        try:
            delete_account(user)
        except ConflictError as error:
            return _render_confirmation(user, token, error.code), error.status_code
    return _render_step("done")


def create_confirmation_token(user: User) -> str:
    expiry_timestamp = get_now().timestamp() + CONFIRMATION_LIFETIME_SECONDS
    return _create_serializer().dumps([str(user.id), user.phone, expiry_timestamp])


def _lock_confirmed_user(token: str) -> User | None:
    """Return None if `token` is invalid, has expired, or predates a suspension or a new number."""
    try:
        user_id, phone, expiry_timestamp = _create_serializer().loads(token)
    except BadData:
        return None
    lock_account(UUID(user_id), LockMode.EXCLUSIVE)
    user = db.session.get_one(User, UUID(user_id))
    is_current = user.phone == phone and get_now().timestamp() < expiry_timestamp
    return user if user.deleted_at or (is_current and not user.suspended_at) else None


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key, salt="delete-account")


def _render_confirmation(
    user: User, token: str | None = None, error_code: str | None = None
) -> str:
    return _render_step(
        "confirmation",
        user=user,
        balances=list_balances(user),
        token=token or create_confirmation_token(user),
        error_code=error_code,
    )


def _render_step(name: str, **context: Any) -> str:
    return render_template(f"site/deletion/{name}.html", **context)
