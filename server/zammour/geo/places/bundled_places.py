import csv
from pathlib import Path

from zammour.geo.places.place import Place, PlaceKind

BUNDLED_PLACES_PATH = Path(__file__).parent / "data" / "lebanon_places.csv"


def read_bundled_places() -> list[Place]:
    """Return the well-known places. The list is model-labelled, with approximate coordinates."""
    with BUNDLED_PLACES_PATH.open(encoding="utf-8", newline="") as file:
        return [
            Place(
                name_en=row["name_en"],
                name_ar=row["name_ar"],
                kind=PlaceKind(row["kind"]),
                importance=float(row["importance"]),
                lat=float(row["lat"]),
                lng=float(row["lng"]),
                aliases=tuple(filter(None, row["aliases"].split("|"))),
            )
            for row in csv.DictReader(file)
        ]
