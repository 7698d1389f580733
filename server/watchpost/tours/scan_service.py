"""Advances a tour by a scan or a skip."""

from datetime import datetime, timedelta
from typing import Any

from flask_babel import gettext as _

from watchpost.alerts import service as alerts_service
from watchpost.alerts.models import SkipCause
from watchpost.core.errors import RuleError
from watchpost.core.field_items import FieldItem
from watchpost.core.rows import add_row, get_row
from watchpost.sites.models import Checkpoint, RouteRevision
from watchpost.tours.flags import list_scan_flags
from watchpost.tours.models import CheckpointSkip, Scan, TourRun, TourStatus
from watchpost.tours.progress import ScanOutcome, TourProgress
from watchpost.tours.schemas import CheckpointSkipPayload, ScanPayload
from watchpost.tours.service import close_tour, emit_tour_changed, lock_own_tour, set_deadline
from watchpost.tours.tag_queries import find_tag_owner


def record_scan(item: FieldItem[ScanPayload]) -> Scan | None:
    """Returns None for a repeat of the last-scanned checkpoint, which changes nothing."""
    payload = item.payload
    tour, revision = lock_own_tour(item.user_id, payload.tour_run_id)
    checkpoint = find_tag_owner(
        tour.site_id,
        revision.checkpoint_ids,
        payload.method,
        payload.tag_value,
        payload.occurred_at,
    )
    if checkpoint is None:
        raise RuleError(
            "unknown_tag",
            _("Not a checkpoint on this route"),
            f"tag_value matches no checkpoint of route_revision_id={revision.id}",
        )
    progress = TourProgress(
        revision.checkpoint_ids,
        tour.next_index,
        tour.last_scanned_checkpoint_id,
        tour.last_scanned_at,
    )
    outcome = progress.classify_scan(checkpoint.id, payload.occurred_at)
    if outcome in (ScanOutcome.IGNORED, ScanOutcome.ALREADY_SCANNED):
        return None
    _check_tour_running(tour, payload.occurred_at)
    if outcome != ScanOutcome.MATCHED:
        raise _create_passed_error(tour, revision)

    _skip_checkpoints_before(progress.get_pending_index(checkpoint.id), tour, revision, item)
    scan = _add_scan(tour, checkpoint, item)
    server_time = item.convert_to_server_time(scan.scanned_at)
    max_gap = timedelta(minutes=revision.max_gap_min)
    is_on_time = _is_on_time(tour, scan, server_time, max_gap)
    tour.scan_count += 1
    tour.last_scanned_checkpoint_id, tour.last_scanned_at = checkpoint.id, scan.scanned_at
    _advance_tour(tour, scan.scanned_at, server_time + max_gap)
    alerts_service.record_scan(tour, scan, server_time, is_on_time=is_on_time)
    return scan


def skip_checkpoint(item: FieldItem[CheckpointSkipPayload]) -> None:
    payload = item.payload
    tour, revision = lock_own_tour(item.user_id, payload.tour_run_id)
    _check_tour_running(tour, payload.occurred_at)
    index = tour.next_index if payload.checkpoint_index is None else payload.checkpoint_index
    if not tour.next_index <= index < tour.checkpoint_count:
        raise _create_passed_error(tour, revision)

    _skip_checkpoints_before(index, tour, revision, item)
    _add_skip(index, tour, revision, item, payload.reason)
    # The deadline counts from the last scan, so a skip does not extend it.
    _advance_tour(tour, payload.occurred_at, tour.deadline_at)


def _check_tour_running(tour: TourRun, occurred_at: datetime) -> None:
    """An item from before the tour's end can arrive after it, as when an admin closes the entry."""
    is_after_end = tour.ended_at is not None and occurred_at >= tour.ended_at
    if is_after_end or tour.next_index == tour.checkpoint_count:
        raise RuleError(
            "tour_ended",
            _("This tour has ended. Start a new one."),
            f"tour_run_id={tour.id} has ended_at={tour.ended_at}",
        )


def _create_passed_error(tour: TourRun, revision: RouteRevision) -> RuleError:
    next_checkpoint = get_row(Checkpoint, revision.checkpoint_ids[tour.next_index])
    return RuleError(
        "checkpoint_passed",
        _("You have passed this checkpoint. Next is %(name)s.", name=next_checkpoint.name),
        f"The checkpoint has no pending occurrence from next_index={tour.next_index}",
    )


def _is_on_time(tour: TourRun, scan: Scan, server_time: datetime, max_gap: timedelta) -> bool:
    gap = scan.scanned_at - (tour.last_scanned_at or tour.started_at)
    # A jump of the device's clock lengthens the gap although the deadline was met.
    return gap <= max_gap or (tour.deadline_at is not None and server_time <= tour.deadline_at)


def _add_scan(tour: TourRun, checkpoint: Checkpoint, item: FieldItem[ScanPayload]) -> Scan:
    payload = item.payload
    return add_row(
        Scan(
            id=item.id,
            tour_run_id=tour.id,
            checkpoint_id=checkpoint.id,
            checkpoint_index=tour.next_index,
            method=payload.method,
            scanned_at=payload.occurred_at,
            synced_at=item.received_at,
            lat=payload.lat,
            lng=payload.lng,
            accuracy_m=payload.accuracy_m,
            flags=list_scan_flags(item, checkpoint),
        )
    )


def _skip_checkpoints_before(
    end_index: int, tour: TourRun, revision: RouteRevision, item: FieldItem[Any]
) -> None:
    for index in range(tour.next_index, end_index):
        _add_skip(index, tour, revision, item, reason=None)
    tour.next_index = end_index


def _add_skip(
    index: int, tour: TourRun, revision: RouteRevision, item: FieldItem[Any], reason: str | None
) -> None:
    skip = CheckpointSkip(
        id=item.id if reason else None,
        tour_run_id=tour.id,
        checkpoint_id=revision.checkpoint_ids[index],
        checkpoint_index=index,
        skipped_at=item.payload.occurred_at,
        reason=reason,
    )
    add_row(skip)
    alerts_service.raise_skipped_checkpoint(
        tour,
        index,
        skip.checkpoint_id,
        cause=SkipCause.CANNOT_SCAN if reason else SkipCause.LATER_SCAN,
        occurred_at=item.convert_to_server_time(skip.skipped_at),
        reason=reason,
    )


def _advance_tour(tour: TourRun, occurred_at: datetime, deadline_at: datetime | None) -> None:
    tour.next_index += 1
    if tour.next_index == tour.checkpoint_count:
        close_tour(tour, occurred_at)
    elif tour.status == TourStatus.ACTIVE and deadline_at:
        set_deadline(tour, deadline_at)
    emit_tour_changed(tour)
