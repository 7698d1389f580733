from watchpost.core.field_items import ItemType
from watchpost.timekeeping.break_service import end_break, start_break
from watchpost.timekeeping.schemas import BreakPayload, CheckInPayload, CheckOutPayload
from watchpost.workflows.check_in import check_in
from watchpost.workflows.check_out import check_out

ITEM_TYPES = [
    ItemType("check_in", CheckInPayload, check_in),
    ItemType("check_out", CheckOutPayload, check_out),
    ItemType("break_start", BreakPayload, start_break),
    ItemType("break_end", BreakPayload, end_break),
]
