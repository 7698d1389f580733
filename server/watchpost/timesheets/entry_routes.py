from uuid import UUID

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, STAFF_ROLES, Role
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.core.schemas import PageQuery
from watchpost.timekeeping.models import TimeEntry
from watchpost.timekeeping.queries import select_visible_time_entries, serialize_time_entries
from watchpost.timekeeping.schemas import TimeEntryOut
from watchpost.timesheets import record_queries
from watchpost.timesheets.correction_queries import (
    select_visible_corrections,
    serialize_corrections,
)
from watchpost.timesheets.entry_queries import build_entry_batch, serialize_entries
from watchpost.timesheets.entry_schemas import (
    CorrectionDecision,
    CorrectionOut,
    CorrectionPage,
    CorrectionQuery,
    ManualEntryCreate,
    ReviewCounts,
    TimeEntryUpdate,
    TimeRecord,
    TimesheetEntryPage,
)
from watchpost.timesheets.models import CorrectionRequest
from watchpost.workflows import edit_time_entry
from watchpost.workflows.decide_correction import decide_correction

blueprint = create_blueprint("timesheets", name="time-records")


@blueprint.get("/time-entries/<uuid:time_entry_id>/record")
@require_roles(*STAFF_ROLES)
@blueprint.output(TimeRecord)
@transactional
def get_time_record(time_entry_id: UUID) -> TimeRecord:
    """Returns an entry with its positions, correction requests and audit rows."""
    entry = get_row(TimeEntry, time_entry_id, select_visible_time_entries(get_actor()))
    return record_queries.serialize_record(entry)


@blueprint.post("/time-entries/manual")
@require_roles(Role.ADMIN)
@blueprint.input(ManualEntryCreate, arg_name="body")
@blueprint.output(TimeEntryOut, 201)
@transactional
def create_manual_entry(body: ManualEntryCreate) -> TimeEntryOut:
    """Records a closed entry for the shift's guard."""
    return _serialize_entry(edit_time_entry.create_entry_and_notify(get_actor().id, body))


@blueprint.patch("/time-entries/<uuid:time_entry_id>")
@require_roles(Role.ADMIN)
@blueprint.input(TimeEntryUpdate, arg_name="body")
@blueprint.output(TimeEntryOut)
@transactional
def update_time_entry(time_entry_id: UUID, body: TimeEntryUpdate) -> TimeEntryOut:
    """Edits or closes an entry. The audit table keeps the original values."""
    entry = edit_time_entry.change_entry_and_notify(get_actor().id, time_entry_id, body)
    return _serialize_entry(entry)


@blueprint.post("/time-entries/<uuid:time_entry_id>/accept")
@require_roles(Role.ADMIN)
@blueprint.output(TimeEntryOut)
@transactional
def accept_time_entry(time_entry_id: UUID) -> TimeEntryOut:
    """Ends the review of a flagged entry and keeps its times."""
    return _serialize_entry(edit_time_entry.accept_entry(get_actor().id, time_entry_id))


@blueprint.get("/review-queue/counts")
@require_roles(*PLANNER_ROLES)
@blueprint.output(ReviewCounts)
@transactional
def get_review_counts() -> ReviewCounts:
    return record_queries.get_review_counts()


@blueprint.get("/review-queue/entries")
@require_roles(*PLANNER_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(TimesheetEntryPage)
@transactional
def list_flagged_entries(query: PageQuery) -> TimesheetEntryPage:
    statement = record_queries.select_flagged_entries()
    page = paginate(statement, query, [TimeEntry.check_in_at, TimeEntry.id])
    items = serialize_entries(build_entry_batch(page.items))
    return TimesheetEntryPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/correction-requests")
@require_roles(*STAFF_ROLES)
@blueprint.input(CorrectionQuery, location="query", arg_name="query")
@blueprint.output(CorrectionPage)
@transactional
def list_correction_requests(query: CorrectionQuery) -> CorrectionPage:
    """Lists the requests, oldest first. A guard sends one as a `correction_request` sync item."""
    statement = select_visible_corrections(get_actor()).filter_by(**query.get_filters("status"))
    page = paginate(statement, query, [CorrectionRequest.created_at, CorrectionRequest.id])
    return CorrectionPage(items=serialize_corrections(page.items), next_cursor=page.next_cursor)


@blueprint.patch("/correction-requests/<uuid:correction_request_id>")
@require_roles(Role.ADMIN)
@blueprint.input(CorrectionDecision, arg_name="body")
@blueprint.output(CorrectionOut)
@transactional
def decide_correction_request(
    correction_request_id: UUID, body: CorrectionDecision
) -> CorrectionOut:
    """Approval is an audited edit of the entry, or creates the entry."""
    request = decide_correction(get_actor().id, correction_request_id, body)
    return serialize_corrections([request])[0]


def _serialize_entry(entry: TimeEntry) -> TimeEntryOut:
    return serialize_time_entries([entry])[0]
