from typing import NamedTuple


class SimulatedAccount(NamedTuple):
    phone: str
    name: str
    plate: str | None = None
    vehicle_colour: str | None = None


DRIVER_ACCOUNTS = [
    SimulatedAccount("+96170000011", "Rana Fakhoury", "M 115207", "blue"),
    SimulatedAccount("+96170000012", "Elie Matar", "M 730664", "green"),
    SimulatedAccount("+96170000013", "Hassan Zeaiter", "M 268341", "orange"),
    SimulatedAccount("+96170000014", "Omar Kabbara", "M 594028", "yellow"),
    SimulatedAccount("+96170000015", "Georges Rahme", "M 347192", "purple"),
]
RIDER_ACCOUNT = SimulatedAccount("+96170000021", "Yara Chami")
