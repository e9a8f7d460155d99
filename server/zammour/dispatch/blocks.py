from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from zammour.accounts.models import User
from zammour.core.storage.database import db
from zammour.dispatch.models import DriverBlock


def block_driver(rider_id: UUID, driver_id: UUID) -> None:
    statement = insert(DriverBlock).values(rider_id=rider_id, driver_id=driver_id)
    db.session.execute(statement.on_conflict_do_nothing())


def fetch_blocked_driver_ids(rider_id: UUID) -> set[UUID]:
    return set(db.session.scalars(select(DriverBlock.driver_id).filter_by(rider_id=rider_id)))


def delete_user_blocks(user: User) -> None:
    db.session.execute(delete(DriverBlock).filter_by(rider_id=user.id))
