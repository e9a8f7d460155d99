"""How a page refers to an account."""

from typing import Any, NamedTuple

from sqlalchemy import ARRAY, Dialect, Row, ScalarSelect, Text, TypeDecorator, select, type_coerce
from sqlalchemy.dialects.postgresql import array

from zammour.accounts.models import User
from zammour.web.formatting import format_phone
from zammour.web.messages import gettext


class Person(NamedTuple):
    id: str
    name: str | None
    phone: str | None


class PersonType(TypeDecorator[Person]):
    impl = ARRAY(Text, dimensions=1)
    cache_ok = True

    def process_result_value(self, value: Any, dialect: Dialect) -> Person | None:
        return value and Person(*value)


def select_person(user_id_column: Any) -> ScalarSelect[Person]:
    """Return a column of Person values. PostgreSQL plans a subquery faster than a join."""
    person = type_coerce(array([User.id.cast(Text), User.name, User.phone]), PersonType)
    return select(person).where(User.id == user_id_column).scalar_subquery()


def format_user_name(user: User | Person | Row) -> str:
    """An account has no name before registration, and no phone either after deletion."""
    return user.name or (format_phone(user.phone) if user.phone else gettext("Deleted account"))
