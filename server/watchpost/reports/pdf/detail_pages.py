from io import BytesIO
from pathlib import Path

from PIL import Image as PillowImage
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import CondPageBreak, Flowable, Image, Spacer, Table

from watchpost.reports.pdf import theme
from watchpost.reports.pdf.blocks import (
    CARD_STYLE,
    TableCommand,
    build_heading,
    build_line_cells,
    pad_rows,
)
from watchpost.reports.pdf.content import Details, IncidentEntry, TourEntry
from watchpost.reports.pdf.theme import CONTENT_WIDTH, create_text, normalize_line

_CARD_GAP = 10
_CARD_HEADING_HEIGHT = 42
_STEP_HEIGHT = 17
_STEP_FONT_SIZE = 9
_MAX_UNBROKEN_STEP_COUNT = 10
# A page break leaves no single step on the next page.
_SPLIT_RANGE = (2, -3)
_TIME_WIDTH, _NAME_WIDTH = 52, 230
_RESULT_WIDTH = CONTENT_WIDTH - _TIME_WIDTH - _NAME_WIDTH
# A table row cannot be taller than a page.
_MAX_RESULT_LENGTH = 1000
_PHOTOS_PER_ROW = 3
_PHOTO_EDGE = CONTENT_WIDTH / _PHOTOS_PER_ROW - 2 * theme.PADDING
_PHOTO_EDGE_PX = 640

_CARD_HEADING_STYLE: list[TableCommand] = [
    ("SPAN", (0, 0), (1, 0)),
    ("BACKGROUND", (0, 0), (-1, 0), theme.BACKGROUND),
    *pad_rows(7, 0, 0),
]


def build_detail_pages(details: Details, files_directory: Path) -> list[Flowable]:
    story: list[Flowable] = []
    if details["tours"]:
        first_height = _get_unbroken_height(details["tours"][0])
        story += build_heading(details["tours_heading"], min_space_below=first_height)
    for tour in details["tours"]:
        story += [CondPageBreak(_get_unbroken_height(tour)), _build_tour(tour)]
    if details["incidents"]:
        story += build_heading(details["incidents_heading"], min_space_below=_PHOTO_EDGE)
    for incident in details["incidents"]:
        story += _build_incident(incident, files_directory)
    return story


def _get_unbroken_height(tour: TourEntry) -> float:
    step_count = min(len(tour["steps"]), _MAX_UNBROKEN_STEP_COUNT)
    return _CARD_HEADING_HEIGHT + step_count * _STEP_HEIGHT + _CARD_GAP


def _build_tour(tour: TourEntry) -> Table:
    title_cell, status_cell = build_line_cells(tour["heading"])
    rows: list[list[object]] = [[title_cell, "", status_cell]]
    style = [
        *CARD_STYLE,
        *pad_rows(2.5),
        *_CARD_HEADING_STYLE,
        ("LINEABOVE", (0, 1), (-1, -1), 0.25, theme.BORDER),
        ("TEXTCOLOR", (0, 1), (-1, -1), theme.TEXT),
        ("TEXTCOLOR", (2, 1), (2, -1), theme.TONE_COLORS["success"]),
        ("ALIGN", (2, 1), (2, -1), "RIGHT"),
    ]
    for row_index, step in enumerate(tour["steps"], start=1):
        result: object = step["result"]
        if not step["is_scanned"]:
            result = _create_missed_result(step["result"])
            background = theme.TONE_BACKGROUNDS["danger"]
            style.append(("BACKGROUND", (0, row_index), (-1, row_index), background))
        rows.append([step["time"], _create_name(step["name"]), result])
    widths = [_TIME_WIDTH, _NAME_WIDTH, _RESULT_WIDTH]
    return Table(
        rows, widths, style=style, repeatRows=1, rowSplitRange=_SPLIT_RANGE, spaceAfter=_CARD_GAP
    )


def _create_name(name: str) -> Flowable | str:
    """A string cell is many times faster than a paragraph, but does not wrap."""
    line = normalize_line(name)
    width = stringWidth(line, theme.REGULAR_FONT, _STEP_FONT_SIZE)
    return line if width <= _NAME_WIDTH - theme.PADDING else create_text(line, _STEP_FONT_SIZE)


def _create_missed_result(text: str) -> Flowable:
    line = normalize_line(text)
    if len(line) > _MAX_RESULT_LENGTH:
        line = line[:_MAX_RESULT_LENGTH] + "…"
    color = theme.TONE_COLORS["danger"]
    return create_text(line, _STEP_FONT_SIZE, color, is_bold=True, align="right")


def _build_incident(incident: IncidentEntry, files_directory: Path) -> list[Flowable]:
    """The text is outside the table, so that a long one flows across pages."""
    widths = [CONTENT_WIDTH * 0.7, CONTENT_WIDTH * 0.3]
    style = [*CARD_STYLE, *pad_rows(7), ("BACKGROUND", (0, 0), (-1, -1), theme.BACKGROUND)]
    text = create_text(incident["text"], 10, theme.TEXT if incident["is_released"] else theme.MUTED)
    text.style.leftIndent = text.style.rightIndent = theme.PADDING
    photos = _load_photos([files_directory / name for name in incident["photo_names"]])
    return [
        CondPageBreak(_CARD_HEADING_HEIGHT + 50 + (_PHOTO_EDGE if photos else 0)),
        Table([build_line_cells(incident["heading"])], widths, style=style, spaceAfter=7),
        text,
        *([_build_photo_grid(photos)] if photos else []),
        Spacer(0, 14),
    ]


def _build_photo_grid(photos: list[Image]) -> Table:
    rows = [
        photos[index : index + _PHOTOS_PER_ROW] for index in range(0, len(photos), _PHOTOS_PER_ROW)
    ]
    widths = [CONTENT_WIDTH / _PHOTOS_PER_ROW] * len(rows[0])
    style = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), theme.PADDING),
        ("TOPPADDING", (0, 0), (-1, -1), 8),
    ]
    return Table(rows, widths, style=style, hAlign="LEFT")


def _load_photos(paths: list[Path]) -> list[Image]:
    # A photo that is lost from the disk must not hold up the report for ever.
    return [_load_photo(path) for path in paths if path.exists()]


def _load_photo(path: Path) -> Image:
    """Shrinks the photo, so that the report stays small enough for e-mail."""
    buffer = BytesIO()
    with PillowImage.open(path) as photo:
        photo.thumbnail((_PHOTO_EDGE_PX, _PHOTO_EDGE_PX), reducing_gap=1)
        photo.save(buffer, "JPEG", quality=80)
    buffer.seek(0)
    return Image(buffer, _PHOTO_EDGE, _PHOTO_EDGE, kind="proportional")
