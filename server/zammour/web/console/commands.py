import click
from flask import Blueprint

from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.service import ensure_account, grant_role
from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.auth.access import Role
from zammour.core.errors import InvalidInputError
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db

blueprint = Blueprint("reviewers", __name__)
blueprint.cli.help = "Manage access to the reviewer console."


@blueprint.cli.command("grant")
@click.argument("phone")
def grant_reviewer_role(phone: str) -> None:
    """Let PHONE sign in to the console, creating its account if needed."""
    try:
        user = ensure_account(normalize_phone(phone))
    except InvalidInputError as error:
        raise click.BadParameter(error.message, param_hint="PHONE") from error

    if Role.REVIEWER not in user.roles:
        grant_role(user, Role.REVIEWER)
        record_audit_entry(None, AuditAction.ROLE_GRANTED, user, user, role=Role.REVIEWER)
        db.session.commit()
    click.echo(f"{user.phone} is a reviewer. Sign in at {get_settings().public_url}/console")
