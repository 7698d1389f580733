"""What a guard records in the field. `POST /sync` and the direct endpoints both build these."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel, Field

from watchpost.core.clock import get_current_time
from watchpost.core.schemas import InputSchema, Latitude, Longitude, Timestamp

MAX_CLOCK_SKEW = timedelta(minutes=2)

Payload = TypeVar("Payload", bound=BaseModel)


class FieldPayload(InputSchema):
    occurred_at: Timestamp


class PositionPayload(FieldPayload):
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: float | None = Field(default=None, ge=0, allow_inf_nan=False)
    mock_location: bool = False


@dataclass(frozen=True)
class FieldItem(Generic[Payload]):
    id: UUID
    """Also the id of the row that the item creates, if any."""
    user_id: UUID
    payload: Payload
    received_at: datetime
    clock_offset: timedelta
    """The server's time minus the device's time, when the item was sent."""

    def has_clock_skew(self, occurred_at: datetime) -> bool:
        return max(abs(self.clock_offset), occurred_at - self.received_at) > MAX_CLOCK_SKEW

    def convert_to_server_time(self, occurred_at: datetime) -> datetime:
        """Corrects a device time by a significant clock offset, and caps it at the receive time."""
        correction = self.clock_offset if abs(self.clock_offset) > MAX_CLOCK_SKEW else timedelta()
        return min(occurred_at + correction, self.received_at)


@dataclass(frozen=True)
class ItemType:
    """A `type` of `POST /sync`, listed in its domain's `sync_items.ITEM_TYPES`."""

    name: str
    payload_schema: type[BaseModel]
    apply: Callable[[FieldItem[Any]], object]
    """Raises `ApiError` to reject the item. May return a `ResultCode`."""


@dataclass(frozen=True)
class ResultCode:
    """Qualifies an applied item, such as `scan_ignored`."""

    code: str


def create_direct_item(user_id: UUID, payload: Payload) -> FieldItem[Payload]:
    return FieldItem(uuid4(), user_id, payload, get_current_time(), timedelta())
