from contextlib import suppress
from uuid import UUID

from sqlalchemy import select

from watchpost.accounts import invitations, queries, service, sign_in
from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import ALL_ROLES, PLANNER_ROLES, Company, Role, User
from watchpost.accounts.schemas import (
    CompanyOut,
    CompanyUpdate,
    DeactivationImpact,
    MeOut,
    MeUpdate,
    UserCreate,
    UserOut,
    UserPage,
    UserQuery,
    UserUpdate,
)
from watchpost.core.database import read_transaction, write_transaction
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import RowPage, paginate
from watchpost.core.rows import get_row
from watchpost.workflows import change_user

me_blueprint = create_blueprint("me")
company_blueprint = create_blueprint("company")
users_blueprint = create_blueprint("users")


@me_blueprint.get("/me")
@require_roles(*ALL_ROLES)
@me_blueprint.output(MeOut)
@transactional
def get_me() -> MeOut:
    return queries.serialize_me(get_actor())


@me_blueprint.patch("/me")
@require_roles(*ALL_ROLES)
@me_blueprint.input(MeUpdate, arg_name="body")
@me_blueprint.output(MeOut)
def update_me(body: MeUpdate) -> MeOut:
    actor = get_actor()
    if "push_token" in body.model_fields_set:
        sign_in.register_push_token(actor, body.push_token)
    with write_transaction(actor.company_id):
        service.update_me(actor, body)
        return queries.serialize_me(actor)


@company_blueprint.get("/company")
@require_roles(*ALL_ROLES)
@company_blueprint.output(CompanyOut)
@transactional
def get_company() -> Company:
    return queries.get_company()


@company_blueprint.patch("/company")
@require_roles(Role.ADMIN)
@company_blueprint.input(CompanyUpdate, arg_name="body")
@company_blueprint.output(CompanyOut)
@transactional
def update_company(body: CompanyUpdate) -> Company:
    """Changes settings. Giving a name and a time zone completes the company's setup."""
    return service.update_company(body)


@users_blueprint.get("/users")
@require_roles(*PLANNER_ROLES)
@users_blueprint.input(UserQuery, location="query", arg_name="query")
@users_blueprint.output(UserPage)
@transactional
def list_users(query: UserQuery) -> RowPage[User]:
    filters = query.get_filters("role", "client_id", "active")
    return paginate(select(User).filter_by(**filters), query, [User.full_name, User.id])


@users_blueprint.post("/users")
@require_roles(*PLANNER_ROLES)
@users_blueprint.input(UserCreate, arg_name="body")
@users_blueprint.output(UserOut, 201)
def invite_user(body: UserCreate) -> User:
    """Creates a user and mails the invitation. If the mail fails, `invitation_sent_at` is null."""
    actor = get_actor()
    service.check_can_manage(actor, body.role)
    with write_transaction(actor.company_id):
        user = service.create_user(body)
    with suppress(invitations.MailUnavailableError):
        user = invitations.send_invitation(actor.company_id, user.id)
    return user


@users_blueprint.get("/users/<uuid:user_id>")
@require_roles(*PLANNER_ROLES)
@users_blueprint.output(UserOut)
@transactional
def get_user(user_id: UUID) -> User:
    return get_row(User, user_id)


@users_blueprint.patch("/users/<uuid:user_id>")
@require_roles(*PLANNER_ROLES)
@users_blueprint.input(UserUpdate, arg_name="body")
@users_blueprint.output(UserOut)
@transactional
def update_user(user_id: UUID, body: UserUpdate) -> User:
    """Changes a user. A guard who is deactivated or gets another role loses their future shifts."""
    return change_user.change_user(get_actor(), user_id, body)


@users_blueprint.post("/users/<uuid:user_id>/invitation")
@require_roles(*PLANNER_ROLES)
@users_blueprint.output(UserOut)
def resend_invitation(user_id: UUID) -> User:
    actor = get_actor()
    with read_transaction(actor.company_id):
        service.check_can_manage(actor, get_row(User, user_id).role)
    return invitations.send_invitation(actor.company_id, user_id)


@users_blueprint.get("/users/<uuid:user_id>/deactivation-impact")
@require_roles(*PLANNER_ROLES)
@users_blueprint.output(DeactivationImpact)
@transactional
def get_deactivation_impact(user_id: UUID) -> DeactivationImpact:
    return change_user.get_deactivation_impact(get_row(User, user_id))
