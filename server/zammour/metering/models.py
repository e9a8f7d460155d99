from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.storage.database import Base


class JobFix(Base):
    """A GPS fix that the driver's phone recorded between a job's pickup and its end."""

    __tablename__ = "job_fixes"
    __table_args__ = (UniqueConstraint("job_id", "epoch_second"),)

    # The ID of a ride or of an order.
    job_id: Mapped[UUID] = mapped_column(primary_key=True)
    recorded_at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    # `recorded_at` in whole seconds. It is null in the rows that release 1.1.0 stored.
    epoch_second: Mapped[int | None] = mapped_column(BigInteger)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_meters: Mapped[float]
