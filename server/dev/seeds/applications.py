"""Two applications that wait in the review queue."""

from datetime import date

from dev.factories.accounts import create_user
from dev.factories.applications import create_application
from zammour.accounts.service import find_user_by_phone
from zammour.drivers.models import VehicleColour

FIRST_APPLICANT_PHONE = "+96170000061"


def seed_data() -> None:
    if find_user_by_phone(FIRST_APPLICANT_PHONE):
        return
    create_application(create_user(name="Samir Daher", phone=FIRST_APPLICANT_PHONE))
    create_application(
        create_user(name="Nour Hamdan"),
        full_name="Nour Ali Hamdan",
        date_of_birth=date(1999, 11, 2),
        town="Batroun",
        licence_number="3106452",
        plate="M 715064",
        vehicle_colour=VehicleColour.GREEN,
    )
