from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete

from watchpost.accounts.models import PLANNER_ROLES, User
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.rows import add_row, add_rows, get_row, update_row
from watchpost.sites.events import emit_site_changed
from watchpost.sites.models import Client, Site, SiteSupervisor
from watchpost.sites.schemas import ClientCreate, ClientUpdate, SiteCreate, SiteUpdate


def create_client(body: ClientCreate) -> Client:
    emit_site_changed()
    return add_row(Client(**body.model_dump()))


def update_client(client: Client, body: ClientUpdate) -> None:
    update_row(client, body.get_changes())
    emit_site_changed(client.id)


def create_site(body: SiteCreate) -> Site:
    client = get_row(Client, body.client_id)
    if client.archived:
        raise RuleError(
            "client_archived",
            _("Restore %(name)s before adding a site.", name=client.name),
            f"client_id={client.id} is archived",
            field="client_id",
        )
    site = add_row(Site(**body.model_dump(exclude={"supervisor_ids"})))
    _set_supervisors(site, body.supervisor_ids)
    emit_site_changed(site.client_id)
    return site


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
