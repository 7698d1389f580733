from watchpost.core.field_items import FieldItem, ItemType, ResultCode
from watchpost.tours import scan_service, service
from watchpost.tours.schemas import (
    CheckpointSkipPayload,
    ScanPayload,
    TourEndPayload,
    TourStartPayload,
)


def apply_scan(item: FieldItem[ScanPayload]) -> ResultCode | None:
    return None if scan_service.record_scan(item) else ResultCode("scan_ignored")


ITEM_TYPES = [
    ItemType("tour_start", TourStartPayload, service.start_tour),
    ItemType("scan", ScanPayload, apply_scan),
    ItemType("checkpoint_skip", CheckpointSkipPayload, scan_service.skip_checkpoint),
    ItemType("tour_end", TourEndPayload, service.end_tour),
]
