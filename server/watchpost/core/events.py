"""Socket events. Each socket is in one room, that of its user."""

from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from flask import current_app
from pydantic_core import to_jsonable_python
from socketio import Server

from watchpost.core.database import run_after_commit


def get_socket_server() -> Server:
    return current_app.extensions["socketio"].server


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_event(name: str, payload: Mapping[str, Any], user_ids: Iterable[UUID | None]) -> None:
    rooms = list({get_user_room(user_id) for user_id in user_ids if user_id})
    # An empty `to` would broadcast to every socket.
    if rooms:
        get_socket_server().emit(name, to_jsonable_python(payload), to=rooms)


def emit_after_commit(
    name: str, payload: Mapping[str, Any], user_ids: Iterable[UUID | None]
) -> None:
    recipient_ids = list(user_ids)
    run_after_commit(lambda: emit_event(name, payload, recipient_ids))


def stop_events_after_commit(user_id: UUID) -> None:
    """Ends deliveries to the user's sockets in every process, ahead of their disconnection."""
    run_after_commit(lambda: get_socket_server().close_room(get_user_room(user_id)))
