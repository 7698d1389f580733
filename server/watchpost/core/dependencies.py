"""The interfaces that an entry point passes to `create_app`."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol, cast
from uuid import UUID

from flask import current_app

from watchpost.config import Config


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class PushError(Exception):
    pass


class PushGateway(Protocol):
    def send(self, user_id: UUID, payload: dict[str, Any]) -> None:
        """Raises `PushError` if the delivery must be retried."""


@dataclass(frozen=True)
class Attachment:
    file_name: str
    content_type: str
    content: bytes


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str
    attachments: Sequence[Attachment] = ()


class MailError(Exception):
    pass


class Mailer(Protocol):
    def send(self, message: MailMessage) -> None:
        """Raises `MailError` if the SMTP server did not accept `message`."""


@dataclass(frozen=True)
class Dependencies:
    config: Config
    clock: Clock
    push_gateway: PushGateway
    mailer: Mailer
    start_task: Callable[[Callable[[], None]], object]
    """Runs a function without delaying the response."""


def get_dependencies() -> Dependencies:
    return cast(Dependencies, current_app.extensions["dependencies"])


def get_config() -> Config:
    return get_dependencies().config
