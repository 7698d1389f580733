from collections.abc import Sequence
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete

from watchpost.accounts.models import PLANNER_ROLES, User
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.rows import add_rows, get_row, get_rows_by_id, update_row
from watchpost.sites.events import emit_site_changed
from watchpost.sites.models import Client, Site, SiteSupervisor
from watchpost.sites.schemas import ClientCreate, ClientUpdate, SiteCreate, SiteUpdate


def create_client(body: ClientCreate) -> Client:
    return create_clients([body])[0]


def create_clients(bodies: Sequence[ClientCreate]) -> list[Client]:
    clients = [Client(**body.model_dump()) for body in bodies]
    add_rows(clients)
    emit_site_changed()
    return clients


def update_client(client: Client, body: ClientUpdate) -> None:
    update_row(client, body.get_changes())
    emit_site_changed(client.id)


def create_site(body: SiteCreate) -> Site:
    return create_sites([body])[0]


def create_sites(bodies: Sequence[SiteCreate]) -> list[Site]:
    client_ids = {body.client_id for body in bodies}
    # One query loads the clients, so that `get_row` needs none.
    get_rows_by_id(Client, client_ids)
    for client_id in client_ids:
        check_client_active(get_row(Client, client_id))
    sites = [Site(**body.model_dump(exclude={"supervisor_ids"})) for body in bodies]
    add_rows(sites)
    for site, body in zip(sites, bodies, strict=True):
        if body.supervisor_ids:
            _set_supervisors(site, body.supervisor_ids)
    emit_site_changed(*client_ids)
    return sites


def check_client_active(client: Client) -> None:
    if client.archived:
        raise RuleError(
            "client_archived",
            _("Restore %(name)s before adding a site.", name=client.name),
            f"client_id={client.id} is archived",
            field="client_id",
        )


def update_site(site: Site, body: SiteUpdate) -> None:
    changes = body.get_changes()
    if "supervisor_ids" in changes:
        _set_supervisors(site, changes.pop("supervisor_ids"))
    update_row(site, changes)
    emit_site_changed(site.client_id)


def _set_supervisors(site: Site, user_ids: list[UUID]) -> None:
    for user_id in user_ids:
        user = get_row(User, user_id)
        if user.role not in PLANNER_ROLES or not user.active:
            raise RuleError(
                "invalid_supervisor",
                _("%(name)s is not an active supervisor or administrator.", name=user.full_name),
                f"user_id={user.id} has role={user.role} and active={user.active}",
                field="supervisor_ids",
            )
    get_session().execute(delete(SiteSupervisor).where(SiteSupervisor.site_id == site.id))
    add_rows(SiteSupervisor(site_id=site.id, user_id=user_id) for user_id in set(user_ids))
