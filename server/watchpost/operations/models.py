from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from watchpost.core.models import Base, CompanyRow, reference


class LivePosition(CompanyRow, Base):
    """A guard's latest position. No earlier one is kept."""

    __tablename__ = "live_positions"
    __table_args__ = (UniqueConstraint("company_id", "guard_id"),)

    guard_id: Mapped[UUID] = reference("users")
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    recorded_at: Mapped[datetime]
