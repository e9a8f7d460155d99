"""Location ingest. The socket event and the HTTP route both call `submit_fixes`."""

from collections import defaultdict
from uuid import UUID

from flask import Flask

from zammour.core.auth.tokens import TokenClaims
from zammour.core.http.rate_limits import enforce_limit
from zammour.core.realtime.events import SocketEvent, emit_event
from zammour.core.runtime.clock import get_now
from zammour.core.storage.batching import Batcher
from zammour.core.storage.database import db
from zammour.dispatch.assignment_cache import Assignment
from zammour.dispatch.progress import build_driver_position, is_off_route
from zammour.drivers.live_positions import load_tracks, save_tracks
from zammour.drivers.tracks import Track, advance_idle_track, advance_track
from zammour.metering.traces import store_traces
from zammour.pricing.fixes import Fix, get_gps_limits
from zammour.tracking.assignments import load_assignments
from zammour.tracking.driving_sessions import claim_driving_session
from zammour.tracking.rerouting import request_reroute
from zammour.tracking.schemas import JobPositionSchema

MAX_CLOCK_SKEW_SECONDS = 10
MAX_FIX_AGE_SECONDS = 86_400
# The Redis geospatial index rejects latitudes nearer to the poles.
MAX_LATITUDE = 85

# Fixes, with the claims of their sender or the ID of their job.
type Upload[KeyT] = tuple[KeyT, list[Fix]]

position_schema = JobPositionSchema()


def submit_fixes(app: Flask, claims: TokenClaims, fixes: list[Fix]) -> Assignment:
    """Block until `fixes` are stored. Raise an ApiError if the session of `claims` cannot drive."""
    # The limits on requests and socket messages already bound the uploads of a single fix.
    if len(fixes) > 1:
        fix_count = app.extensions["settings"].backlog_fixes_per_driver_per_minute
        # The session may be revoked, so its fixes must not count for the driver's other sessions.
        enforce_limit(f"{fix_count}/minute", "fixes", claims.session_id, cost=len(fixes))
    while (assignment := position_batcher.submit_item(app, (claims, fixes)).get(claims)) is None:
        with app.app_context():
            claim_driving_session(claims)
            db.session.commit()
    if assignment.trace_start_timestamp is not None:
        # Earlier fixes are omitted, so that a trip's duration bounds its fix count.
        min_timestamp = assignment.trace_start_timestamp - MAX_CLOCK_SKEW_SECONDS
        trace = [fix for fix in fixes if fix.timestamp >= min_timestamp]
        trace_batcher.submit_item(app, (UUID(assignment.ride_id or assignment.delivery_id), trace))
    return assignment


def update_positions(uploads: list[Upload[TokenClaims]]) -> dict[TokenClaims, Assignment]:
    """Store and relay the positions of several drivers, and return their assignments.

    Any session but a driving one is ignored, and is missing from the result.
    """
    fixes_by_claims = _group_valid_fixes(uploads)
    assignments = load_assignments([claims.user_id for claims in fixes_by_claims])
    previous_tracks = load_tracks(list(assignments))
    limits = get_gps_limits()
    now_timestamp = get_now().timestamp()

    accepted_assignments = {}
    tracks: dict[UUID, Track | None] = {}
    for claims, fixes in fixes_by_claims.items():
        driver_id, session_id = claims
        assignment = assignments.get(driver_id)
        if assignment is None or not assignment.is_driving_session(session_id, now_timestamp):
            continue
        accepted_assignments[claims] = assignment
        # A coarse position is enough to be listed, but would misplace the marker of a job.
        advance = advance_track if assignment.has_job else advance_idle_track
        track = previous_track = previous_tracks.get(driver_id)
        for fix in sorted(fixes):
            track = advance(track, fix, limits)
        tracks[driver_id] = track
        if track and (previous_track is None or track.fix != previous_track.fix):
            _relay_position(assignment, track)
            if assignment.tracked_route and is_off_route(assignment.tracked_route, track.fix):
                request_reroute(driver_id)
    save_tracks(tracks, now_timestamp)
    return accepted_assignments


def _store_traces(uploads: list[Upload[UUID]]) -> None:
    store_traces(_group_valid_fixes(uploads))


position_batcher = Batcher(update_positions, window_seconds=0.01)
# The position is relayed before the trace is stored, so this longer window delays only the
# driver's acknowledgement, and lets more uploads share one transaction.
trace_batcher = Batcher(_store_traces, window_seconds=0.05)


def _group_valid_fixes[KeyT](uploads: list[Upload[KeyT]]) -> dict[KeyT, list[Fix]]:
    now_timestamp = get_now().timestamp()
    fixes_by_key: dict[KeyT, list[Fix]] = defaultdict(list)
    for key, fixes in uploads:
        fixes_by_key[key] += [
            fix
            for fix in fixes
            if -MAX_CLOCK_SKEW_SECONDS <= now_timestamp - fix.timestamp <= MAX_FIX_AGE_SECONDS
            and abs(fix.coordinate.lat) <= MAX_LATITUDE
        ]
    return fixes_by_key


def _relay_position(assignment: Assignment, track: Track) -> None:
    if assignment.watcher_id and assignment.tracked_route:
        position = build_driver_position(track, assignment.tracked_route)
        job_ids = {"ride_id": assignment.ride_id, "delivery_id": assignment.delivery_id}
        payload = position_schema.dump(position._asdict() | job_ids)
        emit_event(assignment.watcher_id, SocketEvent.DRIVER_LOCATION, payload)
