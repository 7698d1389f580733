from collections.abc import Sequence

from watchpost.accounts.models import Role, User
from watchpost.accounts.queries import list_user_ids
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.scheduling.models import Shift
from watchpost.scheduling.values import build_slot
from watchpost.staffing.models import FillProposal
from watchpost.staffing.roster_queries import Roster, count_site_shifts
from watchpost.staffing.schemas import FillProposalOut, ProposalEntry, ProposalEntryOut
from watchpost.staffing.shift_queries import select_open_shifts
from watchpost.staffing.solver.problem import Problem


def list_fillable_shifts(proposal: FillProposal) -> list[Shift]:
    return list_rows(
        select_open_shifts().where(
            Shift.start_at >= proposal.range_start, Shift.start_at < proposal.range_end
        )
    )


def load_problem(shifts: Sequence[Shift]) -> Problem:
    guard_ids = sorted(list_user_ids(Role.GUARD))
    roster = Roster(guard_ids, shifts)
    return Problem(
        slots=[build_slot(shift) for shift in shifts],
        calendars={guard_id: roster.calendars[guard_id] for guard_id in guard_ids},
        rules=roster.rules,
        known_sites=set(count_site_shifts(shift.site_id for shift in shifts)),
    )


def read_entries(proposal: FillProposal) -> list[ProposalEntry]:
    return [ProposalEntry.model_validate(entry) for entry in proposal.entries]


def serialize_proposal(proposal: FillProposal) -> FillProposalOut:
    entries = read_entries(proposal)
    guards = get_rows_by_id(User, (entry.guard_id for entry in entries))
    return FillProposalOut(
        id=proposal.id,
        range_start=proposal.range_start,
        range_end=proposal.range_end,
        status=proposal.status,
        progress=proposal.progress,
        entries=[
            ProposalEntryOut(
                **dict(entry),
                guard_name=guards[entry.guard_id].full_name if entry.guard_id else None,
            )
            for entry in entries
        ],
    )
