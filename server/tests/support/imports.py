from io import BytesIO

from openpyxl import Workbook

from tests.support.files import post_file
from tests.support.http import get_body


def post_import(user, path, kind, content, **fields):
    content = content.encode() if isinstance(content, str) else content
    return post_file(user, path, content, "import.csv", kind=kind, **fields)


def preview_import(user, kind, content, **fields):
    return get_body(post_import(user, "/imports/preview", kind, content, **fields))


def confirm_import(user, kind, content, **fields):
    return get_body(post_import(user, "/imports", kind, content, **fields))


def list_problems(preview):
    """Returns `(line_number, column, code)` for each problem."""
    return [
        (row["line_number"], problem["column"], problem["code"])
        for row in preview["rows"]
        for problem in row["problems"]
    ]


def export_file(user, kind, file_format="csv", language="en", path="/imports/export"):
    query = {"kind": kind, "format": file_format}
    response = user.request("GET", path, {"Accept-Language": language}, query_string=query)
    assert response.status_code == 200, response.text
    return response.data


def create_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
