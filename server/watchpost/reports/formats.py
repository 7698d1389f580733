"""Dates, times and durations in the current language, as a report prints them."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from babel.dates import format_date
from flask_babel import get_locale
from flask_babel import gettext as _

from watchpost.core.languages import Language, format_day, format_time
from watchpost.core.local_time import get_day_range, get_local_date
from watchpost.coverage.figures import Interval


def join_details(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)


def format_full_date(local_date: date) -> str:
    language = str(get_locale())
    return format_date(local_date, "full", "en_GB" if language == Language.ENGLISH else language)


def format_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    if hours and minutes:
        return _("%(hours)s h %(minutes)s min", hours=hours, minutes=minutes)
    if minutes:
        return _("%(minutes)s min", minutes=minutes)
    return _("%(hours)s h", hours=hours)


def get_last_date(period: Interval, zone: ZoneInfo) -> date:
    return get_local_date(period[1] - timedelta(microseconds=1), zone)


@dataclass(frozen=True)
class PeriodFormatter:
    period: Interval
    zone: ZoneInfo

    @property
    def first_date(self) -> date:
        return get_local_date(self.period[0], self.zone)

    @property
    def last_date(self) -> date:
        return get_last_date(self.period, self.zone)

    def format_period(self) -> str:
        if self.period == get_day_range(self.first_date, self.first_date, self.zone):
            return format_full_date(self.first_date)
        return " – ".join(self.format_timestamp(instant) for instant in self.period)

    def format_timestamp(self, instant: datetime) -> str:
        local_date = get_local_date(instant, self.zone)
        return f"{format_day(local_date)} {local_date.year}, {format_time(instant, self.zone)}"

    def format_instant(self, instant: datetime) -> str:
        """Names the day only if the period has several."""
        time_text = format_time(instant, self.zone)
        if self.first_date == self.last_date:
            return time_text
        return f"{format_day(get_local_date(instant, self.zone))}, {time_text}"

    def format_interval(self, interval: Interval) -> str:
        end_text = format_time(interval[1], self.zone)
        return f"{self.format_instant(interval[0])} – {end_text.replace('00:00', '24:00')}"
