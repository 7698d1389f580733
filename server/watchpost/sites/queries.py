from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import PLANNER_ROLES, Role, User
from watchpost.accounts.queries import select_user_ids_with_access
from watchpost.core.database import get_session
from watchpost.core.rows import list_rows
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.sites.models import Checkpoint, Client, RetiredTag, ScanMethod, Site, SiteSupervisor
from watchpost.sites.schemas import SiteOut, SiteSummary
from watchpost.sites.tags import normalize_tag_value

IS_SITE_ARCHIVED = Site.archived | Site.client_id.in_(select(Client.id).where(Client.archived))


def select_visible_clients(actor: Actor) -> Select[Client]:
    statement = select(Client)
    return statement if actor.is_planner else statement.where(Client.id == actor.client_id)


def select_visible_sites(actor: Actor) -> Select[Site]:
    statement = select(Site)
    if actor.role == Role.CLIENT:
        return statement.where(Site.client_id == actor.client_id)
    if actor.role == Role.GUARD:
        own_shifts = select(Shift.site_id).where(
            Shift.guard_id == actor.id, Shift.status != ShiftStatus.DRAFT
        )
        return statement.where(Site.id.in_(own_shifts))
    return statement


def select_active_sites() -> Select[Site]:
    return select(Site).where(~IS_SITE_ARCHIVED)


def list_site_viewer_ids(site_id: UUID) -> list[UUID]:
    """Returns the planners, and the users of the site's client."""
    client_id = select(Site.client_id).where(Site.id == site_id).scalar_subquery()
    return list_rows(
        select_user_ids_with_access().where(
            User.role.in_(PLANNER_ROLES) | (User.client_id == client_id)
        )
    )


def get_supervisor_ids_by_site(site_ids: Collection[UUID]) -> dict[UUID, list[UUID]]:
    """Leaves out those who have since been deactivated or are no longer planners."""
    statement = (
        select(SiteSupervisor.site_id, User.id)
        .join(User, User.id == SiteSupervisor.user_id)
        .where(SiteSupervisor.site_id.in_(site_ids), User.active, User.role.in_(PLANNER_ROLES))
        .order_by(User.full_name)
    )
    supervisor_ids = defaultdict(list)
    for site_id, user_id in get_session().execute(statement):
        supervisor_ids[site_id].append(user_id)
    return supervisor_ids


def serialize_sites(actor: Actor, sites: Sequence[Site]) -> list[SiteOut | SiteSummary]:
    if not actor.is_planner:
        return [SiteSummary.model_validate(site) for site in sites]
    supervisor_ids = get_supervisor_ids_by_site([site.id for site in sites])
    return [
        SiteOut.model_validate(site).model_copy(update={"supervisor_ids": supervisor_ids[site.id]})
        for site in sites
    ]


def find_scanned_checkpoint(
    checkpoint_ids: Collection[UUID], method: ScanMethod, tag_value: str, scanned_at: datetime
) -> Checkpoint | None:
    """Returns the checkpoint among `checkpoint_ids` that had the tag at `scanned_at`."""
    value = normalize_tag_value(method, tag_value)
    candidates = select(Checkpoint).where(Checkpoint.id.in_(checkpoint_ids))
    tag_column = Checkpoint.nfc_uid if method == ScanMethod.NFC else Checkpoint.qr_code
    session = get_session()
    # A tag can move to another checkpoint, so its earlier owner takes precedence.
    return session.scalar(
        candidates.join(RetiredTag, RetiredTag.checkpoint_id == Checkpoint.id)
        .where(
            RetiredTag.method == method,
            RetiredTag.value == value,
            RetiredTag.retired_at > scanned_at,
        )
        .order_by(RetiredTag.retired_at)
    ) or session.scalar(candidates.where(tag_column == value))
