"""An alert for each skipped checkpoint, a few past ones of the other types, and live positions.

No alarm is left unacknowledged, because it would cover every screen of the preview.
"""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seed.company import Sample
from watchpost.alerts.models import Alert, AlertStatus, AlertTimer, AlertType, Resolution, SkipCause
from watchpost.alerts.service import build_skip_alert
from watchpost.core.rows import add_row, add_rows, list_rows
from watchpost.operations.models import LivePosition
from watchpost.timekeeping.models import TimeEntry
from watchpost.tours.models import CheckpointSkip, TourRun, TourStatus


def seed(sample: Sample) -> None:
    entries = list_rows(select(TimeEntry).order_by(TimeEntry.check_in_at))
    closed_entries = [entry for entry in entries if entry.check_out_at]
    open_entries = [entry for entry in entries if not entry.check_out_at]
    add_rows(_build_skip_alerts(sample))
    add_rows(
        [
            _build_open_missed_tour(sample, open_entries),
            _build_resolved_late_check_in(closed_entries[-2]),
            _build_false_alarm(sample, closed_entries[-5]),
            _build_missed_welfare_check(sample, closed_entries[-9]),
            _build_real_alarm(sample, closed_entries[-16]),
        ]
    )
    add_rows(_build_position(sample, entry) for entry in open_entries)


def _build_skip_alerts(sample: Sample) -> list[Alert]:
    tours = {tour.id: tour for tour in list_rows(select(TourRun))}
    alerts = []
    for skip in list_rows(select(CheckpointSkip)):
        tour = tours[skip.tour_run_id]
        alert = build_skip_alert(tour, skip.checkpoint_index, skip.checkpoint_id, skip.skipped_at)
        alert.created_at = skip.skipped_at
        alert.skip_cause, alert.skip_reason = SkipCause.CANNOT_SCAN, skip.reason
        if tour.status != TourStatus.ACTIVE:
            _close_alert(sample, alert, note=None)
        alerts.append(alert)
    return alerts


def _build_alert(alert_type: AlertType, entry: TimeEntry, occurred_at: datetime) -> Alert:
    return Alert(
        type=alert_type,
        cause_key=f"{alert_type}:{uuid4()}",
        created_at=occurred_at,
        occurred_at=occurred_at,
        site_id=entry.site_id,
        shift_id=entry.shift_id,
        guard_id=entry.guard_id,
    )


def _close_alert(sample: Sample, alert: Alert, note: str | None) -> Alert:
    alert.status, alert.note = AlertStatus.CLOSED, note
    alert.acknowledged_by = alert.closed_by = sample.users["supervisor"].id
    alert.acknowledged_at = alert.created_at + timedelta(seconds=25)
    alert.closed_at = min(alert.created_at + timedelta(minutes=18), sample.current_time)
    return alert


def _build_open_missed_tour(sample: Sample, open_entries: list[TimeEntry]) -> Alert:
    """The clinic asks for an hourly tour, and the one under way started late."""
    route = sample.routes["clinic"]
    route.tour_interval_min = 60
    [entry] = [entry for entry in open_entries if entry.site_id == route.site_id]
    [tour] = list_rows(select(TourRun).filter_by(route_id=route.id, status=TourStatus.ACTIVE))
    timer = AlertTimer(
        type=AlertType.MISSED_TOUR,
        site_id=route.site_id,
        route_id=route.id,
        interval_min=route.tour_interval_min,
        started_at=tour.started_at,
    )
    timer.check_at = timer.deadline_at
    add_row(timer)

    alert = _build_alert(AlertType.MISSED_TOUR, entry, tour.started_at - timedelta(minutes=6))
    alert.route_id, alert.done_late_at = route.id, tour.started_at
    alert.due_at = alert.occurred_at - timedelta(minutes=15)
    return alert


def _build_resolved_late_check_in(entry: TimeEntry) -> Alert:
    deadline_at = entry.planned_start_at + timedelta(minutes=10)
    alert = _build_alert(AlertType.LATE_CHECK_IN, entry, deadline_at)
    alert.status, alert.due_at = AlertStatus.CLOSED, entry.planned_start_at
    alert.resolution = Resolution.CHECKED_IN_ON_TIME
    alert.resolved_at = deadline_at + timedelta(minutes=7)
    return alert


def _build_alarm(entry: TimeEntry) -> Alert:
    alarm = _build_alert(AlertType.ALARM, entry, entry.check_in_at + timedelta(minutes=203))
    alarm.lat, alarm.lng, alarm.accuracy_m = entry.check_out_lat, entry.check_out_lng, 9
    return alarm


def _build_false_alarm(sample: Sample, entry: TimeEntry) -> Alert:
    alarm = _build_alarm(entry)
    alarm.false_alarm_at = alarm.occurred_at + timedelta(seconds=12)
    return _close_alert(sample, alarm, "Pressed by accident. Called to make sure.")


def _build_real_alarm(sample: Sample, entry: TimeEntry) -> Alert:
    note = "Two people at the fence. Police arrived after 9 minutes. Nobody was hurt."
    return _close_alert(sample, _build_alarm(entry), note)


def _build_missed_welfare_check(sample: Sample, entry: TimeEntry) -> Alert:
    alert = _build_alert(AlertType.WELFARE_CHECK, entry, entry.check_in_at + timedelta(minutes=125))
    alert.due_at = alert.occurred_at - timedelta(minutes=5)
    alert.done_late_at = alert.occurred_at + timedelta(minutes=2)
    return _close_alert(sample, alert, "Was in the basement, without the phone. All well.")


def _build_position(sample: Sample, entry: TimeEntry) -> LivePosition:
    return LivePosition(
        guard_id=entry.guard_id,
        lat=entry.check_in_lat,
        lng=entry.check_in_lng,
        accuracy_m=entry.check_in_accuracy_m,
        recorded_at=sample.current_time - timedelta(seconds=sample.random.randint(5, 28)),
    )
