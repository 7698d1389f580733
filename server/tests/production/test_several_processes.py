import os
import time
from secrets import token_hex
from urllib.parse import urlparse

import pytest

from dev.accounts import TEST_PASSWORD
from tests.support.databases import POSTGRESQL_URL
from tests.support.local_servers import LOOPBACK
from tests.support.production import wait_until
from tests.support.reports import walk_tour
from tests.support.tcp_proxy import TcpProxy
from watchpost.reports.jobs import REPORT_INTERVAL_SECONDS

REDIS_URL = os.environ.get("TEST_REDIS_URL")

pytestmark = pytest.mark.skipif(
    not (POSTGRESQL_URL and REDIS_URL), reason="Needs TEST_DATABASE_URL and TEST_REDIS_URL"
)


@pytest.fixture
def redis_proxy():
    url = urlparse(REDIS_URL)
    proxy = TcpProxy((url.hostname, url.port or 6379))
    yield proxy
    proxy.close()


@pytest.fixture
def start_servers(start_server, redis_proxy):
    settings = {
        "redis_url": f"redis://{LOOPBACK}:{redis_proxy.port}{urlparse(REDIS_URL).path}",
        "redis_key_prefix": f"watchpost-test-{token_hex(6)}",
    }
    return lambda: (start_server(**settings), start_server(**settings))


def wait_for_event(events, name, trigger_event):
    """Repeats the trigger, because a process subscribes to Redis in the background."""

    def find_event():
        trigger_event()
        return name in dict(events)

    return wait_until(find_event)


def test_event_crosses_processes(start_servers, admin, guard):
    first, second = start_servers()

    with second.connect_user(guard).record_events() as events:
        # Longer than the Redis socket timeout, which must not end an idle subscription.
        time.sleep(1.5)
        first.connect_user(admin).update_row("/company", name="Renamed")

        assert wait_until(lambda: events) == [("company:changed", {})]


def test_processes_share_rate_limit(start_servers, guard):
    phones = [server.connect_user(guard) for server in start_servers()]

    responses = [
        phones[index % 2].post("/auth/login", email=guard.email, password="not the password")
        for index in range(11)
    ]

    assert [response.status_code for response in responses[-2:]] == [401, 429]


def test_overdue_tour_raises_one_alert(start_servers, company, admin, guard, clock):
    start_servers()
    clock.advance(minutes=-6)
    guard.apply_item("tour_start", shift_id=company.shift["id"])

    wait_until(lambda: admin.list_rows("/alerts"))
    # Both processes run the deadline job every 2 s.
    time.sleep(2.5)

    notification_types = [row["type"] for row in admin.list_rows("/notifications")]
    assert (len(admin.list_rows("/alerts")), len(notification_types)) == (1, 1)


def test_redis_outage_hides_no_alarm(start_servers, redis_proxy, admin, guard):
    first, second = start_servers()
    redis_proxy.cut()

    alarm_id = first.connect_user(guard).apply_item("alarm")

    assert alarm_id in second.connect_user(admin).get("/live-ops").text


def test_sign_in_works_during_redis_outage(start_servers, redis_proxy, guard):
    first, _second = start_servers()
    redis_proxy.cut()

    response = first.connect_user(guard).post(
        "/auth/login", email=guard.email, password=TEST_PASSWORD
    )

    assert response.status_code == 200


def test_events_resume_after_redis_outage(start_servers, redis_proxy, admin, guard):
    first, second = start_servers()

    def rename_company():
        first.connect_user(admin).update_row("/company", name="Renamed")

    with second.connect_user(guard).record_events() as events:
        redis_proxy.cut()
        rename_company()
        redis_proxy.restore()

        assert wait_for_event(events, "company:changed", rename_company)


def test_each_report_happens_once(start_servers, company, admin, clock):
    client_user = company.client_user
    clock.advance(days=-2)
    walk_tour(company)

    start_servers()

    wait_until(lambda: client_user.list_rows("/notifications"))
    # Both processes run the report job within one interval.
    time.sleep(REPORT_INTERVAL_SECONDS)
    reports = admin.list_rows("/reports", include_superseded=True)
    assert (len(reports), len(client_user.list_rows("/notifications"))) == (1, 1)
