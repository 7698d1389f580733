"""The light theme of the app (src/theme/colors.js), with lengths in points."""

import unicodedata
from functools import cache
from html import escape
from pathlib import Path
from typing import Literal

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

from watchpost.reports.pdf.content import Tone

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 42
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
PADDING = 12
CARD_CORNERS = ("ROUNDEDCORNERS", [10] * 4)

REGULAR_FONT, BOLD_FONT = "NotoSans-Regular", "NotoSans-Bold"

TEXT = HexColor("#111827")
MUTED = HexColor("#5F687C")
BORDER = HexColor("#E4E8F1")
BACKGROUND = HexColor("#F6F7FB")
HERO = HexColor("#1C3270")
ON_HERO = HexColor("#FFFFFF")
ON_HERO_MUTED = HexColor("#C5D1F2")
TONE_COLORS: dict[Tone, Color] = {
    "primary": HexColor("#274289"),
    "success": HexColor("#14753A"),
    "warning": HexColor("#8F5600"),
    "danger": HexColor("#B4182D"),
    "neutral": HexColor("#565F73"),
}
TONE_BACKGROUNDS: dict[Tone, Color] = {
    "primary": HexColor("#EAEFFC"),
    "success": HexColor("#E6F6EC"),
    "warning": HexColor("#FFF3D1"),
    "danger": HexColor("#FDEBEC"),
    "neutral": HexColor("#EBEEF4"),
}


@cache
def register_fonts() -> None:
    for name in (REGULAR_FONT, BOLD_FONT):
        registerFont(TTFont(name, Path(__file__).parent / "fonts" / f"{name}.ttf"))


def normalize_line(text: str) -> str:
    """ReportLab does not position combining accents, so they are composed first."""
    return " ".join(unicodedata.normalize("NFC", text).split())


def create_text(
    text: str,
    size: float,
    color: Color = TEXT,
    *,
    is_bold: bool = False,
    align: Literal["left", "right"] = "left",
) -> Paragraph:
    """The only way to a `Paragraph`, which would read `<img>` in users' text as markup."""
    style = ParagraphStyle(
        "text",
        fontName=BOLD_FONT if is_bold else REGULAR_FONT,
        fontSize=size,
        leading=size * 1.35,
        textColor=color,
        alignment=TA_LEFT if align == "left" else TA_RIGHT,
    )
    lines = [escape(normalize_line(line), quote=False) for line in text.splitlines()]
    return Paragraph("<br/>".join(lines), style)
