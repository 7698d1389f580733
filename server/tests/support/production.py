"""Runs the production entry in child processes."""

import os
import re
import signal
import subprocess
import sys
import time
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

import requests
import socketio
from werkzeug.datastructures import Headers
from werkzeug.test import TestResponse

from tests.support.http import UserClient
from tests.support.local_servers import LOOPBACK, find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]


def wait_until(get_value, timeout_seconds=30):
    """Polls `get_value` and returns its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No result within {timeout_seconds} s"
        time.sleep(0.05)
    return value


def create_environment(config, **overrides):
    """Names every address, so that a developer's `.env` cannot redirect a test."""
    settings = config.model_dump(exclude_none=True) | {
        "smtp_host": LOOPBACK,
        "smtp_port": find_free_port(),
        "smtp_security": "none",
    }
    variables = {name.upper(): str(value) for name, value in (settings | overrides).items()}
    return {"PATH": os.environ["PATH"], "PYTHONPATH": str(SERVER_DIRECTORY)} | variables


def run_module(environment, *arguments):
    """Runs `python -m ...` in a directory that has no `.env`."""
    return subprocess.run(
        [sys.executable, "-m", *map(str, arguments)],
        env=environment | {"FLASK_APP": "watchpost.wsgi"},
        cwd=Path(environment["DATA_DIRECTORY"]).parent,
        capture_output=True,
        text=True,
        timeout=60,
    )


GUNICORN_ARGUMENTS = ["gunicorn", "--config", SERVER_DIRECTORY / "gunicorn.conf.py"]


class ProductionServer:
    def __init__(self, environment, log_path, wsgi_app="watchpost.wsgi:app"):
        self._environment = environment
        self._wsgi_app = wsgi_app
        self._address = f"{LOOPBACK}:{find_free_port()}"
        self.url = f"http://{self._address}"
        self.log_path = log_path

    def start(self):
        with self.log_path.open("a") as log_file:
            self._process = subprocess.Popen(
                [
                    sys.executable,
                    "-m",
                    *GUNICORN_ARGUMENTS,
                    "--bind",
                    self._address,
                    self._wsgi_app,
                ],
                env=self._environment,
                cwd=self.log_path.parent,
                stderr=log_file,
                start_new_session=True,
            )
        wait_until(self._is_ready, timeout_seconds=60)

    def kill(self):
        if self._process.poll() is None:
            os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()

    def get_worker_pid(self):
        return int(re.findall(r"Booting worker with pid: (\d+)", self.log_path.read_text())[-1])

    def connect_user(self, user):
        return RemoteClient(self.url, user)

    def _is_ready(self):
        assert self._process.poll() is None, self.log_path.read_text()
        try:
            return requests.get(f"{self.url}/health", timeout=30).ok
        except requests.ConnectionError:
            return False


class RemoteClient(UserClient):
    """The calls of `user`, sent to a server process instead of the in-process application."""

    def __init__(self, url, user):
        vars(self).update(vars(user))
        self._url = url

    def request(self, method, path, headers=None, query_string=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}"} | (headers or {})
        response = requests.request(
            method, self._url + path, headers=headers, params=query_string, timeout=30, **options
        )
        response_headers = Headers(response.headers.items())
        return TestResponse([response.content], response.status_code, response_headers, None)

    @contextmanager
    def record_events(self):
        """Opens a socket, and yields the growing list of its `(name, payload)` events."""
        events = []
        socket = socketio.Client(reconnection=False, handle_sigint=False)
        socket.on("*", lambda name, payload: events.append((name, payload)))
        socket.connect(
            self._url, auth={"token": self.access_token}, transports=["websocket"], wait_timeout=30
        )
        try:
            yield events
        finally:
            socket.disconnect()

    def _get_time(self):
        return datetime.now(UTC)
