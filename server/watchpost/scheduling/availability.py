"""When a guard is willing to work, in the company's wall-clock time."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from watchpost.core.local_time import get_local_date, resolve_local_time

_ONE_DAY = timedelta(days=1)


class Window(NamedTuple):
    """An `end_time` that is not after `start_time` lies on the next date."""

    start_time: time
    end_time: time


WHOLE_DAY = Window(time.min, time.min)


def parse_window(start_time: str | None, end_time: str | None) -> Window:
    if start_time is None or end_time is None:
        return WHOLE_DAY
    return Window(time.fromisoformat(start_time), time.fromisoformat(end_time))


@dataclass
class Availability:
    """A window of None means unavailable. A day without an entry is available throughout."""

    windows_by_weekday: dict[int, Window | None] = field(default_factory=dict)
    windows_by_date: dict[date, Window | None] = field(default_factory=dict)

    def get_window(self, local_date: date) -> Window | None:
        weekly_window = self.windows_by_weekday.get(local_date.weekday(), WHOLE_DAY)
        return self.windows_by_date.get(local_date, weekly_window)

    def covers_interval(self, start_at: datetime, end_at: datetime, zone: ZoneInfo) -> bool:
        if not self.windows_by_weekday and not self.windows_by_date:
            return True
        covered_until = start_at
        local_date = get_local_date(start_at, zone) - _ONE_DAY
        while local_date <= get_local_date(end_at, zone):
            if window := self.get_window(local_date):
                window_start, window_end = _resolve_window(window, local_date, zone)
                if window_start <= covered_until:
                    covered_until = max(covered_until, window_end)
            local_date += _ONE_DAY
        return covered_until >= end_at


def _resolve_window(window: Window, local_date: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    end_date = local_date if window.end_time > window.start_time else local_date + _ONE_DAY
    return (
        resolve_local_time(local_date, window.start_time, zone),
        resolve_local_time(end_date, window.end_time, zone),
    )
