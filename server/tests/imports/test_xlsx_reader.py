from datetime import datetime
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import Workbook
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH

from watchpost.core.errors import RuleError, TooLargeError
from watchpost.imports.xlsx_reader import XlsxReader

NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"'
SHEET_PATH = "xl/worksheets/sheet1.xml"


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_workbook(rows_xml, strings_xml="", prolog=""):
    """Writes the parts in forms that Excel uses and openpyxl does not."""
    source, output = ZipFile(BytesIO(save_workbook(Workbook()))), BytesIO()
    parts = {path: source.read(path) for path in source.namelist()} | {
        SHEET_PATH: f"{prolog}<worksheet {NAMESPACE}><sheetData>{rows_xml}</sheetData></worksheet>",
        "xl/sharedStrings.xml": f"<sst {NAMESPACE}>{strings_xml}</sst>",
    }
    with ZipFile(output, "w") as archive:
        for path, content in parts.items():
            archive.writestr(path, content)
    return output.getvalue()


def read_rows(content):
    records = XlsxReader(content).read_records(SHEET_PATH)
    return {record.line_number: record.cells[:3] for record in records}


def test_shared_string_joins_its_formatted_runs():
    strings = "<si><t>a</t></si><si><r><t>Mül</t></r><r><t>ler</t></r><rPh><t>x</t></rPh></si>"

    rows = read_rows(build_workbook('<row><c t="s"><v>1</v></c></row>', strings))

    assert rows == {1: ["Müller", "", ""]}


def test_sparse_cells_keep_their_row_and_column():
    content = build_workbook('<row r="900000"><c r="C900000"><v>53.535200000000003</v></c></row>')

    assert read_rows(content) == {900_000: ["", "", "53.5352"]}


def test_formula_gives_its_saved_result():
    content = build_workbook('<row><c><f>7000+1</f><v>7001</v></c><c t="str"><v>a</v></c></row>')

    assert read_rows(content) == {1: ["7001", "a", ""]}


@pytest.mark.parametrize("epoch", [WINDOWS_EPOCH, MAC_EPOCH])
def test_date_follows_the_epoch_of_its_workbook(epoch):
    workbook = Workbook()
    workbook.epoch = epoch
    workbook.active.append([datetime.fromisoformat("2027-02-13 22:00")])

    assert read_rows(save_workbook(workbook))[1][0] == "2027-02-13 22:00"


def test_hidden_sheet_is_not_listed():
    workbook = Workbook()
    workbook.create_sheet("Old").sheet_state = "hidden"

    assert list(XlsxReader(save_workbook(workbook)).sheet_names.values()) == ["Sheet"]


def test_references_to_a_shared_string_count_towards_the_size_limit():
    rows_xml = '<row><c t="s"><v>0</v></c></row>' * 1000
    content = build_workbook(rows_xml, f"<si><t>{'x' * 30_000}</t></si>")

    with pytest.raises(TooLargeError):
        read_rows(content)


def test_sheet_with_a_dtd_is_refused():
    content = build_workbook("", prolog='<!DOCTYPE worksheet [<!ENTITY a "b">]>')

    with pytest.raises(RuleError, match="DTD"):
        read_rows(content)
