from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import PLANNER_ROLES, Company, Device, Role, User
from watchpost.accounts.schemas import MeOut
from watchpost.accounts.tokens import InvalidTokenError
from watchpost.core.database import get_company_id, get_session
from watchpost.core.languages import Language
from watchpost.core.rows import find_row, get_row, list_rows
from watchpost.sites.models import Client

# A client user loses access while their client is archived.
_HAS_ACCESS = User.active & ~(
    select(Client.id).where(Client.id == User.client_id, Client.archived).exists()
)

_SELECT_ACTORS = (
    select(
        User.id,
        User.company_id,
        User.role,
        User.client_id,
        User.language,
        Company.language,
        Device.id,
    )
    .join(Device, Device.user_id == User.id)
    .join(Company, Company.id == User.company_id)
    .where(_HAS_ACCESS)
)
_SELECT_ACTOR = _SELECT_ACTORS.where(Device.id == bindparam("device_id"))
_SELECT_USER_IDS = select(User.id).where(_HAS_ACCESS, User.role.in_(bindparam("roles")))


def get_company() -> Company:
    return get_row(Company, get_company_id())


def select_users_with_access() -> Select[User]:
    return select(User).where(_HAS_ACCESS)


def select_user_ids_with_access() -> Select[UUID]:
    return select(User.id).where(_HAS_ACCESS)


def find_user_with_access(email: str) -> User | None:
    return find_row(select_users_with_access().where(User.email == email))


def find_actor(device_id: UUID) -> Actor | None:
    row = get_session().execute(_SELECT_ACTOR, {"device_id": device_id}).first()
    return Actor(*row) if row else None


def list_device_ids_with_access(device_ids: Collection[UUID]) -> list[UUID]:
    statement = select(Device.id).join(User, Device.user_id == User.id).where(_HAS_ACCESS)
    return list_rows(statement.where(Device.id.in_(device_ids)))


def list_user_ids(*roles: Role) -> list[UUID]:
    return list_rows(_SELECT_USER_IDS, roles=roles)


def list_planner_ids() -> list[UUID]:
    return list_user_ids(*PLANNER_ROLES)


def list_client_user_ids(client_id: UUID) -> list[UUID]:
    return list_rows(select_user_ids_with_access().where(User.client_id == client_id))


def list_push_tokens(user_id: UUID) -> list[str]:
    tokens = list_rows(select(Device.push_token).where(Device.user_id == user_id))
    return [token for token in tokens if token]


def get_user_language(user: User, company: Company) -> Language:
    return user.language or user.device_language or company.language


def serialize_me(actor: Actor) -> MeOut:
    statement = select(User, Device.push_token).join(Device, Device.user_id == User.id)
    row = get_session().execute(statement.where(Device.id == actor.device_id)).first()
    if row is None:
        raise InvalidTokenError(f"device_id={actor.device_id} is revoked")
    return MeOut.model_validate(row.User).model_copy(update={"push_token": row.push_token})
