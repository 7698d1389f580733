from uuid import UUID

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, Role
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import RowPage, paginate
from watchpost.core.rows import get_row
from watchpost.sites import queries, service
from watchpost.sites.models import Client
from watchpost.sites.schemas import (
    ArchiveImpact,
    ClientCreate,
    ClientOut,
    ClientPage,
    ClientQuery,
    ClientUpdate,
)
from watchpost.workflows import archive_sites

blueprint = create_blueprint("clients")


@blueprint.get("/clients")
@require_roles(*PLANNER_ROLES, Role.CLIENT)
@blueprint.input(ClientQuery, location="query", arg_name="query")
@blueprint.output(ClientPage)
@transactional
def list_clients(query: ClientQuery) -> RowPage[Client]:
    statement = queries.select_visible_clients(get_actor()).filter_by(archived=query.archived)
    return paginate(statement, query, [Client.name, Client.id])


@blueprint.post("/clients")
@require_roles(*PLANNER_ROLES)
@blueprint.input(ClientCreate, arg_name="body")
@blueprint.output(ClientOut, 201)
@transactional
def create_client(body: ClientCreate) -> Client:
    return service.create_client(body)


@blueprint.get("/clients/<uuid:client_id>")
@require_roles(*PLANNER_ROLES, Role.CLIENT)
@blueprint.output(ClientOut)
@transactional
def get_client(client_id: UUID) -> Client:
    return get_row(Client, client_id, queries.select_visible_clients(get_actor()))


@blueprint.patch("/clients/<uuid:client_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(ClientUpdate, arg_name="body")
@blueprint.output(ClientOut)
@transactional
def update_client(client_id: UUID, body: ClientUpdate) -> Client:
    """Changes a client. `archived: false` restores it."""
    return archive_sites.change_client(get_actor(), get_row(Client, client_id), body)


@blueprint.delete("/clients/<uuid:client_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output({}, 204)
@transactional
def archive_client(client_id: UUID) -> str:
    """Archives a client, cancels its future shifts and ends its users' access."""
    client = get_row(Client, client_id)
    archive_sites.change_client(get_actor(), client, ClientUpdate(archived=True))
    return ""


@blueprint.get("/clients/<uuid:client_id>/archive-impact")
@require_roles(*PLANNER_ROLES)
@blueprint.output(ArchiveImpact)
@transactional
def get_client_archive_impact(client_id: UUID) -> ArchiveImpact:
    shifts = archive_sites.list_future_client_shifts(get_row(Client, client_id))
    return ArchiveImpact(future_shift_count=len(shifts))
