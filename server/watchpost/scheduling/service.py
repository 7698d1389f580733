"""Every write to a shift. A function for many shifts runs no query per shift."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from flask_babel import gettext as _
from sqlalchemy import delete, select

from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.rows import find_row
from watchpost.scheduling.announcements import emit_shift_changed
from watchpost.scheduling.locks import lock_guards, lock_shifts
from watchpost.scheduling.models import (
    STARTED_STATUSES,
    UNSTARTED_STATUSES,
    Shift,
    ShiftRevision,
    ShiftStatus,
    WarningOverride,
)
from watchpost.scheduling.review import Refusal, Review, review_changes
from watchpost.scheduling.schemas import ShiftCreate, ShiftUpdate
from watchpost.scheduling.values import (
    BulkResult,
    ShiftChange,
    ShiftProblem,
    ShiftValues,
    read_values,
)
from watchpost.scheduling.writes import advance_updated_at, store_changes


def lock_guard(guard_id: UUID) -> None:
    """Call it before reading the guard's shifts or leave in order to change either."""
    lock_guards([guard_id])


def create_shift(actor_id: UUID, body: ShiftCreate) -> Shift:
    return create_shifts(actor_id, [read_values(body)]).shifts[0]


def create_shifts(
    actor_id: UUID, new_shifts: Sequence[ShiftValues], *, is_atomic: bool = True
) -> BulkResult:
    """Raises the first refusal if `is_atomic`. Otherwise saves what it can and lists the rest."""
    lock_guards(values.guard_id for values in new_shifts)
    changes = [ShiftChange(uuid4(), None, values) for values in new_shifts]
    return save_changes(actor_id, changes, [], is_atomic=is_atomic)


def update_shift(actor_id: UUID, shift: Shift, body: ShiftUpdate) -> Shift:
    fields = body.get_changes("expected_updated_at")
    lock_shifts([shift], [fields.get("guard_id")])
    check_not_stale(shift, body.expected_updated_at)
    save_changes(actor_id, [build_change(shift, fields)], [shift])
    return shift


def assign_guard(actor_id: UUID, shift: Shift, guard_id: UUID | None) -> None:
    assign_guards(actor_id, {shift: guard_id})


def assign_guards(
    actor_id: UUID, guard_ids: Mapping[Shift, UUID | None], *, is_atomic: bool = True
) -> BulkResult:
    """Assigns all at once, so two guards can swap shifts that overlap."""
    shifts = list(guard_ids)
    lock_shifts(shifts, guard_ids.values())
    changes = [build_change(shift, {"guard_id": guard_ids[shift]}) for shift in shifts]
    return save_changes(actor_id, changes, shifts, is_atomic=is_atomic)


def cancel_shifts(actor_id: UUID, shifts: Sequence[Shift]) -> None:
    """Leaves alone the shifts that have started."""
    _release_shifts(actor_id, shifts, {"status": ShiftStatus.CANCELLED})


def unassign_shifts(actor_id: UUID, shifts: Sequence[Shift]) -> None:
    """Leaves alone the shifts that have started."""
    _release_shifts(actor_id, shifts, {"guard_id": None})


def hand_over_shift(actor_id: UUID, shift: Shift) -> Shift:
    """Ends a started shift now, and returns a new open shift for the remainder."""
    lock_shifts([shift])
    # A guard can check in early, and the shift that remains theirs must not be empty.
    handover_at = max(get_current_time(), shift.start_at + timedelta(minutes=1))
    if shift.status not in STARTED_STATUSES or handover_at >= shift.end_at:
        raise RuleError(
            "shift_not_running",
            _("Only a shift that has started and not yet ended can be handed over."),
            f"shift_id={shift.id} has status={shift.status} and end_at={shift.end_at}",
        )
    remainder = replace(
        read_values(shift), guard_id=None, start_at=handover_at, status=ShiftStatus.PUBLISHED
    )
    changes = [build_change(shift, {"end_at": handover_at}), ShiftChange(uuid4(), None, remainder)]
    return store_changes(actor_id, Review(changes), {shift.id: shift})[-1]


def delete_draft(shift: Shift) -> None:
    lock_shifts([shift])
    revision_id = find_row(select(ShiftRevision.id).where(ShiftRevision.shift_id == shift.id))
    if shift.status != ShiftStatus.DRAFT or revision_id:
        raise RuleError(
            "shift_published",
            _("A shift that has been published cannot be deleted. Cancel it instead."),
            f"shift_id={shift.id} is not a draft or was once published",
        )
    session = get_session()
    session.execute(delete(WarningOverride).where(WarningOverride.shift_id == shift.id))
    session.delete(shift)
    emit_shift_changed([read_values(shift)])


def confirm_shift(shift: Shift, expected_updated_at: datetime | None) -> None:
    """Records that the guard has seen the shift's changes."""
    lock_shifts([shift])
    check_not_stale(shift, expected_updated_at)
    if shift.needs_confirmation:
        shift.previous_values, shift.confirmed_at = {}, get_current_time()
        emit_shift_changed([read_values(shift)])


def mark_shift_started(shift: Shift) -> None:
    """For a check-in by the shift's present guard. A draft or cancelled shift keeps its status."""
    if shift.status in (ShiftStatus.PUBLISHED, ShiftStatus.COMPLETED):
        shift.status = ShiftStatus.IN_PROGRESS
        advance_updated_at(shift)


def mark_shift_completed(shift: Shift) -> None:
    """For a check-out by the shift's present guard. A draft or cancelled shift keeps its status."""
    if shift.status in (ShiftStatus.PUBLISHED, ShiftStatus.IN_PROGRESS):
        shift.status = ShiftStatus.COMPLETED
        advance_updated_at(shift)


def check_not_stale(shift: Shift, expected_updated_at: datetime | None) -> None:
    if expected_updated_at and expected_updated_at != shift.updated_at:
        raise RuleError(
            "stale_shift",
            _("Someone else has changed this shift in the meantime."),
            f"expected_updated_at={expected_updated_at} differs from {shift.updated_at}",
        )


def build_change(shift: Shift, fields: Mapping[str, Any]) -> ShiftChange:
    before = read_values(shift)
    after = replace(before, **fields)
    if after.site_id != before.site_id and "route_id" not in fields:
        after = replace(after, route_id=None)
    if before.status in STARTED_STATUSES and after.status == ShiftStatus.PUBLISHED:
        after = replace(after, status=before.status)
    if before.is_draft and after.status == ShiftStatus.CANCELLED:
        # Guards see their cancelled shifts, and this one was never theirs to see.
        after = replace(after, guard_id=None)
    return ShiftChange(shift.id, before, after)


def save_changes(
    actor_id: UUID,
    changes: Sequence[ShiftChange],
    locked_shifts: Sequence[Shift],
    *,
    is_atomic: bool = True,
) -> BulkResult:
    """Checks and stores `changes`. The caller has locked their shifts and guards."""
    review = review_changes(changes)
    if is_atomic and review.refusals:
        raise review.refusals[0].error
    shifts = store_changes(actor_id, review, {shift.id: shift for shift in locked_shifts})
    return BulkResult(shifts, [_describe_refusal(refusal) for refusal in review.refusals])


def _describe_refusal(refusal: Refusal) -> ShiftProblem:
    change, error = refusal.change, refusal.error
    is_stored = change.before is not None or not refusal.is_skipped
    shift_id = change.shift_id if is_stored else None
    return ShiftProblem(shift_id, change.after, refusal.is_skipped, error.code, error.message)


def _release_shifts(actor_id: UUID, shifts: Sequence[Shift], fields: Mapping[str, Any]) -> None:
    """Stores a change that frees a guard, and so can break no rule."""
    if not shifts:
        return
    lock_shifts(shifts)
    changes = [
        build_change(shift, fields) for shift in shifts if shift.status in UNSTARTED_STATUSES
    ]
    store_changes(actor_id, Review(changes), {shift.id: shift for shift in shifts})
