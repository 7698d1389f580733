"""Authenticates sockets, and dispatches the events that the domains declare."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any, cast

from flask import Flask, current_app, request
from flask_socketio import SocketIO, join_room
from pydantic import BaseModel
from pydantic_core import to_jsonable_python
from socketio.exceptions import ConnectionRefusedError

from watchpost.accounts import service
from watchpost.accounts.actor import Actor
from watchpost.accounts.auth import authenticate
from watchpost.accounts.models import ALL_ROLES, Role
from watchpost.accounts.queries import list_device_ids_with_access
from watchpost.accounts.tokens import InvalidTokenError, TokenClaims, verify_token
from watchpost.core.database import cross_company_transaction, write_transaction
from watchpost.core.discovery import import_domain_modules
from watchpost.core.error_handlers import convert_exception
from watchpost.core.errors import AuthenticationError
from watchpost.core.events import get_socket_server, get_user_room
from watchpost.core.schemas import ErrorOut
from watchpost.core.tasks import yield_to_other_requests
from watchpost.core.validation import validate_payload

_ACCESS_CHECK_BATCH_SIZE = 500


@dataclass(frozen=True)
class SocketEvent:
    """An event from the app, listed in its domain's `sockets.SOCKET_EVENTS`.

    `handle(actor, payload)` opens its own transaction. Its result is the acknowledgement, and an
    error is acknowledged as `{"error": {...}, "http_status": 422}`.
    """

    name: str
    roles: tuple[Role, ...]
    payload_schema: type[BaseModel]
    handle: Callable[[Actor, Any], object]


@dataclass(frozen=True)
class OpenSocket:
    actor: Actor
    claims: TokenClaims


def register_socket_events(app: Flask, socketio: SocketIO) -> None:
    app.extensions["open_sockets"] = {}
    socketio.on_event("connect", _accept_socket)
    socketio.on_event("disconnect", _remove_socket)
    for module in import_domain_modules("sockets"):
        for event in module.SOCKET_EVENTS:
            socketio.on_event(event.name, partial(_dispatch_event, event))


def get_open_sockets() -> dict[str, OpenSocket]:
    """Returns this process's sockets by their id."""
    return cast(dict[str, OpenSocket], current_app.extensions["open_sockets"])


def disconnect_unauthorized_sockets() -> None:
    """Checks in batches and yields between them, so that an alarm waits for one batch at most."""
    open_sockets = list(get_open_sockets().items())
    for index in range(0, len(open_sockets), _ACCESS_CHECK_BATCH_SIZE):
        _disconnect_if_unauthorized(dict(open_sockets[index : index + _ACCESS_CHECK_BATCH_SIZE]))
        yield_to_other_requests()


def _disconnect_if_unauthorized(open_sockets: dict[str, OpenSocket]) -> None:
    device_ids = {socket.claims.device_id for socket in open_sockets.values()}
    with cross_company_transaction():
        authorized_ids = set(list_device_ids_with_access(device_ids))
    for socket_id, socket in open_sockets.items():
        if socket.claims.is_expired or socket.claims.device_id not in authorized_ids:
            get_socket_server().disconnect(socket_id, ignore_queue=True)


def _get_socket_id() -> str:
    return cast(str, request.sid)  # type: ignore[attr-defined]


def _accept_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        claims = verify_token(str(token), "access")
        actor = authenticate(claims, ALL_ROLES)
    except AuthenticationError as error:
        raise ConnectionRefusedError(error.code) from error
    get_open_sockets()[_get_socket_id()] = OpenSocket(actor, claims)
    join_room(get_user_room(actor.id))
    if actor.is_planner:
        with write_transaction(actor.company_id):
            service.record_presence([actor.id])


def _remove_socket(_reason: object = None) -> None:
    get_open_sockets().pop(_get_socket_id(), None)


def _dispatch_event(event: SocketEvent, payload: object = None, *_extra: object) -> object:
    try:
        socket = get_open_sockets().get(_get_socket_id())
        if socket is None:
            raise InvalidTokenError("The socket is closed")
        actor = authenticate(socket.claims, event.roles)
        result = event.handle(actor, validate_payload(event.payload_schema, payload))
    except Exception as error:
        api_error = convert_exception(error)
        result = {"error": ErrorOut.model_validate(api_error), "http_status": api_error.status}
    return to_jsonable_python(result)
