"""Authentication and the transaction of a request."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from flask import g, request

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import Role
from watchpost.accounts.queries import find_actor
from watchpost.accounts.tokens import InvalidTokenError, TokenClaims, TokenType, verify_token
from watchpost.core.database import cross_company_transaction, read_transaction, write_transaction
from watchpost.core.errors import ForbiddenError
from watchpost.core.http import View
from watchpost.core.languages import Language, get_request_language


def get_actor() -> Actor:
    return cast(Actor, g.actor)


def select_language() -> Language:
    actor: Actor | None = g.get("actor")
    if actor is None:
        return get_request_language() or Language.ENGLISH
    return actor.language or get_request_language() or actor.company_language


def verify_bearer_token(expected_type: TokenType) -> TokenClaims:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise InvalidTokenError("The Authorization header has no bearer token")
    return verify_token(token, expected_type)


def authenticate(claims: TokenClaims, roles: tuple[Role, ...]) -> Actor:
    with cross_company_transaction():
        actor = find_actor(claims.device_id)
    if actor is None:
        raise InvalidTokenError(
            f"device_id={claims.device_id} is revoked or its user has no access"
        )
    g.actor = actor
    if actor.role not in roles:
        raise ForbiddenError(f"role={actor.role} is not one of {', '.join(roles)}")
    return actor


def require_roles(*roles: Role) -> Callable[[View], View]:
    """Authenticates the caller. Place it directly below the route decorator."""

    def decorate(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            authenticate(verify_bearer_token("access"), roles)
            return view(*args, **kwargs)

        call_view.allowed_roles = roles  # type: ignore[attr-defined]
        return call_view

    return decorate


def transactional(view: View) -> View:
    """Runs the view in one transaction of the caller's company, which for a GET is read-only.

    Place it last, so that the transaction opens after the body has been read. A view that hashes,
    converts images or sends mail opens its transactions itself.
    """

    @wraps(view)
    def call_view(*args: Any, **kwargs: Any) -> Any:
        is_read = request.method in ("GET", "HEAD")
        open_transaction = read_transaction if is_read else write_transaction
        with open_transaction(get_actor().company_id):
            return view(*args, **kwargs)

    return call_view
