"""The production entry, for gunicorn and the `flask` command."""

import gevent

from watchpost.app import create_app
from watchpost.config import Config
from watchpost.core.clock import SystemClock
from watchpost.core.dependencies import Dependencies
from watchpost.core.mail import SmtpMailer
from watchpost.notifications.gateway import SocketPushGateway

config = Config()
app = create_app(
    Dependencies(config, SystemClock(), SocketPushGateway(config), SmtpMailer(config), gevent.spawn)
)
