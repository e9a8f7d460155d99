from enum import StrEnum
from typing import NamedTuple

from zammour.core.coordinates import Coordinate
from zammour.core.locales import LocalizedText
from zammour.geo.places.normalization import is_arabic

MAJOR_LANDMARK_IMPORTANCE = 0.45


class PlaceKind(StrEnum):
    TOWN = "town"
    NEIGHBOURHOOD = "neighbourhood"
    STREET = "street"
    AIRPORT = "airport"
    HEALTH = "health"
    EDUCATION = "education"
    SHOP = "shop"
    FOOD = "food"
    HOTEL = "hotel"
    WORSHIP = "worship"
    LANDMARK = "landmark"


class Place(NamedTuple):
    """A named point. One of its two names may be empty, and `importance` is from 0 to 1."""

    name_en: str
    name_ar: str
    kind: PlaceKind
    importance: float
    lat: float
    lng: float
    aliases: tuple[str, ...] = ()
    categories: tuple[str, ...] = ()  # Keys of categories.CATEGORIES.

    @property
    def name(self) -> LocalizedText:
        return {"en": self.name_en or self.name_ar, "ar": self.name_ar or self.name_en}

    @property
    def all_names(self) -> list[str]:
        return [name for name in dict.fromkeys([self.name_en, self.name_ar, *self.aliases]) if name]

    @property
    def coordinate(self) -> Coordinate:
        return Coordinate(self.lat, self.lng)

    @property
    def is_bilingual(self) -> bool:
        return bool(self.name_en and self.name_ar)

    @property
    def is_settlement(self) -> bool:
        return self.kind in (PlaceKind.TOWN, PlaceKind.NEIGHBOURHOOD)

    @property
    def is_point_of_interest(self) -> bool:
        return not self.is_settlement and self.kind != PlaceKind.STREET

    @property
    def is_major_landmark(self) -> bool:
        """A hospital, a university, a mall, or a point of interest that is as well known."""
        return self.is_point_of_interest and self.importance >= MAJOR_LANDMARK_IMPORTANCE

    def get_name_in_script_of(self, text: str) -> str:
        return self.name_ar if is_arabic(text) else self.name_en
