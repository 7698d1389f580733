from watchpost.core.field_items import FieldItem
from watchpost.core.geo import compute_distance_m
from watchpost.sites.models import Checkpoint
from watchpost.tours.models import ScanFlag
from watchpost.tours.schemas import ScanPayload

MAX_CHECKPOINT_DISTANCE_M = 100


def list_scan_flags(item: FieldItem[ScanPayload], checkpoint: Checkpoint) -> list[str]:
    payload = item.payload
    flags: list[str] = []
    if payload.lat is None or payload.lng is None:
        flags.append(ScanFlag.NO_GPS_FIX)
    else:
        distance_m = compute_distance_m(payload.lat, payload.lng, checkpoint.lat, checkpoint.lng)
        if distance_m > MAX_CHECKPOINT_DISTANCE_M + (payload.accuracy_m or 0):
            flags.append(ScanFlag.FAR)
    if payload.mock_location:
        flags.append(ScanFlag.MOCK_LOCATION)
    if item.has_clock_skew(payload.occurred_at):
        flags.append(ScanFlag.CLOCK_SKEW)
    return flags
