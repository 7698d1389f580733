"""The planners' routes. Guards read the offline snapshot, and write through `POST /sync`."""

from uuid import UUID

from sqlalchemy import select

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.core.schemas import PageQuery
from watchpost.instructions import queries, service
from watchpost.instructions.models import HandoverNote
from watchpost.instructions.schemas import (
    HandoverNotePage,
    InstructionOut,
    InstructionOverview,
    InstructionUpdate,
)
from watchpost.sites.models import Site

blueprint = create_blueprint("instructions")


@blueprint.get("/sites/<uuid:site_id>/instructions")
@require_roles(*PLANNER_ROLES)
@blueprint.output(InstructionOverview)
@transactional
def get_site_instructions(site_id: UUID) -> InstructionOverview:
    """Returns the current version, and who has acknowledged it."""
    return queries.get_instruction_overview(get_row(Site, site_id))


@blueprint.put("/sites/<uuid:site_id>/instructions")
@require_roles(*PLANNER_ROLES)
@blueprint.input(InstructionUpdate, arg_name="body")
@blueprint.output(InstructionOut)
@transactional
def publish_site_instructions(site_id: UUID, body: InstructionUpdate) -> InstructionOut:
    """Publishes a new version, which every guard of the site acknowledges again."""
    return InstructionOut.model_validate(service.publish_instruction(get_actor().id, site_id, body))


@blueprint.get("/sites/<uuid:site_id>/handover-notes")
@require_roles(*PLANNER_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(HandoverNotePage)
@transactional
def list_handover_notes(site_id: UUID, query: PageQuery) -> HandoverNotePage:
    """Lists a site's handover notes, the latest first."""
    statement = select(HandoverNote).filter_by(site_id=get_row(Site, site_id).id)
    page = paginate(statement, query, [HandoverNote.occurred_at, HandoverNote.id], descending=True)
    items = queries.serialize_handover_notes(page.items)
    return HandoverNotePage(items=items, next_cursor=page.next_cursor)
