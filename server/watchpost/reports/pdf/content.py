"""What the server hands to the renderer. Every string is translated plain text, never markup."""

from typing import Literal, TypedDict

Tone = Literal["primary", "success", "warning", "danger", "neutral"]


class Header(TypedDict):
    language: str
    company_name: str
    title: str
    site_name: str
    site_detail: str
    period: str
    revision: str
    footer: str
    page_label: str
    """Has the placeholders `{number}` and `{total}`."""


class Figure(TypedDict):
    value: str
    label: str
    detail: str
    tone: Tone


class Line(TypedDict):
    """A title above its detail, with a value at the right edge."""

    title: str
    detail: str
    value: str
    tone: Tone


class Summary(TypedDict):
    figures: list[Figure]
    exceptions_heading: str
    exceptions: list[Line]
    exceptions_note: str
    no_exceptions_text: str
    no_exceptions_tone: Tone
    guards_heading: str
    guards: list[Line]
    no_guards_text: str


class Step(TypedDict):
    name: str
    time: str
    result: str
    is_scanned: bool


class TourEntry(TypedDict):
    heading: Line
    steps: list[Step]


class IncidentEntry(TypedDict):
    heading: Line
    text: str
    is_released: bool
    photo_names: list[str]


class Details(TypedDict):
    tours_heading: str
    tours: list[TourEntry]
    incidents_heading: str
    incidents: list[IncidentEntry]


class Content(TypedDict):
    header: Header
    summary: Summary
    details: Details
