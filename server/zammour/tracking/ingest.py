"""Location ingest. The socket event and the HTTP route both call `submit_fixes`."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from flask import Flask

from zammour.core.batching import Batcher
from zammour.core.clock import get_now
from zammour.core.events import get_user_room, socketio
from zammour.dispatch.assignment_cache import Assignment
from zammour.dispatch.progress import build_driver_position
from zammour.drivers.live_positions import load_tracks, save_tracks
from zammour.drivers.schemas import DriverPositionSchema
from zammour.drivers.tracks import Track, advance_track
from zammour.pricing.fixes import Fix, get_gps_limits
from zammour.rides.metering import store_ride_fixes
from zammour.tracking.assignments import load_assignments

MAX_CLOCK_SKEW_SECONDS = 10
MAX_FIX_AGE_SECONDS = 86_400
# The Redis geospatial index rejects latitudes nearer to the poles.
MAX_LATITUDE = 85

position_schema = DriverPositionSchema()


def _record_uploads(uploads: list[tuple[UUID, list[Fix]]]) -> dict[UUID, Assignment]:
    fixes_by_user_id = defaultdict(list)
    for user_id, fixes in uploads:
        fixes_by_user_id[user_id].extend(fixes)
    return record_fixes(fixes_by_user_id)


upload_batcher = Batcher(_record_uploads)


def submit_fixes(app: Flask, user_id: UUID, fixes: list[Fix]) -> Assignment | None:
    """Block until `fixes` are committed. Return None when the user is not a driver."""
    return upload_batcher.submit_item(app, (user_id, fixes)).get(user_id)


def record_fixes(fixes_by_user_id: Mapping[UUID, Iterable[Fix]]) -> dict[UUID, Assignment]:
    """Record the fixes of several drivers with three Redis calls, and return their assignments.

    A user who is not a driver is ignored, and is missing from the result.
    """
    now_timestamp = get_now().timestamp()
    limits = get_gps_limits()
    assignments = load_assignments(list(fixes_by_user_id))
    previous_tracks = load_tracks(list(assignments))

    tracks: dict[UUID, Track | None] = {}
    fixes_by_ride_id = {}
    for driver_id, assignment in assignments.items():
        fixes = _select_valid_fixes(fixes_by_user_id[driver_id], now_timestamp)
        track = previous_tracks.get(driver_id)
        for fix in fixes:
            track = advance_track(track, fix, limits)
        tracks[driver_id] = track
        if assignment.is_metered:
            fixes_by_ride_id[UUID(assignment.ride_id)] = fixes

    save_tracks(tracks, now_timestamp)
    for driver_id, track in tracks.items():
        previous_track = previous_tracks.get(driver_id)
        if track and (previous_track is None or track.fix != previous_track.fix):
            _relay_position(assignments[driver_id], track)
    store_ride_fixes(fixes_by_ride_id)
    return assignments


def _select_valid_fixes(fixes: Iterable[Fix], now_timestamp: float) -> list[Fix]:
    return sorted(
        fix
        for fix in fixes
        if -MAX_CLOCK_SKEW_SECONDS <= now_timestamp - fix.timestamp <= MAX_FIX_AGE_SECONDS
        and abs(fix.coordinate.lat) <= MAX_LATITUDE
    )


def _relay_position(assignment: Assignment, track: Track) -> None:
    """Emit at once: the event refers to no row that the current transaction writes."""
    if assignment.watcher_id and assignment.tracked_route:
        position = build_driver_position(track, assignment.tracked_route)
        payload = {
            "rideId": assignment.ride_id,
            "deliveryId": assignment.delivery_id,
            **position_schema.dump(position._asdict()),
        }
        socketio.emit("driver:location", payload, to=get_user_room(assignment.watcher_id))
