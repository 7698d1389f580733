from datetime import datetime, timedelta

from watchpost.core.jobs import Job, process_due_rows
from watchpost.timekeeping import overdue_service
from watchpost.timekeeping.models import CHECK_OUT_OVERDUE_DELAY, TimeEntry
from watchpost.timekeeping.queries import select_entries_open_after_end

CHECK_OUT_REMINDER_DELAY = timedelta(minutes=30)


def send_check_out_reminders(current_time: datetime) -> None:
    entries = select_entries_open_after_end(current_time - CHECK_OUT_REMINDER_DELAY)
    process_due_rows(
        entries.where(TimeEntry.reminded_at.is_(None)), overdue_service.send_check_out_reminder
    )


def flag_overdue_entries(current_time: datetime) -> None:
    entries = select_entries_open_after_end(current_time - CHECK_OUT_OVERDUE_DELAY)
    process_due_rows(
        entries.where(TimeEntry.overdue_flagged_at.is_(None)), overdue_service.flag_overdue_entry
    )


JOBS = [
    Job(send_check_out_reminders, interval_seconds=60),
    Job(flag_overdue_entries, interval_seconds=60),
]
