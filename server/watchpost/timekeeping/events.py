from sqlalchemy import bindparam, select

from watchpost.core.events import emit_after_commit
from watchpost.core.rows import list_rows
from watchpost.sites.queries import list_site_viewer_ids
from watchpost.timekeeping.models import TimeEntry

_SELECT_ON_DUTY_GUARD_IDS = select(TimeEntry.guard_id).where(
    TimeEntry.check_out_at.is_(None), TimeEntry.site_id == bindparam("site_id")
)


def emit_time_entry_changed(entry: TimeEntry) -> None:
    """Also tells the guards on duty at the site, who see whether their relief has checked in."""
    on_duty_guard_ids = list_rows(_SELECT_ON_DUTY_GUARD_IDS, site_id=entry.site_id)
    recipient_ids = [entry.guard_id, *on_duty_guard_ids, *list_site_viewer_ids(entry.site_id)]
    emit_after_commit("time_entry:changed", {}, recipient_ids)
