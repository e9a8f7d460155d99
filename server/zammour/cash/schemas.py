from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, post_dump, validate, validates

from zammour.core.auth.access import Role
from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import BoundedList, Schema
from zammour.core.runtime.clock import SUPPORTED_YEARS
from zammour.deliveries.schemas import MAX_AMOUNT_LBP
from zammour.drivers.schemas import DriverCardSchema
from zammour.stores.schemas import StoreSchema

MAX_ORDERS_PER_REQUEST = 500
MAX_REMINDED_STORES = 100


class DeliveryIdsSchema(Schema):
    delivery_ids = BoundedList(fields.UUID(), max_length=MAX_ORDERS_PER_REQUEST, required=True)


class CashReminderSchema(Schema):
    store_id = fields.UUID(required=True)
    amount_lbp = fields.Integer(
        required=True,
        strict=True,
        validate=validate.Range(0, MAX_AMOUNT_LBP * MAX_ORDERS_PER_REQUEST),
    )


class RemindersSchema(Schema):
    cash = BoundedList(
        fields.Nested(CashReminderSchema), max_length=MAX_REMINDED_STORES, required=True
    )
    package_ids = BoundedList(fields.UUID(), max_length=MAX_ORDERS_PER_REQUEST, required=True)


class CashDayQuerySchema(Schema):
    cursor = fields.Date(load_default=None)

    @validates("cursor")
    def validate_cursor(self, cursor: date | None, **_: Any) -> None:
        if cursor and cursor.year not in SUPPORTED_YEARS:
            raise ValidationError("Must be the nextCursor of an earlier page.")


class DebtUpdateSchema(Schema):
    delivery_ids = fields.List(fields.UUID(), required=True)


class MoneySchema(Schema):
    amount_lbp = fields.Integer(required=True)
    amount_usd_cents = fields.Integer(required=True)


class UnsettledOrderSchema(Schema):
    id = fields.UUID(required=True)
    number = fields.Integer(required=True)
    store_id = fields.UUID(required=True)
    customer_name = fields.String(required=True)
    collect_amount_lbp = fields.Integer(required=True, allow_none=True)
    collect_amount_usd_cents = fields.Integer(required=True, allow_none=True)
    ended_at = fields.DateTime(required=True)
    handed_over_at = fields.DateTime(required=True, allow_none=True)


class BalanceSchema(Schema):
    viewer_role = fields.String(required=True, validate=validate.OneOf([Role.STORE, Role.DRIVER]))
    driver_id = fields.UUID(required=True, attribute="oldest_order.driver_id")
    driver = fields.Nested(DriverCardSchema, required=True, attribute="oldest_order.driver")
    driver_phone = fields.String(
        required=True, allow_none=True, attribute="oldest_order.driver_phone"
    )
    store_id = fields.UUID(required=True, attribute="oldest_order.store_id")
    store = fields.Nested(StoreSchema, required=True, attribute="oldest_order.store")
    owner_deleted_at = fields.DateTime(
        required=True, allow_none=True, attribute="oldest_order.owner.deleted_at"
    )
    orders = fields.List(fields.Nested(UnsettledOrderSchema), required=True)

    @post_dump
    def redact_customers(self, data: dict[str, Any], **_: Any) -> dict[str, Any]:
        """A courier receives no customer's name once the job has ended."""
        if data["viewerRole"] == Role.DRIVER:
            data["orders"] = [order | {"customerName": ""} for order in data["orders"]]
        return data


class CashBalanceSchema(BalanceSchema):
    amount_lbp = fields.Integer(required=True, attribute="goods.amount_lbp")
    amount_usd_cents = fields.Integer(required=True, attribute="goods.amount_usd_cents")


class BalancesSchema(Schema):
    items = fields.List(fields.Nested(CashBalanceSchema), required=True, attribute="cash")
    packages = fields.List(fields.Nested(BalanceSchema), required=True)


class CashDaySchema(Schema):
    date = fields.Date(required=True)
    delivery_count = fields.Integer(required=True)
    collected = fields.Nested(MoneySchema, required=True)
    received = fields.Nested(MoneySchema, required=True)


class CashDayPageSchema(PageSchema):
    items = fields.List(fields.Nested(CashDaySchema), required=True)
