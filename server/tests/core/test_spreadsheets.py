import csv
from decimal import Decimal
from io import BytesIO, StringIO

import pytest
from flask_babel import force_locale
from openpyxl import load_workbook

from watchpost.core.spreadsheets import Table, unescape_csv_text, write_csv, write_xlsx


def write_csv_row(app, language, row):
    with app.app_context(), force_locale(language):
        content = write_csv([Table("Rows", ["Value"] * len(row), [row])])
    return content.decode("utf-8-sig").split("\r\n", 1)[1]


@pytest.mark.parametrize(
    ("language", "expected"), [("en", '"7.50","3"\r\n'), ("de", '"7,50";"3"\r\n')]
)
def test_csv_uses_separators_of_language(app, language, expected):
    assert write_csv_row(app, language, [7.5, 3]) == expected


@pytest.mark.parametrize("text", ["=1+1", "+49 40 1", "'=1+1", "'t Hooft", 'a "b"\nc'])
def test_unescaping_restores_csv_text(app, text):
    [[cell]] = csv.reader(StringIO(write_csv_row(app, "en", [text])))

    assert unescape_csv_text(cell) == text


def test_csv_keeps_every_digit_of_decimal(app):
    assert write_csv_row(app, "de", [Decimal("-9.971234")]) == '"-9,971234"\r\n'


def test_xlsx_drops_control_characters():
    content = write_xlsx([Table("Rows", ["Value"], [["Gate\x07 B"]])])

    assert load_workbook(BytesIO(content))["Rows"]["A2"].value == "Gate B"
