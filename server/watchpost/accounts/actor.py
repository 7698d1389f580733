from dataclasses import dataclass
from uuid import UUID

from watchpost.accounts.models import PLANNER_ROLES, Role
from watchpost.core.languages import Language


@dataclass(frozen=True)
class Actor:
    """The authenticated caller, as the database describes them at the start of the request."""

    id: UUID
    company_id: UUID
    role: Role
    client_id: UUID | None
    language: Language | None
    company_language: Language
    device_id: UUID

    @property
    def is_planner(self) -> bool:
        return self.role in PLANNER_ROLES
