from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from watchpost.alerts import service as alerts
from watchpost.alerts.models import SkipCause
from watchpost.core.jobs import DEADLINE_INTERVAL_SECONDS, Job, process_due_rows
from watchpost.core.rows import get_row, lock_row
from watchpost.sites.models import RouteRevision
from watchpost.tours.models import TourRun


def raise_overdue_checkpoints(current_time: datetime) -> None:
    def check_tour(tour_id: UUID) -> None:
        tour = lock_row(TourRun, tour_id)
        if tour.deadline_check_at and tour.deadline_check_at < current_time:
            tour.deadline_check_at = None
            revision = get_row(RouteRevision, tour.route_revision_id)
            alerts.raise_skipped_checkpoint(
                tour,
                tour.next_index,
                revision.checkpoint_ids[tour.next_index],
                cause=SkipCause.OVERDUE,
                occurred_at=tour.deadline_at or current_time,
            )

    tour_ids = select(TourRun.company_id, TourRun.id)
    process_due_rows(tour_ids.where(TourRun.deadline_check_at < current_time), check_tour)


JOBS = [Job(raise_overdue_checkpoints, DEADLINE_INTERVAL_SECONDS)]
