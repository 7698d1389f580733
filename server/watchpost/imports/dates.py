"""Reads dates and times as people write them in the three languages."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from babel.dates import get_month_names
from flask_babel import format_date
from flask_babel import gettext as _

from watchpost.core.errors import RuleError
from watchpost.core.languages import Language
from watchpost.core.local_time import resolve_local_time
from watchpost.imports.schemas import DateOrder
from watchpost.imports.text import fold_text
from watchpost.imports.xlsx_reader import format_serial_date

AMBIGUOUS_DATE_CODE = "ambiguous_date"

_WEEKDAY = r"(?:[a-z]+\.?,? )?"
_DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
_MONTH = r"(?P<month>\d\d?)"
_MONTH_NAME = r"(?P<month>[a-z]+)\.?"
_FULL_YEAR = r"(?P<year>(?:19|20|21)\d\d)"
_YEAR = r"(?P<year>(?:19|20|21)?\d\d)"
_TIME_SUFFIX = r"(?:(?:,? |t)(?P<time>.+))?"


def _compile_date(pattern: str) -> re.Pattern[str]:
    return re.compile(_WEEKDAY + pattern + _TIME_SUFFIX, re.ASCII)


_UNORDERED_DATE = _compile_date(rf"(?P<first>\d\d?)[/-](?P<second>\d\d?)[/-]{_YEAR}")
_ORDERED_DATES = [
    _compile_date(rf"{_FULL_YEAR}[/.-]{_MONTH}[/.-]{_DAY}"),
    _compile_date(rf"{_DAY}\. ?{_MONTH}\. ?{_YEAR}"),
    _compile_date(rf"{_FULL_YEAR}(?P<month>\d\d)(?P<day>\d\d)"),
    _compile_date(rf"{_DAY}\.?[ /-]?(?:de )?{_MONTH_NAME},?[ /-](?:de )?{_YEAR}"),
    _compile_date(rf"{_MONTH_NAME} {_DAY},? {_YEAR}"),
]
_TIME = re.compile(
    # `0.25` is a fraction of a day that has lost its cell format, not 00:25.
    r"(?!0\.)(?P<hour>\d\d?)(?:[:.h]?(?P<minute>[0-5]\d)(?::\d\d(?:\.\d+)?)?)?"
    r" ?(?:(?P<period>[ap])\.? ?m\.?|uhr|h)?",
    re.ASCII,
)
# A date of the years 2009 to 2064 that has lost its cell format.
_SERIAL_DATE = re.compile(r"[45]\d{4}(?:[.,]\d+)?", re.ASCII)
_UTC_OFFSET = re.compile(r"(?:z|[+-]\d\d:?\d\d)$")
_MONTH_NUMBERS = {
    fold_text(name).rstrip("."): number
    for language in Language
    for width in ("wide", "abbreviated")
    for context in ("format", "stand-alone")
    for number, name in get_month_names(width, context, language).items()
} | {"mrz": 3, "maerz": 3}


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Returns the order that dates such as 25/01/2027 prove, unless they contradict each other."""
    matches = (_UNORDERED_DATE.fullmatch(fold_text(text)) for text in set(texts))
    orders = {_find_only_order(match) for match in matches if match} - {None}
    return orders.pop() if len(orders) == 1 else None


def has_date(text: str) -> bool:
    return not _TIME.fullmatch(fold_text(text))


def parse_date(text: str, order: DateOrder | None) -> date:
    return _split_date(text, order)[0]


def parse_date_time(text: str, order: DateOrder | None, zone: ZoneInfo) -> datetime:
    """Reads a date followed by a time, which is local unless it has a UTC offset."""
    try:
        local_date, time_text = _split_date(text, order)
    except RuleError as error:
        raise error if error.code == AMBIGUOUS_DATE_CODE else _create_time_error(text) from None
    if _UTC_OFFSET.search(time_text):
        with suppress(ValueError):
            return datetime.fromisoformat(f"{local_date}T{time_text.upper()}")
    return parse_time(time_text, local_date, zone)


def parse_time(text: str, local_date: date, zone: ZoneInfo) -> datetime:
    """Returns the instant of a time on `local_date`, where 24:00 is the end of that day."""
    match = _TIME.fullmatch(fold_text(text))
    if not match:
        raise _create_time_error(text)
    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if match["period"] and hour <= 12:
        hour = hour % 12 + (12 if match["period"] == "p" else 0)
    elif match["period"] or (hour, minute) > (24, 0):
        raise _create_time_error(text)
    day_count, hour = divmod(hour, 24)
    return resolve_local_time(local_date + timedelta(days=day_count), time(hour, minute), zone)


def _split_date(text: str, order: DateOrder | None) -> tuple[date, str]:
    """Returns the date, and the text of the time that follows it."""
    folded_text = fold_text(text)
    if _SERIAL_DATE.fullmatch(text):
        folded_text = format_serial_date(float(text.replace(",", ".")))
    with suppress(ValueError):
        if match := _UNORDERED_DATE.fullmatch(folded_text):
            return _resolve_unordered_date(match, order), match["time"] or ""
        for pattern in _ORDERED_DATES:
            if match := pattern.fullmatch(folded_text):
                month = _MONTH_NUMBERS.get(match["month"]) or int(match["month"])
                return date(_get_year(match), month, int(match["day"])), match["time"] or ""
    raise RuleError(
        "invalid_date",
        _("This is not a date. Write it like 2027-01-31 or 31.01.2027."),
        f"text={text!r} is not a date",
    )


def _resolve_unordered_date(match: re.Match[str], order: DateOrder | None) -> date:
    year, first, second = _get_year(match), int(match["first"]), int(match["second"])
    order = _find_only_order(match) or order
    if order == DateOrder.MONTH_FIRST:
        return date(year, first, second)
    if order == DateOrder.DAY_FIRST or first == second:
        return date(year, second, first)
    day_first, month_first = date(year, second, first), date(year, first, second)
    raise RuleError(
        AMBIGUOUS_DATE_CODE,
        _(
            "This can mean %(day_first)s or %(month_first)s. "
            "Choose the order of day and month, or write it like %(example)s.",
            day_first=format_date(day_first, "d MMMM"),
            month_first=format_date(month_first, "d MMMM"),
            example=day_first.isoformat(),
        ),
        f"text={match.string!r} is valid in both orders, and date_order is not set",
    )


def _find_only_order(match: re.Match[str]) -> DateOrder | None:
    if int(match["first"]) > 12:
        return DateOrder.DAY_FIRST
    return DateOrder.MONTH_FIRST if int(match["second"]) > 12 else None


def _get_year(match: re.Match[str]) -> int:
    year = int(match["year"])
    return year if year >= 100 else 2000 + year


def _create_time_error(text: str) -> RuleError:
    return RuleError(
        "invalid_time",
        _("This is not a time. Write it like 22:00 or 2027-01-31 22:00."),
        f"text={text!r} is not a time",
    )
