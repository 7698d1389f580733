"""One time entry with its evidence and history, and the review queue's view of all of them."""

from sqlalchemy import Select, func, select

from watchpost.accounts.models import User
from watchpost.core.geo import compute_distance_m
from watchpost.core.models import Base
from watchpost.core.rows import find_row, get_row, get_rows_by_id, list_rows
from watchpost.sites.models import Site
from watchpost.sync.review_queries import select_rejected_items
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets.correction_queries import serialize_corrections
from watchpost.timesheets.entry_queries import build_entry_batch, get_entry_end, serialize_entries
from watchpost.timesheets.entry_schemas import (
    EntryTimes,
    RecordedPosition,
    ReviewCounts,
    TimeEntryEditOut,
    TimeRecord,
)
from watchpost.timesheets.models import CorrectionRequest, CorrectionStatus, TimeEntryEdit
from watchpost.timesheets.period_queries import is_period_locked

_PENDING_CORRECTIONS = select(CorrectionRequest).filter_by(status=CorrectionStatus.PENDING)


def select_flagged_entries() -> Select[TimeEntry]:
    """Leaves out an entry with a pending correction, because that decision also reviews it."""
    correction = _PENDING_CORRECTIONS.where(CorrectionRequest.time_entry_id == TimeEntry.id)
    return select(TimeEntry).filter_by(needs_review=True).where(~correction.exists())


def get_review_counts() -> ReviewCounts:
    return ReviewCounts(
        entry_count=_count_rows(select_flagged_entries()),
        correction_count=_count_rows(_PENDING_CORRECTIONS),
        rejected_item_count=_count_rows(select_rejected_items()),
    )


def serialize_record(entry: TimeEntry) -> TimeRecord:
    [summary] = serialize_entries(build_entry_batch([entry]))
    site = get_row(Site, entry.site_id)
    corrections = select(CorrectionRequest).filter_by(time_entry_id=entry.id)
    return TimeRecord(
        **summary.model_dump(),
        check_in_received_at=entry.check_in_received_at,
        check_out_received_at=entry.check_out_received_at,
        check_in_accuracy_m=entry.check_in_accuracy_m,
        check_in_position=_build_position(entry.check_in_lat, entry.check_in_lng, site),
        check_out_position=_build_position(entry.check_out_lat, entry.check_out_lng, site),
        site_lat=site.lat,
        site_lng=site.lng,
        is_locked=is_period_locked(entry.check_in_at, get_entry_end(entry, summary.state)),
        edits=_list_edits(entry),
        corrections=serialize_corrections(
            list_rows(corrections.order_by(CorrectionRequest.created_at.desc()))
        ),
    )


def _count_rows(statement: Select[Base]) -> int:
    return find_row(select(func.count()).select_from(statement.subquery())) or 0


def _build_position(lat: float | None, lng: float | None, site: Site) -> RecordedPosition | None:
    if lat is None or lng is None:
        return None
    return RecordedPosition(
        lat=lat, lng=lng, distance_m=compute_distance_m(lat, lng, site.lat, site.lng)
    )


def _list_edits(entry: TimeEntry) -> list[TimeEntryEditOut]:
    statement = select(TimeEntryEdit).filter_by(time_entry_id=entry.id)
    edits = list_rows(statement.order_by(TimeEntryEdit.created_at.desc()))
    users = get_rows_by_id(User, [edit.edited_by for edit in edits])
    return [
        TimeEntryEditOut(
            id=edit.id,
            action=edit.action,
            edited_by=edit.edited_by,
            edited_by_name=users[edit.edited_by].full_name,
            created_at=edit.created_at,
            reason=edit.reason,
            original_values=EntryTimes(**edit.original_values) if edit.original_values else None,
            new_values=EntryTimes(**edit.new_values),
        )
        for edit in edits
    ]
