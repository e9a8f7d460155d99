"""Location ingest. The socket event and the HTTP route both call `submit_fixes`."""

from collections import defaultdict
from uuid import UUID

from flask import Flask
from sqlalchemy import select

from zammour.core.http.rate_limits import enforce_limit
from zammour.core.realtime.events import emit_event
from zammour.core.runtime.clock import get_now
from zammour.core.storage.batching import Batcher
from zammour.core.storage.database import db
from zammour.dispatch.assignment_cache import Assignment
from zammour.dispatch.progress import build_driver_position, is_off_route
from zammour.drivers.live_positions import load_tracks, save_tracks
from zammour.drivers.tracks import Track, advance_track
from zammour.pricing.fixes import Fix, get_gps_limits
from zammour.rides.metering import store_ride_fixes
from zammour.rides.models import Ride
from zammour.tracking.assignments import load_assignments
from zammour.tracking.rerouting import request_reroute
from zammour.tracking.schemas import JobPositionSchema

MAX_CLOCK_SKEW_SECONDS = 10
MAX_FIX_AGE_SECONDS = 86_400
# The Redis geospatial index rejects latitudes nearer to the poles.
MAX_LATITUDE = 85

# Fixes, with the ID of the user or the ride that they belong to.
Upload = tuple[UUID, list[Fix]]

position_schema = JobPositionSchema()


def submit_fixes(app: Flask, user_id: UUID, fixes: list[Fix]) -> Assignment | None:
    """Block until `fixes` are stored. Return None when the user is not a driver."""
    # The limits on requests and socket messages already bound the uploads of a single fix.
    if len(fixes) > 1:
        fix_count = app.extensions["settings"].backlog_fixes_per_driver_per_minute
        enforce_limit(f"{fix_count}/minute", "fixes", user_id, cost=len(fixes))
    assignment = position_batcher.submit_item(app, (user_id, fixes)).get(user_id)
    if assignment and assignment.is_metered:
        trace_batcher.submit_item(app, (UUID(assignment.ride_id), fixes))
    return assignment


def update_positions(user_uploads: list[Upload]) -> dict[UUID, Assignment]:
    """Store and relay the positions of several drivers, and return their assignments.

    A user who is not a driver is ignored, and is missing from the result.
    """
    fixes_by_user_id = _group_valid_fixes(user_uploads)
    assignments = load_assignments(list(fixes_by_user_id))
    previous_tracks = load_tracks(list(assignments))
    limits = get_gps_limits()

    tracks: dict[UUID, Track | None] = {}
    for driver_id, assignment in assignments.items():
        track = previous_track = previous_tracks.get(driver_id)
        for fix in sorted(fixes_by_user_id[driver_id]):
            track = advance_track(track, fix, limits)
        tracks[driver_id] = track
        if track and (previous_track is None or track.fix != previous_track.fix):
            _relay_position(assignment, track)
            if assignment.tracked_route and is_off_route(assignment.tracked_route, track.fix):
                request_reroute(driver_id)
    save_tracks(tracks, get_now().timestamp())
    return assignments


def _store_traces(ride_uploads: list[Upload]) -> None:
    """Omit the fixes from before a ride's start, so that its duration bounds its fix count."""
    fixes_by_ride_id = _group_valid_fixes(ride_uploads)
    statement = select(Ride.id, Ride.started_at).where(Ride.id.in_(fixes_by_ride_id))
    traces = {
        ride_id: [
            fix
            for fix in fixes_by_ride_id[ride_id]
            if fix.timestamp >= started_at.timestamp() - MAX_CLOCK_SKEW_SECONDS
        ]
        for ride_id, started_at in db.session.execute(statement)
        if started_at
    }
    store_ride_fixes(traces)


position_batcher = Batcher(update_positions, window_seconds=0.01)
# The position is relayed before the trace is stored, so this longer window delays only the
# driver's acknowledgement, and lets more uploads share one transaction.
trace_batcher = Batcher(_store_traces, window_seconds=0.05)


def _group_valid_fixes(uploads: list[Upload]) -> dict[UUID, list[Fix]]:
    now_timestamp = get_now().timestamp()
    fixes_by_id: dict[UUID, list[Fix]] = defaultdict(list)
    for owner_id, fixes in uploads:
        fixes_by_id[owner_id] += [
            fix
            for fix in fixes
            if -MAX_CLOCK_SKEW_SECONDS <= now_timestamp - fix.timestamp <= MAX_FIX_AGE_SECONDS
            and abs(fix.coordinate.lat) <= MAX_LATITUDE
        ]
    return fixes_by_id


def _relay_position(assignment: Assignment, track: Track) -> None:
    if assignment.watcher_id and assignment.tracked_route:
        position = build_driver_position(track, assignment.tracked_route)
        job_ids = {"ride_id": assignment.ride_id, "delivery_id": assignment.delivery_id}
        payload = position_schema.dump(position._asdict() | job_ids)
        emit_event(assignment.watcher_id, "driver:location", payload)
