from collections import Counter, defaultdict
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from watchpost.accounts.models import User
from watchpost.core.database import get_session
from watchpost.core.local_time import get_local_date
from watchpost.core.validation import validate_payload
from watchpost.imports import dates
from watchpost.imports.lookup_queries import GuardLookup, RouteLookup, SiteLookup
from watchpost.imports.rows import ImportRow
from watchpost.imports.schemas import DateOrder
from watchpost.scheduling.calendar_queries import get_work_rules
from watchpost.scheduling.finding_messages import describe_finding
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.scheduling.queries import select_shifts_in_range
from watchpost.scheduling.review import review_changes
from watchpost.scheduling.schemas import ShiftCreate
from watchpost.scheduling.service import create_shifts
from watchpost.scheduling.values import ShiftChange, ShiftValues, read_values
from watchpost.workflows.imports.importer import ImportContext, Importer

SlotKey = tuple[UUID, datetime, datetime]


class ShiftImporter(Importer):
    """A shift is identified by its site, its times and its guard. Equal rows are counted, because
    a site can need several guards at once.
    """

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self._rows: list[ImportRow] = []
        self._guards: dict[ImportRow, User] = {}
        self._new_values: dict[ImportRow, ShiftValues] = {}

    def parse_rows(self, rows: list[ImportRow]) -> None:
        self._rows = rows
        date_order = self.context.date_order or dates.infer_date_order(
            text for row in rows for text in row.get_cells("date", "start_at", "end_at").values()
        )
        for row in rows:
            row.set_summary("site_id", "guard_id", "route_id")
            with row.collect_problems("start_at"):
                row.start_at = self._parse_start(row, date_order)
            with row.collect_problems("end_at"):
                row.end_at = self._parse_end(row, date_order)

    def match_rows(self) -> None:
        sites, guards, routes = SiteLookup(), GuardLookup(), RouteLookup()
        values_by_row = {}
        for row in self._rows:
            if "guard_id" in row.cells:
                with row.collect_problems():
                    self._guards[row] = guards.get_guard(row.cells["guard_id"])
            with row.collect_problems():
                site_id, route_name = sites.get_site(row).id, row.cells.get("route_id")
                route_id = routes.get_route_id(site_id, route_name) if route_name else None
                if not row.problems:
                    values_by_row[row] = self._build_values(row, site_id, route_id)
        if values_by_row:
            self._mark_existing_rows(values_by_row)
        self._new_values = {
            row: values for row, values in values_by_row.items() if not row.is_existing
        }

    def check_rows(self) -> None:
        changes = [ShiftChange(uuid4(), None, values) for values in self._new_values.values()]
        rows = {change.shift_id: row for change, row in zip(changes, self._new_values, strict=True)}
        review, rules = review_changes(changes), get_work_rules()
        for refusal in review.refusals:
            rows[refusal.change.shift_id].add_error(refusal.error)
        for shift_id, findings in review.warnings.items():
            row = rows[shift_id]
            guard_name = self._guards[row].full_name
            row.warnings = [describe_finding(finding, guard_name, rules) for finding in findings]

    def save_rows(self) -> list[UUID]:
        result = create_shifts(self.context.actor.id, list(self._new_values.values()))
        return [shift.id for shift in result.shifts]

    def _parse_start(self, row: ImportRow, date_order: DateOrder | None) -> datetime | None:
        text, local_date = row.require_cell("start_at"), None
        if dates.has_date(text):
            return dates.parse_date_time(text, date_order, self.context.zone)
        with row.collect_problems("date"):
            local_date = dates.parse_date(row.require_cell("date"), date_order)
        return dates.parse_time(text, local_date, self.context.zone) if local_date else None

    def _parse_end(self, row: ImportRow, date_order: DateOrder | None) -> datetime | None:
        """A time that is not after the start belongs to the next day."""
        text, zone = row.require_cell("end_at"), self.context.zone
        if dates.has_date(text):
            return dates.parse_date_time(text, date_order, zone)
        if row.start_at is None:
            return None
        start_date = get_local_date(row.start_at, zone)
        end_at = dates.parse_time(text, start_date, zone)
        if end_at > row.start_at:
            return end_at
        return dates.parse_time(text, start_date + timedelta(days=1), zone)

    def _build_values(self, row: ImportRow, site_id: UUID, route_id: UUID | None) -> ShiftValues:
        guard = self._guards.get(row)
        fields = {
            "site_id": site_id,
            "route_id": route_id,
            "guard_id": guard.id if guard else None,
            "start_at": row.start_at,
            "end_at": row.end_at,
            "status": ShiftStatus.DRAFT.value,
            "notes": row.cells.get("notes"),
        }
        return read_values(validate_payload(ShiftCreate, fields))

    def _mark_existing_rows(self, values_by_row: dict[ImportRow, ShiftValues]) -> None:
        """Pairs each stored shift with at most one row."""
        guard_counts = self._count_stored_guards(list(values_by_row.values()))
        # An open row also matches a shift that has been filled since, so it is paired last.
        for row, values in sorted(values_by_row.items(), key=lambda item: not item[1].guard_id):
            slot_key = self._get_slot_key(values.site_id, values.start_at, values.end_at)
            counts = guard_counts.get(slot_key)
            if not counts:
                continue
            guard_id = values.guard_id or counts.most_common(1)[0][0]
            if counts[guard_id] > 0:
                counts[guard_id] -= 1
                row.is_existing = True

    def _count_stored_guards(
        self, shifts: list[ShiftValues]
    ) -> dict[SlotKey, Counter[UUID | None]]:
        range_start = min(values.start_at for values in shifts)
        range_end = max(values.end_at for values in shifts)
        statement = (
            select_shifts_in_range(range_start, range_end)
            .with_only_columns(Shift.site_id, Shift.start_at, Shift.end_at, Shift.guard_id)
            .where(Shift.status != ShiftStatus.CANCELLED)
        )
        guard_counts: dict[SlotKey, Counter[UUID | None]] = defaultdict(Counter)
        for site_id, start_at, end_at, guard_id in get_session().execute(statement):
            guard_counts[self._get_slot_key(site_id, start_at, end_at)][guard_id] += 1
        return guard_counts

    def _get_slot_key(self, site_id: UUID, start_at: datetime, end_at: datetime) -> SlotKey:
        """Uses wall-clock minutes, which is all that an export keeps."""
        local_start, local_end = (
            instant.astimezone(self.context.zone).replace(second=0, microsecond=0, tzinfo=None)
            for instant in (start_at, end_at)
        )
        return site_id, local_start, local_end
