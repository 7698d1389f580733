from collections import Counter
from contextlib import suppress
from contextvars import copy_context
from uuid import UUID

from flask_babel import gettext as _

from watchpost.accounts.actor import Actor
from watchpost.accounts.invitations import send_invitation
from watchpost.accounts.models import Company
from watchpost.accounts.queries import get_company
from watchpost.core.database import read_transaction, write_transaction
from watchpost.core.errors import ApiError, RuleError
from watchpost.core.rows import lock_row
from watchpost.core.tasks import run_in_background, run_in_thread
from watchpost.imports.columns import LAYOUTS
from watchpost.imports.dates import AMBIGUOUS_DATE_CODE
from watchpost.imports.rows import ImportRow
from watchpost.imports.schemas import (
    ImportConfirmation,
    ImportKind,
    ImportPreview,
    ImportResult,
    ImportRowOut,
    ImportRowStatus,
    ImportUpload,
)
from watchpost.imports.tables import ImportTable, read_table
from watchpost.workflows.imports.checkpoint_importer import CheckpointImporter
from watchpost.workflows.imports.importer import ImportContext, Importer
from watchpost.workflows.imports.shift_importer import ShiftImporter
from watchpost.workflows.imports.site_importer import SiteImporter
from watchpost.workflows.imports.staff_importer import StaffImporter

_IMPORTER_CLASSES: dict[ImportKind, type[Importer]] = {
    ImportKind.STAFF: StaffImporter,
    ImportKind.SITES: SiteImporter,
    ImportKind.CHECKPOINTS: CheckpointImporter,
    ImportKind.SHIFTS: ShiftImporter,
}


def preview_import(actor: Actor, content: bytes, form: ImportUpload) -> ImportPreview:
    importer, table = _parse_file(actor, content, form)
    with read_transaction(actor.company_id):
        importer.match_rows()
        importer.check_rows()
    counts = Counter(row.status for row in table.rows)
    problem_codes = {problem.code for row in table.rows for problem in row.problems}
    rows = sorted(table.rows, key=lambda row: (not row.problems, not row.warnings, row.is_existing))
    return ImportPreview(
        new_count=counts[ImportRowStatus.NEW],
        existing_count=counts[ImportRowStatus.EXISTING],
        invalid_count=counts[ImportRowStatus.INVALID],
        needs_date_order=AMBIGUOUS_DATE_CODE in problem_codes,
        sheet_name=table.sheet_name,
        ignored_columns=table.ignored_columns,
        rows=[ImportRowOut.model_validate(row) for row in rows],
    )


def confirm_import(actor: Actor, content: bytes, form: ImportConfirmation) -> ImportResult:
    importer, table = _parse_file(actor, content, form)
    with write_transaction(actor.company_id):
        # Of two simultaneous imports of one file, the second must see the rows of the first.
        lock_row(Company, actor.company_id)
        importer.match_rows()
        _check_no_problems(table.rows)
        has_new_rows = not all(row.is_existing for row in table.rows)
        created_ids = importer.save_rows() if has_new_rows else []
    invited_ids = created_ids if form.send_invitations and form.kind == ImportKind.STAFF else []
    if invited_ids:
        run_in_background(lambda: _send_invitations(actor.company_id, invited_ids))
    return ImportResult(
        created_count=len(created_ids),
        existing_count=len(table.rows) - len(created_ids),
        invitation_count=len(invited_ids),
    )


def _parse_file(actor: Actor, content: bytes, form: ImportUpload) -> tuple[Importer, ImportTable]:
    with read_transaction(actor.company_id):
        context = ImportContext(actor, get_company().zone, form.date_order)
    importer = _IMPORTER_CLASSES[form.kind](context)

    def try_parse() -> ImportTable | ApiError:
        """Returns the error, because gevent prints the traceback of one raised in its pool."""
        try:
            table = read_table(content, LAYOUTS[form.kind])
        except ApiError as error:
            return error
        importer.parse_rows(table.rows)
        return table

    # The request's context variables give the thread's messages their language.
    request_variables = copy_context()
    result = run_in_thread(lambda: request_variables.run(try_parse))
    if isinstance(result, ApiError):
        raise result
    return importer, result


def _check_no_problems(rows: list[ImportRow]) -> None:
    if row := next((row for row in rows if row.problems), None):
        problem = row.problems[0]
        raise RuleError(
            "invalid_rows",
            _(
                "Nothing was imported. Line %(line)s: %(problem)s",
                line=row.line_number,
                problem=problem.message,
            ),
            f"Line {row.line_number} has a problem with code={problem.code}",
            field="file",
        )


def _send_invitations(company_id: UUID, user_ids: list[UUID]) -> None:
    for user_id in user_ids:
        # A failure leaves `invitation_sent_at` null, so the staff list offers to send it again.
        with suppress(ApiError):
            send_invitation(company_id, user_id)
