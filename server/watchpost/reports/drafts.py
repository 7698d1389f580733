"""Turns a site's records into a report that is ready to be rendered."""

import json
import re
from dataclasses import dataclass
from hashlib import sha256

from flask_babel import force_locale
from flask_babel import gettext as _

from watchpost.core.clock import get_current_time
from watchpost.core.languages import format_time
from watchpost.coverage.figures import get_scan_percent
from watchpost.incidents.labels import get_severity_label
from watchpost.incidents.models import Incident
from watchpost.incidents.queries import can_client_see_details
from watchpost.reports.formats import PeriodFormatter, join_details
from watchpost.reports.models import PatrolReport
from watchpost.reports.pdf.content import (
    Content,
    Details,
    Header,
    IncidentEntry,
    Step,
    Tone,
    TourEntry,
)
from watchpost.reports.record_queries import SiteRecords, StepRecord, TourRecord
from watchpost.reports.summary import build_summary, get_incident_title, get_severity_tone
from watchpost.tours.models import TourStatus

_MAX_FILE_NAME_PREFIX_LENGTH = 50


@dataclass(frozen=True)
class Draft:
    report: PatrolReport
    """Not in the database yet, and without `stored_name`."""
    content: Content


def create_draft(records: SiteRecords, revision: int | None) -> Draft:
    """Writes in the company's language, regardless of the caller's."""
    formatter = PeriodFormatter(records.period, records.company.zone)
    with force_locale(records.company.language):
        content = Content(
            header=_build_header(records, formatter, revision),
            summary=build_summary(records, formatter),
            details=_build_details(records, formatter),
        )
    report = PatrolReport(
        client_id=records.client.id,
        site_id=records.site.id,
        date=formatter.last_date,
        range_start=records.period[0],
        range_end=records.period[1],
        file_name=_create_file_name(records.site.name, formatter),
        revision=revision,
        tour_count=len(records.tours),
        scan_percent=get_scan_percent(records.tour_runs),
        incident_count=len(records.incidents),
        content_digest=_compute_digest(content),
    )
    return Draft(report, content)


def _create_file_name(site_name: str, formatter: PeriodFormatter) -> str:
    prefix = re.sub(r"\W+", "-", site_name)[:_MAX_FILE_NAME_PREFIX_LENGTH].strip("-")
    dates = sorted({str(formatter.first_date), str(formatter.last_date)})
    return "_".join([prefix or "report", *dates]) + ".pdf"


def _compute_digest(content: Content) -> str:
    """Leaves out the header, which has the revision and the time of generation."""
    return sha256(json.dumps([content["summary"], content["details"]]).encode()).hexdigest()


def _build_header(records: SiteRecords, formatter: PeriodFormatter, revision: int | None) -> Header:
    is_corrected = revision is not None and revision > 1
    return Header(
        language=records.company.language,
        company_name=records.company.name,
        title=_("Patrol report"),
        site_name=records.site.name,
        site_detail=join_details(records.client.name, records.site.address),
        period=formatter.format_period(),
        revision=_("Corrected, revision %(number)s", number=revision) if is_corrected else "",
        footer=_(
            "Generated %(time)s. All times are in %(zone)s.",
            time=formatter.format_timestamp(get_current_time()),
            zone=records.company.timezone,
        ),
        page_label=_("Page %(number)s of %(total)s", number="{number}", total="{total}"),
    )


def _build_details(records: SiteRecords, formatter: PeriodFormatter) -> Details:
    return Details(
        tours_heading=_("Tours"),
        tours=[_build_tour(tour, formatter) for tour in records.tours],
        incidents_heading=_("Incidents"),
        incidents=[_build_incident(row, records, formatter) for row in records.incidents],
    )


def _build_tour(tour: TourRecord, formatter: PeriodFormatter) -> TourEntry:
    run = tour.run
    statuses: dict[TourStatus, tuple[str, Tone]] = {
        TourStatus.COMPLETED: (_("Completed"), "success"),
        TourStatus.INCOMPLETE: (_("Incomplete"), "warning"),
        TourStatus.ACTIVE: (_("Not finished"), "neutral"),
    }
    status, tone = statuses[run.status]
    times = (
        formatter.format_interval((run.started_at, run.ended_at))
        if run.ended_at
        else formatter.format_instant(run.started_at)
    )
    progress = _("%(count)s of %(total)s", count=run.scan_count, total=run.checkpoint_count)
    scanned_text = _("Scanned")

    def build_step(step: StepRecord) -> Step:
        time_text = format_time(step.occurred_at, formatter.zone) if step.occurred_at else "–"
        if step.scan_method:
            result = join_details(scanned_text, step.scan_method.upper())
        elif step.occurred_at:
            result = join_details(_("Skipped"), step.skip_reason)
        else:
            result = _("Not reached")
        is_scanned = step.scan_method is not None
        return Step(name=step.checkpoint_name, time=time_text, result=result, is_scanned=is_scanned)

    return TourEntry(
        heading={
            "title": tour.route_name,
            "detail": join_details(times, tour.guard_name),
            "value": join_details(status, progress),
            "tone": tone,
        },
        steps=[build_step(step) for step in tour.steps],
    )


def _build_incident(
    incident: Incident, records: SiteRecords, formatter: PeriodFormatter
) -> IncidentEntry:
    is_released = can_client_see_details(incident, records.client)
    photos = records.photos_by_incident[incident.id] if is_released else []
    return IncidentEntry(
        heading={
            "title": get_incident_title(incident),
            "detail": formatter.format_instant(incident.occurred_at),
            "value": get_severity_label(incident.severity),
            "tone": get_severity_tone(incident),
        },
        text=(
            incident.description
            if is_released
            else _("The description and photos follow once a supervisor has released them.")
        ),
        is_released=is_released,
        # Names, unlike paths, keep the digest the same when the data directory moves.
        photo_names=[photo.stored_name for photo in photos],
    )
