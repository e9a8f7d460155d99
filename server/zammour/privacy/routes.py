from zammour.core.access import get_current_user, require_user
from zammour.core.api import Blueprint
from zammour.privacy import deletion

blueprint = Blueprint("privacy", __name__)


@blueprint.delete("/me")
@require_user
@blueprint.response(204)
def delete_account() -> None:
    """Delete the account and its personal data. An active ride or delivery prevents it."""
    deletion.delete_account(get_current_user())
