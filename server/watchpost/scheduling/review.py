"""Applies the rules to a batch of changes, without writing anything."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from uuid import UUID

from watchpost.core.errors import RuleError
from watchpost.scheduling.eligibility import Finding
from watchpost.scheduling.models import ShiftStatus
from watchpost.scheduling.validation import AssignmentChecker, ShiftChecker
from watchpost.scheduling.values import ShiftChange


@dataclass(frozen=True)
class Refusal:
    change: ShiftChange
    error: RuleError
    is_skipped: bool
    """False if only the guard was refused, so that the shift can be saved as an open one."""


@dataclass
class Review:
    changes: list[ShiftChange] = field(default_factory=list)
    """What can be saved. A change whose guard was refused is listed without its guard."""
    refusals: list[Refusal] = field(default_factory=list)
    warnings: dict[UUID, list[Finding]] = field(default_factory=dict)
    """By shift id."""


def review_changes(changes: Sequence[ShiftChange]) -> Review:
    """Of two changes that conflict, the earlier in `changes` wins. Unknown ids raise a 404."""
    review = Review()
    checker = ShiftChecker(changes)
    for change in changes:
        try:
            checker.check_shift(change)
            review.changes.append(change)
        except RuleError as error:
            review.refusals.append(Refusal(change, error, is_skipped=True))
    _review_assignments(review)
    return review


def _review_assignments(review: Review) -> None:
    affected_changes = [change for change in review.changes if _affects_calendar(change)]
    if not affected_changes:
        return
    checker = AssignmentChecker(affected_changes)
    for index, change in enumerate(review.changes):
        guard_id = change.after.guard_id
        is_cancelled = change.after.status == ShiftStatus.CANCELLED
        if guard_id is None or is_cancelled or not _affects_calendar(change):
            continue
        try:
            review.warnings[change.shift_id] = checker.accept_assignment(change, guard_id)
        except RuleError as error:
            review.refusals.append(Refusal(change, error, is_skipped=False))
            review.changes[index] = replace(change, after=replace(change.after, guard_id=None))


def _affects_calendar(change: ShiftChange) -> bool:
    has_guard = change.after.guard_id or (change.before and change.before.guard_id)
    fields = ("guard_id", "site_id", "start_at", "end_at", "status")
    return bool(has_guard) and change.has_changed(*fields)
