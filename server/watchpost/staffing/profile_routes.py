from uuid import UUID

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import STAFF_ROLES
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.core.schemas import PageQuery
from watchpost.staffing import profile_queries, profile_service
from watchpost.staffing.models import AvailabilityDay, Licence
from watchpost.staffing.profile_queries import get_visible_guard, serialize_licence
from watchpost.staffing.schemas import (
    AvailabilityDayOut,
    AvailabilityDayUpdate,
    AvailabilityOut,
    LicenceCreate,
    LicenceOut,
    LicencePage,
    LicenceUpdate,
)

blueprint = create_blueprint("staffing", name="guard_profiles")


@blueprint.get("/users/<uuid:user_id>/availability")
@require_roles(*STAFF_ROLES)
@blueprint.output(AvailabilityOut)
@transactional
def get_availability(user_id: UUID) -> AvailabilityOut:
    return profile_queries.get_availability(get_visible_guard(get_actor(), user_id))


@blueprint.put("/users/<uuid:user_id>/availability")
@require_roles(*STAFF_ROLES)
@blueprint.input(AvailabilityDayUpdate, arg_name="body")
@blueprint.output(AvailabilityDayOut)
@transactional
def set_availability(user_id: UUID, body: AvailabilityDayUpdate) -> AvailabilityDayOut:
    """Sets one weekday or one date. A date takes precedence over its weekday."""
    guard = get_visible_guard(get_actor(), user_id)
    return AvailabilityDayOut.model_validate(profile_service.set_availability(guard.id, body))


@blueprint.delete("/availability-days/<uuid:day_id>")
@require_roles(*STAFF_ROLES)
@blueprint.output({}, 204)
@transactional
def delete_availability_day(day_id: UUID) -> str:
    day = get_row(AvailabilityDay, day_id, profile_queries.select_visible_days(get_actor()))
    profile_service.delete_profile_row(day)
    return ""


@blueprint.get("/users/<uuid:user_id>/licences")
@require_roles(*STAFF_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(LicencePage)
@transactional
def list_licences(user_id: UUID, query: PageQuery) -> LicencePage:
    guard = get_visible_guard(get_actor(), user_id)
    statement = profile_queries.select_visible_licences(get_actor()).filter_by(guard_id=guard.id)
    page = paginate(statement, query, [Licence.expiry_date, Licence.id])
    return LicencePage(
        items=[serialize_licence(licence) for licence in page.items],
        next_cursor=page.next_cursor,
        guard_name=guard.full_name,
        required_types=profile_queries.list_required_licence_types(),
    )


@blueprint.post("/users/<uuid:user_id>/licences")
@require_roles(*STAFF_ROLES)
@blueprint.input(LicenceCreate, arg_name="body")
@blueprint.output(LicenceOut, 201)
@transactional
def create_licence(user_id: UUID, body: LicenceCreate) -> LicenceOut:
    guard = get_visible_guard(get_actor(), user_id)
    return serialize_licence(profile_service.create_licence(guard.id, body))


@blueprint.patch("/licences/<uuid:licence_id>")
@require_roles(*STAFF_ROLES)
@blueprint.input(LicenceUpdate, arg_name="body")
@blueprint.output(LicenceOut)
@transactional
def update_licence(licence_id: UUID, body: LicenceUpdate) -> LicenceOut:
    return serialize_licence(profile_service.update_licence(_get_visible_licence(licence_id), body))


@blueprint.delete("/licences/<uuid:licence_id>")
@require_roles(*STAFF_ROLES)
@blueprint.output({}, 204)
@transactional
def delete_licence(licence_id: UUID) -> str:
    profile_service.delete_profile_row(_get_visible_licence(licence_id))
    return ""


def _get_visible_licence(licence_id: UUID) -> Licence:
    return get_row(Licence, licence_id, profile_queries.select_visible_licences(get_actor()))
