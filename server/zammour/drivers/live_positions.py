"""Drivers' live positions in Redis. If Redis loses them, the next fixes rebuild them."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

import msgspec

from zammour.core.coordinates import Coordinate
from zammour.core.storage.redis_client import get_redis
from zammour.drivers.tracks import Track

SEEN_TIMES_KEY = "drivers:seen_times"
FIX_TIMES_KEY = "drivers:fix_times"
TRACKS_KEY = "drivers:tracks"
GEO_INDEX_KEY = "drivers:geo_index"

# GEOSEARCH reads every member within the radius, whatever COUNT is. The script therefore tries a
# tenth and a third of the radius first, and stops once it has `count` drivers.
FIND_NEAREST_SCRIPT = """
local lat, lng, radius_meters, count = unpack(ARGV)
local driver_ids
for _, fraction in ipairs({0.1, 0.33, 1}) do
  driver_ids = redis.call('GEOSEARCH', KEYS[1], 'FROMLONLAT', lng, lat,
    'BYRADIUS', radius_meters * fraction, 'm', 'ASC', 'COUNT', count)
  if #driver_ids == tonumber(count) then break end
end
return driver_ids
"""

# Two server processes may write one driver's track at once. The track with the later fix is kept.
SAVE_TRACKS_SCRIPT = """
local seen_times_key, fix_times_key, tracks_key, geo_index_key = unpack(KEYS)
for _, row in ipairs(cjson.decode(ARGV[2])) do
  local driver_id, timestamp, lat, lng, track = unpack(row)
  redis.call('ZADD', seen_times_key, ARGV[1], driver_id)
  if track and redis.call('ZADD', fix_times_key, 'GT', 'CH', timestamp, driver_id) == 1 then
    redis.call('HSET', tracks_key, driver_id, track)
    redis.call('GEOADD', geo_index_key, lng, lat, driver_id)
  end
end
"""

track_decoder = msgspec.json.Decoder(Track)


def save_tracks(tracks: Mapping[UUID, Track | None], seen_timestamp: float) -> None:
    """Mark each driver as seen, and store the track of those who have one."""
    rows = [
        [str(driver_id), track.latest_timestamp, *track.fix.coordinate, _encode_json(track)]
        if track
        else [str(driver_id)]
        for driver_id, track in tracks.items()
    ]
    keys = (SEEN_TIMES_KEY, FIX_TIMES_KEY, TRACKS_KEY, GEO_INDEX_KEY)
    get_redis().eval(SAVE_TRACKS_SCRIPT, len(keys), *keys, str(seen_timestamp), _encode_json(rows))


def load_tracks(driver_ids: Sequence[UUID]) -> dict[UUID, Track]:
    if not driver_ids:
        return {}
    documents: Any = get_redis().hmget(TRACKS_KEY, list(map(str, driver_ids)))
    return {
        driver_id: track_decoder.decode(document)
        for driver_id, document in zip(driver_ids, documents, strict=True)
        if document
    }


def find_nearest_driver_ids(centre: Coordinate, radius_meters: int, count: int) -> list[UUID]:
    """Return up to `count` drivers of any status, nearest first."""
    arguments = map(str, (centre.lat, centre.lng, radius_meters, count))
    members: Any = get_redis().eval(FIND_NEAREST_SCRIPT, 1, GEO_INDEX_KEY, *arguments)
    return list(map(UUID, members))


def filter_located_drivers(
    driver_ids: Sequence[UUID], min_seen_timestamp: float, min_fix_timestamp: float
) -> list[UUID]:
    """Keep the drivers whose last upload and last usable fix are both recent enough."""
    if not driver_ids:
        return []
    members = list(map(str, driver_ids))
    pipeline = get_redis().pipeline(transaction=False)
    pipeline.zmscore(SEEN_TIMES_KEY, members)
    pipeline.zmscore(FIX_TIMES_KEY, members)
    rows = zip(driver_ids, *pipeline.execute(), strict=True)
    return [
        driver_id
        for driver_id, seen_timestamp, fix_timestamp in rows
        if (seen_timestamp or 0) >= min_seen_timestamp and (fix_timestamp or 0) >= min_fix_timestamp
    ]


def find_seen_timestamp(driver_id: UUID) -> float | None:
    timestamp: Any = get_redis().zscore(SEEN_TIMES_KEY, str(driver_id))
    return timestamp


def load_seen_timestamps(min_timestamp: float, max_timestamp: float) -> dict[UUID, float]:
    return _load_timestamps(SEEN_TIMES_KEY, min_timestamp, max_timestamp)


def load_fix_timestamps(min_timestamp: float, max_timestamp: float) -> dict[UUID, float]:
    return _load_timestamps(FIX_TIMES_KEY, min_timestamp, max_timestamp)


def delete_live_position(driver_id: UUID) -> None:
    pipeline = get_redis().pipeline()
    pipeline.hdel(TRACKS_KEY, str(driver_id))
    for sorted_set_key in (SEEN_TIMES_KEY, FIX_TIMES_KEY, GEO_INDEX_KEY):
        pipeline.zrem(sorted_set_key, str(driver_id))
    pipeline.execute()


def _load_timestamps(key: str, min_timestamp: float, max_timestamp: float) -> dict[UUID, float]:
    rows: Any = get_redis().zrangebyscore(key, min_timestamp, max_timestamp, withscores=True)
    return {UUID(member): timestamp for member, timestamp in rows}


def _encode_json(value: object) -> str:
    return msgspec.json.encode(value).decode()
