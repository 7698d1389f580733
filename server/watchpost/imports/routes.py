from flask import Response

from watchpost.accounts.auth import get_actor, require_roles
from watchpost.accounts.models import PLANNER_ROLES
from watchpost.core.database import read_transaction
from watchpost.core.files import MEGABYTE, describe_download, read_upload
from watchpost.core.http import allow_upload, create_blueprint, create_json_response
from watchpost.core.spreadsheets import send_spreadsheet
from watchpost.imports.export_queries import build_table, list_export_rows
from watchpost.imports.schemas import (
    ImportConfirmation,
    ImportFileQuery,
    ImportPreview,
    ImportResult,
    ImportUpload,
)
from watchpost.workflows.imports import import_file

MAX_FILE_SIZE = 5 * MEGABYTE

blueprint = create_blueprint("imports")


@blueprint.get("/imports/template")
@require_roles(*PLANNER_ROLES)
@blueprint.input(ImportFileQuery, location="query", arg_name="query")
@blueprint.doc(responses=describe_download("*/*"))
def download_import_template(query: ImportFileQuery) -> Response:
    """Returns a file with only the column names, in the caller's language."""
    return send_spreadsheet([build_table(query.kind)], query.format, f"{query.kind}_template")


@blueprint.get("/imports/export")
@require_roles(*PLANNER_ROLES)
@blueprint.input(ImportFileQuery, location="query", arg_name="query")
@blueprint.doc(responses=describe_download("*/*"))
def download_import_export(query: ImportFileQuery) -> Response:
    """Returns the company's active records in the template's columns."""
    with read_transaction(get_actor().company_id):
        rows = list_export_rows(query.kind)
    return send_spreadsheet([build_table(query.kind, rows)], query.format, query.kind)


@blueprint.post("/imports/preview")
@require_roles(*PLANNER_ROLES)
@allow_upload(MAX_FILE_SIZE)
@blueprint.input(ImportUpload, location="files", arg_name="form")
@blueprint.output(ImportPreview)
def preview_import(form: ImportUpload) -> Response:
    """Reports what importing a CSV or XLSX file would do to each row. It stores nothing."""
    content = read_upload(form.file, MAX_FILE_SIZE)
    return create_json_response(import_file.preview_import(get_actor(), content, form))


@blueprint.post("/imports")
@require_roles(*PLANNER_ROLES)
@allow_upload(MAX_FILE_SIZE)
@blueprint.input(ImportConfirmation, location="files", arg_name="form")
@blueprint.output(ImportResult)
def confirm_import(form: ImportConfirmation) -> ImportResult:
    """Creates all new rows of a file or, if any row breaks a rule, none."""
    return import_file.confirm_import(get_actor(), read_upload(form.file, MAX_FILE_SIZE), form)
