import re
from uuid import UUID, uuid4

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.accounts.models import STAFF_ROLES, Role, User
from watchpost.accounts.schemas import UserCreate
from watchpost.accounts.service import check_can_manage, create_users
from watchpost.accounts.validation import UserChecker
from watchpost.core.rows import list_rows
from watchpost.core.validation import validate_payload
from watchpost.imports.columns import ROLE_TERMS, index_terms
from watchpost.imports.rows import DuplicateChecker, ImportRow
from watchpost.imports.text import normalize_keyword
from watchpost.workflows.imports.importer import ImportContext, Importer

_ROLES_BY_KEYWORD = index_terms(ROLE_TERMS)
# 7001 as a spreadsheet can display it: 7.001, 7001.0 or 7.00E+03.
_FORMATTED_NUMBER = re.compile(r"\d{1,3}([., ]\d{3})+|\d+[.,]0+|\d([.,]\d+)?[eE][+-]\d+")


class StaffImporter(Importer):
    """A person is identified by their e-mail address."""

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self._bodies: dict[ImportRow, UserCreate] = {}
        self._new_bodies: dict[ImportRow, UserCreate] = {}

    def parse_rows(self, rows: list[ImportRow]) -> None:
        for row in rows:
            # Beside a second name column, `Name` is the last name and `Nombre` the first.
            name_parts = row.get_cells("first_name", "full_name", "last_name")
            if 0 < len(name_parts) < 3:
                row.cells["full_name"] = " ".join(name_parts.values())
            row.set_summary("full_name", "role", "email", "phone", "employee_number")
            with row.collect_problems():
                fields = row.cells | {"role": _parse_role(row)}
                self._bodies[row] = validate_payload(UserCreate, fields)

    def match_rows(self) -> None:
        staff_emails = set(list_rows(select(User.email).where(User.role.in_(STAFF_ROLES))))
        duplicates = DuplicateChecker("email")
        for row, body in self._bodies.items():
            row.is_existing = body.email in staff_emails
            if row.is_existing:
                continue
            _check_employee_number_format(row)
            with row.collect_problems("role"):
                check_can_manage(self.context.actor, body.role)
            with row.collect_problems():
                duplicates.check_row(row, body.email)
                self._new_bodies[row] = body

    def check_rows(self) -> None:
        users = [User(id=uuid4(), **body.model_dump()) for body in self._new_bodies.values()]
        checker = UserChecker(users)
        for row, user in zip(self._new_bodies, users, strict=True):
            with row.collect_problems():
                checker.accept_user(user)

    def save_rows(self) -> list[UUID]:
        return [user.id for user in create_users(list(self._new_bodies.values()))]


def _check_employee_number_format(row: ImportRow) -> None:
    if _FORMATTED_NUMBER.fullmatch(row.cells.get("employee_number", "")):
        message = _("This looks like a reformatted number. Write it with digits only, like 7001.")
        row.add_problem("ambiguous_number", message, "employee_number")


def _parse_role(row: ImportRow) -> str:
    """Falls back to the guard role after a problem, so that the other cells are checked too."""
    role = _ROLES_BY_KEYWORD.get(normalize_keyword(row.cells.get("role", Role.GUARD)))
    if role is None:
        labels = ", ".join(term.get_label() for term in ROLE_TERMS.values())
        row.add_problem("unknown_role", _("Use one of these: %(roles)s.", roles=labels), "role")
    return role or Role.GUARD
