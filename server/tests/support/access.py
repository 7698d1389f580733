from collections.abc import Callable
from dataclasses import dataclass, field

ADMIN = ("admin",)
PLANNERS = ("admin", "supervisor")
GUARD = ("guard",)
CLIENT = ("client",)
STAFF = PLANNERS + GUARD
SIGNED_IN = STAFF + CLIENT
PUBLIC = (*SIGNED_IN, "anonymous")


@dataclass(frozen=True)
class Call:
    """A valid request. `ids` fill the path's parameters, in order."""

    ids: tuple = ()
    json: dict | None = None
    query: dict = field(default_factory=dict)
    form: dict | None = None
    headers: dict | None = None


@dataclass(frozen=True)
class AccessRule:
    """A row of the access table, listed in `ACCESS_RULES` of a module in `tests/access/`.

    `arrange(company)` creates the rows that the route needs, owned by `company.guard` and visible
    to `company.client_user`, and returns a call that succeeds for each of `roles`.
    """

    route: str
    roles: tuple[str, ...]
    arrange: Callable = lambda _company: Call()
