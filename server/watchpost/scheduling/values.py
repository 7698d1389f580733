"""Plain values that the scheduling modules pass to each other."""

from dataclasses import dataclass, fields
from datetime import datetime
from typing import Any
from uuid import UUID

from watchpost.scheduling.eligibility import Slot
from watchpost.scheduling.models import Shift, ShiftStatus


@dataclass(frozen=True)
class ShiftValues:
    """The editable state of a shift, stored or proposed."""

    site_id: UUID
    route_id: UUID | None
    guard_id: UUID | None
    start_at: datetime
    end_at: datetime
    status: ShiftStatus
    notes: str | None

    @property
    def is_draft(self) -> bool:
        return self.status == ShiftStatus.DRAFT

    @property
    def informed_guard_id(self) -> UUID | None:
        """The guard who can see the shift in this state."""
        return None if self.is_draft else self.guard_id


_FIELD_NAMES = [field.name for field in fields(ShiftValues)]


def read_values(source: object) -> ShiftValues:
    """`source` is a shift, a revision or a request body."""
    return ShiftValues(*(getattr(source, name) for name in _FIELD_NAMES))


def build_slot(shift: Shift) -> Slot:
    return Slot(shift.id, shift.site_id, shift.start_at, shift.end_at)


def get_field_values(values: ShiftValues) -> dict[str, Any]:
    return {name: getattr(values, name) for name in _FIELD_NAMES}


@dataclass(frozen=True)
class ShiftChange:
    shift_id: UUID
    before: ShiftValues | None
    """None for a new shift."""
    after: ShiftValues

    @property
    def slot(self) -> Slot:
        return Slot(self.shift_id, self.after.site_id, self.after.start_at, self.after.end_at)

    def list_changed_fields(self) -> list[str]:
        return [name for name in _FIELD_NAMES if self.has_changed(name)]

    def has_changed(self, *names: str) -> bool:
        return self.before is None or any(
            getattr(self.before, name) != getattr(self.after, name) for name in names
        )


@dataclass(frozen=True)
class ShiftProblem:
    """A shift that a bulk action skipped, or saved without its guard."""

    shift_id: UUID | None
    """None for a new shift that was skipped."""
    values: ShiftValues
    is_skipped: bool
    code: str
    message: str


@dataclass(frozen=True)
class BulkResult:
    shifts: list[Shift]
    """The shifts that were created or changed."""
    problems: list[ShiftProblem]
