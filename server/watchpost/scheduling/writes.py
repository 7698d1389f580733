"""Stores changes that have passed the rules, with their revisions, overrides and notifications."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python

from watchpost.core.clock import get_current_time
from watchpost.core.rows import add_rows, update_row
from watchpost.scheduling.announcements import announce_changes
from watchpost.scheduling.models import Shift, ShiftRevision, WarningOverride
from watchpost.scheduling.review import Review
from watchpost.scheduling.values import ShiftChange, ShiftValues, get_field_values


def store_changes(actor_id: UUID, review: Review, shifts: Mapping[UUID, Shift]) -> list[Shift]:
    """`shifts` holds the locked rows of the existing shifts. Returns the rows that it wrote."""
    changes = [change for change in review.changes if change.before != change.after]
    written_shifts, revisions = [], []
    for change in changes:
        if change.before is None:
            shift = Shift(id=change.shift_id, **get_field_values(change.after))
        else:
            shift = shifts[change.shift_id]
            if not change.before.is_draft:
                revisions.append(_build_revision(actor_id, shift, change, change.before))
                _track_confirmation(actor_id, shift, change, change.before)
            update_row(shift, get_field_values(change.after))
            advance_updated_at(shift)
        written_shifts.append(shift)
    add_rows(written_shifts)
    add_rows([*revisions, *_build_overrides(actor_id, changes, review)])
    announce_changes(actor_id, changes)
    return written_shifts


def advance_updated_at(shift: Shift) -> None:
    # `updated_at` is the shift's version, so it must grow even if the clock has not.
    shift.updated_at = max(get_current_time(), shift.updated_at + timedelta(milliseconds=1))


def _build_revision(
    actor_id: UUID, shift: Shift, change: ShiftChange, before: ShiftValues
) -> ShiftRevision:
    return ShiftRevision(
        shift_id=shift.id,
        changed_by=actor_id,
        changed_fields=change.list_changed_fields(),
        updated_at=shift.updated_at,
        **get_field_values(before),
    )


def _track_confirmation(
    actor_id: UUID, shift: Shift, change: ShiftChange, before: ShiftValues
) -> None:
    shift.confirmed_at = None
    if change.after.informed_guard_id in (None, actor_id):
        shift.previous_values = {}
    elif change.has_changed("guard_id"):
        # The shift is new to this guard, who must not learn whose it was.
        shift.previous_values = {"guard_id": None}
    else:
        old_values = _serialize_values(before)
        new_values = _serialize_values(change.after)
        known_values = old_values | shift.previous_values
        # A field that returns to the value that the guard knew needs no confirmation.
        shift.previous_values = {
            name: value for name, value in known_values.items() if value != new_values[name]
        }


def _serialize_values(values: ShiftValues) -> dict[str, Any]:
    return dict(to_jsonable_python(get_field_values(values)))


def _build_overrides(
    actor_id: UUID, changes: Sequence[ShiftChange], review: Review
) -> list[WarningOverride]:
    return [
        WarningOverride(
            shift_id=change.shift_id,
            guard_id=change.after.guard_id,
            overridden_by=actor_id,
            code=warning.code,
        )
        for change in changes
        if change.has_changed("guard_id", "site_id", "start_at", "end_at")
        for warning in review.warnings.get(change.shift_id, [])
    ]
