from datetime import datetime
from enum import StrEnum
from secrets import token_hex
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.models import Base, CompanyRow, reference


def create_qr_code() -> str:
    return token_hex(16)


class ScanMethod(StrEnum):
    NFC = "nfc"
    QR = "qr"


class Client(CompanyRow, Base):
    __tablename__ = "clients"
    __table_args__ = (Index(None, "company_id", "name"),)

    name: Mapped[str]
    contact_email: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)
    auto_release_incidents: Mapped[bool] = mapped_column(default=False)
    email_reports: Mapped[bool] = mapped_column(default=True)


class Site(CompanyRow, Base):
    __tablename__ = "sites"
    __table_args__ = (Index(None, "company_id", "name"),)

    client_id: Mapped[UUID] = reference("clients", index=True)
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    archived: Mapped[bool] = mapped_column(default=False)
    welfare_interval_min: Mapped[int | None]
    required_licence_types: Mapped[list[str]] = mapped_column(default=list)


class SiteSupervisor(CompanyRow, Base):
    __tablename__ = "site_supervisors"
    __table_args__ = (UniqueConstraint("site_id", "user_id"),)

    site_id: Mapped[UUID] = reference("sites")
    user_id: Mapped[UUID] = reference("users")


class Checkpoint(CompanyRow, Base):
    __tablename__ = "checkpoints"
    __table_args__ = (UniqueConstraint("nfc_uid", "company_id"),)

    site_id: Mapped[UUID] = reference("sites", index=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    instruction: Mapped[str | None]
    nfc_uid: Mapped[str | None]
    qr_code: Mapped[str] = mapped_column(default=create_qr_code)
    active: Mapped[bool] = mapped_column(default=True)


class RetiredTag(CompanyRow, Base):
    """A replaced NFC UID or QR code. It stays valid for scans dated before `retired_at`."""

    __tablename__ = "retired_tags"

    checkpoint_id: Mapped[UUID] = reference("checkpoints", index=True)
    method: Mapped[ScanMethod]
    value: Mapped[str]
    retired_at: Mapped[datetime]


class Route(CompanyRow, Base):
    __tablename__ = "routes"

    site_id: Mapped[UUID] = reference("sites", index=True)
    name: Mapped[str]
    checkpoint_ids: Mapped[list[UUID]]
    max_gap_min: Mapped[int]
    tour_interval_min: Mapped[int | None]
    archived: Mapped[bool] = mapped_column(default=False)
    revision_id: Mapped[UUID]
    """The current revision. It has no foreign key, because the revision refers to the route."""


class RouteRevision(CompanyRow, Base):
    """The immutable state of a route that a tour runs on."""

    __tablename__ = "route_revisions"

    route_id: Mapped[UUID] = reference("routes", index=True)
    checkpoint_ids: Mapped[list[UUID]]
    """Only the checkpoints that were active."""
    max_gap_min: Mapped[int]
