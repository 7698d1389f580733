from io import BytesIO
from pathlib import Path

from reportlab import rl_config
from reportlab.lib.utils import simpleSplit
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Frame, PageTemplate

from watchpost.reports.pdf import theme
from watchpost.reports.pdf.content import Content, Header
from watchpost.reports.pdf.detail_pages import build_detail_pages
from watchpost.reports.pdf.summary_page import build_summary_page
from watchpost.reports.pdf.theme import CONTENT_WIDTH, MARGIN, PAGE_HEIGHT, PAGE_WIDTH

_FOOTER_BASELINE = 26
_MARGIN_FONT_SIZE = 8

# ASCII85 makes each stream a quarter larger, and is encoded in Python.
rl_config.useA85 = 0


def build_pdf(content: Content, files_directory: Path) -> bytes:
    theme.register_fonts()
    header, buffer = content["header"], BytesIO()
    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, PAGE_HEIGHT - 2 * MARGIN, 0, 4, 0, 0)
    template = PageTemplate(frames=[frame], onPage=lambda canvas, _: _draw_margins(canvas, header))
    document = BaseDocTemplate(
        buffer,
        pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
        pageTemplates=[template],
        title=f"{header['title']}: {header['site_name']}, {header['period']}",
        author=header["company_name"],
        creator="Watchpost",
        lang=header["language"],
        initialFontName=theme.REGULAR_FONT,
    )
    story = build_summary_page(header, content["summary"])
    story += build_detail_pages(content["details"], files_directory)
    document.build(story, canvasmaker=_create_canvas_class(header["page_label"]))
    return buffer.getvalue()


def _draw_margins(canvas: Canvas, header: Header) -> None:
    canvas.saveState()
    _set_margin_font(canvas)
    if canvas.getPageNumber() > 1:
        site_name = theme.normalize_line(header["site_name"])
        lines = simpleSplit(site_name, theme.REGULAR_FONT, _MARGIN_FONT_SIZE, CONTENT_WIDTH / 2)
        canvas.drawString(MARGIN, PAGE_HEIGHT - _FOOTER_BASELINE - 4, lines[0])
        canvas.drawRightString(
            PAGE_WIDTH - MARGIN, PAGE_HEIGHT - _FOOTER_BASELINE - 4, header["period"]
        )
    canvas.drawString(MARGIN, _FOOTER_BASELINE, header["footer"])
    canvas.doForm(_get_page_form_name(canvas.getPageNumber()))
    canvas.restoreState()


def _set_margin_font(canvas: Canvas) -> None:
    canvas.setFont(theme.REGULAR_FONT, _MARGIN_FONT_SIZE)
    canvas.setFillColor(theme.MUTED)


def _get_page_form_name(page_number: int) -> str:
    return f"page_label_{page_number}"


def _create_canvas_class(page_label: str) -> type[Canvas]:
    class NumberedCanvas(Canvas):
        """Each page refers to a form, which is drawn at the end, when the total is known."""

        def save(self) -> None:
            page_count = self.getPageNumber() - 1
            for number in range(1, page_count + 1):
                self.beginForm(_get_page_form_name(number))
                _set_margin_font(self)
                label = page_label.format(number=number, total=page_count)
                self.drawRightString(PAGE_WIDTH - MARGIN, _FOOTER_BASELINE, label)
                self.endForm()
            super().save()

    return NumberedCanvas
