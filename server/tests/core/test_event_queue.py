from dev.factories.accounts import create_user
from dev.processes import wait_until
from zammour.accounts.sessions import issue_token
from zammour.core.realtime import events
from zammour.core.realtime.event_queue import Subscriptions
from zammour.core.realtime.events import emit_transient_event


def detect_other_process(subscriptions):
    subscriptions.refresh()
    return subscriptions.has_other_processes


def test_transient_events_reach_other_process_from_next_refresh(connect_socket, monkeypatch):
    subscriptions = Subscriptions(has_other_processes=False)
    monkeypatch.setattr(events, "subscriptions", subscriptions)
    user = create_user()
    socket = connect_socket(issue_token(user))

    emit_transient_event(user.id, "position", "before refresh")
    wait_until(lambda: detect_other_process(subscriptions))
    emit_transient_event(user.id, "position", "after refresh")

    assert socket.wait_for_event("position") == "after refresh"
