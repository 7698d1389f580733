from uuid import UUID

from watchpost.accounts.models import Role
from watchpost.accounts.queries import list_user_ids
from watchpost.core.database import read_transaction, run_after_commit, write_transaction
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.core.tasks import run_in_background
from watchpost.scheduling import service as scheduling_service
from watchpost.scheduling.locks import lock_shifts
from watchpost.scheduling.models import Shift
from watchpost.scheduling.values import build_slot
from watchpost.staffing import fill_queries, fill_service
from watchpost.staffing.models import FillProposal, ProposalStatus
from watchpost.staffing.roster_queries import Roster, serialize_shifts
from watchpost.staffing.schemas import FillProposalCreate, OpenReason, ProposalEntry, StaffingShift
from watchpost.staffing.shift_queries import select_open_shifts
from watchpost.staffing.solver.problem import Outcome
from watchpost.staffing.solver.process import solve_in_subprocess


def start_proposal(body: FillProposalCreate) -> FillProposal:
    proposal = fill_service.create_proposal(body)
    run_after_commit(lambda: run_in_background(lambda: _run_proposal(proposal)))
    return proposal


def accept_proposal(planner_id: UUID, proposal_id: UUID) -> FillProposal:
    proposal = fill_service.lock_ready_proposal(proposal_id)
    entries = fill_queries.read_entries(proposal)
    guard_ids = _lock_valid_assignments(
        {entry.shift.id: entry.guard_id for entry in entries if entry.guard_id}
    )
    scheduling_service.assign_guards(planner_id, guard_ids)
    assigned_ids = {shift.id for shift in guard_ids}
    for entry in entries:
        if entry.guard_id and entry.shift.id not in assigned_ids:
            entry.guard_id, entry.knows_site = None, False
            entry.reasons = [OpenReason(code="changed", guard_count=0)]
    fill_service.store_entries(proposal, ProposalStatus.ACCEPTED, entries)
    return proposal


def _run_proposal(proposal: FillProposal) -> None:
    """Opens its own transactions, and holds none while the solver works."""
    try:
        entries = _compute_entries(proposal)
    except Exception:
        with write_transaction(proposal.company_id):
            fill_service.fail_proposal(proposal.id)
        raise
    with write_transaction(proposal.company_id):
        fill_service.complete_proposal(proposal.id, entries)


def _compute_entries(proposal: FillProposal) -> list[ProposalEntry]:
    with read_transaction(proposal.company_id):
        shifts = fill_queries.list_fillable_shifts(proposal)
        if not shifts:
            return []
        summaries = {summary.id: summary for summary in serialize_shifts(shifts)}
        problem = fill_queries.load_problem(shifts)

    def report_progress(progress: float) -> bool:
        with write_transaction(proposal.company_id):
            return fill_service.record_progress(proposal.id, progress)

    outcomes = solve_in_subprocess(problem, report_progress)
    return [_build_entry(summaries[outcome.shift_id], outcome) for outcome in outcomes]


def _build_entry(shift: StaffingShift, outcome: Outcome) -> ProposalEntry:
    reasons = [{"code": code, "guard_count": count} for code, count in outcome.reasons]
    return ProposalEntry(
        shift=shift,
        guard_id=outcome.guard_id,
        knows_site=outcome.knows_site,
        reasons=[OpenReason.model_validate(reason) for reason in reasons],
    )


def _lock_valid_assignments(guard_ids: dict[UUID, UUID]) -> dict[Shift, UUID]:
    """Keeps the assignments whose shift is still open and whose guard is still eligible."""
    lock_shifts(list(get_rows_by_id(Shift, guard_ids).values()), guard_ids.values())
    shifts = list_rows(select_open_shifts().where(Shift.id.in_(guard_ids)))
    if not shifts:
        return {}
    active_ids = set(list_user_ids(Role.GUARD))
    roster, valid_assignments = Roster(active_ids, shifts), {}
    for shift in shifts:
        guard_id = guard_ids[shift.id]
        if guard_id in active_ids and roster.is_eligible(guard_id, shift):
            roster.calendars[guard_id].add_slot(build_slot(shift))
            valid_assignments[shift] = guard_id
    return valid_assignments
