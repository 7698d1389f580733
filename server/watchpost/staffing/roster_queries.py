"""What the eligibility rules need to judge many guards and shifts, loaded once."""

from collections.abc import Collection, Iterable, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select

from watchpost.accounts.models import Role, User
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.rows import get_rows_by_id
from watchpost.scheduling.calendar_queries import get_work_rules, load_calendars
from watchpost.scheduling.eligibility import Finding, GuardCalendar, is_eligible, list_findings
from watchpost.scheduling.finding_messages import describe_finding
from watchpost.scheduling.models import STARTED_STATUSES, Shift
from watchpost.scheduling.schemas import FindingOut
from watchpost.scheduling.values import build_slot
from watchpost.sites.models import Site
from watchpost.staffing.schemas import StaffingShift

_FAMILIARITY_PERIOD = timedelta(days=90)


class Roster:
    """Judges the given guards for the given shifts, which must not be empty.

    `released_id` names a shift that the guard gives up in exchange.
    """

    def __init__(self, guard_ids: Collection[UUID], shifts: Collection[Shift]) -> None:
        interval = min(shift.start_at for shift in shifts), max(shift.end_at for shift in shifts)
        self.rules = get_work_rules()
        self.calendars = load_calendars(guard_ids, interval, self.rules)

    def is_eligible(self, guard_id: UUID, shift: Shift, released_id: UUID | None = None) -> bool:
        return is_eligible(self._get_calendar(guard_id, released_id), build_slot(shift), self.rules)

    def can_swap(self, shift: Shift, other_shift: Shift) -> bool:
        return all(
            own.guard_id and self.is_eligible(own.guard_id, other, own.id)
            for own, other in ((shift, other_shift), (other_shift, shift))
        )

    def list_findings(
        self, guard: User, shift: Shift, released_id: UUID | None = None
    ) -> list[FindingOut]:
        def serialize_finding(finding: Finding) -> FindingOut:
            message = describe_finding(finding, guard.full_name, self.rules)
            return FindingOut(code=finding.code, message=message)

        calendar = self._get_calendar(guard.id, released_id)
        return [
            serialize_finding(finding)
            for finding in list_findings(calendar, build_slot(shift), self.rules)
        ]

    def _get_calendar(self, guard_id: UUID, released_id: UUID | None) -> GuardCalendar:
        calendar = self.calendars[guard_id]
        return calendar.copy_without_shift(released_id) if released_id else calendar


def select_active_guards() -> Select[User]:
    return select(User).where(User.role == Role.GUARD, User.active)


def count_site_shifts(site_ids: Iterable[UUID]) -> dict[tuple[UUID, UUID], int]:
    """Counts the recently worked shifts by `(guard_id, site_id)`."""
    statement = (
        select(Shift.guard_id, Shift.site_id, func.count())
        .where(
            Shift.site_id.in_(set(site_ids)),
            Shift.start_at > get_current_time() - _FAMILIARITY_PERIOD,
            Shift.status.in_(STARTED_STATUSES),
        )
        .group_by(Shift.guard_id, Shift.site_id)
    )
    rows = get_session().execute(statement)
    return {(guard_id, site_id): count for guard_id, site_id, count in rows if guard_id}


def serialize_shifts(shifts: Sequence[Shift]) -> list[StaffingShift]:
    sites = get_rows_by_id(Site, (shift.site_id for shift in shifts))
    return [
        StaffingShift(
            id=shift.id,
            site_name=sites[shift.site_id].name,
            start_at=shift.start_at,
            end_at=shift.end_at,
        )
        for shift in shifts
    ]
