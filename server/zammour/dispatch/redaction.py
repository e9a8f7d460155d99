from zammour.core.coordinates import Coordinate

# Rounding degrees to 2 decimals leaves a cell of about 1 km, too large to identify an address.
ANONYMOUS_COORDINATE_DECIMALS = 2


def anonymize_coordinate(coordinate: Coordinate) -> Coordinate:
    return Coordinate(*(round(degrees, ANONYMOUS_COORDINATE_DECIMALS) for degrees in coordinate))
