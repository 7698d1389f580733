"""Reads behind the planner's screens."""

from uuid import uuid4

from sqlalchemy import select

from watchpost.accounts.models import User
from watchpost.core.database import get_session
from watchpost.core.rows import get_row, get_rows_by_id
from watchpost.scheduling.calendar_queries import (
    get_work_rules,
    load_calendars,
)
from watchpost.scheduling.eligibility import Finding, Slot, find_conflict, list_warnings
from watchpost.scheduling.finding_messages import describe_finding
from watchpost.scheduling.models import Shift, ShiftRevision, WarningOverride
from watchpost.scheduling.schemas import (
    BulkResultOut,
    FindingOut,
    ShiftCheck,
    ShiftCheckOut,
    ShiftHistory,
    ShiftProblemOut,
    ShiftRevisionOut,
    WarningOverrideOut,
)
from watchpost.scheduling.values import BulkResult
from watchpost.sites.models import Site


def check_assignment(check: ShiftCheck) -> ShiftCheckOut:
    guard, site, rules = (
        get_row(User, check.guard_id),
        get_row(Site, check.site_id),
        get_work_rules(),
    )
    slot = Slot(check.shift_id or uuid4(), site.id, check.start_at, check.end_at)
    calendar = load_calendars([guard.id], (slot.start_at, slot.end_at), rules)[guard.id]

    def serialize_finding(finding: Finding) -> FindingOut:
        message = describe_finding(finding, guard.full_name, rules)
        return FindingOut(code=finding.code, message=message)

    if conflict := find_conflict(calendar, slot, rules):
        return ShiftCheckOut(conflict=serialize_finding(conflict), warnings=[])
    warnings = [serialize_finding(finding) for finding in list_warnings(calendar, slot, rules)]
    return ShiftCheckOut(conflict=None, warnings=warnings)


def get_history(shift: Shift) -> ShiftHistory:
    revisions = (
        select(*ShiftRevision.__table__.c, User.full_name.label("changed_by_name"))
        .join(User, User.id == ShiftRevision.changed_by)
        .where(ShiftRevision.shift_id == shift.id)
        .order_by(ShiftRevision.updated_at.desc())
    )
    overrides = (
        select(*WarningOverride.__table__.c, User.full_name.label("overridden_by_name"))
        .join(User, User.id == WarningOverride.overridden_by)
        .where(WarningOverride.shift_id == shift.id)
        .order_by(WarningOverride.created_at.desc())
    )
    session = get_session()
    return ShiftHistory(
        revisions=[ShiftRevisionOut.model_validate(row) for row in session.execute(revisions)],
        overrides=[WarningOverrideOut.model_validate(row) for row in session.execute(overrides)],
    )


def serialize_bulk_result(result: BulkResult) -> BulkResultOut:
    sites = get_rows_by_id(Site, (problem.values.site_id for problem in result.problems))
    problems = [
        ShiftProblemOut(
            shift_id=problem.shift_id,
            site_id=problem.values.site_id,
            site_name=sites[problem.values.site_id].name,
            guard_id=problem.values.guard_id,
            start_at=problem.values.start_at,
            end_at=problem.values.end_at,
            outcome="skipped" if problem.is_skipped else "unassigned",
            code=problem.code,
            message=problem.message,
        )
        for problem in sorted(result.problems, key=lambda problem: problem.values.start_at)
    ]
    return BulkResultOut(shift_count=len(result.shifts), problems=problems)
