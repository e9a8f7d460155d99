from flask_babel import gettext

from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.pricing.fares import METERS_PER_KM
from zammour.pricing.formatting import format_fare
from zammour.push.service import enqueue_push
from zammour.rides.models import Ride, RideActor, RideCancelReason, RideState
from zammour.rides.schemas import DriverRideSchema, RiderRideSchema

rider_ride_schema = RiderRideSchema()
driver_ride_schema = DriverRideSchema()


def publish_ride(ride: Ride) -> None:
    publish_event(ride.rider_id, SocketEvent.RIDE_UPDATE, rider_ride_schema, ride)
    publish_event(ride.driver_id, SocketEvent.RIDE_UPDATE, driver_ride_schema, ride)


def notify_ride_participants(ride: Ride) -> None:
    """Publish the ride's new state, and push it to each participant who did not cause it."""
    publish_ride(ride)
    if ride.cancelled_by != RideActor.RIDER and ride.next_ride_id is None:
        enqueue_push(ride.rider_id, lambda: _build_push_payload(ride, *_describe_state(ride)))
    if ride.cancelled_by in (RideActor.RIDER, RideActor.REVIEWER):
        enqueue_push(ride.driver_id, lambda: _build_push_payload(ride, *_describe_state(ride)))


def notify_safety_check(ride: Ride) -> None:
    publish_event(ride.rider_id, SocketEvent.RIDE_UPDATE, rider_ride_schema, ride)
    enqueue_push(
        ride.rider_id,
        lambda: _build_push_payload(
            ride, gettext("Is everything OK?"), gettext("Open Zammour if you need help.")
        ),
    )


def notify_rider_left(ride: Ride) -> None:
    publish_ride(ride)
    enqueue_push(
        ride.driver_id,
        lambda: _build_push_payload(
            ride, gettext("The rider has left the ride"), _describe_fare(ride)
        ),
    )


def notify_destination_changed(ride: Ride) -> None:
    publish_ride(ride)
    enqueue_push(
        ride.driver_id,
        lambda: _build_push_payload(
            ride, gettext("The destination has changed"), _describe_new_estimate(ride)
        ),
    )


def push_silence_warning(ride: Ride) -> None:
    enqueue_push(
        ride.rider_id,
        lambda: _build_push_payload(
            ride,
            gettext("We can't reach your driver"),
            gettext("You can wait, or choose another driver."),
        ),
    )


def _build_push_payload(ride: Ride, title: str, body: str) -> PushPayload:
    return PushPayload(title=title, body=body, data={"type": "ride", "rideId": str(ride.id)})


def _describe_state(ride: Ride) -> tuple[str, str]:
    """Return the title and the body of a push."""
    name = ride.driver.user.name
    match ride.state:
        case RideState.ACCEPTED:
            return (
                gettext("%(name)s accepted your request", name=name),
                gettext("Look for plate %(plate)s.", plate=ride.driver.plate),
            )
        case RideState.ARRIVING if distance_meters := ride.unconfirmed_arrival_meters:
            return (
                gettext("Your driver reports arriving"),
                gettext(
                    "GPS shows the tuk-tuk %(distance)s km from the pickup.",
                    distance=f"{distance_meters / METERS_PER_KM:.1f}",
                ),
            )
        case RideState.ARRIVING:
            return (
                gettext("Your tuk-tuk is here"),
                gettext("Tell %(name)s your ride PIN when you get in.", name=name),
            )
        case RideState.IN_PROGRESS:
            return (
                gettext("Your trip has started"),
                gettext("You can share it with someone you trust."),
            )
        case RideState.COMPLETED:
            return gettext("Your ride is complete"), _describe_fare(ride)
        case _ if (
            ride.search_id
            and not ride.assigned_at
            and ride.cancelled_by in (None, RideActor.DRIVER)
        ):
            return gettext("No driver could take your ride"), gettext("Try again in a moment.")
        case _ if ride.cancel_reason == RideCancelReason.NO_SHOW:
            return (
                gettext("The ride was cancelled"),
                gettext("The driver waited at the pickup, but nobody came."),
            )
        case RideState.EXPIRED:
            return gettext("The driver didn't answer"), gettext("Choose another driver.")
        case _ if ride.cancel_reason == RideCancelReason.DRIVER_SILENT:
            return (
                gettext("The ride was cancelled"),
                gettext("The driver's phone was offline for too long."),
            )
        case _ if ride.cancelled_by == RideActor.DRIVER:
            return gettext("The driver can't take your ride"), gettext("Choose another driver.")
        case _:
            return gettext("The ride was cancelled"), gettext("Open Zammour for the details.")


def _describe_new_estimate(ride: Ride) -> str:
    if ride.driver.has_legacy_app:
        return gettext("Open Zammour for the details.")
    fare = format_fare(ride.est_fare_lbp, ride.lbp_per_usd)
    return gettext("The new estimate is %(fare)s.", fare=fare)


def _describe_fare(ride: Ride) -> str:
    fare = format_fare(ride.final_fare_lbp, ride.lbp_per_usd)
    return gettext("The fare was %(fare)s.", fare=fare)
