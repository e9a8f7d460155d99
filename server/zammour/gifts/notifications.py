from flask_babel import gettext

from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.gifts.models import Reservation
from zammour.gifts.schemas import ReservationSchema
from zammour.push.service import enqueue_push

reservation_schema = ReservationSchema()


def publish_reservation(reservation: Reservation) -> None:
    publish_event(
        reservation.user_id, SocketEvent.RESERVATION_UPDATE, reservation_schema, reservation
    )


def push_expiry(reservation: Reservation) -> None:
    enqueue_push(reservation.user_id, lambda: _build_push_payload(reservation))


def _build_push_payload(reservation: Reservation) -> PushPayload:
    return PushPayload(
        title=gettext("Your gift reservation has expired"),
        body=gettext("The points are back in your balance."),
        data={"type": "reservation", "reservationId": str(reservation.id)},
    )
