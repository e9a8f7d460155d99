from zammour.accounts.sessions import lock_current_account
from zammour.core.auth.access import get_current_user, require_role
from zammour.core.http.api import Blueprint
from zammour.core.storage.database import db
from zammour.jobs.deadlines import apply_user_deadlines
from zammour.privacy import deletion

blueprint = Blueprint("privacy", __name__)


@blueprint.delete("/me")
@require_role(None, lock_mode=None)
@blueprint.response(204)
def delete_account() -> None:
    """Delete the account and its personal data. An active ride or delivery prevents it."""
    apply_user_deadlines(get_current_user())
    db.session.commit()  # Releases the jobs' row locks, because the account lock comes first.
    deletion.delete_account(lock_current_account())
