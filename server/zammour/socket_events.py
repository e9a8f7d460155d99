"""The payload of each Socket.IO event. openapi.json lists them under `x-socket-events`."""

from copy import deepcopy
from typing import Any

from zammour.accounts.schemas import UserSchema
from zammour.applications.schemas import ApplicationSchema
from zammour.business_settings.schemas import ConfigSchema
from zammour.cash.schemas import DebtUpdateSchema
from zammour.chat.schemas import MessageSchema
from zammour.core.http.api import Api
from zammour.deliveries.schemas import CourierDeliverySchema, StoreDeliverySchema
from zammour.dispatch.schemas import JobRequestSchema, OfferStatusSchema
from zammour.drivers.schemas import DriverProfileSchema
from zammour.gifts.schemas import ReservationSchema
from zammour.rides.schemas import DriverRideSchema, RiderRideSchema
from zammour.support.schemas import TicketSchema
from zammour.tracking.schemas import FixSchema, FixUploadSchema, JobPositionSchema

SERVER_EVENTS: dict[str, Any] = {
    "application:update": ApplicationSchema,
    "chat:message": MessageSchema,
    "config:update": ConfigSchema,
    "debt:update": DebtUpdateSchema,
    "delivery:update": {"oneOf": [StoreDeliverySchema, CourierDeliverySchema]},
    "driver:location": JobPositionSchema,
    "driver:update": DriverProfileSchema,
    "request:closed": OfferStatusSchema,
    "request:new": JobRequestSchema,
    "reservation:update": ReservationSchema,
    "ride:update": {"oneOf": [RiderRideSchema, DriverRideSchema]},
    "ticket:update": TicketSchema,
    "usd_delivery:update": {"oneOf": [StoreDeliverySchema, CourierDeliverySchema]},
    "user:update": UserSchema,
}
CLIENT_EVENTS: dict[str, Any] = {"driver:location": {"oneOf": [FixUploadSchema, FixSchema]}}


def document_socket_events(api: Api) -> None:
    def resolve_schemas(events: dict[str, Any]) -> dict[str, Any]:
        resolver = api.ma_plugin.resolver
        # resolve_schema_dict replaces the classes of a `oneOf` in place, so it gets a copy.
        return {
            event_name: resolver.resolve_schema_dict(schema)
            for event_name, schema in deepcopy(events).items()
        }

    api.spec.options["x-socket-events"] = {
        "server": resolve_schemas(SERVER_EVENTS),
        "client": resolve_schemas(CLIENT_EVENTS),
    }
