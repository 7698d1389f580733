from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from watchpost.accounts.models import Company
from watchpost.core.local_time import get_day_start, get_local_date
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets.models import PayPeriod

Interval = tuple[datetime, datetime]

_DAY = timedelta(days=1)


def list_dates(from_date: date, to_date: date) -> list[date]:
    return [from_date + timedelta(days=index) for index in range((to_date - from_date).days + 1)]


class PayCalendar:
    """The company's days and break rule, and those that its locked periods were approved with.

    After a change of time zone, the days beside a locked period begin or end where that period
    does, so no hour is lost or counted twice.
    """

    def __init__(self, company: Company, locked_periods: Sequence[PayPeriod]) -> None:
        self.company = company
        self.locked_periods = locked_periods
        self._locked_dates: set[date] = set()
        self._day_starts: dict[date, datetime] = {}
        for period in locked_periods:
            dates, zone = list_dates(period.from_date, period.to_date), ZoneInfo(period.timezone)
            self._locked_dates.update(dates)
            self._day_starts |= {day: get_day_start(day, zone) for day in dates}
            self._day_starts[period.from_date] = period.start_at
            self._day_starts[period.to_date + _DAY] = period.end_at

    def is_date_locked(self, local_date: date) -> bool:
        return local_date in self._locked_dates

    def get_day_start(self, local_date: date) -> datetime:
        if local_date not in self._day_starts:
            self._day_starts[local_date] = get_day_start(local_date, self.company.zone)
        return self._day_starts[local_date]

    def get_day_range(self, from_date: date, to_date: date) -> Interval:
        return self.get_day_start(from_date), self.get_day_start(to_date + _DAY)

    def split_at_midnight(
        self, start_at: datetime, end_at: datetime
    ) -> Iterator[tuple[date, Interval]]:
        zone = self.company.zone
        # In a locked period's zone, an instant can fall on the previous or the next date.
        first_date = get_local_date(start_at, zone) - _DAY
        for local_date in list_dates(first_date, get_local_date(end_at, zone) + _DAY):
            day_start, day_end = self.get_day_range(local_date, local_date)
            interval = max(start_at, day_start), min(end_at, day_end)
            if interval[0] < interval[1]:
                yield local_date, interval

    def has_paid_breaks(self, entry: TimeEntry) -> bool:
        end_at = entry.check_out_at or entry.check_in_at
        for period in self.locked_periods:
            if entry.check_in_at < period.end_at and end_at > period.start_at:
                return period.breaks_paid
        return self.company.breaks_paid
