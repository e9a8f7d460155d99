"""The payload of each Socket.IO event. openapi.json lists them under `x-socket-events`."""

from copy import deepcopy
from typing import Any

from zammour.accounts.schemas import UserSchema
from zammour.applications.schemas import ApplicationSchema
from zammour.business_settings.schemas import ConfigSchema
from zammour.cash.schemas import DebtUpdateSchema
from zammour.chat.schemas import MessageSchema
from zammour.core.http.api import Api
from zammour.core.realtime.events import SocketEvent
from zammour.deliveries.schemas import CourierDeliverySchema, StoreDeliverySchema
from zammour.dispatch.schemas import JobRequestSchema, OfferStatusSchema
from zammour.drivers.schemas import DriverProfileSchema
from zammour.gifts.schemas import ReservationSchema
from zammour.rides.schemas import DriverRideSchema, RiderRideSchema
from zammour.support.schemas import TicketSchema
from zammour.tracking.schemas import FixSchema, FixUploadSchema, JobPositionSchema

SERVER_EVENTS: dict[SocketEvent, Any] = {
    SocketEvent.APPLICATION_UPDATE: ApplicationSchema,
    SocketEvent.CHAT_MESSAGE: MessageSchema,
    SocketEvent.CONFIG_UPDATE: ConfigSchema,
    SocketEvent.DEBT_UPDATE: DebtUpdateSchema,
    SocketEvent.DELIVERY_UPDATE: {"oneOf": [StoreDeliverySchema, CourierDeliverySchema]},
    SocketEvent.DRIVER_LOCATION: JobPositionSchema,
    SocketEvent.DRIVER_UPDATE: DriverProfileSchema,
    SocketEvent.REQUEST_CLOSED: OfferStatusSchema,
    SocketEvent.REQUEST_NEW: JobRequestSchema,
    SocketEvent.RESERVATION_UPDATE: ReservationSchema,
    SocketEvent.RIDE_UPDATE: {"oneOf": [RiderRideSchema, DriverRideSchema]},
    SocketEvent.TICKET_UPDATE: TicketSchema,
    SocketEvent.USD_DELIVERY_UPDATE: {"oneOf": [StoreDeliverySchema, CourierDeliverySchema]},
    SocketEvent.USER_UPDATE: UserSchema,
}
CLIENT_EVENTS: dict[SocketEvent, Any] = {
    SocketEvent.DRIVER_LOCATION: {"oneOf": [FixUploadSchema, FixSchema]}
}


def document_socket_events(api: Api) -> None:
    def resolve_schemas(events: dict[SocketEvent, Any]) -> dict[str, Any]:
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
