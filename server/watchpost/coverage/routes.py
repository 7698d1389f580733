from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, Role
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.coverage.detail_queries import get_coverage_detail
from watchpost.coverage.queries import list_site_coverage, select_coverage_sites
from watchpost.coverage.schemas import CoveragePage, CoverageQuery, SiteCoverageDetail
from watchpost.sites.models import Site

blueprint = create_blueprint("coverage")


@blueprint.get("/coverage")
@require_roles(*PLANNER_ROLES, Role.CLIENT)
@blueprint.input(CoverageQuery, location="query", arg_name="query")
@blueprint.output(CoveragePage)
@transactional
def list_coverage(query: CoverageQuery) -> Response:
    """Lists the sites by name, each with its guards on duty and today's figures."""
    statement = select_coverage_sites(get_actor()).filter_by(**query.get_filters("client_id"))
    page = paginate(statement, query, (Site.name, Site.id))
    items = list_site_coverage(page.items)
    return create_json_response(CoveragePage(items=items, next_cursor=page.next_cursor))


@blueprint.get("/coverage/<uuid:site_id>")
@require_roles(*PLANNER_ROLES, Role.CLIENT)
@blueprint.output(SiteCoverageDetail)
@transactional
def get_site_coverage(site_id: UUID) -> SiteCoverageDetail:
    """Adds today's tours and the figures of the last 30 days."""
    return get_coverage_detail(get_row(Site, site_id, select_coverage_sites(get_actor())))
