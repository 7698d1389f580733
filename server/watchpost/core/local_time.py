"""Conversions between instants and a company's local dates. Every returned instant is in UTC."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def resolve_local_time(local_date: date, local_time: time, zone: ZoneInfo) -> datetime:
    """A skipped local time moves forward, and a repeated one takes its first occurrence."""
    return datetime.combine(local_date, local_time, zone).replace(fold=0).astimezone(UTC)


def get_day_start(local_date: date, zone: ZoneInfo) -> datetime:
    return resolve_local_time(local_date, time.min, zone)


def get_day_range(from_date: date, to_date: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Returns the half-open interval that covers both dates and those between them."""
    return get_day_start(from_date, zone), get_day_start(to_date + timedelta(days=1), zone)


def get_week_start(local_date: date, first_weekday: int) -> date:
    """`first_weekday` is 0 for Monday to 6 for Sunday."""
    return local_date - timedelta(days=(local_date.weekday() - first_weekday) % 7)


def get_overlap(
    first_range: tuple[datetime, datetime], second_range: tuple[datetime, datetime]
) -> timedelta:
    overlap = min(first_range[1], second_range[1]) - max(first_range[0], second_range[0])
    return max(overlap, timedelta())
