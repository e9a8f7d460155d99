from typing import Any
from uuid import UUID

from zammour.core.auth.access import Role, get_current_user, require_role
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page
from zammour.stores import service
from zammour.stores.models import Store
from zammour.stores.schemas import StorePageSchema, StorePhoneSchema, StoreSchema

blueprint = Blueprint("stores", __name__)


@blueprint.get("/stores")
@require_role(Role.STORE)
@blueprint.response(200, StorePageSchema)
def list_stores() -> Page[Store]:
    """List all of the owner's open branches, oldest first."""
    stores = service.list_owned_stores(get_current_user())
    return Page([store for store in stores if not store.closed_at])


@blueprint.put("/stores/<uuid:store_id>/phone")
@require_role(Role.STORE)
@blueprint.arguments(StorePhoneSchema)
@blueprint.response(200, StoreSchema)
def set_store_phone(body: dict[str, Any], store_id: UUID) -> Store:
    """Set the branch's public phone number. An empty `phone` removes it."""
    store = service.get_owned_store(store_id, get_current_user())
    return service.set_store_phone(store, body["phone"])


@blueprint.get("/counter/store")
@require_role(Role.COUNTER)
@blueprint.response(200, StoreSchema)
def get_counter_store() -> Store:
    """Get the store at whose counter the user works."""
    return service.get_counter_store(get_current_user())
