from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.languages import Language
from watchpost.core.models import Base, CompanyRow, reference

REFRESH_TOKEN_LIFETIME = timedelta(days=30)


class Role(StrEnum):
    ADMIN = "admin"
    SUPERVISOR = "supervisor"
    GUARD = "guard"
    CLIENT = "client"


PLANNER_ROLES = (Role.ADMIN, Role.SUPERVISOR)
STAFF_ROLES = (*PLANNER_ROLES, Role.GUARD)
ALL_ROLES = tuple(Role)


class Company(Base):
    __tablename__ = "companies"

    name: Mapped[str] = mapped_column(default="")
    timezone: Mapped[str] = mapped_column(default="UTC")
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    setup_completed: Mapped[bool] = mapped_column(default=False)
    control_room_phone: Mapped[str | None]
    first_weekday: Mapped[int] = mapped_column(default=0)
    weekly_hour_limit: Mapped[float] = mapped_column(default=40)
    minimum_rest_hours: Mapped[float] = mapped_column(default=11)
    late_check_in_minutes: Mapped[int] = mapped_column(default=10)
    breaks_paid: Mapped[bool] = mapped_column(default=True)
    open_shifts_need_approval: Mapped[bool] = mapped_column(default=False)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class User(CompanyRow, Base):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("company_id", "employee_number"),
        Index(None, "role", "company_id"),
    )

    email: Mapped[str | None] = mapped_column(unique=True)
    """Null once the user is deleted."""
    password_hash: Mapped[str | None]
    role: Mapped[Role]
    client_id: Mapped[UUID | None] = reference("clients", index=True)
    full_name: Mapped[str]
    phone: Mapped[str | None]
    employee_number: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    on_duty: Mapped[bool] = mapped_column(default=False)
    language: Mapped[Language | None]
    """The user's own choice, which takes precedence over `device_language`."""
    device_language: Mapped[Language | None]
    muted_categories: Mapped[list[str]] = mapped_column(default=list)
    invitation_sent_at: Mapped[datetime | None]
    joined_at: Mapped[datetime | None]
    connected_until: Mapped[datetime | None]
    """In the future while a planner has an open socket."""
    deleted_at: Mapped[datetime | None]


def compute_refresh_token_expiry() -> datetime:
    return datetime.now(UTC) + REFRESH_TOKEN_LIFETIME


class Device(CompanyRow, Base):
    """One sign-in, with its chain of refresh tokens. Deleting the row revokes its tokens."""

    __tablename__ = "devices"

    user_id: Mapped[UUID] = reference("users", index=True)
    refresh_token_id: Mapped[UUID]
    previous_refresh_token_id: Mapped[UUID | None]
    expires_at: Mapped[datetime] = mapped_column(default=compute_refresh_token_expiry, index=True)
    """When the latest refresh token expires, in real time like the token's own `exp`."""
    link_verified_at: Mapped[datetime | None]
    """Set by a magic link, which lets this device replace a forgotten password."""
    push_token: Mapped[str | None] = mapped_column(index=True)


class CodePurpose(StrEnum):
    MAGIC_LINK = "magic_link"
    INVITATION = "invitation"
    ACCOUNT_DELETION = "account_deletion"


class MailCode(CompanyRow, Base):
    """A single-use code that was sent by e-mail."""

    __tablename__ = "mail_codes"

    user_id: Mapped[UUID] = reference("users", index=True)
    purpose: Mapped[CodePurpose]
    digest: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
