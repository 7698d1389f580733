from datetime import UTC, datetime

import flask_migrate
import pytest

from tests.support.production import ProductionServer, create_environment


@pytest.fixture
def config(app, clock):
    """The in-process application's settings, so that it arranges the data of a server process."""
    clock.set_time(datetime.now(UTC))
    with app.app_context():
        flask_migrate.stamp()
    return app.extensions["dependencies"].config


@pytest.fixture
def start_server(config, tmp_path):
    servers = []

    def start(**settings):
        log_path = tmp_path / f"server-{len(servers)}.log"
        servers.append(ProductionServer(create_environment(config, **settings), log_path))
        servers[-1].start()
        return servers[-1]

    yield start
    for server in servers:
        server.kill()
