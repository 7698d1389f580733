from collections.abc import Iterable
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.accounts.models import User
from watchpost.accounts.queries import list_planner_ids
from watchpost.core.errors import RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.field_items import FieldItem
from watchpost.core.rows import add_row, find_row, get_row, lock_row
from watchpost.instructions import queries
from watchpost.instructions.models import HandoverNote, InstructionAcknowledgement, SiteInstruction
from watchpost.instructions.schemas import (
    AcknowledgementCreate,
    HandoverNoteCreate,
    InstructionUpdate,
)
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users
from watchpost.sites.field_queries import get_field_site
from watchpost.sites.models import Site


def publish_instruction(actor_id: UUID, site_id: UUID, body: InstructionUpdate) -> SiteInstruction:
    """Adds a version, unless `body` equals the current one, which keeps its acknowledgements."""
    site = lock_row(Site, site_id)
    current = queries.get_current_instructions([site.id]).get(site.id)
    contacts = [contact.model_dump() for contact in body.emergency_contacts]
    if current and current.text == body.text and current.emergency_contacts == contacts:
        return current

    current_version = current.version if current else 0
    if body.expected_version not in (None, current_version):
        raise RuleError(
            "stale_instruction",
            _("Someone else has changed these instructions. Read their version first."),
            f"expected_version={body.expected_version}, but the current one is {current_version}",
        )
    instruction = SiteInstruction(
        site_id=site.id,
        version=current_version + 1,
        text=body.text,
        emergency_contacts=contacts,
        created_by=actor_id,
    )
    guard_ids = queries.list_upcoming_guard_ids(site.id)
    notify_users(
        guard_ids,
        type="instructions_changed",
        category=Category.SHIFTS,
        build_text=lambda: (
            _("New instructions for %(site)s", site=site.name),
            _("Read and acknowledge them before your next shift."),
        ),
        subject={"site_id": site.id},
    )
    _emit_instruction_changed(guard_ids)
    return add_row(instruction)


def acknowledge_instruction(item: FieldItem[AcknowledgementCreate]) -> None:
    """The first acknowledgement stands, also when a second phone sends another."""
    instruction = lock_row(SiteInstruction, item.payload.instruction_id)
    get_field_site(item.user_id, instruction.site_id)
    key = {"instruction_id": instruction.id, "guard_id": item.user_id}
    if find_row(select(InstructionAcknowledgement).filter_by(**key)):
        return
    add_row(InstructionAcknowledgement(id=item.id, acknowledged_at=item.payload.occurred_at, **key))
    _emit_instruction_changed([item.user_id])


def create_handover_note(item: FieldItem[HandoverNoteCreate]) -> None:
    site = get_field_site(item.user_id, item.payload.site_id)
    guard = get_row(User, item.user_id)
    add_row(HandoverNote(id=item.id, guard_id=guard.id, **item.payload.model_dump()))
    notify_users(
        queries.list_current_and_next_guard_ids(site.id) - {guard.id},
        type="handover_note",
        category=Category.SHIFTS,
        build_text=lambda: (
            _("Handover note for %(site)s", site=site.name),
            _("%(name)s left a note.", name=guard.full_name),
        ),
        subject={"handover_note_id": item.id, "site_id": site.id},
    )
    _emit_instruction_changed(queries.list_upcoming_guard_ids(site.id))


def _emit_instruction_changed(guard_ids: Iterable[UUID]) -> None:
    emit_after_commit("instruction:changed", {}, [*list_planner_ids(), *guard_ids])
