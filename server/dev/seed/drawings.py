"""Sample photos and documents, drawn in code."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageOps
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

_WIDTH, _HEIGHT = 800, 600


def _create_background(top_color: str, bottom_color: str) -> Image.Image:
    gradient = Image.linear_gradient("L").resize((_WIDTH, _HEIGHT))
    return ImageOps.colorize(gradient, top_color, bottom_color)


def draw_cut_fence() -> Image.Image:
    background = _create_background("#16223f", "#5d6f8c")
    draw = ImageDraw.Draw(background)
    draw.rectangle((0, 470, _WIDTH, _HEIGHT), "#232a2c")
    draw.rectangle((470, 300, 760, 470), "#1b2438")
    for x in range(500, 740, 60):
        draw.rectangle((x, 330, x + 28, 352), "#e8c877")
    image = background.copy()
    draw = ImageDraw.Draw(image)
    for x in range(-420, _WIDTH, 38):
        draw.line((x, 110, x + 420, 530), "#aab4c4", 3)
        draw.line((x + 420, 110, x, 530), "#aab4c4", 3)
    hole = Image.new("L", image.size)
    corners = [(330, 220), (410, 300), (440, 400), (480, 535), (220, 535), (280, 380), (270, 300)]
    ImageDraw.Draw(hole).polygon(corners, 255)
    image.paste(background, mask=hole)
    for x in (90, 690):
        draw.rectangle((x, 90, x + 18, 545), "#7f8a9c")
    draw.rectangle((0, 102, _WIDTH, 114), "#7f8a9c")
    return image


def draw_footprints() -> Image.Image:
    image = _create_background("#4a4130", "#8a7b5c")
    draw = ImageDraw.Draw(image)
    for index in range(5):
        x, y = 170 + index * 90 + index % 2 * 90, 450 - index * 105
        draw.ellipse((x, y, x + 56, y + 88), "#2e281d")
        draw.rounded_rectangle((x + 8, y + 94, x + 48, y + 132), 14, "#2e281d")
        for offset in range(18, 80, 14):
            draw.line((x + 8, y + offset, x + 48, y + offset), "#5c5139", 4)
    return image


def draw_open_door() -> Image.Image:
    image = _create_background("#2b3038", "#565d68")
    draw = ImageDraw.Draw(image)
    for y in range(0, 500, 50):
        draw.line((0, y, _WIDTH, y), "#262a31", 2)
    draw.rectangle((0, 500, _WIDTH, _HEIGHT), "#20242a")
    draw.rectangle((290, 110, 510, 500), "#f0d9a0", "#14171c", 10)
    draw.polygon([(300, 120), (450, 150), (450, 530), (300, 500)], "#35577a")
    draw.polygon([(450, 500), (500, 500), (660, 600), (480, 600)], "#8b7f62")
    draw.rectangle((408, 320, 440, 330), "#d5dae2")
    draw.rectangle((360, 60, 440, 92), "#2f9e5b")
    return image


def encode_photo(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.filter(ImageFilter.BoxBlur(1)).save(buffer, "JPEG", quality=80)
    return buffer.getvalue()


def draw_pdf(title: str, lines: list[str]) -> bytes:
    buffer = BytesIO()
    canvas = Canvas(buffer, pagesize=A4)
    text = canvas.beginText(60, 770)
    text.setFont("Helvetica-Bold", 20, leading=36)
    text.textLine(title)
    text.setFont("Helvetica", 12, leading=20)
    text.textLines(lines)
    canvas.drawText(text)
    canvas.save()
    return buffer.getvalue()
