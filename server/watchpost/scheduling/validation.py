"""The rules of a save. Each checker loads its rows once, however many shifts it judges."""

from collections.abc import Mapping, Sequence
from typing import TypeVar
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.accounts.models import Role, User
from watchpost.core.database import get_session
from watchpost.core.errors import NotFoundError, RuleError
from watchpost.core.rows import get_rows_by_id
from watchpost.scheduling.calendar_queries import get_work_rules, load_calendars
from watchpost.scheduling.eligibility import Finding, find_conflict, list_warnings
from watchpost.scheduling.finding_messages import describe_finding
from watchpost.scheduling.models import MAX_SHIFT_DURATION, STARTED_STATUSES, ShiftStatus
from watchpost.scheduling.values import ShiftChange, ShiftValues
from watchpost.sites.models import Route, Site
from watchpost.sites.queries import IS_SITE_ARCHIVED

Row = TypeVar("Row")


class ShiftChecker:
    """Checks the rules that do not depend on the guard's calendar."""

    def __init__(self, changes: Sequence[ShiftChange]) -> None:
        site_ids = {change.after.site_id for change in changes}
        statement = select(Site.id, IS_SITE_ARCHIVED).where(Site.id.in_(site_ids))
        self._is_site_archived = {row[0]: row[1] for row in get_session().execute(statement)}
        self._routes = get_rows_by_id(Route, (change.after.route_id for change in changes))

    def check_shift(self, change: ShiftChange) -> None:
        if change.has_changed("site_id", "status"):
            self._check_site(change.after)
        if change.after.route_id and change.has_changed("site_id", "route_id"):
            self._check_route(change.after.route_id, change.after.site_id)
        _check_started_shift(change)
        _check_duration(change.after)

    def _check_site(self, values: ShiftValues) -> None:
        is_archived = _get_loaded_row(self._is_site_archived, values.site_id, "Site")
        if is_archived and values.status != ShiftStatus.CANCELLED:
            raise RuleError(
                "site_archived",
                _("This site is archived."),
                f"site_id={values.site_id} or its client is archived",
                field="site_id",
            )

    def _check_route(self, route_id: UUID, site_id: UUID) -> None:
        route = _get_loaded_row(self._routes, route_id, "Route")
        if route.site_id != site_id or route.archived:
            raise RuleError(
                "route_unavailable",
                _("%(name)s is not a route of this site.", name=route.name),
                f"route_id={route_id} is archived or does not belong to site_id={site_id}",
                field="route_id",
            )


class AssignmentChecker:
    """Checks each change against its guard's calendar and the changes accepted before it."""

    def __init__(self, changes: Sequence[ShiftChange]) -> None:
        """`changes` must not be empty. Their stored shifts are left out of the calendars."""
        self._rules = get_work_rules()
        self._guards = get_rows_by_id(User, (change.after.guard_id for change in changes))
        interval = (
            min(change.after.start_at for change in changes),
            max(change.after.end_at for change in changes),
        )
        shift_ids = {change.shift_id for change in changes}
        self._calendars = load_calendars(self._guards.keys(), interval, self._rules, shift_ids)

    def accept_assignment(self, change: ShiftChange, guard_id: UUID) -> list[Finding]:
        """Raises `RuleError` for a conflict. Otherwise books the slot and returns its warnings."""
        guard = _get_loaded_row(self._guards, guard_id, "User")
        if change.after.status not in STARTED_STATUSES:
            _check_guard(guard)
        calendar, slot = self._calendars[guard_id], change.slot
        conflict = find_conflict(calendar, slot, self._rules)
        # Leave that is approved during a shift leaves that shift alone, and its end editable.
        if conflict and not (conflict.leave_period and change.after.status in STARTED_STATUSES):
            raise RuleError(
                conflict.code,
                self.describe_finding(conflict, guard_id),
                f"guard_id={guard_id} is not free from {slot.start_at} to {slot.end_at}",
                field="guard_id",
            )
        warnings = list_warnings(calendar, slot, self._rules)
        calendar.add_slot(slot)
        return warnings

    def describe_finding(self, finding: Finding, guard_id: UUID) -> str:
        return describe_finding(finding, self._guards[guard_id].full_name, self._rules)


def _get_loaded_row(rows: Mapping[UUID, Row], row_id: UUID, model_name: str) -> Row:
    if row_id not in rows:
        raise NotFoundError(f"No {model_name} with id={row_id} is visible to the caller")
    return rows[row_id]


def _check_guard(user: User) -> None:
    if user.role != Role.GUARD or not user.active:
        raise RuleError(
            "not_an_active_guard",
            _("%(name)s is not an active guard.", name=user.full_name),
            f"guard_id={user.id} has role={user.role} and active={user.active}",
            field="guard_id",
        )


def _check_started_shift(change: ShiftChange) -> None:
    has_started = change.before is not None and change.before.status in STARTED_STATUSES
    if has_started and change.has_changed("guard_id", "site_id", "start_at", "status"):
        raise RuleError(
            "shift_started",
            _("This shift has started. Change its end, or hand over the rest."),
            f"shift_id={change.shift_id} has started: guard_id, site_id, start_at and status "
            "are fixed",
        )


def _check_duration(values: ShiftValues) -> None:
    duration = values.end_at - values.start_at
    if values.end_at <= values.start_at:
        raise RuleError(
            "shift_end_before_start",
            _("The end must be after the start."),
            f"end_at={values.end_at} is not after start_at={values.start_at}",
            field="end_at",
        )
    if duration > MAX_SHIFT_DURATION:
        raise RuleError(
            "shift_too_long",
            _("A shift can last at most 16 hours."),
            f"end_at - start_at = {duration} exceeds {MAX_SHIFT_DURATION}",
            field="end_at",
        )
