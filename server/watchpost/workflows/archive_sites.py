"""Changes to clients and sites. Archiving one cancels its future shifts."""

from sqlalchemy import select

from watchpost.accounts.actor import Actor
from watchpost.accounts.queries import list_client_user_ids
from watchpost.core.events import stop_events_after_commit
from watchpost.core.rows import list_rows
from watchpost.scheduling import service as scheduling_service
from watchpost.scheduling.models import Shift
from watchpost.scheduling.queries import select_future_shifts
from watchpost.sites import service as sites_service
from watchpost.sites.models import Client, Site
from watchpost.sites.schemas import ClientUpdate, SiteUpdate


def change_client(actor: Actor, client: Client, body: ClientUpdate) -> Client:
    if body.archived is True:
        for user_id in list_client_user_ids(client.id):
            stop_events_after_commit(user_id)
        scheduling_service.cancel_shifts(actor.id, list_future_client_shifts(client))
    sites_service.update_client(client, body)
    return client


def change_site(actor: Actor, site: Site, body: SiteUpdate) -> Site:
    if body.archived is True:
        scheduling_service.cancel_shifts(actor.id, list_future_site_shifts(site))
    sites_service.update_site(site, body)
    return site


def list_future_client_shifts(client: Client) -> list[Shift]:
    site_ids = select(Site.id).where(Site.client_id == client.id)
    return list_rows(select_future_shifts().where(Shift.site_id.in_(site_ids)))


def list_future_site_shifts(site: Site) -> list[Shift]:
    return list_rows(select_future_shifts().where(Shift.site_id == site.id))
