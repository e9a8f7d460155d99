"""Each driver's lifetime counters. They outlive the offers, which are deleted after a week."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Mapped, mapped_column

from zammour.core.storage.database import Base, db


class DriverStatistics(Base):
    __tablename__ = "driver_statistics"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"), primary_key=True)
    accepted_count: Mapped[int] = mapped_column(server_default="0")
    # Offers that the driver declined or let expire. Withdrawn offers count nowhere.
    missed_count: Mapped[int] = mapped_column(server_default="0")
    # Jobs that the driver accepted and then cancelled.
    cancelled_count: Mapped[int] = mapped_column(server_default="0")
    completed_count: Mapped[int] = mapped_column(server_default="0")


def increment_counter(driver_id: UUID, counter: InstrumentedAttribute[int]) -> None:
    statement = insert(DriverStatistics).values(driver_id=driver_id, **{counter.key: 1})
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[DriverStatistics.driver_id], set_={counter.key: counter + 1}
        )
    )
