from uuid import UUID

from flask_babel import gettext as _

from watchpost.core.rows import lock_row
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets import correction_service
from watchpost.timesheets.entry_schemas import (
    CorrectionDecision,
    ManualEntryCreate,
    TimeEntryUpdate,
)
from watchpost.timesheets.models import CorrectionRequest, CorrectionStatus
from watchpost.workflows.edit_time_entry import change_entry, create_entry


def decide_correction(
    actor_id: UUID, request_id: UUID, body: CorrectionDecision
) -> CorrectionRequest:
    request = lock_row(CorrectionRequest, request_id)
    correction_service.check_correction_pending(request)
    entry_id = request.time_entry_id
    if CorrectionStatus(body.status) == CorrectionStatus.APPROVED:
        entry_id = _apply_correction(actor_id, request, body).id
    correction_service.record_decision(actor_id, request, body, entry_id)
    return request


def _apply_correction(
    actor_id: UUID, request: CorrectionRequest, body: CorrectionDecision
) -> TimeEntry:
    values = {
        "shift_id": request.shift_id,
        "check_in_at": request.check_in_at,
        "check_out_at": request.check_out_at,
        "edit_reason": body.decision_reason or request.reason or _("Requested by the guard"),
    }
    changes = {name: value for name, value in values.items() if value is not None}
    if request.time_entry_id:
        return change_entry(
            actor_id, request.time_entry_id, TimeEntryUpdate.model_validate(changes)
        )
    return create_entry(actor_id, request.guard_id, ManualEntryCreate.model_validate(changes))
