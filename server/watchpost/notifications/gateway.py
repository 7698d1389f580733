from typing import Any
from uuid import UUID

import requests

from watchpost.accounts.queries import list_push_tokens
from watchpost.config import Config
from watchpost.core.database import cross_company_transaction
from watchpost.core.dependencies import PushError
from watchpost.core.events import emit_event

_RELAY_TIMEOUT_SECONDS = 5


class SocketPushGateway:
    """Delivers over the app's socket and, to wake a closed app, through the operator's relay."""

    def __init__(self, config: Config) -> None:
        self._relay_url = config.push_relay_url
        token = config.push_relay_token
        self._relay_headers = {"Authorization": f"Bearer {token}"} if token else {}

    def send(self, user_id: UUID, payload: dict[str, Any]) -> None:
        emit_event("notification:new", payload, [user_id])
        if not self._relay_url:
            return
        with cross_company_transaction():
            tokens = list_push_tokens(user_id)
        failures = []
        for token in tokens:
            try:
                requests.post(
                    self._relay_url,
                    json={"token": token, "payload": payload},
                    headers=self._relay_headers,
                    timeout=_RELAY_TIMEOUT_SECONDS,
                ).raise_for_status()
            except requests.RequestException as error:
                failures.append(type(error).__name__)
        if failures:
            raise PushError(f"The relay failed with {', '.join(failures)}")
