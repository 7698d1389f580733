"""Entries that stay open after their shift. The server never checks anyone out."""

from uuid import UUID

from flask_babel import gettext as _

from watchpost.core.clock import get_current_time
from watchpost.core.rows import get_row, lock_row
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users
from watchpost.sites.models import Site
from watchpost.timekeeping.events import emit_time_entry_changed
from watchpost.timekeeping.flags import add_flags
from watchpost.timekeeping.models import TimeEntry, TimeEntryFlag


def send_check_out_reminder(time_entry_id: UUID) -> None:
    entry = lock_row(TimeEntry, time_entry_id)
    if entry.check_out_at or entry.reminded_at:
        return
    entry.reminded_at = get_current_time()
    site_name = get_row(Site, entry.site_id).name
    notify_users(
        [entry.guard_id],
        type="check_out_reminder",
        category=Category.TIME_RECORDS,
        build_text=lambda: (
            _("You are still checked in"),
            _("Your shift at %(site)s has ended. Check out when you leave.", site=site_name),
        ),
        subject={"shift_id": entry.shift_id},
    )


def flag_overdue_entry(time_entry_id: UUID) -> None:
    entry = lock_row(TimeEntry, time_entry_id)
    if entry.check_out_at or entry.overdue_flagged_at:
        return
    entry.overdue_flagged_at = get_current_time()
    add_flags(entry, [TimeEntryFlag.CHECK_OUT_OVERDUE])
    emit_time_entry_changed(entry)
