"""SMTP and HTTP servers on the loopback interface, for the real mailer and push gateway."""

import json
import socket
from contextlib import contextmanager
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

LOOPBACK = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


class SmtpInbox:
    def __init__(self, port):
        self.port = port
        self.messages = []
        self.passwords = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def record_password(self, _server, _session, _envelope, _mechanism, credentials):
        self.passwords.append(credentials.password.decode())
        return AuthResult(success=True)


@contextmanager
def run_smtp_server(port=None, tls_context=None):
    inbox = SmtpInbox(port or find_free_port())
    controller = Controller(
        inbox, LOOPBACK, inbox.port, tls_context=tls_context, authenticator=inbox.record_password
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


class _RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(body | {"authorization": self.headers["Authorization"]})
        self.send_response(self.server.status)
        self.end_headers()

    def log_message(self, *_arguments):
        pass


@contextmanager
def run_push_relay(port=0):
    """Yields a server with `url`, the `requests` that it received, and the `status` it answers."""
    with ThreadingHTTPServer((LOOPBACK, port), _RelayHandler) as relay:
        relay.url = f"http://{LOOPBACK}:{relay.server_port}"
        relay.requests, relay.status = [], 204
        Thread(target=relay.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield relay
        finally:
            relay.shutdown()
