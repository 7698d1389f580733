from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Select, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import User
from watchpost.core.rows import get_rows_by_id
from watchpost.scheduling.models import Shift
from watchpost.sites.models import Site
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets.entry_schemas import CorrectionOut
from watchpost.timesheets.models import CorrectionRequest


def select_visible_corrections(actor: Actor) -> Select[CorrectionRequest]:
    statement = select(CorrectionRequest)
    return statement if actor.is_planner else statement.filter_by(guard_id=actor.id)


def select_missing_entry_requests(
    range_start: datetime, range_end: datetime
) -> Select[CorrectionRequest]:
    """Selects the requests for an entry that does not exist and would overlap the range."""
    return select(CorrectionRequest).where(
        CorrectionRequest.time_entry_id.is_(None),
        CorrectionRequest.check_in_at < range_end,
        CorrectionRequest.check_out_at > range_start,
    )


def serialize_corrections(requests: Sequence[CorrectionRequest]) -> list[CorrectionOut]:
    users = get_rows_by_id(User, [request.guard_id for request in requests])
    shifts = get_rows_by_id(Shift, [request.shift_id for request in requests])
    entries = get_rows_by_id(TimeEntry, [request.time_entry_id for request in requests])
    sites = get_rows_by_id(Site, [shift.site_id for shift in shifts.values()])

    def serialize_correction(request: CorrectionRequest) -> CorrectionOut:
        shift = shifts[request.shift_id]
        entry = entries[request.time_entry_id] if request.time_entry_id else None
        return CorrectionOut(
            id=request.id,
            guard_id=request.guard_id,
            guard_name=users[request.guard_id].full_name,
            shift_id=shift.id,
            site_name=sites[shift.site_id].name,
            time_entry_id=request.time_entry_id,
            planned_start_at=shift.start_at,
            planned_end_at=shift.end_at,
            recorded_check_in_at=entry.check_in_at if entry else None,
            recorded_check_out_at=entry.check_out_at if entry else None,
            check_in_at=request.check_in_at,
            check_out_at=request.check_out_at,
            reason=request.reason,
            status=request.status,
            decided_at=request.decided_at,
            decision_reason=request.decision_reason,
            created_at=request.created_at,
        )

    return [serialize_correction(request) for request in requests]
