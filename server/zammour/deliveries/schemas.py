from typing import Any

from marshmallow import ValidationError, fields, post_dump, validate, validates_schema

from zammour.accounts.schemas import MAX_NAME_LENGTH, MAX_PHONE_LENGTH
from zammour.core.auth.access import Role
from zammour.core.http.app_version import APP_VERSION_HEADER, is_usd_supported
from zammour.core.http.pagination import PageQuerySchema, PageSchema
from zammour.core.http.schemas import (
    MAX_NOTE_LENGTH,
    LatLngSchema,
    LocalizedTextSchema,
    Schema,
    Text,
)
from zammour.deliveries.models import (
    ASSIGNED_DELIVERY_STATES,
    DebtKind,
    DeliveryCancelReason,
    DeliveryOrder,
    DeliveryState,
    FailureReason,
    UnassignmentReason,
)
from zammour.dispatch.redaction import anonymize_coordinate
from zammour.dispatch.schemas import ApproachSchema, Kilometers, Path, ViewerRole
from zammour.drivers.schemas import DriverCardSchema, DriverPositionSchema
from zammour.geo.places.reverse_geocoding import describe_area
from zammour.stores.schemas import StoreSchema

MAX_AMOUNT_LBP = 1_000_000_000
MAX_AMOUNT_USD_CENTS = 1_000_000


class DeliveryLocationSchema(LatLngSchema):
    building_note = Text(min_length=0, max_length=MAX_NOTE_LENGTH)
    destination_name = fields.Nested(LocalizedTextSchema, allow_none=True)


class DeliveryRequestSchema(Schema):
    store_id = fields.UUID(required=True)
    customer_name = Text(required=True, max_length=MAX_NAME_LENGTH)
    customer_phone = Text(required=True, max_length=MAX_PHONE_LENGTH)
    note = Text(load_default="", min_length=0, max_length=MAX_NOTE_LENGTH)
    collect_amount_lbp = fields.Integer(
        load_default=None, strict=True, validate=validate.Range(0, MAX_AMOUNT_LBP)
    )
    collect_amount_usd_cents = fields.Integer(
        load_default=None, strict=True, validate=validate.Range(0, MAX_AMOUNT_USD_CENTS)
    )
    location = fields.Nested(DeliveryLocationSchema, load_default=None)

    @validates_schema
    def validate_currency(self, data: dict[str, Any], **_: Any) -> None:
        if not data["collect_amount_usd_cents"]:
            return
        field_name = "collectAmountUsdCents"
        if data["collect_amount_lbp"]:
            raise ValidationError("Must not be combined with collectAmountLbp.", field_name)
        if not is_usd_supported():
            raise ValidationError(f"Requires the {APP_VERSION_HEADER} header.", field_name)


class FinishedDeliveryQuerySchema(PageQuerySchema):
    query = Text(load_default="", min_length=0, max_length=MAX_NAME_LENGTH)
    store_id = fields.UUID(load_default=None)


class CustomerQuerySchema(Schema):
    phone = Text(load_default="", min_length=0, max_length=MAX_PHONE_LENGTH)


class FeeAcceptanceSchema(Schema):
    fee_lbp = fields.Integer(required=True, strict=True)
    building_note = Text(min_length=0, max_length=MAX_NOTE_LENGTH)


class DeliveryFailureSchema(Schema):
    reason = fields.Enum(FailureReason, by_value=True, required=True)
    note = Text(min_length=0, max_length=MAX_NOTE_LENGTH)


class DeliveryClosureSchema(Schema):
    is_delivered = fields.Boolean(required=True)


class UnassignmentSchema(Schema):
    reason = fields.String(
        required=True, validate=validate.OneOf([reason.value for reason in UnassignmentReason])
    )
    unassigned_at = fields.String(required=True, metadata={"format": "date-time"})


class DeliveryProgressSchema(Schema):
    """The fields that every audience and every list receives."""

    version = fields.Integer(required=True)
    number = fields.Integer(required=True)
    state = fields.Enum(DeliveryState, by_value=True, required=True)
    store = fields.Nested(StoreSchema, required=True)
    drop_lat = fields.Float(required=True, allow_none=True)
    drop_lng = fields.Float(required=True, allow_none=True)
    destination_name = fields.Nested(LocalizedTextSchema, required=True, allow_none=True)
    destination_area = fields.Nested(LocalizedTextSchema, required=True, allow_none=True)
    building_note = fields.String(required=True)
    distance_km = Kilometers(required=True, allow_none=True, attribute="distance_meters")
    lbp_per_usd = fields.Integer(required=True, allow_none=True)
    fee_lbp = fields.Integer(required=True, allow_none=True)
    collect_amount_lbp = fields.Integer(required=True, allow_none=True)
    collect_amount_usd_cents = fields.Integer(required=True, allow_none=True)
    driver = fields.Nested(DriverCardSchema, required=True, allow_none=True)
    cancel_reason = fields.Enum(DeliveryCancelReason, by_value=True, required=True, allow_none=True)
    unassignments = fields.List(fields.Nested(UnassignmentSchema), required=True)
    replacement_reason = fields.Enum(
        UnassignmentReason, by_value=True, required=True, allow_none=True
    )
    created_at = fields.DateTime(required=True)
    accepted_at = fields.DateTime(required=True, allow_none=True, attribute="fee_accepted_at")
    assigned_at = fields.DateTime(required=True, allow_none=True)
    picked_up_at = fields.DateTime(required=True, allow_none=True)
    ended_at = fields.DateTime(required=True, allow_none=True)


class DeliveryMapSchema(Schema):
    route = Path(required=True, attribute="trip.path")
    duration_seconds = fields.Integer(
        required=True, allow_none=True, attribute="trip.duration_seconds", dump_default=None
    )
    approach = fields.Nested(
        ApproachSchema, required=True, allow_none=True, attribute="assigned_approach"
    )
    driver_position = fields.Nested(DriverPositionSchema, required=True, allow_none=True)
    reroute = fields.Nested(ApproachSchema, required=True, allow_none=True)


class ParticipantDeliverySchema(DeliveryProgressSchema):
    """The fields that both the store and the courier receive."""

    id = fields.UUID(required=True)
    store_id = fields.UUID(required=True)
    driver_id = fields.UUID(required=True, allow_none=True)
    customer_name = fields.String(required=True)
    note = fields.String(required=True)
    failure_reason = fields.Enum(FailureReason, by_value=True, required=True, allow_none=True)
    failure_note = fields.String(required=True, allow_none=True)
    debt = fields.Enum(DebtKind, by_value=True, required=True, allow_none=True)
    handed_over_at = fields.DateTime(required=True, allow_none=True)
    settled_at = fields.DateTime(required=True, allow_none=True)


class DeliverySummarySchema(ParticipantDeliverySchema):
    customer_phone = fields.String(required=True)
    needs_attention = fields.Boolean(required=True)
    driver_silent_since = fields.DateTime(required=True, allow_none=True)
    is_flagged = fields.Boolean(required=True)
    can_send_again = fields.Boolean(required=True)
    is_failure_pending = fields.Boolean(required=True)
    is_fee_agreed_by_phone = fields.Boolean(required=True)


class StoreDeliverySchema(DeliverySummarySchema, DeliveryMapSchema):
    viewer_role = ViewerRole(Role.STORE)
    link_token = fields.String(required=True)
    link_url = fields.String(required=True)
    link_expires_at = fields.DateTime(required=True)
    search_expires_at = fields.DateTime(required=True, allow_none=True)
    driver_phone = fields.String(required=True, allow_none=True)
    driver_position = fields.Nested(
        DriverPositionSchema, required=True, allow_none=True, attribute="driver_position_for_store"
    )


class CourierDeliverySchema(ParticipantDeliverySchema, DeliveryMapSchema):
    viewer_role = ViewerRole(Role.DRIVER)
    customer_phone = fields.String(required=True, allow_none=True)

    @post_dump(pass_original=True)
    def redact_ended_job(
        self, data: dict[str, Any], order: DeliveryOrder, **_: Any
    ) -> dict[str, Any]:
        """Once the job has ended, its courier receives only its areas, times and amounts."""
        if order.state in ASSIGNED_DELIVERY_STATES:
            return data
        data |= {"customerName": "", "customerPhone": None, "note": "", "buildingNote": ""}
        if order.destination:
            destination = anonymize_coordinate(order.destination)
            data |= {
                "dropLat": destination.lat,
                "dropLng": destination.lng,
                "destinationName": describe_area(order.destination),
                "destinationArea": None,
                "route": [order.store.coordinate._asdict(), destination._asdict()],
            }
        return data


class DeclinedDeliverySchema(Schema):
    """An order for a driver who declined it, without the customer's or a courier's details."""

    id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    number = fields.Integer(required=True)
    state = fields.Enum(DeliveryState, by_value=True, required=True)
    driver_id = fields.UUID(required=True, allow_none=True)
    viewer_role = ViewerRole(Role.DRIVER)


class PublicDeliverySchema(DeliveryProgressSchema, DeliveryMapSchema):
    link_expires_at = fields.DateTime(required=True)


class ActiveDeliveryPageSchema(PageSchema):
    items = fields.List(fields.Nested(StoreDeliverySchema), required=True)
    failed_items = fields.List(fields.Nested(StoreDeliverySchema), required=True)


class FinishedDeliveryPageSchema(PageSchema):
    items = fields.List(fields.Nested(DeliverySummarySchema), required=True)


class CustomerLocationSchema(Schema):
    lat = fields.Float(required=True, attribute="drop_lat")
    lng = fields.Float(required=True, attribute="drop_lng")
    building_note = fields.String(required=True)
    destination_name = fields.Nested(LocalizedTextSchema, required=True)


class CustomerSchema(Schema):
    name = fields.String(required=True)
    phone = fields.String(required=True)
    location = fields.Nested(
        CustomerLocationSchema, required=True, allow_none=True, attribute="located_order"
    )


class CustomerPageSchema(PageSchema):
    items = fields.List(fields.Nested(CustomerSchema), required=True)
