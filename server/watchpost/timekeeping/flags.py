from collections.abc import Iterable

from watchpost.core.field_items import FieldItem, PositionPayload
from watchpost.core.geo import compute_distance_m
from watchpost.sites.models import Site
from watchpost.timekeeping.models import TimeEntry, TimeEntryFlag
from watchpost.timekeeping.schemas import CheckInPayload, CheckOutPayload

MAX_SITE_DISTANCE_M = 300
MAX_ACCURACY_M = 300


def list_position_flags(payload: PositionPayload, site: Site) -> list[TimeEntryFlag]:
    if payload.lat is None or payload.lng is None:
        return [TimeEntryFlag.NO_GPS_FIX]
    flags = []
    if compute_distance_m(payload.lat, payload.lng, site.lat, site.lng) > MAX_SITE_DISTANCE_M:
        flags.append(TimeEntryFlag.FAR)
    if (payload.accuracy_m or 0) > MAX_ACCURACY_M:
        flags.append(TimeEntryFlag.LOW_ACCURACY)
    return flags


def list_device_flags(
    item: FieldItem[CheckInPayload] | FieldItem[CheckOutPayload],
) -> list[TimeEntryFlag]:
    flags = []
    if item.payload.mock_location:
        flags.append(TimeEntryFlag.MOCK_LOCATION)
    if item.has_clock_skew(item.payload.occurred_at):
        flags.append(TimeEntryFlag.CLOCK_SKEW)
    return flags


def add_flags(entry: TimeEntry, flags: Iterable[TimeEntryFlag]) -> None:
    if new_flags := [flag for flag in flags if flag not in entry.flags]:
        entry.flags = [*entry.flags, *new_flags]
        entry.needs_review = True


def remove_flag(entry: TimeEntry, flag: TimeEntryFlag) -> None:
    entry.flags = [other_flag for other_flag in entry.flags if other_flag != flag]
    entry.needs_review = entry.needs_review and bool(entry.flags)
