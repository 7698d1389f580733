from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import aliased

from watchpost.accounts.models import User
from watchpost.core.clock import get_current_time
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.instructions.models import HandoverNote, InstructionAcknowledgement, SiteInstruction
from watchpost.instructions.schemas import (
    HandoverNoteOut,
    InstructionOut,
    InstructionOverview,
    InstructionReader,
    SiteBriefing,
)
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.scheduling.queries import select_shifts_in_range
from watchpost.sites.models import Site

_HANDOVER_NOTE_MAX_AGE = timedelta(days=7)
_UPCOMING_SHIFT_RANGE = timedelta(days=14)

_OTHER_VERSION = aliased(SiteInstruction)
_LAST_VERSION = (
    select(func.max(_OTHER_VERSION.version))
    .where(_OTHER_VERSION.site_id == SiteInstruction.site_id)
    .scalar_subquery()
)
_SELECT_CURRENT_INSTRUCTIONS = select(SiteInstruction).where(
    SiteInstruction.site_id.in_(bindparam("site_ids")), SiteInstruction.version == _LAST_VERSION
)


def get_current_instructions(site_ids: Collection[UUID]) -> dict[UUID, SiteInstruction]:
    instructions = list_rows(_SELECT_CURRENT_INSTRUCTIONS, site_ids=list(site_ids))
    return {instruction.site_id: instruction for instruction in instructions}


def list_upcoming_guard_ids(site_id: UUID) -> set[UUID]:
    """Returns the guards whose phones hold the site's briefing."""
    return {shift.guard_id for shift in _list_upcoming_shifts(site_id) if shift.guard_id}


def list_current_and_next_guard_ids(site_id: UUID) -> set[UUID]:
    current_time = get_current_time()
    shifts = _list_upcoming_shifts(site_id)
    later_starts = [shift.start_at for shift in shifts if shift.start_at > current_time]
    next_start = min(later_starts, default=current_time)
    return {shift.guard_id for shift in shifts if shift.guard_id and shift.start_at <= next_start}


def get_instruction_overview(site: Site) -> InstructionOverview:
    instruction = get_current_instructions([site.id]).get(site.id)
    if instruction is None:
        return InstructionOverview(site_name=site.name, instruction=None, readers=[])

    statement = select(InstructionAcknowledgement).filter_by(instruction_id=instruction.id)
    times_by_guard = {row.guard_id: row.acknowledged_at for row in list_rows(statement)}
    guards = get_rows_by_id(User, [*times_by_guard, *list_upcoming_guard_ids(site.id)])
    return InstructionOverview(
        site_name=site.name,
        instruction=InstructionOut.model_validate(instruction),
        readers=[
            InstructionReader(
                guard_id=guard.id,
                guard_name=guard.full_name,
                acknowledged_at=times_by_guard.get(guard.id),
            )
            for guard in sorted(guards.values(), key=lambda guard: guard.full_name)
        ],
    )


def list_site_briefings(guard_id: UUID, site_ids: Collection[UUID]) -> list[SiteBriefing]:
    """`site_ids` are the sites of the guard's offline snapshot."""
    instructions = get_current_instructions(site_ids)
    acknowledgements = select(InstructionAcknowledgement).where(
        InstructionAcknowledgement.instruction_id.in_([row.id for row in instructions.values()]),
        InstructionAcknowledgement.guard_id == guard_id,
    )
    times_by_instruction = {
        row.instruction_id: row.acknowledged_at for row in list_rows(acknowledgements)
    }
    notes = _list_recent_handover_notes(site_ids)

    def build_briefing(site_id: UUID) -> SiteBriefing:
        instruction = instructions.get(site_id)
        return SiteBriefing(
            site_id=site_id,
            instruction=InstructionOut.model_validate(instruction) if instruction else None,
            acknowledged_at=times_by_instruction.get(instruction.id) if instruction else None,
            handover_notes=[note for note in notes if note.site_id == site_id],
        )

    return [build_briefing(site_id) for site_id in site_ids]


def serialize_handover_notes(notes: Sequence[HandoverNote]) -> list[HandoverNoteOut]:
    guards = get_rows_by_id(User, [note.guard_id for note in notes])
    return [
        HandoverNoteOut(
            id=note.id,
            site_id=note.site_id,
            guard_id=note.guard_id,
            guard_name=guards[note.guard_id].full_name,
            text=note.text,
            occurred_at=note.occurred_at,
        )
        for note in notes
    ]


def _list_recent_handover_notes(site_ids: Collection[UUID]) -> list[HandoverNoteOut]:
    statement = select(HandoverNote).where(
        HandoverNote.site_id.in_(site_ids),
        HandoverNote.occurred_at > get_current_time() - _HANDOVER_NOTE_MAX_AGE,
    )
    return serialize_handover_notes(list_rows(statement.order_by(HandoverNote.occurred_at.desc())))


def _list_upcoming_shifts(site_id: UUID) -> list[Shift]:
    current_time = get_current_time()
    return list_rows(
        select_shifts_in_range(current_time, current_time + _UPCOMING_SHIFT_RANGE).where(
            Shift.site_id == site_id,
            Shift.guard_id.is_not(None),
            Shift.status.in_([ShiftStatus.PUBLISHED, ShiftStatus.IN_PROGRESS]),
        )
    )
