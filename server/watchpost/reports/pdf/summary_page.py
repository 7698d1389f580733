from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, Spacer, Table

from watchpost.reports.pdf import theme
from watchpost.reports.pdf.blocks import (
    CARD_STYLE,
    TableCommand,
    build_heading,
    build_line_cells,
    pad_rows,
)
from watchpost.reports.pdf.content import Figure, Header, Line, Summary, Tone
from watchpost.reports.pdf.theme import CONTENT_WIDTH, create_text, normalize_line

_TILE_GAP = 8
_TILE_HEIGHT = 78
_MAX_FIGURE_SIZE = 20
_VALUE_COLUMN_WIDTH = 170


def build_summary_page(header: Header, summary: Summary) -> list[Flowable]:
    story = [_build_hero(header), Spacer(0, _TILE_GAP), _build_figures(summary["figures"])]
    story += build_heading(summary["exceptions_heading"])
    if summary["exceptions"]:
        story.append(_build_list(summary["exceptions"]))
    else:
        story.append(_build_notice(summary["no_exceptions_text"], summary["no_exceptions_tone"]))
    if summary["exceptions_note"]:
        story += [Spacer(0, 4), create_text(summary["exceptions_note"], 9, theme.MUTED)]
    story += build_heading(summary["guards_heading"])
    if summary["guards"]:
        story.append(_build_list(summary["guards"]))
    else:
        story.append(_build_notice(summary["no_guards_text"], "neutral"))
    return story


def _build_hero(header: Header) -> Table:
    top_row: list[object] = [
        create_text(normalize_line(header["company_name"]), 11, theme.ON_HERO, is_bold=True),
        [
            create_text(header["title"], 11, theme.ON_HERO_MUTED, align="right"),
            create_text(header["revision"], 9, theme.ON_HERO, is_bold=True, align="right"),
        ],
    ]
    site_cell = [
        create_text(normalize_line(header["site_name"]), 23, theme.ON_HERO, is_bold=True),
        create_text(header["period"], 13, theme.ON_HERO),
        Spacer(0, 3),
        create_text(normalize_line(header["site_detail"]), 9.5, theme.ON_HERO_MUTED),
    ]
    style: list[TableCommand] = [
        ("ROUNDEDCORNERS", [14] * 4),
        ("BACKGROUND", (0, 0), (-1, -1), theme.HERO),
        ("SPAN", (0, 1), (1, 1)),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 20),
        ("RIGHTPADDING", (0, 0), (-1, -1), 20),
        ("TOPPADDING", (0, 0), (-1, 0), 18),
        ("BOTTOMPADDING", (0, 1), (-1, 1), 18),
    ]
    widths = [CONTENT_WIDTH * 0.6, CONTENT_WIDTH * 0.4]
    rows: list[list[object]] = [top_row, [site_cell, ""]]
    return Table(rows, widths, style=style)


def _build_figures(figures: list[Figure]) -> Table:
    tile_width = (CONTENT_WIDTH + _TILE_GAP) / len(figures) - _TILE_GAP
    tiles = [_build_tile(figure, tile_width) for figure in figures]
    widths = [tile_width + _TILE_GAP] * (len(figures) - 1) + [tile_width]
    style = [(command, (0, 0), (-1, -1), 0) for command in ("LEFTPADDING", "RIGHTPADDING")]
    return Table([tiles], widths, style=style + pad_rows(0))


def _build_tile(figure: Figure, width: float) -> Table:
    color = theme.TONE_COLORS[figure["tone"]]
    text_width = width - 2 * theme.PADDING - 1
    fitting_size = text_width / stringWidth(figure["value"], theme.BOLD_FONT, 1)
    rows: list[list[object]] = [
        [create_text(figure["value"], min(fitting_size, _MAX_FIGURE_SIZE), color, is_bold=True)],
        [
            [
                create_text(figure["label"], 8.5, color, is_bold=True),
                create_text(figure["detail"], 8.5, color),
            ]
        ],
    ]
    style: list[TableCommand] = [
        theme.CARD_CORNERS,
        ("BACKGROUND", (0, 0), (-1, -1), theme.TONE_BACKGROUNDS[figure["tone"]]),
        ("LEFTPADDING", (0, 0), (-1, -1), theme.PADDING),
        ("VALIGN", (0, 1), (0, 1), "TOP"),
        *pad_rows(0),
    ]
    return Table(rows, [width], [_TILE_HEIGHT / 2] * 2, style=style)


def _build_list(lines: list[Line]) -> Table:
    style = [*CARD_STYLE, *pad_rows(5), ("LINEABOVE", (0, 1), (-1, -1), 0.5, theme.BORDER)]
    widths = [CONTENT_WIDTH - _VALUE_COLUMN_WIDTH, _VALUE_COLUMN_WIDTH]
    return Table([build_line_cells(line) for line in lines], widths, style=style)


def _build_notice(text: str, tone: Tone) -> Table:
    style: list[TableCommand] = [
        theme.CARD_CORNERS,
        ("BACKGROUND", (0, 0), (-1, -1), theme.TONE_BACKGROUNDS[tone]),
        ("LEFTPADDING", (0, 0), (-1, -1), theme.PADDING),
        *pad_rows(theme.PADDING),
    ]
    notice = create_text(text, 10.5, theme.TONE_COLORS[tone], is_bold=True)
    return Table([[notice]], [CONTENT_WIDTH], style=style)
