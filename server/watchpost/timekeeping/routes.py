from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import STAFF_ROLES, Role
from watchpost.core.field_items import create_direct_item
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.timekeeping.models import TimeEntry
from watchpost.timekeeping.queries import (
    filter_time_entries,
    select_visible_time_entries,
    serialize_time_entries,
)
from watchpost.timekeeping.schemas import (
    CheckInPayload,
    CheckOutPayload,
    TimeEntryCheckOut,
    TimeEntryCreate,
    TimeEntryOut,
    TimeEntryPage,
    TimeEntryQuery,
)
from watchpost.workflows.check_in import check_in
from watchpost.workflows.check_out import check_out

blueprint = create_blueprint("time-entries")


@blueprint.get("/time-entries")
@require_roles(*STAFF_ROLES)
@blueprint.input(TimeEntryQuery, location="query", arg_name="query")
@blueprint.output(TimeEntryPage)
@transactional
def list_time_entries(query: TimeEntryQuery) -> Response:
    """Lists time entries, newest first. A guard sees their own."""
    statement = filter_time_entries(select_visible_time_entries(get_actor()), query)
    page = paginate(statement, query, [TimeEntry.check_in_at, TimeEntry.id], descending=True)
    items = serialize_time_entries(page.items)
    return create_json_response(TimeEntryPage(items=items, next_cursor=page.next_cursor))


@blueprint.post("/time-entries")
@require_roles(Role.GUARD)
@blueprint.input(TimeEntryCreate, arg_name="body")
@blueprint.output(TimeEntryOut, 201)
@transactional
def create_time_entry(body: CheckInPayload) -> TimeEntry:
    """Checks the caller in, like the sync item `check_in`."""
    return check_in(create_direct_item(get_actor().id, body))


@blueprint.get("/time-entries/<uuid:time_entry_id>")
@require_roles(*STAFF_ROLES)
@blueprint.output(TimeEntryOut)
@transactional
def get_time_entry(time_entry_id: UUID) -> TimeEntryOut:
    entry = get_row(TimeEntry, time_entry_id, select_visible_time_entries(get_actor()))
    return serialize_time_entries([entry])[0]


@blueprint.post("/time-entries/<uuid:time_entry_id>/check-out")
@require_roles(Role.GUARD)
@blueprint.input(TimeEntryCheckOut, arg_name="body")
@blueprint.output(TimeEntryOut)
@transactional
def check_out_time_entry(time_entry_id: UUID, body: TimeEntryCheckOut) -> TimeEntryOut:
    """Checks the caller out, like the sync item `check_out`."""
    payload = CheckOutPayload(time_entry_id=time_entry_id, **body.model_dump())
    entry = check_out(create_direct_item(get_actor().id, payload))
    return serialize_time_entries([entry])[0]
