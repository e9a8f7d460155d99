import pytest
from hypothesis import HealthCheck, given, settings, strategies

from zammour.core.coordinates import Coordinate
from zammour.geo.places.pasted_locations import parse_pasted_location

EXPECTED_POINT = pytest.approx((34.4367, 35.8497), abs=1e-4)  # In Tripoli.
TYRE = Coordinate(33.27, 35.2)
BATROUN = Coordinate(34.25, 35.66)


@pytest.mark.parametrize(
    "text",
    [
        "34.4367, 35.8497",
        " (34.4367 35.8497) ",
        "35.8497, 34.4367",
        "34.4367° N, 35.8497° E",
        "34,4367; 35,8497",
        "Latitude: 34.4367\nLongitude: 35.8497",
        "\u200f٣٤٫٤٣٦٧، ٣٥٫٨٤٩٧",
        "34°26'12.1\"N 35°50'58.9\"E",
        "N 34º 26′ 12.1″, E 35º 50′ 58.9″",
        "34°26.202' 35°50.982'",
        "34 26 12.1 N 35 50 58.9 E",
        "N 34° 26.202 E 035° 50.982",
    ],
)
def test_parses_coordinates(text):
    assert parse_pasted_location(text) == EXPECTED_POINT


@pytest.mark.parametrize(
    "text",
    [
        "geo:34.4367,35.8497;u=35?z=17",
        "geo:34.4367,35.8497?q=Bakery",
        "geo:0,0?q=34.4367,35.8497(Bakery)",
        "geo:0.0,0.0?q=Bakery@34.4367,35.8497",
        "https://maps.google.com/?q=34.4367%2C35.8497",
        "https://maps.google.com/maps?q=loc:34.4367+35.8497",
        "https://www.google.com/maps/search/34.4367,+35.8497?entry=tts",
        "https://www.google.com/maps/@34.4367,35.8497,17.5z",
        "https://www.google.com/maps/place/34%C2%B026'12.1%22N+35%C2%B050'58.9%22E",
        "https://maps.apple.com/place?coordinate=34.4367%2C35.8497&name=Pin",
        "https://ul.waze.com/ul?ll=34.4367%2C35.8497&navigate=yes",
        "https://www.openstreetmap.org/#map=17/34.4367/35.8497",
    ],
)
def test_parses_links(text):
    assert parse_pasted_location(text) == EXPECTED_POINT


@pytest.mark.parametrize(
    "text",
    [
        "https://www.google.com/maps/place/Port/@34.4,35.9,14z/data=!8m2!3d34.4367!4d35.8497",
        "https://www.google.com/maps/place/Port/data=!3d34.4!4d35.9!3m5!8m2!3d34.4367!4d35.8497",
        "https://www.google.com/maps/place/34.4367,35.8497/@34.4,35.9,14z",
        "https://www.google.com/maps/dir/33.89,35.51/34.4367,35.8497/@34.2,35.7,10z",
        "https://www.google.com/maps/place/CRPX%2BMV+Tripoli/@34.4,35.9,14z",
        "https://www.google.com/maps/dir//34.4367,35.8497",
        "https://www.google.com/maps/dir/33.89,35.51/Port/data=!2m2!1d35.8497!2d34.4367",
        "https://www.google.com/maps/dir/?api=1&origin=33.89,35.51&destination=34.4367,35.8497",
        "https://maps.apple.com/?saddr=33.89,35.51&daddr=34.4367,35.8497",
        "https://maps.apple.com/?sll=33.89,35.51&ll=34.4367,35.8497&q=Pin",
        "https://www.waze.com/live-map/directions?from=ll.33.89%2C35.51&to=ll.34.4367%2C35.8497",
        "https://www.openstreetmap.org/?mlat=34.4367&mlon=35.8497#map=12/34.4/35.9",
        "https://www.openstreetmap.org/?mlon=35.8497&zoom=9&mlat=34.4367#map=12/34.4/35.9",
        "https://www.openstreetmap.org/directions?route=33.89%2C35.51%3B34.4367%2C35.8497",
    ],
)
def test_prefers_the_pin_to_the_map_centre_and_the_origin(text):
    assert parse_pasted_location(text) == EXPECTED_POINT


@pytest.mark.parametrize(
    "text",
    [
        "Come at 10.30, 34.4367, 35.8497. Bring $12.50",
        "أنا هون، الطابق ٢\nhttps://maps.google.com/?q=34.4367,35.8497\n03 123 456",
        "https://maps.app.goo.gl/AbC123 or 34.4367 35.8497",
        "we are at CRPX+MV Tripoli call me when you arrive",
    ],
)
def test_finds_the_point_inside_a_message(text):
    assert parse_pasted_location(text) == EXPECTED_POINT


@pytest.mark.parametrize(
    "text",
    [
        "8G6QCRPX+MV",
        "https://plus.codes/8g6qcrpx+mv",
        "CRPX+MV Tripoli, Lebanon",
        "CRPX+MV، طرابلس، لبنان",
        "Trablous CRPX+MV",
        "https://maps.google.com/?q=CRPX%2BMV+Tripoli",
    ],
)
def test_plus_code_with_a_region_ignores_the_origin(text):
    assert parse_pasted_location(text, TYRE) == EXPECTED_POINT


def test_short_plus_code_without_a_locality_is_near_the_origin():
    assert parse_pasted_location("CRPX+MV", BATROUN) == EXPECTED_POINT


@pytest.mark.parametrize(
    "text",
    [
        "Street 34, building 35",
        "12.50 or 13.75",
        "+961 3 123 456",
        "999.9999, 999.9999",
        "XXXXXXXX+XX",
        "geo:0.0000,0.0000?q=Bakery",
        "https://www.google.com/maps/dir/33.89,35.51/Port/@34.2,35.7,10z",
        "https://maps.apple.com/?saddr=33.89,35.51&daddr=Port",
    ],
)
def test_text_without_a_point_gives_none(text):
    assert parse_pasted_location(text) is None


@settings(derandomize=True, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(strategies.text("3459.,-+°' CX"))
def test_any_parsed_point_is_in_range(text):
    point = parse_pasted_location(text, Coordinate(90, 180))

    assert point is None or (abs(point.lat) <= 90 and abs(point.lng) <= 180)
