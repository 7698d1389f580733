from datetime import date, datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from babel.dates import format_skeleton
from flask import has_request_context, request
from flask_babel import get_locale


class Language(StrEnum):
    ENGLISH = "en"
    GERMAN = "de"
    SPANISH = "es"


def get_request_language() -> Language | None:
    if not has_request_context():
        return None
    best_match = request.accept_languages.best_match(list(Language))
    return Language(best_match) if best_match else None


def format_day(local_date: date) -> str:
    """Formats a date in the current language, such as `Mon 11 Jan`."""
    language = str(get_locale())
    # The app writes the day before the month in English too.
    locale = "en_GB" if language == Language.ENGLISH else language
    return format_skeleton(
        "MMMEd", datetime.combine(local_date, datetime.min.time()), locale=locale
    )


def format_time(instant: datetime, zone: ZoneInfo) -> str:
    return instant.astimezone(zone).strftime("%H:%M")


def format_time_range(start_at: datetime, end_at: datetime, zone: ZoneInfo) -> str:
    """Formats an interval in the current language, such as `Mon 11 Jan, 22:00 - 06:00`."""
    day = format_day(start_at.astimezone(zone).date())
    return f"{day}, {format_time(start_at, zone)} – {format_time(end_at, zone)}"
