"""The display labels of sections and stored values. Templates receive this module as `labels`."""

from flask_babel import lazy_gettext

# The sidebar's headings, each with its sections. A section's key is its path under /console and
# the name of its icon in static/console/icons.css.
SECTION_GROUPS = [
    (
        lazy_gettext("Operations"),
        {
            "overview": lazy_gettext("Overview"),
            "map": lazy_gettext("Live map"),
            "rides": lazy_gettext("Rides"),
            "deliveries": lazy_gettext("Deliveries"),
        },
    ),
    (
        lazy_gettext("Queues"),
        {
            "tickets": lazy_gettext("Tickets"),
            "flags": lazy_gettext("Flagged jobs"),
            "applications": lazy_gettext("Applications"),
            "holds": lazy_gettext("Points on hold"),
        },
    ),
    (
        lazy_gettext("Directory"),
        {
            "drivers": lazy_gettext("Drivers"),
            "users": lazy_gettext("Users"),
            "stores": lazy_gettext("Stores"),
            "gifts": lazy_gettext("Gifts"),
        },
    ),
    (
        lazy_gettext("Business"),
        {"settings": lazy_gettext("Settings"), "audit": lazy_gettext("Audit log")},
    ),
]
SECTIONS = {name: label for _, sections in SECTION_GROUPS for name, label in sections.items()}

APPLICATION_STATES = {
    "submitted": lazy_gettext("To review"),
    "needs_changes": lazy_gettext("Flagged"),
    "approved": lazy_gettext("Approved"),
    "rejected": lazy_gettext("Rejected"),
}

UPDATE_KINDS = {
    "licence": lazy_gettext("New licence"),
    "vehicle": lazy_gettext("New vehicle"),
    "reactivation": lazy_gettext("Returning driver"),
}

APPLICATION_ITEMS = {
    "fullName": lazy_gettext("Full name"),
    "dateOfBirth": lazy_gettext("Date of birth"),
    "town": lazy_gettext("Town"),
    "licenceNumber": lazy_gettext("Licence number"),
    "plate": lazy_gettext("Plate"),
    "vehicleColour": lazy_gettext("Colour"),
    "id_front": lazy_gettext("ID front"),
    "id_back": lazy_gettext("ID back"),
    "licence": lazy_gettext("Licence photo"),
    "vehicle": lazy_gettext("Vehicle photo"),
    "selfie": lazy_gettext("Selfie"),
}

VEHICLE_COLOURS = {
    "orange": lazy_gettext("Orange"),
    "red": lazy_gettext("Red"),
    "blue": lazy_gettext("Blue"),
    "green": lazy_gettext("Green"),
    "yellow": lazy_gettext("Yellow"),
    "white": lazy_gettext("White"),
    "black": lazy_gettext("Black"),
    "purple": lazy_gettext("Purple"),
}

TICKET_STATES = {"open": lazy_gettext("Open"), "closed": lazy_gettext("Closed")}

TICKET_DESCRIPTIONS = {
    "alert": lazy_gettext("Safety alert"),
    "left_ride": lazy_gettext("The rider says they have left this ride. Call them now."),
    "suspension": lazy_gettext("This account was suspended during a ride or delivery."),
}

RIDE_STATES = {
    "requested": lazy_gettext("Waiting for the driver"),
    "accepted": lazy_gettext("Driver on the way"),
    "arriving": lazy_gettext("Driver at pickup"),
    "in_progress": lazy_gettext("In progress"),
    "completed": lazy_gettext("Completed"),
    "cancelled": lazy_gettext("Cancelled"),
    "expired": lazy_gettext("Not answered"),
}

RIDE_CANCEL_REASONS = {
    "plans_changed": lazy_gettext("The rider's plans changed"),
    "long_wait": lazy_gettext("The wait was too long"),
    "wrong_pickup": lazy_gettext("The pickup was wrong"),
    "driver_asked": lazy_gettext("The driver asked the rider to cancel"),
    "no_show": lazy_gettext("The rider did not show up"),
    "pickup_unreachable": lazy_gettext("The driver could not reach the pickup"),
    "vehicle_problem": lazy_gettext("The tuk-tuk had a problem"),
    "rider_asked": lazy_gettext("The rider asked the driver to cancel"),
}

RATING_REASONS = {
    "unsafe_driving": lazy_gettext("Unsafe driving"),
    "behaviour": lazy_gettext("Behaviour"),
    "overcharged": lazy_gettext("Asked for more money"),
    "wrong_route": lazy_gettext("Wrong route"),
    "late": lazy_gettext("Late pickup"),
    "vehicle": lazy_gettext("Tuk-tuk's condition"),
}
DELIVERY_STATES = {
    "awaiting_location": lazy_gettext("Waiting for the location"),
    "awaiting_acceptance": lazy_gettext("Waiting for the customer"),
    "declined": lazy_gettext("Declined by the customer"),
    "searching": lazy_gettext("Finding a driver"),
    "assigned": lazy_gettext("Driver on the way"),
    "picked_up": lazy_gettext("In progress"),
    "delivered": lazy_gettext("Completed"),
    "cancelled": lazy_gettext("Cancelled"),
}

DELIVERY_CANCEL_REASONS = {
    "store_cancelled": lazy_gettext("Cancelled by the store"),
    "link_expired": lazy_gettext("The customer's link expired"),
    "no_driver": lazy_gettext("No driver was found"),
    "not_delivered": lazy_gettext("Not delivered"),
    "closed": lazy_gettext("Closed"),
    "declined": lazy_gettext("Declined by the customer"),
}

RIDE_CANCELLATIONS = {
    "rider": lazy_gettext("Cancelled by the rider"),
    "driver": lazy_gettext("Cancelled by the driver"),
    "reviewer": lazy_gettext("Cancelled by Zammour"),
}

JOB_FILTERS = {
    "all": lazy_gettext("All"),
    "active": lazy_gettext("Ongoing"),
    "completed": lazy_gettext("Completed"),
    "cancelled": lazy_gettext("Cancelled"),
    "unaccepted": lazy_gettext("Not answered"),
}

# A ride from release 1.1.0 has no DistanceMethod, so its DistanceSource selects the text.
DISTANCE_METHODS = {
    "quoted_route": lazy_gettext("GPS shows the planned route, so its distance was billed."),
    "assumed_route": lazy_gettext(
        "GPS stopped on the planned route, so the whole route was billed."
    ),
    "partial_route": lazy_gettext("The ride ended early, so only the part driven was billed."),
    "matched": lazy_gettext("The driver took another way, which was measured on the roads."),
    "straight_lines": lazy_gettext(
        "The ride was off the mapped roads, and was measured by GPS alone."
    ),
    "estimate": lazy_gettext("There was no usable GPS, so the planned distance was billed."),
    "elapsed_time": lazy_gettext(
        "There was no usable GPS, so the time until the rider left was billed."
    ),
    "gps": lazy_gettext("The distance was measured by GPS."),
}

DRIVER_FILTERS = {
    "all": lazy_gettext("All"),
    "online": lazy_gettext("Online"),
    "owing": lazy_gettext("Cash owed"),
    "expiring": lazy_gettext("Licence to renew"),
}

DRIVER_COLUMNS = {
    "name": lazy_gettext("Driver"),
    "rating": lazy_gettext("Rating"),
    "jobs": lazy_gettext("Jobs"),
    "acceptance": lazy_gettext("Acceptance"),
    "cancellations": lazy_gettext("Cancellations"),
    "last_seen": lazy_gettext("Last seen"),
}

MARKER_STATES = {
    "free": lazy_gettext("Free"),
    "on_ride": lazy_gettext("On a ride"),
    "delivering": lazy_gettext("Delivering"),
    "waiting": lazy_gettext("Requests"),
}

PERIODS = {
    "1": lazy_gettext("Today"),
    "7": lazy_gettext("7 days"),
    "30": lazy_gettext("30 days"),
}

# The keys are attributes of reports.totals.Totals.
CHART_METRICS = {
    "job_count": lazy_gettext("Jobs"),
    "fare_lbp": lazy_gettext("Fares"),
    "acceptance_percent": lazy_gettext("Accepted"),
    "median_pickup_minutes": lazy_gettext("Pickup time"),
}

CHART_TITLES = {
    "job_count": lazy_gettext("Completed jobs by day"),
    "fare_lbp": lazy_gettext("Fares and fees by day, LBP"),
    "acceptance_percent": lazy_gettext("Requests accepted by day"),
    "median_pickup_minutes": lazy_gettext("Median pickup by day, min"),
}

RESERVATION_STATES = {
    "reserved": lazy_gettext("Reserved"),
    "collected": lazy_gettext("Collected"),
    "cancelled": lazy_gettext("Cancelled"),
    "expired": lazy_gettext("Expired"),
}

AWARD_STATES = {
    "paid": lazy_gettext("Released"),
    "held": lazy_gettext("To review"),
    "released": lazy_gettext("Released"),
    "dropped": lazy_gettext("Dropped"),
}

POINTS_REASONS = {
    "ride": lazy_gettext("Ride"),
    "referral": lazy_gettext("A friend's first ride"),
    "gift_reserve": lazy_gettext("Gift reserved"),
    "gift_refund": lazy_gettext("Gift refunded"),
    "adjustment": lazy_gettext("Adjustment"),
}

GIFT_ICONS = {
    "gift": lazy_gettext("Gift box"),
    "cup": lazy_gettext("Cup"),
    "bag": lazy_gettext("Bag"),
    "umbrella": lazy_gettext("Umbrella"),
    "headphones": lazy_gettext("Headphones"),
    "shirt": lazy_gettext("Shirt"),
    "battery": lazy_gettext("Battery"),
    "ticket": lazy_gettext("Voucher"),
}

ROLES = {
    "rider": lazy_gettext("Rider"),
    "driver": lazy_gettext("Driver"),
    "store": lazy_gettext("Store owner"),
    "counter": lazy_gettext("Counter staff"),
    "reviewer": lazy_gettext("Reviewer"),
}
