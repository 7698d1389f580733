from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask_babel import gettext as _
from sqlalchemy import delete, select, update

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import ALL_ROLES, Company, Device, MailCode, Role, User
from watchpost.accounts.queries import get_company, list_planner_ids, list_user_ids
from watchpost.accounts.schemas import CompanyUpdate, MeUpdate, UserCreate, UserUpdate
from watchpost.accounts.validation import UserChecker
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_company_id, get_session
from watchpost.core.errors import ForbiddenError, RuleError
from watchpost.core.events import emit_after_commit, stop_events_after_commit
from watchpost.core.rows import add_rows, get_row, lock_row, update_row

_PRESENCE_DURATION = timedelta(seconds=25)


def update_company(body: CompanyUpdate) -> Company:
    company = get_company()
    update_row(company, body.get_changes())
    if company.name and "timezone" in body.model_fields_set:
        company.setup_completed = True
    emit_after_commit("company:changed", {}, list_user_ids(*ALL_ROLES))
    return company


def update_me(actor: Actor, body: MeUpdate) -> None:
    if "on_duty" in body.model_fields_set and not actor.is_planner:
        raise ForbiddenError(f"role={actor.role} cannot set on_duty")
    user = get_row(User, actor.id)
    update_row(user, body.get_changes("push_token"))
    emit_user_changed(user)


def create_user(body: UserCreate) -> User:
    return create_users([body])[0]


def create_users(bodies: Sequence[UserCreate]) -> list[User]:
    _lock_staff()
    users = [User(id=uuid4(), **body.model_dump()) for body in bodies]
    _validate_users(users)
    add_rows(users)
    payload = {"user_id": users[0].id} if len(users) == 1 else {}
    emit_after_commit("user:changed", payload, list_planner_ids())
    return users


def update_user(user_id: UUID, body: UserUpdate) -> User:
    _lock_staff()
    user = get_row(User, user_id, select(User).where(User.deleted_at.is_(None)))
    changes = body.get_changes()
    if changes.get("email", user.email) != user.email:
        _reset_invitation(user)
    if changes.get("role", user.role) != Role.ADMIN or changes.get("active") is False:
        check_not_last_admin(user)
    if changes.get("role", Role.CLIENT) != Role.CLIENT:
        changes.setdefault("client_id", None)

    with get_session().no_autoflush:
        update_row(user, changes)
        _validate_users([user])
    if not user.active:
        revoke_access(user)
    emit_user_changed(user)
    return user


def check_can_manage(actor: Actor, *affected_roles: Role) -> None:
    if actor.role != Role.ADMIN and Role.ADMIN in affected_roles:
        raise ForbiddenError(f"role={actor.role} cannot create or change an admin")


def check_not_last_admin(user: User) -> None:
    if list_user_ids(Role.ADMIN) == [user.id]:
        raise RuleError(
            "last_admin",
            _("The company needs at least one active administrator."),
            f"user_id={user.id} is the last active admin",
        )


def revoke_access(user: User) -> None:
    user.on_duty = False
    get_session().execute(delete(Device).where(Device.user_id == user.id))
    get_session().execute(delete(MailCode).where(MailCode.user_id == user.id))
    stop_events_after_commit(user.id)


def record_presence(user_ids: Collection[UUID]) -> None:
    connected_until = get_current_time() + _PRESENCE_DURATION
    get_session().execute(
        update(User).where(User.id.in_(user_ids)).values(connected_until=connected_until)
    )


def delete_expired_credentials(current_time: datetime) -> None:
    get_session().execute(delete(MailCode).where(MailCode.expires_at <= current_time))
    get_session().execute(delete(Device).where(Device.expires_at <= datetime.now(UTC)))


def emit_user_changed(user: User) -> None:
    emit_after_commit("user:changed", {"user_id": user.id}, [user.id, *list_planner_ids()])


def _lock_staff() -> None:
    """Serializes the checks for the last admin and the next employee number."""
    lock_row(Company, get_company_id())


def _reset_invitation(user: User) -> None:
    if user.joined_at:
        # A planner who could change it could take over the account by magic link.
        raise RuleError(
            "email_locked",
            _("The e-mail address cannot be changed after the first sign-in."),
            f"user_id={user.id} has joined_at={user.joined_at}",
            field="email",
        )
    get_session().execute(delete(MailCode).where(MailCode.user_id == user.id))
    user.invitation_sent_at = None


def _validate_users(users: Sequence[User]) -> None:
    checker = UserChecker(users)
    for user in users:
        checker.accept_user(user)
    checker.assign_employee_numbers(users)
