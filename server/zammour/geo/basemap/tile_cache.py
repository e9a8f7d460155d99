"""Keeps each rendered tile in the directory of its map version."""

from contextlib import ExitStack, suppress
from pathlib import Path
from uuid import uuid4

from redis import RedisError

from zammour.core.runtime.process_locks import get_process_lock
from zammour.core.storage.redis_client import get_redis
from zammour.geo.basemap.rendering import render_tile
from zammour.geo.basemap.tiles import Tile
from zammour.geo.map_storage import get_map_directory

LOCK_TIMEOUT_SECONDS = 30


def get_compressed_tile(tile: Tile) -> bytes:
    map_directory = get_map_directory()
    if map_directory is None:
        return render_tile(tile, None)
    path = map_directory / "tiles" / f"{tile.zoom}-{tile.x}-{tile.y}.mvt.gz"
    if not path.exists():
        # A process renders one tile at a time, and the Redis lock makes the other processes wait
        # for this tile instead of rendering it too.
        tile_lock = get_redis().lock(f"tiles:lock:{path.name}", timeout=LOCK_TIMEOUT_SECONDS)
        with get_process_lock("tile_rendering"), ExitStack() as locks:
            with suppress(RedisError):
                locks.enter_context(tile_lock)
            if not path.exists():
                _write_atomically(path, render_tile(tile, map_directory))
    return path.read_bytes()


def _write_atomically(path: Path, content: bytes) -> None:
    """Rename a temporary file, so that a concurrent request never reads a partial tile."""
    path.parent.mkdir(exist_ok=True)
    temporary_path = path.with_name(uuid4().hex)
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
