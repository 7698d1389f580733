from uuid import UUID

from sqlalchemy import select

from watchpost.accounts.auth import require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import RowPage, paginate
from watchpost.core.rows import get_row
from watchpost.sites import route_service
from watchpost.sites.models import Route
from watchpost.sites.schemas import RouteCreate, RouteOut, RoutePage, RouteUpdate, SiteItemQuery

blueprint = create_blueprint("routes")


@blueprint.get("/routes")
@require_roles(*PLANNER_ROLES)
@blueprint.input(SiteItemQuery, location="query", arg_name="query")
@blueprint.output(RoutePage)
@transactional
def list_routes(query: SiteItemQuery) -> RowPage[Route]:
    statement = select(Route).filter_by(archived=False, **query.get_filters("site_id"))
    return paginate(statement, query, [Route.name, Route.id])


@blueprint.post("/routes")
@require_roles(*PLANNER_ROLES)
@blueprint.input(RouteCreate, arg_name="body")
@blueprint.output(RouteOut, 201)
@transactional
def create_route(body: RouteCreate) -> Route:
    return route_service.create_route(body)


@blueprint.get("/routes/<uuid:route_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output(RouteOut)
@transactional
def get_route(route_id: UUID) -> Route:
    return get_row(Route, route_id)


@blueprint.patch("/routes/<uuid:route_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(RouteUpdate, arg_name="body")
@blueprint.output(RouteOut)
@transactional
def update_route(route_id: UUID, body: RouteUpdate) -> Route:
    """Changes a route. Tours under way keep the revision that they started on."""
    return route_service.update_route(get_row(Route, route_id), body)


@blueprint.delete("/routes/<uuid:route_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output({}, 204)
@transactional
def archive_route(route_id: UUID) -> str:
    """Archives a route. Its tours stay in the history."""
    route_service.archive_route(get_row(Route, route_id))
    return ""
