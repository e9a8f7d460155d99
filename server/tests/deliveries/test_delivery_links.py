from functools import partial

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from tests.helpers.trips import AIRPORT, DAMASCUS, move_south, post_to_link, run_task
from zammour.deliveries.links import routes
from zammour.jobs.deadlines import apply_job_deadlines


def fetch_link(order, path="", **query):
    return create_client().get(f"/delivery-links/{order.link_token}{path}", query_string=query)


def test_location_sets_fee_from_store_distance():
    view = post_to_link(create_delivery(), "location", **move_south(2_000)._asdict()).json

    assert (view["distanceKm"], view["feeLbp"]) == (2.9, 170_000)


def test_location_is_stored_with_its_second_line():
    view = post_to_link(create_delivery(), "location", lat=33.8868, lng=35.5197).json

    assert view["destinationArea"]["en"] == "Achrafieh, Beirut"


def test_place_search_takes_a_pasted_location():
    [place] = fetch_link(create_delivery(), "/places", query="geo:33.8868,35.5197").json["items"]

    assert place["name"] == "Sassine Square"


def test_changed_location_keeps_building_note():
    order = create_delivery()
    post_to_link(order, "location", buildingNote="3rd floor", **HAMRA._asdict())

    view = post_to_link(order, "location", **AIRPORT._asdict()).json

    assert view["buildingNote"] == "3rd floor"


def test_location_outside_service_area_is_rejected():
    response = post_to_link(create_delivery(), "location", **DAMASCUS._asdict())

    assert get_error(response) == (422, "outside_service_area")


def test_location_cannot_change_after_acceptance():
    response = post_to_link(create_delivery(state="searching"), "location", **AIRPORT._asdict())

    assert get_error(response) == (409, "invalid_transition")


def test_accept_is_rejected_after_fee_changed():
    order = create_delivery(state="awaiting_acceptance")
    shown_fee_lbp = order.fee_lbp
    post_to_link(order, "location", **AIRPORT._asdict())

    assert get_error(post_to_link(order, "accept", feeLbp=shown_fee_lbp)) == (409, "fee_changed")


def test_accept_does_not_reopen_cancelled_order():
    order = create_delivery(state="cancelled", fee_lbp=100_000)

    assert get_error(post_to_link(order, "accept", feeLbp=100_000)) == (409, "invalid_transition")


def test_concurrent_acceptances_start_one_search(event_log):
    order = create_delivery(state="awaiting_acceptance")
    path, body = f"/delivery-links/{order.link_token}/accept", {"feeLbp": order.fee_lbp}

    responses = run_concurrently([partial(create_client().post, path, json=body) for _ in range(2)])

    updates = event_log.get_payloads(order.store.owner, "delivery:update")
    assert [response.status_code for response in responses] == [200, 200]
    assert [update["state"] for update in updates].count("searching") == 1


def test_decline_ends_order():
    view = post_to_link(create_delivery(state="awaiting_acceptance"), "decline").json

    assert view["state"] == "declined"


def test_link_stops_working_after_24_hours():
    order = create_delivery(state="awaiting_acceptance")
    advance_clock(hours=24)

    responses = [
        fetch_link(order),
        fetch_link(order, "/places", query="Hamra"),
        fetch_link(order, "/places/reverse", **HAMRA._asdict()),
        post_to_link(order, "location", **HAMRA._asdict()),
        post_to_link(order, "accept", feeLbp=order.fee_lbp),
        post_to_link(order, "decline"),
    ]

    assert set(map(get_error, responses)) == {(404, "link_expired")}


def test_expired_link_cancels_order():
    order = create_delivery()
    advance_clock(hours=24)

    run_task(apply_job_deadlines)

    assert (order.state, order.cancel_reason) == ("cancelled", "link_expired")


@pytest.mark.parametrize(
    ("state", "is_visible"),
    [("searching", False), ("assigned", True), ("picked_up", True), ("delivered", False)],
)
def test_link_shows_courier_position_only_during_job(state, is_visible):
    view = fetch_link(create_delivery(state=state, driver=create_online_driver(HAMRA))).json

    assert bool(view["driverPosition"]) == is_visible


def test_link_hides_approach_of_pending_offer():
    create_online_driver(HAMRA)

    assert fetch_link(create_delivery(state="searching")).json["approach"] is None


def test_link_shows_no_phone_number():
    assert "+961" not in fetch_link(create_delivery(state="assigned")).text


def test_link_searches_places():
    [first_place, *_] = fetch_link(create_delivery(), "/places", query="Hamra").json["items"]

    assert first_place["name"] == "Hamra"


def test_map_queries_are_limited_per_link(monkeypatch):
    monkeypatch.setattr(routes, "MAP_QUERIES_PER_MINUTE", 1)
    order, other_order = create_delivery(), create_delivery()

    responses = [
        fetch_link(linked_order, "/places", query="")
        for linked_order in (order, order, other_order)
    ]

    assert [response.status_code for response in responses] == [200, 429, 200]
