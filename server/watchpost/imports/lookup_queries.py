"""Finds the records that a file refers to by name. Each lookup loads its table once."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.accounts.models import STAFF_ROLES, Role, User
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.rows import list_rows
from watchpost.imports.rows import ImportRow
from watchpost.imports.text import normalize_name
from watchpost.sites.models import Client, Route, Site
from watchpost.sites.queries import IS_SITE_ARCHIVED


@dataclass(frozen=True)
class SiteReference:
    id: UUID
    name: str
    lat: float
    lng: float


class SiteLookup:
    def __init__(self) -> None:
        statement = (
            select(Client.name, Site.id, Site.name, Site.lat, Site.lng)
            .join(Client, Client.id == Site.client_id)
            .where(~IS_SITE_ARCHIVED)
        )
        # Each site is listed under its client's name, and under an empty one.
        self._sites: dict[tuple[str, str], list[SiteReference]] = defaultdict(list)
        for client_name, site_id, name, lat, lng in get_session().execute(statement):
            for client_key in (normalize_name(client_name), ""):
                site = SiteReference(site_id, name, lat, lng)
                self._sites[client_key, normalize_name(name)].append(site)

    def get_site(self, row: ImportRow) -> SiteReference:
        client_key = normalize_name(row.cells.get("client_id", ""))
        site_key = normalize_name(row.require_cell("site_id"))
        sites = self._sites.get((client_key, site_key), [])
        if len(sites) == 1:
            return sites[0]
        if sites:
            message = _("Several sites have this name. Add the client, or rename one of the sites.")
        elif ("", site_key) in self._sites:
            message = _("This site belongs to another client. Check the client's name.")
        else:
            message = _("No active site has this name. Check the spelling, or import sites first.")
        raise RuleError("unknown_site", message, f"{len(sites)} sites match", field="site_id")


class GuardLookup:
    def __init__(self) -> None:
        self._users: dict[str, list[User]] = defaultdict(list)
        staff = select(User).where(User.role.in_(STAFF_ROLES), User.deleted_at.is_(None))
        for user in list_rows(staff):
            identifiers = (user.full_name, user.email, user.employee_number)
            for key in {normalize_name(text) for text in identifiers if text}:
                self._users[key].append(user)

    def get_guard(self, identifier: str) -> User:
        """`identifier` is a name, an e-mail address or an employee number."""
        users = self._users.get(normalize_name(identifier), [])
        users = [user for user in users if user.active and user.role == Role.GUARD] or users
        if len(users) == 1:
            return users[0]
        if users:
            message = _("Several people have this name. Use the e-mail address instead.")
        else:
            message = _(
                "Nobody has this name, e-mail address or employee number. "
                "Check the spelling, or import staff first."
            )
        raise RuleError("unknown_guard", message, f"{len(users)} users match", field="guard_id")

    def get_identifier(self, user: User) -> str | None:
        """Returns the name, unless `get_guard` would find it ambiguous."""
        is_unique = len(self._users.get(normalize_name(user.full_name), [])) == 1
        return user.full_name if is_unique else user.email


class RouteLookup:
    def __init__(self) -> None:
        self._route_ids: dict[tuple[UUID, str], list[UUID]] = defaultdict(list)
        statement = select(Route.site_id, Route.name, Route.id).where(~Route.archived)
        for site_id, name, route_id in get_session().execute(statement):
            self._route_ids[site_id, normalize_name(name)].append(route_id)

    def get_route_id(self, site_id: UUID, name: str) -> UUID:
        route_ids = self._route_ids.get((site_id, normalize_name(name)), [])
        if len(route_ids) == 1:
            return route_ids[0]
        if route_ids:
            message = _("Several routes of this site have this name. Rename one of them.")
        else:
            message = _("This site has no such route. Create it first, or leave this empty.")
        detail = f"{len(route_ids)} routes match"
        raise RuleError("unknown_route", message, detail, field="route_id")
