import gzip

from flask import Blueprint, Response, request

from zammour.core.auth.access import allow_anonymous
from zammour.core.errors import NotFoundError
from zammour.core.http.rate_limits import allow_redis_outage
from zammour.geo.basemap.tile_cache import get_compressed_tile
from zammour.geo.basemap.tiles import Tile, is_tile_served

CACHE_SECONDS = 24 * 60 * 60

blueprint = Blueprint("tiles", __name__)
allow_redis_outage(blueprint)  # An alert's map needs the tiles.


@blueprint.get("/tiles/<int:zoom>/<int:x>/<int:y>.mvt")
@allow_anonymous
def get_tile(zoom: int, x: int, y: int) -> Response:
    tile = Tile(zoom, x, y)
    if not is_tile_served(tile):
        raise NotFoundError("not_found", f"Tile {zoom}/{x}/{y} is outside the served range")

    response = Response(get_compressed_tile(tile), mimetype="application/vnd.mapbox-vector-tile")
    if request.accept_encodings["gzip"]:
        response.content_encoding = "gzip"
    else:
        response.data = gzip.decompress(response.data)
    response.headers["Vary"] = "Accept-Encoding"
    response.headers["Cache-Control"] = f"public, max-age={CACHE_SECONDS}"
    response.add_etag()
    response.make_conditional(request)
    return response
