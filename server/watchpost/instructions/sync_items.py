from watchpost.core.field_items import ItemType
from watchpost.instructions.schemas import AcknowledgementCreate, HandoverNoteCreate
from watchpost.instructions.service import acknowledge_instruction, create_handover_note

ITEM_TYPES = [
    ItemType("instruction_acknowledgement", AcknowledgementCreate, acknowledge_instruction),
    ItemType("handover_note", HandoverNoteCreate, create_handover_note),
]
