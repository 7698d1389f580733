from pathlib import Path
from secrets import token_hex

import email_validator
from apiflask import APIFlask
from cryptography.fernet import Fernet
from flask import Response

from dev.fakes import AdjustableClock, RecordingMailer, RecordingPushGateway, run_task_inline
from dev.routes import create_dev_blueprint
from watchpost.app import create_app
from watchpost.config import Config
from watchpost.core.database import db
from watchpost.core.dependencies import Dependencies
from watchpost.core.models import Base

IN_MEMORY_DATABASE_URL = "sqlite:///file:/watchpost?mode=memory&uri=true"


def create_dev_config(data_directory: Path, public_url: str, database_url: str) -> Config:
    """Ignores the environment, so that a developer's production settings have no effect."""
    return Config.model_construct(
        secret_key=token_hex(32),
        chat_keys=Fernet.generate_key().decode(),
        public_url=public_url,
        data_directory=data_directory,
        database_url=database_url,
        bcrypt_rounds=4,
    )


def create_dev_app(data_directory: Path, public_url: str) -> APIFlask:
    # Allows addresses under the reserved `.test` domain.
    email_validator.TEST_ENVIRONMENT = True
    config = create_dev_config(data_directory, public_url, IN_MEMORY_DATABASE_URL)
    clock, push_gateway, mailer = AdjustableClock(), RecordingPushGateway(), RecordingMailer()
    app = create_app(Dependencies(config, clock, push_gateway, mailer, run_task_inline))
    app.register_blueprint(create_dev_blueprint(clock, push_gateway, mailer))
    app.after_request(_allow_preview_origin)
    with app.app_context():
        Base.metadata.create_all(db.engine)
    return app


def _allow_preview_origin(response: Response) -> Response:
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["Access-Control-Allow-Headers"] = "Authorization, Content-Type, *"
    response.headers["Access-Control-Allow-Methods"] = "*"
    response.headers["Access-Control-Max-Age"] = "7200"
    return response
