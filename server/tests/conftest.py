import pytest

from dev.app import create_dev_config
from dev.fakes import RecordingMailer, RecordingPushGateway, run_task_inline
from tests.support.clock import FrozenClock
from tests.support.companies import create_company
from tests.support.databases import create_test_database, delete_all_rows
from tests.support.http import ApiClient
from watchpost.app import create_app
from watchpost.core.database import db
from watchpost.core.dependencies import Dependencies
from watchpost.core.models import Base
from watchpost.core.rate_limits import limiter


@pytest.fixture(scope="session")
def session_app(tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("data")
    with create_test_database(data_directory) as database_url:
        config = create_dev_config(data_directory, "https://watchpost.test", database_url)
        fakes = FrozenClock(), RecordingPushGateway(), RecordingMailer(), run_task_inline
        app = create_app(Dependencies(config, *fakes))
        with app.app_context():
            engine = db.engine
        Base.metadata.create_all(engine)
        yield app
        engine.dispose()


@pytest.fixture
def app(session_app):
    """The application, with an empty database and the clock at `START_TIME`."""
    dependencies = session_app.extensions["dependencies"]
    dependencies.clock.reset()
    dependencies.push_gateway.pushes.clear()
    dependencies.mailer.messages.clear()
    limiter.reset()
    yield session_app
    with session_app.app_context():
        for socket_id in list(session_app.extensions["open_sockets"]):
            session_app.extensions["socketio"].server.disconnect(socket_id)
        delete_all_rows(db.engine)


@pytest.fixture
def clock(app):
    return app.extensions["dependencies"].clock


@pytest.fixture
def pushes(app):
    """The pushes sent so far, as `{"user_id": ..., "payload": ...}`."""
    return app.extensions["dependencies"].push_gateway.pushes


@pytest.fixture
def mails(app):
    return app.extensions["dependencies"].mailer.messages


@pytest.fixture
def run_jobs(app):
    return app.extensions["job_runner"].run_all_jobs


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def company(app):
    return create_company(app)


@pytest.fixture
def other_company(app):
    return create_company(app)


@pytest.fixture
def admin(company):
    return company.admin


@pytest.fixture
def supervisor(company):
    return company.supervisor


@pytest.fixture
def guard(company):
    return company.guard
