from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from watchpost.core.dependencies import MailMessage
from watchpost.core.events import emit_event


class AdjustableClock:
    """Runs at real speed from the time that it was last set to."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, current_time: datetime) -> None:
        self._offset = current_time - datetime.now(UTC)


class RecordingPushGateway:
    def __init__(self) -> None:
        self.pushes: list[dict[str, Any]] = []

    def send(self, user_id: UUID, payload: dict[str, Any]) -> None:
        self.pushes.append({"user_id": str(user_id), "payload": payload})
        emit_event("notification:new", payload, [user_id])


class RecordingMailer:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send(self, message: MailMessage) -> None:
        self.messages.append(message)


def run_task_inline(task: Callable[[], None]) -> None:
    """Makes a request's pushes and mail observable as soon as it has answered."""
    task()
