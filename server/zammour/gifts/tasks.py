from uuid import UUID

from celery import shared_task

from zammour.core.runtime.task_queue import enqueue_task
from zammour.gifts import queries, reservations

EXPIRY_BATCH_SIZE = 200


@shared_task
def expire_overdue_reservations() -> None:
    """Enqueue one task per reservation.

    A refund locks its gift and then its user. In one transaction, the second refund would lock a
    gift while the first user is still locked, which could deadlock with reserve_gift.
    """
    for reservation_id in queries.find_overdue_reservation_ids(EXPIRY_BATCH_SIZE):
        enqueue_task(expire_reservation, reservation_id)


@shared_task
def expire_reservation(reservation_id: UUID) -> None:
    reservations.expire_reservation(reservation_id)
