"""The people, stores and usual trips of each town."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import permutations
from random import Random
from typing import NamedTuple

from dev.factories.accounts import create_user
from dev.factories.stores import create_store
from zammour.accounts.models import User
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate
from zammour.core.locales import LocalizedText
from zammour.core.runtime.clock import get_local_date
from zammour.drivers.models import DriverProfile, VehicleColour
from zammour.drivers.service import create_driver_profile
from zammour.geo.routing import Route, find_route
from zammour.stores.models import Store

RIDERS_PER_DRIVER = 4
DRIVER_FIRST_NAMES = ("Ali", "Georges", "Hassan", "Tony", "Bilal", "Elie", "Omar", "Fadi", "Rabih")
RIDER_FIRST_NAMES = ("Rana", "Jad", "Nour", "Lynn", "Sami", "Dalia", "Ziad", "Hiba", "Marwan")
FAMILY_NAMES = ("Mansour", "Fakhoury", "Daher", "Chami", "Hamdan", "Sleiman", "Rizk", "Itani")
ARABIC_NAMES = ("فاطمة حيدر", "محمد المصري", "ريتا عون", "سارة الحلبي", "خالد ضاهر")

# The store's name, the number of drivers, and places. The store is at the first place.
TOWN_LAYOUTS = (
    ("Abou Nabil Sweets", 9, (
        ("Al Tall Square", "ساحة التل", 34.4361, 35.8385),
        ("Mina Corniche", "كورنيش الميناء", 34.4510, 35.8150),
        ("Abou Samra", "أبو سمراء", 34.4230, 35.8480),
        ("Qobbeh", "القبة", 34.4350, 35.8590),
    )),
    ("Berdawni Pharmacy", 5, (
        ("Zahle Boulevard", "بولفار زحلة", 33.8467, 35.9020),
        ("Berdawni", "البردوني", 33.8570, 35.8930),
        ("Ksara", "كسارة", 33.8270, 35.8930),
        ("Maalaka", "المعلقة", 33.8440, 35.9230),
    )),
    ("Makdessi Grocer", 4, (
        ("Hamra", "الحمرا", 33.8959, 35.4822),
        ("Sassine Square", "ساحة ساسين", 33.8869, 35.5200),
        ("Badaro", "بدارو", 33.8745, 35.5155),
        ("Gemmayzeh", "الجميزة", 33.8950, 35.5140),
    )),
    ("Old Souk Lemonade", 3, (
        ("Old Souk", "السوق القديم", 34.2555, 35.6580),
        ("Kfar Abida", "كفرعبيدا", 34.2330, 35.6610),
        ("Koubba", "كوبا", 34.2720, 35.6640),
    )),
    ("Castle Falafel", 3, (
        ("Sea Castle", "القلعة البحرية", 33.5660, 35.3720),
        ("Abra", "عبرا", 33.5660, 35.4050),
        ("Haret Saida", "حارة صيدا", 33.5530, 35.3910),
    )),
)  # fmt: skip


class Trip(NamedTuple):
    pickup_name: LocalizedText
    destination_name: LocalizedText
    route: Route


@dataclass(frozen=True)
class Town:
    store: Store
    drivers: list[DriverProfile]
    riders: list[User]
    trips: list[Trip]

    @property
    def store_trips(self) -> list[Trip]:
        return [trip for trip in self.trips if trip.pickup_name == self.trips[0].pickup_name]


def create_towns(random: Random) -> list[Town]:
    towns = []
    for store_name, driver_count, rows in TOWN_LAYOUTS:
        places = [({"en": en, "ar": ar}, Coordinate(lat, lng)) for en, ar, lat, lng in rows]
        owner = create_user(name=generate_name(random))
        riders = [
            create_user(name=generate_name(random)) for _ in range(driver_count * RIDERS_PER_DRIVER)
        ]
        trips = [
            Trip(start_name, end_name, find_route(start, end))
            for (start_name, start), (end_name, end) in permutations(places, 2)
        ]
        store = create_store(owner, name=store_name, coordinate=places[0][1], is_gift_pickup=False)
        towns.append(
            Town(store, [_create_driver(random) for _ in range(driver_count)], riders, trips)
        )
    return towns


def generate_name(random: Random) -> str:
    if random.random() < 0.15:
        return random.choice(ARABIC_NAMES)
    return f"{random.choice(RIDER_FIRST_NAMES)} {random.choice(FAMILY_NAMES)}"


def _create_driver(random: Random) -> DriverProfile:
    name = f"{random.choice(DRIVER_FIRST_NAMES)} {random.choice(FAMILY_NAMES)}"
    plate = f"M {random.randrange(100_000, 1_000_000)}"
    user = create_user(name=name, roles=[Role.DRIVER])
    driver = create_driver_profile(user, plate, random.choice(list(VehicleColour)))
    driver.licence_number = str(random.randrange(1_000_000, 10_000_000))
    driver.licence_expires_on = get_local_date() + timedelta(days=random.randrange(5, 240))
    return driver
