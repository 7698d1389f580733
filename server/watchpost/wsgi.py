"""The production entry, for gunicorn and the `flask` command."""

import gevent

from watchpost.app import create_app
from watchpost.config import load_config
from watchpost.core.clock import SystemClock
from watchpost.core.dependencies import Dependencies
from watchpost.core.mail import SmtpMailer
from watchpost.core.request_log import configure_logging
from watchpost.notifications.gateway import SocketPushGateway

configure_logging()
config = load_config()
app = create_app(
    Dependencies(config, SystemClock(), SocketPushGateway(config), SmtpMailer(config), gevent.spawn)
)
