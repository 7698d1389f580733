"""Finished tours for the started shifts, and a patrol under way for each guard on duty."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.company import Sample
from watchpost.core.rows import add_rows, list_rows
from watchpost.scheduling.models import STARTED_STATUSES, Shift, ShiftStatus
from watchpost.sites.models import Checkpoint, Route, ScanMethod
from watchpost.tours.models import CheckpointSkip, Scan, TourRun
from watchpost.tours.service import close_tour, set_deadline

_SCAN_INTERVAL = timedelta(minutes=5)
_RECENT_HISTORY = timedelta(days=3)
_SKIP_PROBABILITY = 0.06
_SKIP_REASONS = ["Door locked, no key", "Tag is damaged", "Blocked by a parked lorry"]
# By site: the number of checkpoints passed so far, and the index of a skipped one.
_ACTIVE_TOURS = {"park": (3, 1), "clinic": (2, None), "mall": (4, None)}


@dataclass
class _TourBuilder:
    sample: Sample
    checkpoints: dict[UUID, Checkpoint]
    tours: list[TourRun] = field(default_factory=list)
    steps: list[Scan | CheckpointSkip] = field(default_factory=list)

    def add_finished_tour(self, shift: Shift, route: Route, started_at: datetime) -> None:
        random, step_count = self.sample.random, len(route.checkpoint_ids)
        has_skip = random.random() < _SKIP_PROBABILITY
        skipped_index = random.randrange(1, step_count - 1) if has_skip else None
        tour = self._add_tour(shift, route, started_at, step_count, skipped_index)
        close_tour(tour, tour.last_scanned_at or started_at)

    def add_active_tour(self, shift: Shift, route: Route, site_key: str) -> None:
        step_count, skipped_index = _ACTIVE_TOURS[site_key]
        last_step_at = self.sample.current_time - timedelta(minutes=1)
        started_at = last_step_at - step_count * _SCAN_INTERVAL
        tour = self._add_tour(shift, route, started_at, step_count, skipped_index)
        last_scanned_at = tour.last_scanned_at or started_at
        set_deadline(tour, last_scanned_at + timedelta(minutes=route.max_gap_min))

    def _add_tour(
        self,
        shift: Shift,
        route: Route,
        started_at: datetime,
        step_count: int,
        skipped_index: int | None,
    ) -> TourRun:
        tour = TourRun(
            id=uuid4(),
            shift_id=shift.id,
            site_id=shift.site_id,
            guard_id=shift.guard_id,
            route_id=route.id,
            route_revision_id=route.revision_id,
            started_at=started_at,
            next_index=step_count,
            checkpoint_count=len(route.checkpoint_ids),
            scan_count=0,
            created_at=started_at,
        )
        self.tours.append(tour)
        for index, checkpoint_id in enumerate(route.checkpoint_ids[:step_count]):
            jitter = timedelta(seconds=self.sample.random.randint(0, 50))
            occurred_at = started_at + (index + 1) * _SCAN_INTERVAL - jitter
            add_step = self._add_skip if index == skipped_index else self._add_scan
            add_step(tour, index, self.checkpoints[checkpoint_id], occurred_at)
        return tour

    def _add_scan(
        self, tour: TourRun, index: int, checkpoint: Checkpoint, scanned_at: datetime
    ) -> None:
        tour.scan_count += 1
        tour.last_scanned_checkpoint_id, tour.last_scanned_at = checkpoint.id, scanned_at
        self.steps.append(
            Scan(
                tour_run_id=tour.id,
                checkpoint_id=checkpoint.id,
                checkpoint_index=index,
                method=ScanMethod.NFC if checkpoint.nfc_uid else ScanMethod.QR,
                scanned_at=scanned_at,
                synced_at=scanned_at,
                lat=checkpoint.lat,
                lng=checkpoint.lng,
                accuracy_m=8,
                created_at=scanned_at,
            )
        )

    def _add_skip(
        self, tour: TourRun, index: int, checkpoint: Checkpoint, skipped_at: datetime
    ) -> None:
        self.steps.append(
            CheckpointSkip(
                tour_run_id=tour.id,
                checkpoint_id=checkpoint.id,
                checkpoint_index=index,
                skipped_at=skipped_at,
                reason=self.sample.random.choice(_SKIP_REASONS),
                created_at=skipped_at,
            )
        )


def seed(sample: Sample) -> None:
    builder = _TourBuilder(sample, {row.id: row for row in list_rows(select(Checkpoint))})
    site_keys = {site.id: key for key, site in sample.sites.items()}
    started_shifts = select(Shift).where(Shift.status.in_(STARTED_STATUSES))
    for shift in list_rows(started_shifts.order_by(Shift.start_at)):
        site_key = site_keys[shift.site_id]
        route = sample.routes[site_key]
        builder.add_finished_tour(shift, route, shift.start_at + timedelta(minutes=30))
        if shift.status == ShiftStatus.IN_PROGRESS:
            builder.add_active_tour(shift, route, site_key)
        elif shift.start_at > sample.current_time - _RECENT_HISTORY:
            builder.add_finished_tour(shift, route, shift.start_at + timedelta(hours=6))
    add_rows(builder.tours)
    add_rows(builder.steps)
