"""The fare formula, in integer metres and integer LBP."""

from dataclasses import dataclass, fields

from zammour.business_settings.service import BusinessSettings, get_business_settings

METERS_PER_KM = 1_000


@dataclass(frozen=True)
class Tariff:
    base_fare_lbp: int
    fare_per_km_lbp: int
    minimum_fare_lbp: int
    fare_rounding_lbp: int
    fare_cap_percent: int
    distance_rounding_meters: int


@dataclass(frozen=True)
class Fare:
    """`base_lbp + distance_lbp + rounding_lbp` is the total before the minimum and the cap."""

    distance_meters: int
    base_lbp: int
    per_km_lbp: int
    distance_lbp: int
    rounding_lbp: int
    total_lbp: int
    is_minimum_applied: bool
    is_cap_applied: bool


def get_current_tariff() -> Tariff:
    return build_tariff(get_business_settings())


def build_tariff(settings: BusinessSettings) -> Tariff:
    return Tariff(**{field.name: getattr(settings, field.name) for field in fields(Tariff)})


def calculate_fare(distance_meters: int, tariff: Tariff, cap_lbp: int | None = None) -> Fare:
    step_meters = tariff.distance_rounding_meters
    billed_meters = (distance_meters + step_meters // 2) // step_meters * step_meters
    distance_lbp = billed_meters * tariff.fare_per_km_lbp // METERS_PER_KM
    subtotal_lbp = tariff.base_fare_lbp + distance_lbp
    rounding_lbp = -subtotal_lbp % tariff.fare_rounding_lbp
    rounded_lbp = subtotal_lbp + rounding_lbp
    uncapped_lbp = max(rounded_lbp, tariff.minimum_fare_lbp)
    total_lbp = uncapped_lbp if cap_lbp is None else min(uncapped_lbp, cap_lbp)
    return Fare(
        distance_meters=billed_meters,
        base_lbp=tariff.base_fare_lbp,
        per_km_lbp=tariff.fare_per_km_lbp,
        distance_lbp=distance_lbp,
        rounding_lbp=rounding_lbp,
        total_lbp=total_lbp,
        is_minimum_applied=rounded_lbp < uncapped_lbp,
        is_cap_applied=total_lbp < uncapped_lbp,
    )


def calculate_fare_cap(est_fare_lbp: int, tariff: Tariff) -> int:
    return est_fare_lbp * tariff.fare_cap_percent // 100
