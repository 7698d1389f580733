from uuid import UUID

from sqlalchemy import select

from watchpost.core.rows import get_row
from watchpost.scheduling.models import Shift, ShiftRevision, ShiftStatus
from watchpost.sites.models import Site


def get_field_site(guard_id: UUID, site_id: UUID) -> Site:
    """Returns the site that a field item of the guard names, or raises `NotFoundError`.

    Revisions count, because a shift can be moved or reassigned while the phone is offline.
    """
    shifts = select(Shift.id).where(
        Shift.site_id == site_id, Shift.guard_id == guard_id, Shift.status != ShiftStatus.DRAFT
    )
    revisions = select(ShiftRevision.id).where(
        ShiftRevision.site_id == site_id, ShiftRevision.guard_id == guard_id
    )
    return get_row(Site, site_id, select(Site).where(shifts.exists() | revisions.exists()))
