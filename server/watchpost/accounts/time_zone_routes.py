"""The choices for a company's time zone. Hermes has no `Intl.supportedValuesOf` to list them."""

from functools import cache
from importlib.resources import files

from babel import Locale
from babel.dates import get_timezone_location

from watchpost.accounts.auth import require_roles, select_language
from watchpost.accounts.models import Role
from watchpost.core.http import create_blueprint
from watchpost.core.languages import Language
from watchpost.core.schemas import OutputSchema, Page

blueprint = create_blueprint("time-zones")


class TimeZoneOut(OutputSchema):
    name: str
    city: str
    country: str


class TimeZonePage(Page[TimeZoneOut]):
    pass


@cache
def _read_time_zones(language: Language) -> list[TimeZoneOut]:
    locale = Locale(language)
    table = files("tzdata").joinpath("zoneinfo/zone.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in table.splitlines() if not line.startswith("#")]
    time_zones = [
        TimeZoneOut(
            name=name,
            city=get_timezone_location(name, locale, return_city=True),
            country=locale.territories.get(country_code, country_code),
        )
        for country_code, _coordinates, name, *_comments in rows
    ]
    return sorted(time_zones, key=lambda time_zone: time_zone.city)


@blueprint.get("/time-zones")
@require_roles(Role.ADMIN)
@blueprint.output(TimeZonePage)
def list_time_zones() -> TimeZonePage:
    """Lists every country's zones on one page, in the caller's language."""
    return TimeZonePage(items=_read_time_zones(select_language()), next_cursor=None)
