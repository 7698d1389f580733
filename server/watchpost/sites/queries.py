from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, bindparam, select, union_all

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import PLANNER_ROLES, Role, User
from watchpost.accounts.queries import select_user_ids_with_access
from watchpost.core.database import get_session
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.sites.models import Client, Site, SiteSupervisor
from watchpost.sites.schemas import SiteOut, SiteSummary

IS_SITE_ARCHIVED = Site.archived | Site.client_id.in_(select(Client.id).where(Client.archived))

_SITE_CLIENT_ID = select(Site.client_id).where(Site.id == bindparam("site_id")).scalar_subquery()
# A union, because an OR would read every guard of the company.
_SELECT_SITE_VIEWER_IDS = union_all(
    select_user_ids_with_access().where(User.role.in_(PLANNER_ROLES)),
    select_user_ids_with_access().where(User.client_id == _SITE_CLIENT_ID),
)


def select_visible_clients(actor: Actor) -> Select[Client]:
    statement = select(Client)
    return statement if actor.is_planner else statement.where(Client.id == actor.client_id)


def select_visible_sites(actor: Actor) -> Select[Site]:
    statement = select(Site)
    if actor.role == Role.CLIENT:
        return statement.where(Site.client_id == actor.client_id)
    if actor.role == Role.GUARD:
        own_shifts = select(Shift.id).where(
            Shift.site_id == Site.id, Shift.guard_id == actor.id, Shift.status != ShiftStatus.DRAFT
        )
        return statement.where(own_shifts.exists())
    return statement


def select_active_sites() -> Select[Site]:
    return select(Site).where(~IS_SITE_ARCHIVED)


def list_site_viewer_ids(site_id: UUID) -> list[UUID]:
    """Returns the planners, and the users of the site's client."""
    return list(get_session().scalars(_SELECT_SITE_VIEWER_IDS, {"site_id": site_id}))


def get_supervisor_ids_by_site(site_ids: Collection[UUID]) -> dict[UUID, list[UUID]]:
    """Leaves out those who have since been deactivated or are no longer planners."""
    statement = (
        select(SiteSupervisor.site_id, User.id)
        .join(User, User.id == SiteSupervisor.user_id)
        .where(SiteSupervisor.site_id.in_(site_ids), User.active, User.role.in_(PLANNER_ROLES))
        .order_by(User.full_name)
    )
    supervisor_ids = defaultdict(list)
    for site_id, user_id in get_session().execute(statement):
        supervisor_ids[site_id].append(user_id)
    return supervisor_ids


def serialize_sites(actor: Actor, sites: Sequence[Site]) -> list[SiteOut | SiteSummary]:
    if not actor.is_planner:
        return [SiteSummary.model_validate(site) for site in sites]
    supervisor_ids = get_supervisor_ids_by_site([site.id for site in sites])
    return [
        SiteOut.model_validate(site).model_copy(update={"supervisor_ids": supervisor_ids[site.id]})
        for site in sites
    ]
