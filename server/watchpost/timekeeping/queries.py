from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, case, select

from watchpost.accounts.actor import Actor
from watchpost.core.rows import find_row, find_unique_row, list_rows
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.timekeeping.models import Break, TimeEntry
from watchpost.timekeeping.schemas import BreakOut, TimeEntryOut, TimeEntryQuery

# A started shift's end can change. An entry whose shift went to someone else keeps its own.
_EXPECTED_END = case(
    (
        (Shift.guard_id == TimeEntry.guard_id) & (Shift.status == ShiftStatus.IN_PROGRESS),
        Shift.end_at,
    ),
    else_=TimeEntry.planned_end_at,
)
_SELECT_OPEN_ENTRY = select(TimeEntry).where(
    TimeEntry.guard_id == bindparam("guard_id"), TimeEntry.check_out_at.is_(None)
)
_SELECT_BREAKS = (
    select(Break).where(Break.time_entry_id.in_(bindparam("entry_ids"))).order_by(Break.start_at)
)


def select_visible_time_entries(actor: Actor) -> Select[TimeEntry]:
    statement = select(TimeEntry)
    return statement if actor.is_planner else statement.where(TimeEntry.guard_id == actor.id)


def filter_time_entries(statement: Select[TimeEntry], query: TimeEntryQuery) -> Select[TimeEntry]:
    filters = query.get_filters("guard_id", "shift_id", "site_id", "needs_review")
    if query.range_start:
        statement = statement.where(TimeEntry.check_in_at >= query.range_start)
    if query.range_end:
        statement = statement.where(TimeEntry.check_in_at < query.range_end)
    return statement.filter_by(**filters)


def find_open_entry(guard_id: UUID) -> TimeEntry | None:
    return find_unique_row(_SELECT_OPEN_ENTRY, guard_id=guard_id)


def find_open_break(time_entry_id: UUID) -> Break | None:
    return find_row(
        select(Break).where(Break.time_entry_id == time_entry_id, Break.end_at.is_(None))
    )


def select_entries_open_after_end(latest_end: datetime) -> Select[UUID, UUID]:
    """Selects `(company_id, id)` of the open entries that should have ended by `latest_end`."""
    return (
        select(TimeEntry.company_id, TimeEntry.id)
        .join(Shift, Shift.id == TimeEntry.shift_id)
        .where(TimeEntry.check_out_at.is_(None), latest_end >= _EXPECTED_END)
    )


def serialize_time_entries(entries: Sequence[TimeEntry]) -> list[TimeEntryOut]:
    breaks_by_entry_id = defaultdict(list)
    for row in list_rows(_SELECT_BREAKS, entry_ids=[entry.id for entry in entries]):
        breaks_by_entry_id[row.time_entry_id].append(BreakOut.model_validate(row))
    return [
        TimeEntryOut.model_validate(entry).model_copy(
            update={"breaks": breaks_by_entry_id[entry.id]}
        )
        for entry in entries
    ]
