from zammour.core.auth.access import get_current_user, require_role
from zammour.core.auth.account_locks import LockMode
from zammour.core.http.api import Blueprint
from zammour.privacy import deletion

blueprint = Blueprint("privacy", __name__)


@blueprint.delete("/me")
@require_role(None, lock_mode=LockMode.EXCLUSIVE)
@blueprint.response(204)
def delete_account() -> None:
    """Delete the account and its personal data. An active ride or delivery prevents it."""
    deletion.delete_account(get_current_user())
