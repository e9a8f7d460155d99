from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.service import lock_user
from zammour.core.errors import ConflictError
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row
from zammour.trusted_contacts.models import TrustedContact

MAX_CONTACTS = 3


def list_contacts(user: User) -> Sequence[TrustedContact]:
    statement = select(TrustedContact).filter_by(user_id=user.id)
    return db.session.scalars(statement.order_by(TrustedContact.created_at)).all()


def save_contact(user: User, name: str, phone: str) -> TrustedContact:
    """Add a contact, or rename the one that has `phone`."""
    phone = normalize_phone(phone)
    contacts_by_phone = {contact.phone: contact for contact in list_contacts(lock_user(user.id))}
    if phone not in contacts_by_phone and len(contacts_by_phone) >= MAX_CONTACTS:
        raise ConflictError("too_many_contacts", f"A user may have at most {MAX_CONTACTS} contacts")
    contact = contacts_by_phone.get(phone) or TrustedContact(user_id=user.id, phone=phone)
    contact.name = name
    return insert_row(contact)


def delete_contact(user: User, contact_id: UUID) -> None:
    db.session.execute(delete(TrustedContact).filter_by(user_id=user.id, id=contact_id))


def delete_user_contacts(user: User) -> None:
    db.session.execute(delete(TrustedContact).filter_by(user_id=user.id))
