"""The states of a proposal: running, then ready or failed, then accepted or discarded."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete, select

from watchpost.accounts.models import Company
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_company_id, get_session
from watchpost.core.errors import RuleError
from watchpost.core.rows import add_row, list_rows, lock_row
from watchpost.staffing.models import FillProposal, ProposalStatus
from watchpost.staffing.schemas import FillProposalCreate, ProposalEntry

HEARTBEAT_TIMEOUT = timedelta(seconds=30)
_RETENTION_PERIOD = timedelta(days=1)


def create_proposal(body: FillProposalCreate) -> FillProposal:
    """Discards a running proposal, so that a company has at most one solver at work."""
    lock_row(Company, get_company_id())
    for proposal_id in list_rows(select(FillProposal.id).filter_by(status=ProposalStatus.RUNNING)):
        discard_proposal(proposal_id)
    oldest_time = get_current_time() - _RETENTION_PERIOD
    get_session().execute(delete(FillProposal).where(FillProposal.created_at < oldest_time))
    return add_row(FillProposal(range_start=body.range_start, range_end=body.range_end))


def record_progress(proposal_id: UUID, progress: float) -> bool:
    """Returns whether the solver should continue."""
    proposal = lock_row(FillProposal, proposal_id)
    proposal.progress, proposal.heartbeat_at = progress, get_current_time()
    return proposal.status == ProposalStatus.RUNNING


def complete_proposal(proposal_id: UUID, entries: Sequence[ProposalEntry]) -> None:
    proposal = lock_row(FillProposal, proposal_id)
    if proposal.status == ProposalStatus.RUNNING:
        store_entries(proposal, ProposalStatus.READY, entries)


def fail_proposal(proposal_id: UUID) -> None:
    proposal = lock_row(FillProposal, proposal_id)
    if proposal.status == ProposalStatus.RUNNING:
        proposal.status = ProposalStatus.FAILED


def discard_proposal(proposal_id: UUID) -> None:
    proposal = lock_row(FillProposal, proposal_id)
    if proposal.status != ProposalStatus.ACCEPTED:
        proposal.status = ProposalStatus.DISCARDED


def lock_ready_proposal(proposal_id: UUID) -> FillProposal:
    proposal = lock_row(FillProposal, proposal_id)
    if proposal.status != ProposalStatus.READY:
        raise RuleError(
            "proposal_not_ready",
            _("This proposal can no longer be accepted."),
            f"Proposal id={proposal_id} has status={proposal.status}, expected ready",
        )
    return proposal


def store_entries(
    proposal: FillProposal, status: ProposalStatus, entries: Sequence[ProposalEntry]
) -> None:
    proposal.status, proposal.progress = status, 1
    proposal.entries = [entry.model_dump(mode="json") for entry in entries]
