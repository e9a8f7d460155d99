"""The console's cookie holds the ID of an AuthSession, so revoking that row ends the session."""

from flask import flash, g, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from sqlalchemy import select

from zammour.accounts.models import AuthSession, User
from zammour.accounts.sessions import create_session, load_user, revoke_session
from zammour.core.auth.access import AccessRule, Role, View, attach_access_rule
from zammour.core.auth.account_locks import LockMode, lock_account
from zammour.core.errors import ForbiddenError, UnauthorizedError
from zammour.core.storage.database import db
from zammour.web.console.navigation import get_page_path
from zammour.web.routes import build_query_string

SESSION_ID_KEY = "auth_session_id"
RETURN_PATH_KEY = "return_path"


def require_reviewer(view: View) -> View:
    """Declare the rule that the console blueprint enforces before each request."""
    return attach_access_rule(view, AccessRule(role=Role.REVIEWER))


def authenticate_reviewer() -> ResponseReturnValue | None:
    """Set `g.reviewer`, or return a redirect to the sign-in page."""
    user = _find_session_user()
    if user is None:
        if request.headers.get("Sec-Fetch-Mode", "navigate") == "navigate":
            _store_return_path()
        return redirect(url_for("console.sign_in.request_code"))
    if Role.REVIEWER not in user.roles:
        session.clear()  # The role was removed during the session.
    _require_reviewer_role(user)
    g.reviewer = user
    return None


def is_reviewer_signed_in() -> bool:
    user = _find_session_user()
    return user is not None and Role.REVIEWER in user.roles


def start_session(user: User) -> str:
    """Sign `user` in, and return the path that they were opening."""
    _require_reviewer_role(user)
    return_path = session.get(RETURN_PATH_KEY, url_for("console.redirect_to_overview"))
    session.clear()
    session[SESSION_ID_KEY] = create_session(user).id
    return return_path


def end_session() -> None:
    revoke_session(session[SESSION_ID_KEY])
    session.clear()


def _find_session_user() -> User | None:
    if SESSION_ID_KEY not in session:
        return None
    if request.method == "POST":
        statement = select(AuthSession.user_id).where(AuthSession.id == session[SESSION_ID_KEY])
        if user_id := db.session.scalar(statement):
            lock_account(user_id, LockMode.SHARED)
    try:
        return load_user(session[SESSION_ID_KEY])
    except UnauthorizedError:
        return None


def _store_return_path() -> None:
    session[RETURN_PATH_KEY] = get_page_path() + build_query_string(lang=None)
    had_session = session.pop(SESSION_ID_KEY, None)
    if request.method == "POST":
        flash(gettext("Your session ended, so nothing was saved. Sign in to continue."), "error")
    elif had_session:
        flash(gettext("Your session ended. Sign in to continue."), "error")


def _require_reviewer_role(user: User) -> None:
    if Role.REVIEWER not in user.roles:
        raise ForbiddenError("role_required", "The console requires the reviewer role")
