from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.accounts.models import Company, User
from watchpost.accounts.queries import list_planner_ids
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_company_id
from watchpost.core.errors import RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.field_items import FieldItem
from watchpost.core.files import delete_file_after_commit
from watchpost.core.rows import add_row, find_row, get_row, lock_row, update_row
from watchpost.incidents.labels import get_category_label, get_severity_label
from watchpost.incidents.models import MAX_PHOTO_COUNT, Incident, IncidentPhoto
from watchpost.incidents.queries import (
    can_client_see_details,
    find_photo,
    get_incident_client,
    get_photos_by_incident,
)
from watchpost.incidents.schemas import IncidentCreate, IncidentUpdate
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users
from watchpost.scheduling.queries import get_field_shift
from watchpost.sites.field_queries import get_field_site
from watchpost.sites.models import Site
from watchpost.sites.queries import list_site_viewer_ids


def create_incident(item: FieldItem[IncidentCreate]) -> Incident:
    payload = item.payload
    site = get_field_site(item.user_id, payload.site_id)
    if payload.shift_id:
        get_field_shift(item.user_id, payload.shift_id)
    incident = add_row(
        Incident(
            id=item.id,
            number=_reserve_number(),
            guard_id=item.user_id,
            **payload.model_dump(exclude={"mock_location"}),
        )
    )
    _notify_planners(incident, site)
    _emit_incident_changed(incident)
    return incident


def update_incident(actor_id: UUID, incident: Incident, body: IncidentUpdate) -> None:
    update_row(incident, body.get_changes("released"))
    is_released = body.get_changes().get("released")
    if is_released is not None and is_released != (incident.released_at is not None):
        incident.changed_at = get_current_time()
        incident.released_at = incident.changed_at if is_released else None
        incident.released_by = actor_id if is_released else None
    _emit_incident_changed(incident)


def add_photo(photo: IncidentPhoto) -> IncidentPhoto:
    """Returns the earlier photo, and deletes the files of `photo`, if its id is already stored."""
    incident = lock_row(Incident, photo.incident_id)
    if earlier_photo := find_photo(incident.id, photo.id):
        delete_file_after_commit(photo.stored_name)
        delete_file_after_commit(photo.thumbnail_stored_name)
        return earlier_photo

    photo.photo_index = len(get_photos_by_incident([incident.id])[incident.id])
    if photo.photo_index >= MAX_PHOTO_COUNT:
        raise RuleError(
            "too_many_photos",
            _("An incident can have at most %(limit)s photos.", limit=MAX_PHOTO_COUNT),
            f"incident_id={incident.id} already has {MAX_PHOTO_COUNT} photos",
        )
    if can_client_see_details(incident, get_incident_client(incident)):
        incident.changed_at = get_current_time()
    _emit_incident_changed(incident)
    return add_row(photo)


def _reserve_number() -> int:
    """Unlike a database sequence, this leaves no gap when the transaction is rolled back."""
    lock_row(Company, get_company_id())
    last_number = find_row(select(Incident.number).order_by(Incident.number.desc()))
    return (last_number or 0) + 1


def _notify_planners(incident: Incident, site: Site) -> None:
    guard = get_row(User, incident.guard_id)

    def build_text() -> tuple[str, str]:
        title = _("Incident at %(site)s", site=site.name)
        labels = get_category_label(incident.category), get_severity_label(incident.severity)
        return title, " · ".join([*labels, guard.full_name])

    notify_users(
        list_planner_ids(),
        type="incident_reported",
        category=Category.INCIDENTS,
        build_text=build_text,
        subject={"incident_id": incident.id},
    )


def _emit_incident_changed(incident: Incident) -> None:
    recipient_ids = [*list_site_viewer_ids(incident.site_id), incident.guard_id]
    emit_after_commit("incident:changed", {"id": incident.id}, recipient_ids)
