"""What the sample requests of the API and of the console share."""

from dataclasses import dataclass, field

from dev.factories.applications import DEFAULT_FIELD_VALUES
from dev.factories.photos import create_upload
from zammour.accounts.models import User
from zammour.applications.models import PhotoKind
from zammour.applications.service import create_application, set_photo


@dataclass(frozen=True)
class SampleRequest:
    """`values` is the query string of a GET request, and otherwise the body."""

    user: User | None
    path_values: dict = field(default_factory=dict)
    values: dict = field(default_factory=dict)
    is_private: bool = False  # The resource belongs to `user`.


def create_complete_draft(user):
    """Use tiny photos, because the tests create hundreds of drafts."""
    application = create_application(user, **DEFAULT_FIELD_VALUES)
    for kind in PhotoKind:
        set_photo(application.id, user, kind, create_upload())
    return application
