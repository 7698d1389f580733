"""The first page of a report, in the current language."""

from collections import defaultdict
from datetime import timedelta

from flask_babel import gettext as _

from watchpost.coverage.figures import (
    count_due_checkpoints,
    count_minutes,
    get_scan_percent,
    subtract_intervals,
)
from watchpost.coverage.period_queries import Duty
from watchpost.incidents.labels import get_category_label, get_severity_label
from watchpost.incidents.models import Incident
from watchpost.reports.formats import PeriodFormatter, format_duration, join_details
from watchpost.reports.pdf.content import Figure, Line, Summary, Tone
from watchpost.reports.record_queries import SiteRecords, TourRecord
from watchpost.tours.models import TourStatus

# A shorter gap is a check-in at the gatehouse, not an unguarded site.
_MIN_GAP = timedelta(minutes=10)
_MAX_EXCEPTION_COUNT = 8
_MAX_NAMED_CHECKPOINT_COUNT = 3
_MAX_LISTED_DUTY_COUNT = 2


def build_summary(records: SiteRecords, formatter: PeriodFormatter) -> Summary:
    exceptions = _list_exceptions(records, formatter)
    omitted_count = len(exceptions) - _MAX_EXCEPTION_COUNT
    return Summary(
        figures=_list_figures(records),
        exceptions_heading=_("Exceptions"),
        exceptions=exceptions[:_MAX_EXCEPTION_COUNT],
        exceptions_note=(
            _("Further exceptions, not listed here: %(count)s", count=omitted_count)
            if omitted_count > 0
            else ""
        ),
        no_exceptions_text=(
            _("No exceptions. No checkpoint was missed and no incident was reported.")
            if records.tours
            else _("No tour was started in this period.")
        ),
        no_exceptions_tone="success" if records.tours else "neutral",
        guards_heading=_("Guards on duty"),
        guards=_list_guards(records, formatter),
        no_guards_text=_("No guard was checked in during this period."),
    )


def get_incident_title(incident: Incident) -> str:
    category = get_category_label(incident.category)
    return _("Incident no. %(number)s: %(category)s", number=incident.number, category=category)


def get_severity_tone(incident: Incident) -> Tone:
    tones: dict[int, Tone] = {1: "neutral", 2: "warning", 3: "danger"}
    return tones[incident.severity]


def _list_figures(records: SiteRecords) -> list[Figure]:
    runs = records.tour_runs
    covered_minutes = count_minutes([duty.interval for duty in records.duties], records.period)
    planned_minutes = count_minutes(records.planned_intervals, records.period)
    completed_count = sum(run.status == TourStatus.COMPLETED for run in runs)
    scan_percent = get_scan_percent(runs)
    return [
        Figure(
            value=format_duration(covered_minutes),
            label=_("On duty"),
            detail=_("%(duration)s planned", duration=format_duration(planned_minutes)),
            tone="primary",
        ),
        Figure(
            value=str(len(runs)),
            label=_("Tours"),
            detail=_("%(count)s completed", count=completed_count),
            tone="primary",
        ),
        Figure(
            value="–" if scan_percent is None else f"{scan_percent}%",
            label=_("Checkpoints scanned"),
            detail=_(
                "%(count)s of %(total)s",
                count=sum(run.scan_count for run in runs),
                total=sum(count_due_checkpoints(run) for run in runs),
            ),
            tone=_get_scan_tone(scan_percent),
        ),
        Figure(
            value=str(len(records.incidents)),
            label=_("Incidents"),
            detail="",
            tone="warning" if records.incidents else "success",
        ),
    ]


def _get_scan_tone(scan_percent: int | None) -> Tone:
    if scan_percent is None:
        return "neutral"
    return "success" if scan_percent >= 90 else "warning"


def _list_exceptions(records: SiteRecords, formatter: PeriodFormatter) -> list[Line]:
    """Incidents come first, then unguarded time, then the faults of tours."""
    incidents = [
        Line(
            title=get_incident_title(incident),
            detail=get_severity_label(incident.severity),
            value=formatter.format_instant(incident.occurred_at),
            tone=get_severity_tone(incident),
        )
        for incident in sorted(records.incidents, key=lambda incident: -incident.severity)
    ]
    duty_intervals = [duty.interval for duty in records.duties]
    gaps = [
        Line(
            title=_("No guard checked in"),
            detail=_(
                "%(duration)s of planned cover",
                duration=format_duration(count_minutes([gap], records.period)),
            ),
            value=formatter.format_interval(gap),
            tone="danger",
        )
        for gap in subtract_intervals(records.planned_intervals, duty_intervals)
        if gap[1] - gap[0] >= _MIN_GAP
    ]
    missed_checkpoints = [
        _describe_missed_checkpoints(tour, formatter)
        for tour in records.tours
        if tour.run.scan_count < count_due_checkpoints(tour.run)
    ]
    unfinished_tours = [
        _describe_tour(_("Tour not finished"), tour, formatter)
        for tour in records.tours
        if tour.run.status == TourStatus.ACTIVE
    ]
    return incidents + gaps + missed_checkpoints + unfinished_tours


def _describe_missed_checkpoints(tour: TourRecord, formatter: PeriodFormatter) -> Line:
    due_steps = tour.steps[: count_due_checkpoints(tour.run)]
    names = [step.checkpoint_name for step in due_steps if not step.scan_method]
    if len(names) > _MAX_NAMED_CHECKPOINT_COUNT:
        title = _("%(count)s checkpoints not scanned", count=len(names))
    else:
        title = _("Not scanned: %(names)s", names=", ".join(names))
    return _describe_tour(title, tour, formatter)


def _describe_tour(title: str, tour: TourRecord, formatter: PeriodFormatter) -> Line:
    return Line(
        title=title,
        detail=join_details(tour.route_name, tour.guard_name),
        value=formatter.format_instant(tour.run.started_at),
        tone="warning",
    )


def _list_guards(records: SiteRecords, formatter: PeriodFormatter) -> list[Line]:
    duties_by_guard = defaultdict(list)
    for duty in records.duties:
        duties_by_guard[duty.guard_id].append(duty)

    def describe_guard(duties: list[Duty]) -> Line:
        intervals = [duty.interval for duty in duties]
        if len(duties) > _MAX_LISTED_DUTY_COUNT:
            times = _("%(count)s shifts", count=len(duties))
        else:
            times = "; ".join(formatter.format_interval(interval) for interval in intervals)
        has_estimate = any(duty.is_check_out_missing for duty in duties)
        note = _("No check-out, counted until the planned end") if has_estimate else None
        return Line(
            title=duties[0].guard_name,
            detail=join_details(times, note),
            value=format_duration(count_minutes(intervals, records.period)),
            tone="primary",
        )

    return [describe_guard(duties) for duties in duties_by_guard.values()]
