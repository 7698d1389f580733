from uuid import UUID

from sqlalchemy import select

from watchpost.core.database import get_session
from watchpost.core.validation import validate_payload
from watchpost.imports.lookup_queries import SiteLookup, SiteReference
from watchpost.imports.positions import parse_position
from watchpost.imports.rows import DuplicateChecker, ImportRow
from watchpost.imports.text import normalize_name
from watchpost.sites.checkpoint_service import create_checkpoints
from watchpost.sites.models import Checkpoint
from watchpost.sites.schemas import CheckpointCreate
from watchpost.sites.validation import NfcUidChecker
from watchpost.workflows.imports.importer import ImportContext, Importer


class CheckpointImporter(Importer):
    """A checkpoint is identified by its site and its name."""

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self._positions: dict[ImportRow, dict[str, float]] = {}
        self._new_bodies: dict[ImportRow, CheckpointCreate] = {}

    def parse_rows(self, rows: list[ImportRow]) -> None:
        for row in rows:
            row.set_summary("name", "site_id", "nfc_uid")
            self._positions[row] = parse_position(row)

    def match_rows(self) -> None:
        sites, duplicates = SiteLookup(), DuplicateChecker("name")
        names = get_session().execute(select(Checkpoint.site_id, Checkpoint.name))
        stored_identities = {(site_id, normalize_name(name)) for site_id, name in names}
        for row in self._positions:
            with row.collect_problems():
                body = self._build_body(row, sites.get_site(row))
                identity = (body.site_id, normalize_name(body.name))
                row.is_existing = identity in stored_identities
                if not row.is_existing:
                    duplicates.check_row(row, identity)
                    self._new_bodies[row] = body

    def check_rows(self) -> None:
        checker = NfcUidChecker(body.nfc_uid for body in self._new_bodies.values())
        for row, body in self._new_bodies.items():
            with row.collect_problems():
                checker.accept_uid(body.nfc_uid, body.name, row.cells["site_id"])

    def save_rows(self) -> list[UUID]:
        return [checkpoint.id for checkpoint in create_checkpoints(list(self._new_bodies.values()))]

    def _build_body(self, row: ImportRow, site: SiteReference) -> CheckpointCreate:
        position = self._positions[row] or {"lat": site.lat, "lng": site.lng}
        fields = row.get_cells("name", "instruction", "nfc_uid") | position
        return validate_payload(CheckpointCreate, fields | {"site_id": site.id})
