import socket
from urllib.parse import urlparse

import pytest
import requests

from dev.accounts import TEST_PASSWORD
from tests.support.local_servers import LOOPBACK, run_smtp_server
from tests.support.production import GUNICORN_ARGUMENTS, create_environment, run_module


def run_gunicorn(environment, *arguments):
    return run_module(environment, *GUNICORN_ARGUMENTS, "--bind", f"{LOOPBACK}:0", *arguments)


@pytest.mark.parametrize(
    ("name", "value"), [("secret_key", ""), ("secret_key", "a" * 64), ("chat_keys", "changeme")]
)
def test_server_refuses_weak_secret(config, name, value):
    result = run_gunicorn(create_environment(config, **{name: value}))

    assert (result.returncode != 0, f"{name.upper()}: " in result.stderr) == (True, True)


def test_server_refuses_outdated_schema(config, tmp_path):
    result = run_gunicorn(create_environment(config, database_url=f"sqlite:///{tmp_path}/new.db"))

    assert "Run `flask db upgrade`" in result.stderr


def test_server_refuses_several_workers_without_redis(config):
    assert "workers=2 needs" in run_gunicorn(create_environment(config), "--workers=2").stderr


def test_generated_secrets_set_up_first_company(config, tmp_path):
    with run_smtp_server() as inbox:
        environment = create_environment(
            config, data_directory=tmp_path / "data", database_url="", smtp_port=inbox.port
        )
        del environment["SECRET_KEY"], environment["CHAT_KEYS"]
        (tmp_path / ".env").write_text(run_module(environment, "watchpost.generate_secrets").stdout)

        run_module(environment, "flask", "db", "upgrade")
        run_module(environment, "flask", "create-company", "--admin-email", "owner@example.com")

    assert [message["To"] for message in inbox.messages] == ["owner@example.com"]


def test_stalled_request_body_delays_no_other_request(start_server, admin):
    server = start_server()
    head = f"POST /clients HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer {admin.access_token}"

    with socket.create_connection((LOOPBACK, urlparse(server.url).port)) as stalled_connection:
        stalled_connection.sendall(f'{head}\r\nContent-Length: 500\r\n\r\n{{"name"'.encode())
        response = server.connect_user(admin).patch("/company", name="Renamed")

    assert response.status_code == 200


def test_log_has_request_id_and_no_secret_or_position(start_server, company, guard):
    server, shift_id = start_server(), company.shift["id"]
    credentials = {"email": guard.email, "password": TEST_PASSWORD}

    response = requests.post(f"{server.url}/auth/login", json=credentials)
    requests.get(f"{server.url}/sign-in?code=feedface")
    server.connect_user(guard).apply_item("check_in", shift_id=shift_id, lat=53.53521, lng=9.97121)

    log = server.log_path.read_text()
    assert f"request_id={response.headers['X-Request-ID']}" in log
    assert [text for text in (TEST_PASSWORD, "feedface", "53.53521", "eyJ") if text in log] == []
