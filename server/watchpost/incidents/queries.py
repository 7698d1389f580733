from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import Role, User
from watchpost.accounts.queries import get_company
from watchpost.core.database import get_session
from watchpost.core.errors import NotFoundError
from watchpost.core.local_time import get_day_start
from watchpost.core.rows import find_row, get_row, list_rows
from watchpost.incidents.models import Incident, IncidentCategory, IncidentPhoto
from watchpost.incidents.schemas import (
    AnyIncident,
    ClientIncident,
    GuardIncident,
    IncidentOut,
    IncidentQuery,
)
from watchpost.sites.models import Client, Site

_COLUMN_NAMES = Incident.__table__.columns.keys()
_NO_DETAILS: dict[str, object] = {"description": None, "photos": [], "thumbnails": []}
_SELECT_CONTEXT = (
    select(Incident.id, User.full_name, Site.name, Client)
    .join(User, User.id == Incident.guard_id)
    .join(Site, Site.id == Incident.site_id)
    .join(Client, Client.id == Site.client_id)
    .where(Incident.id.in_(bindparam("incident_ids", expanding=True)))
)


def can_client_see_details(incident: Incident, client: Client) -> bool:
    """Whether the portal and the reports may show the description and the photos."""
    if incident.released_at is not None:
        return True
    return client.auto_release_incidents and incident.category != IncidentCategory.MEDICAL


def get_incident_client(incident: Incident) -> Client:
    return get_row(Client, get_row(Site, incident.site_id).client_id)


def select_visible_incidents(actor: Actor) -> Select[Incident]:
    statement = select(Incident)
    if actor.role == Role.CLIENT:
        return _filter_by_client(statement, actor.client_id)
    if actor.role == Role.GUARD:
        return statement.where(Incident.guard_id == actor.id)
    return statement


def select_matching_incidents(actor: Actor, query: IncidentQuery) -> Select[Incident]:
    statement = select_visible_incidents(actor).filter_by(**query.get_filters("site_id"))
    if query.client_id:
        statement = _filter_by_client(statement, query.client_id)
    if query.status and actor.role != Role.CLIENT:
        statement = statement.where(Incident.status == query.status)
    if query.from_date:
        range_start = get_day_start(query.from_date, get_company().zone)
        statement = statement.where(Incident.occurred_at >= range_start)
    if query.to_date:
        range_end = get_day_start(query.to_date + timedelta(days=1), get_company().zone)
        statement = statement.where(Incident.occurred_at < range_end)
    return statement


def get_visible_incident(actor: Actor, incident_id: UUID) -> Incident:
    return get_row(Incident, incident_id, select_visible_incidents(actor))


def get_visible_photo(actor: Actor, incident_id: UUID, photo_id: UUID) -> IncidentPhoto:
    incident = get_visible_incident(actor, incident_id)
    is_client = actor.role == Role.CLIENT
    if is_client and not can_client_see_details(incident, get_incident_client(incident)):
        raise NotFoundError(f"incident_id={incident_id} is not released")
    return get_row(IncidentPhoto, photo_id, _select_photos([incident_id]))


def find_photo(incident_id: UUID, photo_id: UUID) -> IncidentPhoto | None:
    return find_row(_select_photos([incident_id]).where(IncidentPhoto.id == photo_id))


def get_photos_by_incident(incident_ids: Collection[UUID]) -> dict[UUID, list[IncidentPhoto]]:
    photos = defaultdict(list)
    for photo in list_rows(_select_photos(incident_ids)):
        photos[photo.incident_id].append(photo)
    return photos


def serialize_incidents(actor: Actor, incidents: Sequence[Incident]) -> list[AnyIncident]:
    incident_ids = [incident.id for incident in incidents]
    photos = get_photos_by_incident(incident_ids)
    context_rows = get_session().execute(_SELECT_CONTEXT, {"incident_ids": incident_ids})
    contexts = {row.id: row for row in context_rows}

    def serialize_incident(incident: Incident) -> AnyIncident:
        _id, guard_name, site_name, client = contexts[incident.id]
        is_released = can_client_see_details(incident, client)
        fields = {name: getattr(incident, name) for name in _COLUMN_NAMES} | {
            "site_name": site_name,
            "client_name": client.name,
            "guard_name": guard_name,
            "released": is_released,
            "photos": [photo.path for photo in photos[incident.id]],
            "thumbnails": [photo.thumbnail_path for photo in photos[incident.id]],
        }
        if actor.role == Role.CLIENT:
            return ClientIncident.model_validate(fields if is_released else fields | _NO_DETAILS)
        return (IncidentOut if actor.is_planner else GuardIncident).model_validate(fields)

    return [serialize_incident(incident) for incident in incidents]


def _filter_by_client(statement: Select[Incident], client_id: UUID | None) -> Select[Incident]:
    return statement.where(Incident.site_id.in_(select(Site.id).where(Site.client_id == client_id)))


def _select_photos(incident_ids: Collection[UUID]) -> Select[IncidentPhoto]:
    statement = select(IncidentPhoto).where(IncidentPhoto.incident_id.in_(incident_ids))
    return statement.order_by(IncidentPhoto.photo_index)
