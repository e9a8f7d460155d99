"""Keeps each rendered tile in the directory of its map version."""

from uuid import uuid4

from zammour.geo.basemap.rendering import render_tile
from zammour.geo.basemap.tiles import Tile
from zammour.geo.map_storage import get_map_directory


def get_compressed_tile(tile: Tile) -> bytes:
    map_directory = get_map_directory()
    if map_directory is None:
        return render_tile(tile, None)
    path = map_directory / "tiles" / f"{tile.zoom}-{tile.x}-{tile.y}.mvt.gz"
    if not path.exists():
        path.parent.mkdir(exist_ok=True)
        # The rename keeps a concurrent request from reading a partly written file.
        temporary_path = path.with_name(uuid4().hex)
        temporary_path.write_bytes(render_tile(tile, map_directory))
        temporary_path.replace(path)
    return path.read_bytes()
