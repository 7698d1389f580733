from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.rows import list_rows
from watchpost.core.validation import validate_payload
from watchpost.imports.positions import parse_position
from watchpost.imports.rows import DuplicateChecker, ImportRow
from watchpost.imports.text import normalize_name
from watchpost.sites.models import Client, Site
from watchpost.sites.schemas import ClientCreate, ClientUpdate, SiteCreate
from watchpost.sites.service import check_client_active, create_clients, create_sites
from watchpost.workflows.imports.importer import ImportContext, Importer

# A new client has no id until it is saved.
_PENDING_CLIENT_ID = UUID(int=0)


class SiteImporter(Importer):
    """A client is identified by its name, and a site by its client and its name."""

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self._bodies: dict[ImportRow, SiteCreate] = {}
        self._new_bodies: dict[ImportRow, SiteCreate] = {}
        self._client_bodies: dict[str, ClientCreate] = {}
        self._stored_clients: dict[str, Client] = {}

    def parse_rows(self, rows: list[ImportRow]) -> None:
        for row in rows:
            row.set_summary("name", "client_id", "address")
            with row.collect_problems("client_id"):
                name = row.require_cell("client_id")
                validate_payload(ClientUpdate, {"name": name})
                with row.collect_problems("contact_email"):
                    self._parse_client(row, name)
            with row.collect_problems():
                fields = {"address": ""} | row.get_cells("name", "address") | parse_position(row)
                body = validate_payload(SiteCreate, fields | {"client_id": _PENDING_CLIENT_ID})
                if not row.problems:
                    self._bodies[row] = body

    def match_rows(self) -> None:
        # An active client comes last, and so replaces an archived one of the same name.
        clients = list_rows(select(Client).order_by(Client.archived.desc()))
        self._stored_clients = {normalize_name(client.name): client for client in clients}
        names = select(Client.name, Site.name).join(Client, Client.id == Site.client_id)
        stored_identities = {
            (normalize_name(client_name), normalize_name(site_name))
            for client_name, site_name in get_session().execute(names)
        }
        duplicates = DuplicateChecker("name")
        for row, body in self._bodies.items():
            identity = (_get_client_key(row), normalize_name(body.name))
            row.is_existing = identity in stored_identities
            if not row.is_existing:
                with row.collect_problems():
                    self._check_client_known(_get_client_key(row))
                    duplicates.check_row(row, identity)
                    self._new_bodies[row] = body

    def check_rows(self) -> None:
        for row in self._new_bodies:
            if client := self._stored_clients.get(_get_client_key(row)):
                with row.collect_problems():
                    check_client_active(client)

    def save_rows(self) -> list[UUID]:
        new_keys = [key for key in self._client_bodies if key not in self._stored_clients]
        new_clients = create_clients([self._client_bodies[key] for key in new_keys])
        clients = self._stored_clients | dict(zip(new_keys, new_clients, strict=True))
        for row, body in self._new_bodies.items():
            body.client_id = clients[_get_client_key(row)].id
        return [site.id for site in create_sites(list(self._new_bodies.values()))]

    def _parse_client(self, row: ImportRow, name: str) -> None:
        """One of a new client's rows must give its e-mail address."""
        client_key, email = _get_client_key(row), row.cells.get("contact_email")
        first_body = self._client_bodies.get(client_key)
        if email is None or (first_body and first_body.contact_email == email):
            return
        body = validate_payload(ClientCreate, {"name": name, "contact_email": email})
        first_body = self._client_bodies.setdefault(client_key, body)
        if first_body.contact_email != body.contact_email:
            raise RuleError(
                "conflicting_client_email",
                _(
                    "An earlier row gives this client the address %(email)s. Use only one.",
                    email=first_body.contact_email,
                ),
                "contact_email differs between rows of one client",
            )

    def _check_client_known(self, client_key: str) -> None:
        if client_key not in self._stored_clients and client_key not in self._client_bodies:
            raise RuleError(
                "missing_client_email",
                _("This client is new, so it needs an e-mail address."),
                "No row of the new client has a contact_email",
                field="contact_email",
            )


def _get_client_key(row: ImportRow) -> str:
    return normalize_name(row.cells["client_id"])
