import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from dev.factories.support import create_ticket
from tests.helpers.console import find_next_page_url, get_alerts, get_ids, get_listed_ids
from zammour.core.http.pagination import DEFAULT_PAGE_SIZE
from zammour.core.runtime.clock import get_now
from zammour.deliveries.models import DeliveryState
from zammour.privacy.deletion import delete_account
from zammour.rides.models import RideState
from zammour.support.models import TicketKind
from zammour.support.review import close_ticket


@pytest.mark.parametrize("urgent_count", [1, DEFAULT_PAGE_SIZE + 1])
def test_inbox_pages_through_urgent_tickets_first(console, urgent_count):
    regular_tickets = [create_ticket() for _ in range(DEFAULT_PAGE_SIZE + 1)]
    urgent_tickets = [create_ticket(is_urgent=True) for _ in range(urgent_count)]

    assert get_listed_ids(console, "/console/tickets") == get_ids(urgent_tickets + regular_tickets)


def test_inbox_continues_after_deleted_ticket(console):
    *_, cursor_ticket, last_ticket = [create_ticket() for _ in range(DEFAULT_PAGE_SIZE + 1)]
    next_page_url = find_next_page_url(console.get("/console/tickets"))

    delete_account(cursor_ticket.user)

    assert get_listed_ids(console, next_page_url)[-1] == str(last_ticket.id)


def test_closed_tickets_are_newest_first_whatever_their_urgency(console):
    tickets = [close_ticket(create_ticket(is_urgent=is_urgent).id) for is_urgent in (True, False)]

    assert get_listed_ids(console, "/console/tickets?state=closed") == get_ids(reversed(tickets))


def test_ticket_of_suspended_user_says_that_reply_cannot_be_read(console):
    ticket = create_ticket()
    ticket.user.suspended_at = get_now()

    assert "they cannot read a reply" in console.get(f"/console/tickets/{ticket.id}").text


def test_generated_description_is_not_attributed_to_user(console):
    ticket = create_ticket()
    ticket.kind, ticket.body = TicketKind.LEFT_RIDE, ""

    assert "<bdi>Zammour</bdi>" in console.get(f"/console/tickets/{ticket.id}").text


def test_link_to_closed_ticket_lists_closed_tickets(console):
    create_ticket()
    ticket = close_ticket(create_ticket().id)

    assert get_listed_ids(console, f"/console/tickets/{ticket.id}") == get_ids([ticket])


def test_pending_counts_report_urgent_tickets(console):
    create_ticket()
    create_ticket(is_urgent=True)

    counts = console.get("/console/pending-counts").json

    assert counts == {"applications": 0, "tickets": 2, "flags": 0, "holds": 0, "urgentTickets": 1}


def test_ticket_shows_linked_ride(console):
    ticket = create_ticket(ride=create_ride(state=RideState.COMPLETED))

    assert "220,000 LBP" in console.get(f"/console/tickets/{ticket.id}").text


def test_reply_leaves_ticket_open(console):
    ticket = create_ticket()

    console.submit_form(f"/console/tickets/{ticket.id}", {"body": "Found."})

    assert (ticket.state, len(ticket.replies)) == ("open", 1)


def test_reply_text_is_normalized(console):
    ticket = create_ticket()

    console.submit_form(f"/console/tickets/{ticket.id}", {"body": "We have\r\nyour bag.\0"})

    assert [reply.body for reply in ticket.replies] == ["We have\nyour bag."]


def test_empty_reply_is_rejected(console):
    response = console.submit_form(f"/console/tickets/{create_ticket().id}", {"body": " "})

    assert get_alerts(response) == ["Write a reply first."]


def test_close_button_submits_answer_form(console):
    response = console.get(f"/console/tickets/{create_ticket().id}")

    assert 'form="answer" name="closes_ticket" value="y"' in response.text


def test_closing_sends_typed_reply(console):
    ticket = create_ticket()

    console.submit_form(f"/console/tickets/{ticket.id}", {"body": "Found.", "closes_ticket": "y"})

    assert (ticket.state, [reply.body for reply in ticket.replies]) == ("closed", ["Found."])


def test_reply_to_closed_ticket_is_rejected_and_kept(console):
    ticket = close_ticket(create_ticket().id)

    response = console.submit_form(f"/console/tickets/{ticket.id}", {"body": "Found."})

    assert get_alerts(response) == ["This ticket is already closed."]
    assert "Found.</textarea>" in response.text


@pytest.mark.parametrize(
    ("outcome", "expected_state"), [("complete", "delivered"), ("cancel", "cancelled")]
)
def test_reviewer_closes_delivery_of_suspended_courier(console, outcome, expected_state):
    order = create_delivery(state=DeliveryState.PICKED_UP)
    console.submit_form(f"/console/users/{order.driver_id}/suspend")
    [ticket_id] = get_listed_ids(console, "/console/tickets")

    response = console.submit_form(
        f"/console/deliveries/{order.id}/{outcome}?ticket_id={ticket_id}"
    )

    assert order.state == expected_state
    assert response.request.path == f"/console/tickets/{ticket_id}"


def test_ticket_lists_earlier_tickets_of_its_author(console):
    earlier_ticket = close_ticket(create_ticket(body="My scarf is gone.").id)
    ticket = create_ticket(earlier_ticket.user)

    assert "My scarf is gone." in console.get(f"/console/tickets/{ticket.id}").text


@pytest.mark.parametrize("state", DeliveryState)
def test_ticket_shows_order_in_any_state(console, state):
    ticket = create_ticket()
    ticket.job = create_delivery(state=state)

    assert ticket.job.store.name in console.get(f"/console/tickets/{ticket.id}").text
