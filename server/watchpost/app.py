from datetime import timedelta
from pathlib import Path

import click
import jwt
from apiflask import APIFlask
from flask import Blueprint
from flask_babel import Babel, get_locale
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from socketio import RedisManager
from werkzeug.middleware.proxy_fix import ProxyFix

from watchpost.accounts.auth import select_language
from watchpost.accounts.models import REFRESH_TOKEN_LIFETIME
from watchpost.accounts.socket_auth import register_socket_events
from watchpost.config import Config
from watchpost.core.database import db, init_database
from watchpost.core.dependencies import Dependencies
from watchpost.core.discovery import import_domain_modules
from watchpost.core.error_handlers import register_error_handlers
from watchpost.core.http import JsonProvider, add_security_headers, yield_after_response
from watchpost.core.jobs import JobRunner
from watchpost.core.openapi import configure_openapi
from watchpost.core.rate_limits import limiter
from watchpost.core.request_log import register_request_log

_MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
_MAX_BODY_SIZE = 2**20
# A frozen Redis would otherwise block each emit and each sign-in.
_REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 1}


def create_app(dependencies: Dependencies) -> APIFlask:
    config = dependencies.config
    config.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    config.files_directory.mkdir(exist_ok=True)

    app = APIFlask(
        __name__,
        title="Watchpost",
        version="1.0.0",
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.extensions["dependencies"] = dependencies
    app.json = JsonProvider(app)
    app.config.update(
        SECRET_KEY=config.secret_key,
        JWT_SECRET_KEY=jwt.Key.load(config.secret_key, "HS256"),
        MAX_CONTENT_LENGTH=_MAX_BODY_SIZE,
        JWT_ACCESS_TOKEN_EXPIRES=timedelta(minutes=15),
        JWT_REFRESH_TOKEN_EXPIRES=REFRESH_TOKEN_LIFETIME,
    )
    register_request_log(app)
    app.after_request(add_security_headers)
    app.after_request(yield_after_response)
    init_database(app, config.sqlalchemy_url)
    Migrate(app, db, directory=str(_MIGRATIONS_DIRECTORY), render_as_batch=True)
    Babel(app, locale_selector=select_language)
    app.add_template_global(get_locale)
    JWTManager(app)
    Mail(app)
    _init_rate_limits(app, config)
    _init_sockets(app, config)
    configure_openapi(app)
    register_error_handlers(app)
    _register_domains(app)
    if config.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count)  # type: ignore[method-assign]
    return app


def _init_rate_limits(app: APIFlask, config: Config) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=config.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS=_REDIS_TIMEOUTS,
        RATELIMIT_KEY_PREFIX=config.redis_key_prefix,
        RATELIMIT_STRATEGY="moving-window",
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)


def _init_sockets(app: APIFlask, config: Config) -> None:
    client_manager = (
        RedisManager(
            config.redis_url, channel=config.redis_key_prefix, redis_options=_REDIS_TIMEOUTS
        )
        if config.redis_url
        else None
    )
    # The origin check refuses phones behind most TLS proxies, and no cookie needs its protection.
    socketio = SocketIO(
        app,
        async_mode="gevent",
        cors_allowed_origins=[],
        client_manager=client_manager,
        manage_session=False,
    )
    register_socket_events(app, socketio)


def _register_domains(app: APIFlask) -> None:
    import_domain_modules("models")
    for module in import_domain_modules("routes"):
        for value in vars(module).values():
            if isinstance(value, Blueprint):
                app.register_blueprint(value)
    for module in import_domain_modules("commands"):
        for value in vars(module).values():
            if isinstance(value, click.Command):
                app.cli.add_command(value)
    app.extensions["job_runner"] = JobRunner(app)
