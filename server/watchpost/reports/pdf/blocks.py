"""The parts that the summary and the details share."""

from typing import Any

from reportlab.platypus import CondPageBreak, Flowable, Spacer

from watchpost.reports.pdf import theme
from watchpost.reports.pdf.content import Line
from watchpost.reports.pdf.theme import create_text, normalize_line

TableCommand = tuple[Any, ...]

CARD_STYLE: list[TableCommand] = [
    theme.CARD_CORNERS,
    ("BOX", (0, 0), (-1, -1), 1.5, theme.BORDER),
    ("FONT", (0, 0), (-1, -1), theme.REGULAR_FONT, 9, 12),
    ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
    ("LEFTPADDING", (0, 0), (-1, -1), theme.PADDING),
    ("RIGHTPADDING", (0, 0), (-1, -1), theme.PADDING),
]


def build_heading(text: str, *, min_space_below: float = 60) -> list[Flowable]:
    return [
        Spacer(0, 16),
        CondPageBreak(min_space_below + 30),
        create_text(text, 13, is_bold=True),
        Spacer(0, 7),
    ]


def build_line_cells(line: Line) -> list[list[Flowable]]:
    """Returns the cell with the title and detail, and the cell with the value."""
    return [
        [
            create_text(normalize_line(line["title"]), 10.5, is_bold=True),
            create_text(normalize_line(line["detail"]), 9, theme.MUTED),
        ],
        [
            create_text(
                line["value"], 9.5, theme.TONE_COLORS[line["tone"]], is_bold=True, align="right"
            )
        ],
    ]


def pad_rows(padding: float, first_row: int = 0, last_row: int = -1) -> list[TableCommand]:
    return [
        (command, (0, first_row), (-1, last_row), padding)
        for command in ("TOPPADDING", "BOTTOMPADDING")
    ]
