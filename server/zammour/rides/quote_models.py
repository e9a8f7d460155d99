"""What a rider was quoted: before booking, at present, and before a change of destination."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.coordinates import Coordinate
from zammour.core.locales import LocalizedText
from zammour.core.storage.database import Base
from zammour.dispatch.stored_routes import RouteType
from zammour.geo.routing import Route


class QuoteColumns:
    """The columns of a ride that a change of destination replaces."""

    drop_lat: Mapped[float]
    drop_lng: Mapped[float]
    destination_name: Mapped[LocalizedText] = mapped_column(JSONB)
    destination_area: Mapped[LocalizedText | None] = mapped_column(JSONB(none_as_null=True))
    trip: Mapped[Route] = mapped_column(RouteType)
    # The billed distance: estimated until drop-off, and actual afterwards.
    distance_meters: Mapped[int]
    est_fare_lbp: Mapped[int]

    @property
    def destination(self) -> Coordinate:
        return Coordinate(self.drop_lat, self.drop_lng)

    def copy_quote_from(self, source: "QuoteColumns") -> None:
        for name in QuoteColumns.__annotations__:
            setattr(self, name, getattr(source, name))


class ReplacedQuote(QuoteColumns, Base):
    """An active ride's destination and estimate as they were after `change_count` changes."""

    __tablename__ = "replaced_quotes"

    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), primary_key=True)
    change_count: Mapped[int] = mapped_column(primary_key=True)


class QuotedTariff(Base):
    """The tariff of a rider's last estimate for one trip."""

    __tablename__ = "quoted_tariffs"

    # A hash of the rider and the trip, so that the table holds nobody's places.
    trip_hash: Mapped[str] = mapped_column(primary_key=True)
    tariff_values: Mapped[dict[str, int]] = mapped_column(JSONB)
    expires_at: Mapped[datetime]
