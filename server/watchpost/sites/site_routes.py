from uuid import UUID

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import ALL_ROLES, PLANNER_ROLES
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.sites import queries, service
from watchpost.sites.models import Site
from watchpost.sites.schemas import (
    ArchiveImpact,
    SiteCreate,
    SiteOut,
    SitePage,
    SiteQuery,
    SiteSummary,
    SiteUpdate,
    VisibleSite,
)
from watchpost.workflows import archive_sites

blueprint = create_blueprint("sites")


@blueprint.get("/sites")
@require_roles(*ALL_ROLES)
@blueprint.input(SiteQuery, location="query", arg_name="query")
@blueprint.output(SitePage)
@transactional
def list_sites(query: SiteQuery) -> SitePage:
    statement = queries.select_visible_sites(get_actor()).where(
        queries.IS_SITE_ARCHIVED if query.archived else ~queries.IS_SITE_ARCHIVED
    )
    if query.client_id:
        statement = statement.where(Site.client_id == query.client_id)
    page = paginate(statement, query, [Site.name, Site.id])
    items = queries.serialize_sites(get_actor(), page.items)
    return SitePage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/sites")
@require_roles(*PLANNER_ROLES)
@blueprint.input(SiteCreate, arg_name="body")
@blueprint.output(SiteOut, 201)
@transactional
def create_site(body: SiteCreate) -> SiteSummary:
    return _serialize_site(service.create_site(body))


@blueprint.get("/sites/<uuid:site_id>")
@require_roles(*ALL_ROLES)
@blueprint.output(VisibleSite)
@transactional
def get_site(site_id: UUID) -> SiteSummary:
    return _serialize_site(get_row(Site, site_id, queries.select_visible_sites(get_actor())))


@blueprint.patch("/sites/<uuid:site_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(SiteUpdate, arg_name="body")
@blueprint.output(SiteOut)
@transactional
def update_site(site_id: UUID, body: SiteUpdate) -> SiteSummary:
    """Changes a site. `archived: false` restores it."""
    return _serialize_site(archive_sites.change_site(get_actor(), get_row(Site, site_id), body))


@blueprint.delete("/sites/<uuid:site_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output({}, 204)
@transactional
def archive_site(site_id: UUID) -> str:
    """Archives a site and cancels its future shifts."""
    archive_sites.change_site(get_actor(), get_row(Site, site_id), SiteUpdate(archived=True))
    return ""


@blueprint.get("/sites/<uuid:site_id>/archive-impact")
@require_roles(*PLANNER_ROLES)
@blueprint.output(ArchiveImpact)
@transactional
def get_site_archive_impact(site_id: UUID) -> ArchiveImpact:
    shifts = archive_sites.list_future_site_shifts(get_row(Site, site_id))
    return ArchiveImpact(future_shift_count=len(shifts))


def _serialize_site(site: Site) -> SiteSummary:
    return queries.serialize_sites(get_actor(), [site])[0]
