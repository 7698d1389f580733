import re
from collections.abc import Callable
from dataclasses import dataclass, field
from importlib import import_module
from pathlib import Path

from pydantic_core import to_jsonable_python

from tests.support.http import ApiClient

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


def list_access_rules():
    return [
        rule
        for path in sorted(Path(__file__).parents[1].glob("access/*_rules.py"))
        for rule in import_module(f"tests.access.{path.stem}").ACCESS_RULES
    ]


def get_caller(company, role):
    if role == "anonymous":
        return ApiClient(company.app)
    return company.client_user if role == "client" else getattr(company, role)


def send_call(caller, rule, call):
    method, path = rule.route.split()
    return caller.request(
        method,
        re.sub(r"\{\w+\}", "{}", path).format(*call.ids),
        call.headers,
        query_string=to_jsonable_python(call.query),
        **({"data": call.form} if call.form else {"json": to_jsonable_python(call.json)}),
    )
