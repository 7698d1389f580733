"""Builds the exports. Their cells are in the order of the columns in `LAYOUTS`."""

from collections.abc import Callable, Sequence
from decimal import Decimal

from sqlalchemy import select

from watchpost.accounts.models import STAFF_ROLES, User
from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.languages import format_time
from watchpost.core.local_time import get_day_start, get_local_date, get_week_start
from watchpost.core.rows import list_rows
from watchpost.core.spreadsheets import CellValue, Table
from watchpost.imports.columns import LAYOUTS, ROLE_TERMS
from watchpost.imports.lookup_queries import GuardLookup
from watchpost.imports.schemas import ImportKind
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.sites.models import Checkpoint, Client, Route, Site
from watchpost.sites.queries import IS_SITE_ARCHIVED

Rows = Sequence[Sequence[CellValue]]


def build_table(kind: ImportKind, rows: Rows = ()) -> Table:
    """Without `rows`, returns the template."""
    layout = LAYOUTS[kind]
    return Table(layout.title.get_label(), layout.list_headers(), rows)


def list_export_rows(kind: ImportKind) -> Rows:
    list_functions: dict[ImportKind, Callable[[], Rows]] = {
        ImportKind.STAFF: _list_staff_rows,
        ImportKind.SITES: _list_site_rows,
        ImportKind.CHECKPOINTS: _list_checkpoint_rows,
        ImportKind.SHIFTS: _list_shift_rows,
    }
    return list_functions[kind]()


def _list_staff_rows() -> Rows:
    labels = {role: term.get_label() for role, term in ROLE_TERMS.items()}
    staff = select(User).where(User.role.in_(STAFF_ROLES), User.active)
    return [
        (user.full_name, user.email, labels[user.role], user.phone, user.employee_number)
        for user in list_rows(staff.order_by(User.full_name, User.email))
    ]


def _list_site_rows() -> Rows:
    statement = (
        select(Client.name, Client.contact_email, Site)
        .join(Client, Client.id == Site.client_id)
        .where(~IS_SITE_ARCHIVED)
        .order_by(Client.name, Site.name)
    )
    return [
        (client_name, contact_email, site.name, site.address, *_convert_position(site))
        for client_name, contact_email, site in get_session().execute(statement)
    ]


def _list_checkpoint_rows() -> Rows:
    statement = (
        select(Client.name, Site.name, Checkpoint)
        .join(Site, Site.id == Checkpoint.site_id)
        .join(Client, Client.id == Site.client_id)
        .where(Checkpoint.active, ~IS_SITE_ARCHIVED)
        .order_by(Client.name, Site.name, Checkpoint.name)
    )
    return [
        (
            client_name,
            site_name,
            checkpoint.name,
            *_convert_position(checkpoint),
            checkpoint.instruction,
            # With separators, Excel does not take a UID such as 04512345E1 for a number.
            bytes.fromhex(checkpoint.nfc_uid or "").hex(":").upper(),
        )
        for client_name, site_name, checkpoint in get_session().execute(statement)
    ]


def _list_shift_rows() -> Rows:
    """Starts at the current week. Timesheets export the past."""
    company, guards = get_company(), GuardLookup()
    zone = company.zone
    week_start = get_week_start(get_local_date(get_current_time(), zone), company.first_weekday)
    statement = (
        select(Client.name, Site.name, Shift, User, Route.name)
        .select_from(Shift)
        .join(Site, Site.id == Shift.site_id)
        .join(Client, Client.id == Site.client_id)
        .outerjoin(User, User.id == Shift.guard_id)
        .outerjoin(Route, (Route.id == Shift.route_id) & ~Route.archived)
        .where(
            Shift.start_at >= get_day_start(week_start, zone),
            Shift.status != ShiftStatus.CANCELLED,
            ~IS_SITE_ARCHIVED,
        )
        .order_by(Shift.start_at, Site.name, User.full_name)
    )
    return [
        (
            client_name,
            site_name,
            get_local_date(shift.start_at, zone),
            format_time(shift.start_at, zone),
            format_time(shift.end_at, zone),
            guards.get_identifier(guard) if guard else None,
            route_name,
            shift.notes,
        )
        for client_name, site_name, shift, guard, route_name in get_session().execute(statement)
    ]


def _convert_position(row: Site | Checkpoint) -> tuple[Decimal, Decimal]:
    # A spreadsheet's float is rounded to two decimal places, which is a kilometre.
    return Decimal(str(row.lat)), Decimal(str(row.lng))
