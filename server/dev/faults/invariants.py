"""Checks of the database and the journal. Each returns one line per violation."""

from collections.abc import Iterator
from datetime import datetime

from sqlalchemy import select, text

from dev.faults.journal import Journal
from dev.faults.population import INITIAL_STOCK
from zammour.core.storage.database import db
from zammour.core.text import convert_to_camel_case
from zammour.deliveries.models import DeliveryOrder
from zammour.gifts.models import Reservation
from zammour.rides.models import Ride
from zammour.support.models import Ticket

EXPECTED_OUTCOMES = {200, 201, 204, 409, 503, "disconnected"}

# A lost action that a client later repeats leaves another value in one of these columns.
WRITE_ONCE_COLUMNS = {
    Ride: [
        *("assigned_at", "arrived_at", "started_at", "dropped_off_at", "ended_at"),
        *("final_fare_lbp", "points_earned", "rating"),
    ],
    DeliveryOrder: ["fee_lbp", "fee_accepted_at", "picked_up_at", "ended_at"],
    Reservation: ["collected_at"],
    Ticket: ["created_at"],
}
API_FIELD_NAMES = {"assigned_at": "accepted_at", "fee_accepted_at": "accepted_at"}

CONSISTENCY_QUERIES = {
    "Balance differs from the ledger for user": """
        SELECT id FROM users WHERE points_balance <>
            (SELECT coalesce(sum(delta), 0) FROM points_entries WHERE user_id = users.id)
    """,
    # A simulated ride takes seconds, so each driver soon reaches the limit for implausible rides.
    "Points were not paid or held exactly once for ride": """
        SELECT id FROM rides WHERE (state = 'completed')::int <>
            (SELECT count(*) FROM points_entries WHERE ref_id = rides.id) +
            (SELECT count(*) FROM implausible_awards
                WHERE ride_id = rides.id AND reason = 'ride' AND state = 'held')
    """,
    "Referral was not paid or held exactly once for invitee": """
        SELECT id FROM users WHERE invited_by IS NOT NULL AND
            EXISTS (SELECT FROM rides WHERE rider_id = users.id AND state = 'completed')::int <>
            (SELECT count(*) FROM points_entries WHERE ref_id = users.id) +
            (SELECT count(*) FROM implausible_awards AS awards JOIN rides ON rides.id = ride_id
                WHERE rider_id = users.id AND reason = 'referral' AND awards.state = 'held')
    """,
    "One change of destination was applied twice for ride": """
        SELECT id FROM rides WHERE destination_change_count > 1
    """,
    "A driver was asked twice by search": """
        SELECT search_id FROM rides WHERE search_id IS NOT NULL
        GROUP BY search_id, driver_id HAVING count(*) > 1
    """,
    "Ratings were not counted exactly once for driver": """
        SELECT user_id FROM driver_profiles WHERE rating_count <>
            (SELECT count(rating) FROM rides WHERE driver_id = driver_profiles.user_id)
    """,
    "Reply was not stored exactly once for alert": """
        SELECT id FROM tickets WHERE marked_safe_at IS NOT NULL AND
            (SELECT count(*) FROM ticket_replies WHERE ticket_id = tickets.id) <> 1
    """,
    "Net charge is wrong for reservation": """
        SELECT id FROM reservations
        WHERE (SELECT -sum(delta) FROM points_entries WHERE ref_id = reservations.id)
            IS DISTINCT FROM cost_points * (state IN ('reserved', 'collected'))::int
    """,
    "Stock differs from the reservations for gift": f"""
        SELECT id FROM gifts WHERE {INITIAL_STOCK} - stock <> (SELECT count(*) FROM reservations
            WHERE gift_id = gifts.id AND state IN ('reserved', 'collected'))
    """,
    "Cash or package is not either owed or settled for order": """
        SELECT id FROM delivery_orders WHERE ended_at IS NOT NULL AND
            num_nonnulls(debt, settled_at) <> (picked_up_at IS NOT NULL AND
                (state = 'cancelled' OR
                    coalesce(collect_amount_lbp, collect_amount_usd_cents) IS NOT NULL))::int
    """,
    "Two jobs overlapped for driver": """
        WITH jobs AS (
            SELECT id, driver_id, tstzrange(accepted_at, ended_at) AS period
            FROM rides WHERE accepted_at IS NOT NULL
            UNION ALL
            SELECT id, driver_id, tstzrange(assigned_at, ended_at)
            FROM delivery_orders WHERE assigned_at IS NOT NULL
        )
        SELECT DISTINCT driver_id FROM jobs JOIN jobs AS other_jobs USING (driver_id)
        WHERE jobs.id <> other_jobs.id AND jobs.period && other_jobs.period
    """,
}

UNFINISHED_ROW_QUERIES = {
    "Unfinished ride": "SELECT id FROM rides WHERE ended_at IS NULL",
    "Unfinished order": "SELECT id FROM delivery_orders WHERE ended_at IS NULL",
    "Alert not marked safe": "SELECT id FROM tickets WHERE marked_safe_at IS NULL",
    "Unsettled order": "SELECT id FROM delivery_orders WHERE debt IS NOT NULL",
    "Open offer": "SELECT id FROM offers WHERE state IN ('pending', 'accepted')",
    "Busy driver": "SELECT user_id FROM driver_profiles WHERE status = 'busy'",
    "Unexpired reservation": "SELECT id FROM reservations WHERE state = 'reserved'",
}


def find_inconsistent_rows() -> list[str]:
    return _run_queries(CONSISTENCY_QUERIES)


def find_unfinished_rows() -> list[str]:
    return _run_queries(UNFINISHED_ROW_QUERIES)


def find_lost_actions(journal: Journal) -> Iterator[str]:
    for model, snapshot, _ in journal.acknowledgements:
        row = db.session.get(model, snapshot["id"])
        subject = f"{model.__name__} {snapshot['id']}"
        if row is None or row.version < snapshot["version"]:
            yield f"{subject} lost version {snapshot['version']}"
            continue
        is_final = snapshot.get("endedAt") or snapshot["state"] not in model.TRANSITIONS
        if is_final and row.state != snapshot["state"]:
            yield f"{subject} lost its final state {snapshot['state']}"
        for column_name in WRITE_ONCE_COLUMNS[model]:
            field_name = API_FIELD_NAMES.get(column_name, column_name)
            value = snapshot.get(convert_to_camel_case(field_name))
            if value and column_name.endswith("_at"):
                value = datetime.fromisoformat(value)
            if value not in (None, getattr(row, column_name)):
                yield f"{subject} lost {column_name} {value}"


def find_duplicate_rows(journal: Journal) -> list[str]:
    """Clients retry each creation until it gets a response, so any other row is a duplicate."""
    created_ids = {creation.snapshot["id"] for creation in journal.list_creations()}
    return [
        f"{model.__name__} {row_id} was never acknowledged"
        for model in WRITE_ONCE_COLUMNS
        for row_id in db.session.scalars(select(model.id))
        if str(row_id) not in created_ids
    ]


def find_unexpected_outcomes(journal: Journal) -> list[str]:
    return [
        f"{attempt.request_line} ended with {attempt.outcome}"
        for attempt in journal.attempts
        if attempt.outcome not in EXPECTED_OUTCOMES
    ]


def _run_queries(queries_by_description: dict[str, str]) -> list[str]:
    return [
        f"{description} {row_id}"
        for description, query in queries_by_description.items()
        for row_id in db.session.scalars(text(query))
    ]
