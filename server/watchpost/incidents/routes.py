from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import ALL_ROLES, PLANNER_ROLES, Role
from watchpost.core.field_items import create_direct_item
from watchpost.core.http import create_blueprint, create_page_response
from watchpost.core.pagination import paginate
from watchpost.core.rows import lock_row
from watchpost.incidents import queries, service
from watchpost.incidents.models import Incident
from watchpost.incidents.schemas import (
    AnyIncident,
    DirectIncidentCreate,
    GuardIncident,
    IncidentCreate,
    IncidentOut,
    IncidentPage,
    IncidentQuery,
    IncidentUpdate,
    VisibleIncident,
)

blueprint = create_blueprint("incidents")


@blueprint.get("/incidents")
@require_roles(*ALL_ROLES)
@blueprint.input(IncidentQuery, location="query", arg_name="query")
@blueprint.output(IncidentPage)
@transactional
def list_incidents(query: IncidentQuery) -> Response:
    """Lists incidents, the latest first."""
    statement = queries.select_matching_incidents(get_actor(), query)
    page = paginate(statement, query, [Incident.occurred_at, Incident.number], descending=True)
    items = queries.serialize_incidents(get_actor(), page.items)
    return create_page_response(items, page.next_cursor)


@blueprint.post("/incidents")
@require_roles(Role.GUARD)
@blueprint.input(DirectIncidentCreate, arg_name="body")
@blueprint.output(GuardIncident, 201)
@transactional
def create_incident(body: IncidentCreate) -> AnyIncident:
    return _serialize_incident(service.create_incident(create_direct_item(get_actor().id, body)))


@blueprint.get("/incidents/<uuid:incident_id>")
@require_roles(*ALL_ROLES)
@blueprint.output(VisibleIncident)
@transactional
def get_incident(incident_id: UUID) -> AnyIncident:
    return _serialize_incident(queries.get_visible_incident(get_actor(), incident_id))


@blueprint.patch("/incidents/<uuid:incident_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(IncidentUpdate, arg_name="body")
@blueprint.output(IncidentOut)
@transactional
def update_incident(incident_id: UUID, body: IncidentUpdate) -> AnyIncident:
    """Sets the status or the note. `released` shows or hides the details for the client."""
    incident = lock_row(Incident, incident_id)
    service.update_incident(get_actor().id, incident, body)
    return _serialize_incident(incident)


def _serialize_incident(incident: Incident) -> AnyIncident:
    return queries.serialize_incidents(get_actor(), [incident])[0]
