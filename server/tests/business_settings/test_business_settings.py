import pytest

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_online_driver
from dev.factories.rides import ACHRAFIEH, HAMRA
from dev.factories.stores import create_store
from dev.settings import DevSettings
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import post_to_link, request_ride, run_task
from zammour.business_settings.service import get_business_settings, save_business_settings
from zammour.core.runtime.config import Settings, get_settings
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import get_redis
from zammour.core.storage.transactions import count_rows
from zammour.privacy.tasks import delete_expired_rows
from zammour.rides.quote_models import QuotedTariff

PAUSE_MESSAGE = {"en": "Back after the storm.", "ar": "نعود بعد العاصفة."}


def fetch_shown_fare(rider):
    body = {"pickup": HAMRA._asdict(), "destination": ACHRAFIEH._asdict()}
    estimate = create_client(rider).post("/estimates", json=body).json
    return {"estFareLbp": estimate["estFareLbp"], "maxFareLbp": estimate["maxFareLbp"]}


def test_environment_applies_only_to_unsaved_settings(monkeypatch):
    save_business_settings(base_fare_lbp=60_000)
    save_business_settings(lbp_per_usd=90_000)
    monkeypatch.setattr(get_settings(), "base_fare_lbp", 1)
    monkeypatch.setattr(get_settings(), "fare_per_km_lbp", 2)

    settings = get_business_settings()

    assert (settings.base_fare_lbp, settings.fare_per_km_lbp) == (60_000, 2)


def test_production_has_no_default_dollar_rate():
    assert Settings.model_fields["lbp_per_usd"].default is None


def test_on_call_phones_are_comma_separated(monkeypatch):
    monkeypatch.setenv("ON_CALL_PHONES", "+96170111222, +96171333444")

    assert DevSettings().on_call_phones == ["+96170111222", "+96171333444"]


def test_change_is_broadcast_to_every_socket(event_log):
    save_business_settings(pause_message=PAUSE_MESSAGE)
    db.session.commit()

    [(key, payload)] = event_log.events
    assert (key, payload["pauseMessage"]) == ((None, "config:update"), PAUSE_MESSAGE)


@pytest.mark.parametrize("change", [{"base_fare_lbp": 90_000}, {"fare_cap_percent": 150}])
def test_booking_above_shown_fare_is_rejected(change):
    rider = create_user()
    shown_fare = fetch_shown_fare(rider)
    save_business_settings(**change)

    response = request_ride(rider, create_online_driver(HAMRA), shownFare=shown_fare)

    assert get_error(response) == (409, "fare_changed")


def test_booking_below_shown_fare_gets_lower_fare():
    rider = create_user()
    shown_fare = fetch_shown_fare(rider)
    save_business_settings(base_fare_lbp=40_000)

    ride = request_ride(rider, create_online_driver(HAMRA), shownFare=shown_fare).json

    assert ride["estFareLbp"] == shown_fare["estFareLbp"] - 10_000


def test_client_without_shown_fare_keeps_its_last_quote_after_redis_restart():
    rider = create_user()
    shown_fare = fetch_shown_fare(rider)
    save_business_settings(base_fare_lbp=90_000)
    get_redis().flushall()

    ride = request_ride(rider, create_online_driver(HAMRA)).json

    assert ride["estFareLbp"] == shown_fare["estFareLbp"]


def test_repeated_quote_replaces_earlier_tariff():
    rider = create_user()
    fetch_shown_fare(rider)
    save_business_settings(base_fare_lbp=90_000)
    shown_fare = fetch_shown_fare(rider)

    ride = request_ride(rider, create_online_driver(HAMRA)).json

    assert ride["estFareLbp"] == shown_fare["estFareLbp"]


def test_expired_quote_is_not_applied():
    rider = create_user()
    shown_fare = fetch_shown_fare(rider)
    save_business_settings(base_fare_lbp=90_000)
    advance_clock(hours=24)

    ride = request_ride(rider, create_online_driver(HAMRA)).json

    assert ride["estFareLbp"] == shown_fare["estFareLbp"] + 40_000


def test_expired_quote_is_deleted():
    fetch_shown_fare(create_user())
    advance_clock(hours=24)
    fetch_shown_fare(create_user())

    run_task(delete_expired_rows)

    assert count_rows(QuotedTariff) == 1


def test_ride_keeps_its_dollar_rate():
    rider = create_user()
    ride_id = request_ride(rider, create_online_driver(HAMRA)).json["id"]
    save_business_settings(lbp_per_usd=100_000)

    assert create_client(rider).get(f"/rides/{ride_id}").json["lbpPerUsd"] == 89_500


def test_priced_order_keeps_its_fee_and_dollar_rate():
    order = create_delivery()
    fee_lbp = post_to_link(order, "location", **ACHRAFIEH._asdict()).json["feeLbp"]
    save_business_settings(base_fare_lbp=90_000, lbp_per_usd=100_000)

    accepted_order = post_to_link(order, "accept", feeLbp=fee_lbp).json

    assert (accepted_order["feeLbp"], accepted_order["lbpPerUsd"]) == (fee_lbp, 89_500)


def test_pause_rejects_ride_with_its_message():
    save_business_settings(pause_message=PAUSE_MESSAGE)

    error = request_ride(create_user(), create_online_driver(HAMRA)).json["error"]

    assert (error["code"], error["details"]) == ("bookings_paused", {"message": PAUSE_MESSAGE})


def test_pause_rejects_new_order():
    store = create_store()
    save_business_settings(pause_message=PAUSE_MESSAGE)
    body = {"storeId": str(store.id), "customerName": "Rana", "customerPhone": "70123456"}

    response = create_client(store.owner).post("/deliveries", json=body)

    assert get_error(response) == (409, "bookings_paused")
