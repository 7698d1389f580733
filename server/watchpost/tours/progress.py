"""What a scan means for a tour. The app repeats this rule, against test-cases/tour-scans.json."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

DUPLICATE_SCAN_WINDOW = timedelta(seconds=60)


class ScanOutcome(StrEnum):
    MATCHED = "matched"
    IGNORED = "ignored"
    ALREADY_SCANNED = "already_scanned"
    PASSED = "passed"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class TourProgress:
    checkpoint_ids: Sequence[UUID]
    next_index: int
    last_scanned_checkpoint_id: UUID | None
    last_scanned_at: datetime | None

    def classify_scan(self, checkpoint_id: UUID | None, scanned_at: datetime) -> ScanOutcome:
        if checkpoint_id not in self.checkpoint_ids:
            return ScanOutcome.UNKNOWN
        pending_ids = self.checkpoint_ids[self.next_index :]
        if self.last_scanned_at and checkpoint_id == self.last_scanned_checkpoint_id:
            if abs(scanned_at - self.last_scanned_at) <= DUPLICATE_SCAN_WINDOW:
                return ScanOutcome.IGNORED
            # "Can't scan" can make the last-scanned checkpoint the next one, as in A, B, A.
            if checkpoint_id not in pending_ids[:1]:
                return ScanOutcome.ALREADY_SCANNED
        return ScanOutcome.MATCHED if checkpoint_id in pending_ids else ScanOutcome.PASSED

    def get_pending_index(self, checkpoint_id: UUID) -> int:
        return self.checkpoint_ids.index(checkpoint_id, self.next_index)
