from dataclasses import dataclass
from uuid import UUID

from watchpost.scheduling.eligibility import GuardCalendar, Slot, WorkRules


@dataclass(frozen=True)
class Problem:
    slots: list[Slot]
    """The open shifts, ordered by `start_at`. Must not be empty."""
    calendars: dict[UUID, GuardCalendar]
    """By guard id, for every guard who can be assigned."""
    rules: WorkRules
    known_sites: set[tuple[UUID, UUID]]
    """The pairs of `(guard_id, site_id)` that have worked together."""


@dataclass(frozen=True)
class Outcome:
    shift_id: UUID
    guard_id: UUID | None
    knows_site: bool
    reasons: list[tuple[str, int]]
    """For a shift left open, each reason with the number of guards that it rules out."""
