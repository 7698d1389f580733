from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.rows import get_row
from watchpost.staffing import fill_service
from watchpost.staffing.fill_queries import serialize_proposal
from watchpost.staffing.models import FillProposal
from watchpost.staffing.schemas import FillProposalCreate, FillProposalOut
from watchpost.workflows import fill_open_shifts

blueprint = create_blueprint("staffing", name="fill_proposals")


@blueprint.post("/fill-proposals")
@require_roles(*PLANNER_ROLES)
@blueprint.input(FillProposalCreate, arg_name="body")
@blueprint.output(FillProposalOut, 201)
@transactional
def create_fill_proposal(body: FillProposalCreate) -> FillProposalOut:
    """Starts solving for the open shifts that start in the range. Poll until it is `ready`."""
    return serialize_proposal(fill_open_shifts.start_proposal(body))


@blueprint.get("/fill-proposals/<uuid:proposal_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output(FillProposalOut)
@transactional
def get_fill_proposal(proposal_id: UUID) -> Response:
    return create_json_response(serialize_proposal(get_row(FillProposal, proposal_id)))


@blueprint.post("/fill-proposals/<uuid:proposal_id>/accept")
@require_roles(*PLANNER_ROLES)
@blueprint.output(FillProposalOut)
@transactional
def accept_fill_proposal(proposal_id: UUID) -> Response:
    """Saves the assignments that still pass the rules. The others get the reason `changed`."""
    proposal = fill_open_shifts.accept_proposal(get_actor().id, proposal_id)
    return create_json_response(serialize_proposal(proposal))


@blueprint.post("/fill-proposals/<uuid:proposal_id>/discard")
@require_roles(*PLANNER_ROLES)
@blueprint.output({}, 204)
@transactional
def discard_fill_proposal(proposal_id: UUID) -> str:
    fill_service.discard_proposal(proposal_id)
    return ""
