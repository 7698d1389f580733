from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import MISSING, AfterValidator, Field, StringConstraints

from watchpost.accounts.models import Role
from watchpost.core.languages import Language
from watchpost.core.schemas import (
    Email,
    InputSchema,
    Name,
    OutputSchema,
    Page,
    PageQuery,
    PhoneNumber,
)
from watchpost.notifications.models import MutableCategory

_TIME_ZONE_NAMES = available_timezones() - {"localtime", "Factory"}


def _check_time_zone(name: str) -> str:
    if name not in _TIME_ZONE_NAMES:
        raise ValueError(f"timezone={name!r} is not an IANA time zone")
    return name


TimeZoneName = Annotated[Name, AfterValidator(_check_time_zone)]
NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=128)]
PushToken = Annotated[str, StringConstraints(max_length=4096, pattern=r"^[!-~]+$")]
EnteredPassword = Annotated[str, StringConstraints(max_length=128)]


class Credentials(InputSchema):
    email: Email
    password: EnteredPassword


class MagicLinkRequest(InputSchema):
    email: Email


class MagicLinkCode(InputSchema):
    code: Name


class InvitationAcceptance(InputSchema):
    code: Name
    password: NewPassword


class TokenPair(OutputSchema):
    access_token: str
    refresh_token: str


class PasswordChange(InputSchema):
    password: NewPassword
    current_password: EnteredPassword | None = None
    """Not needed in the hour after signing in by magic link."""


class PushTokenUpdate(InputSchema):
    token: PushToken


class CompanyUpdate(InputSchema):
    name: Name | MISSING = MISSING
    timezone: TimeZoneName | MISSING = MISSING
    language: Language | MISSING = MISSING
    control_room_phone: PhoneNumber | None = None
    first_weekday: Annotated[int, Field(ge=0, le=6)] | MISSING = MISSING
    weekly_hour_limit: Annotated[float, Field(ge=1, le=168)] | MISSING = MISSING
    minimum_rest_hours: Annotated[float, Field(ge=0, le=24)] | MISSING = MISSING
    late_check_in_minutes: Annotated[int, Field(ge=1, le=240)] | MISSING = MISSING
    breaks_paid: bool | MISSING = MISSING
    open_shifts_need_approval: bool | MISSING = MISSING


class CompanyOut(OutputSchema):
    id: UUID
    name: str
    timezone: str
    language: Language
    setup_completed: bool
    control_room_phone: str | None
    first_weekday: int = Field(description="0 is Monday, 6 is Sunday")
    weekly_hour_limit: float
    minimum_rest_hours: float
    late_check_in_minutes: int
    breaks_paid: bool
    open_shifts_need_approval: bool
    created_at: datetime


class UserCreate(InputSchema):
    email: Email
    full_name: Name
    role: Role
    client_id: UUID | None = None
    phone: PhoneNumber | None = None
    employee_number: Name | None = Field(default=None, description="By default the next number")


class UserUpdate(InputSchema):
    email: Email | MISSING = MISSING
    full_name: Name | MISSING = MISSING
    role: Role | MISSING = MISSING
    client_id: UUID | None = None
    phone: PhoneNumber | None = None
    employee_number: Name | MISSING = MISSING
    active: bool | MISSING = MISSING


class UserQuery(PageQuery):
    role: Role | None = None
    client_id: UUID | None = None
    active: bool | None = None


class UserOut(OutputSchema):
    id: UUID
    company_id: UUID
    email: str | None
    full_name: str
    role: Role
    client_id: UUID | None
    phone: str | None
    employee_number: str | None
    active: bool
    on_duty: bool
    invitation_sent_at: datetime | None = Field(description="Null if no mail has gone out")
    joined_at: datetime | None = Field(description="Null until the first sign-in")
    deleted_at: datetime | None


class UserPage(Page[UserOut]):
    pass


class DeactivationImpact(OutputSchema):
    future_shift_count: int
    checked_in_at: datetime | None = Field(description="The start of the open time entry")
    last_sync_at: datetime | None


class MeUpdate(InputSchema):
    full_name: Name | MISSING = MISSING
    phone: PhoneNumber | None = None
    language: Language | None = None
    on_duty: bool | MISSING = MISSING
    push_token: PushToken | None = None
    muted_categories: Annotated[list[MutableCategory], Field(max_length=20)] | MISSING = MISSING


class MeOut(UserOut):
    language: Language | None
    muted_categories: list[str]
    push_token: str | None = Field(default=None, description="That of the calling device")
