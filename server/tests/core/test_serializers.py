import json

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from zammour.core.http.serializers import Items
from zammour.deliveries.schemas import DeliverySummarySchema
from zammour.rides.schemas import RideSummarySchema


@pytest.mark.parametrize(
    ("schema", "create_item", "state"),
    [
        (RideSummarySchema, create_ride, "accepted"),
        (RideSummarySchema, create_ride, "completed"),
        (DeliverySummarySchema, create_delivery, "awaiting_location"),
        (DeliverySummarySchema, create_delivery, "delivered"),
    ],
)
def test_items_field_gives_same_json_as_schema(schema, create_item, state):
    item = create_item(state=state)

    [document] = Items(schema).serialize("items", {"items": [item]})

    assert json.dumps(document, sort_keys=True) == schema().dumps(item, sort_keys=True)
