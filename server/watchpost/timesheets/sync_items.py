from watchpost.core.field_items import ItemType
from watchpost.timesheets.correction_service import request_correction
from watchpost.timesheets.entry_schemas import CorrectionPayload

ITEM_TYPES = [ItemType("correction_request", CorrectionPayload, request_correction)]
