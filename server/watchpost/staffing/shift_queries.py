"""Which shifts suit a guard, and which guards suit a shift."""

from datetime import timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy import Select

from watchpost.accounts.models import Role, User
from watchpost.accounts.queries import list_user_ids
from watchpost.core.clock import get_current_time
from watchpost.core.rows import get_row, get_rows_by_id, list_rows
from watchpost.scheduling.eligibility import find_conflict, get_planned_time, list_weeks
from watchpost.scheduling.models import UNSTARTED_STATUSES, Shift, ShiftStatus
from watchpost.scheduling.queries import select_future_shifts
from watchpost.scheduling.values import build_slot
from watchpost.staffing.models import ShiftRequest
from watchpost.staffing.request_queries import select_undecided_requests
from watchpost.staffing.roster_queries import (
    Roster,
    count_site_shifts,
    select_active_guards,
    serialize_shifts,
)
from watchpost.staffing.schemas import Replacement, ReplacementRanking, SwapOption

_OPEN_SHIFT_HORIZON = timedelta(days=28)
_SWAP_DISTANCE = timedelta(days=7)
_MAX_SWAP_OPTION_COUNT = 50


def select_unrequested_shifts() -> Select[Shift]:
    """Selects the future shifts that no undecided request names."""
    requests = select_undecided_requests()
    swap_shift_ids = requests.with_only_columns(ShiftRequest.swap_shift_id).where(
        ShiftRequest.swap_shift_id.is_not(None)
    )
    return select_future_shifts().where(
        Shift.id.not_in(requests.with_only_columns(ShiftRequest.shift_id)),
        Shift.id.not_in(swap_shift_ids),
    )


def select_open_shifts() -> Select[Shift]:
    """Includes drafts, and leaves out a shift that a guard has taken subject to approval."""
    statement = select_unrequested_shifts().where(Shift.guard_id.is_(None))
    return statement.order_by(Shift.start_at, Shift.id)


def select_published_open_shifts() -> Select[Shift]:
    return select_open_shifts().where(Shift.status == ShiftStatus.PUBLISHED)


def list_eligible_open_shifts(guard_id: UUID) -> list[Shift]:
    horizon = get_current_time() + _OPEN_SHIFT_HORIZON
    shifts = list_rows(select_published_open_shifts().where(Shift.start_at < horizon))
    if not shifts:
        return []
    roster = Roster([guard_id], shifts)
    return [shift for shift in shifts if roster.is_eligible(guard_id, shift)]


def list_eligible_colleague_ids(shift: Shift) -> list[UUID]:
    guard_ids = set(list_user_ids(Role.GUARD)) - {shift.guard_id}
    colleague_ids = [guard_id for guard_id in guard_ids if guard_id]
    roster = Roster(colleague_ids, [shift])
    return [guard_id for guard_id in colleague_ids if roster.is_eligible(guard_id, shift)]


def select_colleague_shifts(shift: Shift) -> Select[Shift]:
    return select_unrequested_shifts().where(
        Shift.status == ShiftStatus.PUBLISHED, Shift.guard_id != shift.guard_id
    )


def list_swap_options(shift: Shift) -> list[SwapOption]:
    """Lists the nearest shifts for which both guards would be eligible after the swap."""
    is_near = Shift.start_at.between(
        shift.start_at - _SWAP_DISTANCE, shift.start_at + _SWAP_DISTANCE
    )
    candidates = list_rows(select_colleague_shifts(shift).where(is_near))
    candidates.sort(key=lambda other: abs(other.start_at - shift.start_at))
    guards = get_rows_by_id(User, (other.guard_id for other in [shift, *candidates]))
    roster = Roster(guards.keys(), [shift, *candidates])
    matches = (other for other in candidates if roster.can_swap(shift, other))
    options = sorted(islice(matches, _MAX_SWAP_OPTION_COUNT), key=lambda other: other.start_at)
    return [
        SwapOption(**dict(summary), guard_name=guards[option.guard_id].full_name)
        for option, summary in zip(options, serialize_shifts(options), strict=True)
        if option.guard_id
    ]


def rank_replacements(shift: Shift) -> ReplacementRanking:
    guards = [guard for guard in list_rows(select_active_guards()) if guard.id != shift.guard_id]
    roster, slot = Roster([guard.id for guard in guards], [shift]), build_slot(shift)
    week = list_weeks((shift.start_at, shift.end_at), roster.rules)[0]
    site_shift_counts = count_site_shifts([shift.site_id])

    def describe_guard(guard: User) -> Replacement:
        calendar = roster.calendars[guard.id]
        return Replacement(
            guard_id=guard.id,
            full_name=guard.full_name,
            phone=guard.phone,
            has_joined=guard.joined_at is not None,
            has_conflict=find_conflict(calendar, slot, roster.rules) is not None,
            findings=roster.list_findings(guard, shift),
            weekly_minutes=get_planned_time(calendar, week) // timedelta(minutes=1),
            site_shift_count=site_shift_counts.get((guard.id, shift.site_id), 0),
        )

    return ReplacementRanking(
        items=sorted(map(describe_guard, guards), key=_get_rank),
        next_cursor=None,
        shift=serialize_shifts([shift])[0],
        shift_updated_at=shift.updated_at,
        is_reassignable=shift.status in UNSTARTED_STATUSES,
        guard_name=get_row(User, shift.guard_id).full_name if shift.guard_id else None,
        requires_licence=shift.site_id in roster.rules.licence_types_by_site,
    )


def _get_rank(replacement: Replacement) -> tuple[bool, int, bool, bool, int, str]:
    return (
        replacement.has_conflict,
        len(replacement.findings),
        not replacement.has_joined,
        replacement.site_shift_count == 0,
        replacement.weekly_minutes,
        replacement.full_name,
    )
