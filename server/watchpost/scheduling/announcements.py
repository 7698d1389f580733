"""Tells people about saved changes: one event and at most one notification each."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from flask_babel import ngettext
from sqlalchemy import select

from watchpost.accounts.models import PLANNER_ROLES, Role, User
from watchpost.accounts.queries import get_company, select_user_ids_with_access
from watchpost.core.events import emit_after_commit
from watchpost.core.languages import format_time_range
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.notifications.models import Category
from watchpost.notifications.service import UNCONFIRMED_EMAIL_DELAY, notify_users
from watchpost.scheduling.models import ShiftStatus
from watchpost.scheduling.values import ShiftChange, ShiftValues
from watchpost.sites.models import Site

_MAX_LISTED_SHIFTS = 7


class NoticeType(StrEnum):
    ASSIGNED = "shift_assigned"
    CHANGED = "shift_changed"
    CANCELLED = "shift_cancelled"
    REMOVED = "shift_removed"


@dataclass(frozen=True)
class _Notice:
    type: NoticeType
    shift_id: UUID
    values: ShiftValues


def announce_changes(actor_id: UUID, changes: Sequence[ShiftChange]) -> None:
    if changes:
        emit_shift_changed(
            [values for change in changes for values in (change.before, change.after) if values]
        )
        _notify_guards(actor_id, changes)


def emit_shift_changed(states: Sequence[ShiftValues]) -> None:
    """Reaches the planners, and each user who can see a shift in one of `states`."""
    published_states = [values for values in states if not values.is_draft]
    site_ids = {values.site_id for values in published_states}
    guard_ids = {values.guard_id for values in published_states}
    # Any guard can be eligible for an open shift.
    roles = (*PLANNER_ROLES, Role.GUARD) if None in guard_ids else PLANNER_ROLES
    client_ids = select(Site.client_id).where(Site.id.in_(site_ids))
    statement = select_user_ids_with_access().where(
        User.role.in_(roles) | User.id.in_(guard_ids - {None}) | User.client_id.in_(client_ids)
    )
    emit_after_commit("shift:changed", {}, list_rows(statement))


def _notify_guards(actor_id: UUID, changes: Sequence[ShiftChange]) -> None:
    notices_by_guard = defaultdict(list)
    for change in changes:
        for guard_id, notice in _list_notices(change):
            if guard_id != actor_id:
                notices_by_guard[guard_id].append(notice)
    if not notices_by_guard:
        return
    site_ids = (notice.values.site_id for items in notices_by_guard.values() for notice in items)
    sites, zone = get_rows_by_id(Site, site_ids), get_company().zone
    for guard_id, notices in notices_by_guard.items():
        notices.sort(key=lambda notice: notice.values.start_at)
        first_notice, is_single = notices[0], len(notices) == 1
        can_open_shift = is_single and first_notice.type != NoticeType.REMOVED
        notify_users(
            [guard_id],
            type=first_notice.type if is_single else "schedule_changed",
            category=Category.SHIFTS,
            build_text=partial(_build_text, notices, sites, zone),
            subject={"shift_id": first_notice.shift_id} if can_open_shift else None,
            email_delay=UNCONFIRMED_EMAIL_DELAY,
        )


def _list_notices(change: ShiftChange) -> list[tuple[UUID, _Notice]]:
    before, after = change.before, change.after
    was_active = before is not None and before.status != ShiftStatus.CANCELLED
    old_guard_id = before.informed_guard_id if before and was_active else None
    is_cancelled = after.status == ShiftStatus.CANCELLED
    new_guard_id = after.informed_guard_id

    notices = []
    if before and old_guard_id and old_guard_id != new_guard_id:
        notices.append((old_guard_id, _Notice(NoticeType.REMOVED, change.shift_id, before)))
    if new_guard_id and new_guard_id == old_guard_id:
        notice_type = NoticeType.CANCELLED if is_cancelled else NoticeType.CHANGED
        notices.append((new_guard_id, _Notice(notice_type, change.shift_id, after)))
    elif new_guard_id and not is_cancelled:
        notices.append((new_guard_id, _Notice(NoticeType.ASSIGNED, change.shift_id, after)))
    return notices


def _build_text(
    notices: Sequence[_Notice], sites: Mapping[UUID, Site], zone: ZoneInfo
) -> tuple[str, str]:
    def describe_shift(values: ShiftValues) -> str:
        time_range = format_time_range(values.start_at, values.end_at, zone)
        return f"{sites[values.site_id].name} · {time_range}"

    if len(notices) == 1:
        return _get_title(notices[0].type), describe_shift(notices[0].values)
    lines = [
        f"{_get_title(notice.type)}: {describe_shift(notice.values)}"
        for notice in notices[:_MAX_LISTED_SHIFTS]
    ]
    if remaining_count := len(notices) - len(lines):
        lines.append(ngettext("and %(num)d more shift", "and %(num)d more shifts", remaining_count))
    return _("Your schedule has changed"), "\n".join(lines)


def _get_title(notice_type: NoticeType) -> str:
    return {
        NoticeType.ASSIGNED: _("New shift"),
        NoticeType.CHANGED: _("Shift changed"),
        NoticeType.CANCELLED: _("Shift cancelled"),
        NoticeType.REMOVED: _("Shift removed"),
    }[notice_type]
