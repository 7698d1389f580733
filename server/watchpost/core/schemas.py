"""Base classes and field types of the API's schemas. The input limits are declared here."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)

Item = TypeVar("Item")

# PostgreSQL cannot store U+0000.
_WITHOUT_NUL = r"^[^\x00]*$"
# The bounds keep date arithmetic far from the limits of `datetime`.
_MIN_YEAR, _MAX_YEAR = 2000, 2200


def _limit_text(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=_WITHOUT_NUL
    )


def _normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def _reject_unix_time(value: object) -> object:
    """Pydantic would read a number such as 20270111 as seconds since 1970."""
    if isinstance(value, int | float) or (isinstance(value, str) and ":" not in value):
        raise ValueError("Expected an ISO 8601 timestamp with an offset")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    if not 1970 <= value.year <= _MAX_YEAR:
        raise ValueError(f"year={value.year} is outside 1970 to {_MAX_YEAR}")
    return value.astimezone(UTC)


Name = Annotated[str, _limit_text(1, 200)]
ShortText = Annotated[str, _limit_text(0, 200)]
MessageText = Annotated[str, _limit_text(1, 4_000)]
Note = Annotated[str, _limit_text(0, 10_000)]
RequiredNote = Annotated[str, _limit_text(1, 10_000)]
Email = Annotated[EmailStr, BeforeValidator(_normalize_email)]
PhoneNumber = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^\+?[0-9 ()./-]{3,30}$")
]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Timestamp = Annotated[
    AwareDatetime, BeforeValidator(_reject_unix_time), AfterValidator(_convert_to_utc)
]
LocalDate = Annotated[date, Field(ge=date(_MIN_YEAR, 1, 1), le=date(_MAX_YEAR, 1, 1))]


class InputSchema(BaseModel):
    """A PATCH field that may be omitted but not null is declared `Type | MISSING = MISSING`."""

    def get_changes(self, *excluded_names: str) -> dict[str, Any]:
        """Returns the fields that the caller sent."""
        return {name: getattr(self, name) for name in self.model_fields_set - set(excluded_names)}


class OutputSchema(BaseModel):
    model_config = ConfigDict(from_attributes=True)


class PageQuery(InputSchema):
    limit: int = Field(default=50, ge=1, le=500)
    cursor: str | None = Field(default=None, max_length=4_000)

    def get_filters(self, *names: str) -> dict[str, Any]:
        """Returns those of the named parameters that have a value, for `filter_by`."""
        return self.model_dump(include=set(names), exclude_none=True)


class Page(OutputSchema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class ErrorOut(OutputSchema):
    code: str
    message: str
    detail: str
    field_errors: dict[str, list[str]]
