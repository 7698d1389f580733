from watchpost.core.field_items import ItemType
from watchpost.incidents.schemas import IncidentCreate
from watchpost.incidents.service import create_incident

ITEM_TYPES = [ItemType("incident", IncidentCreate, create_incident)]
