import resource
import sys
from contextlib import contextmanager, suppress
from io import BytesIO
from threading import Timer
from uuid import uuid4

import pytest
import requests
from PIL import Image

from tests.support.databases import POSTGRESQL_URL
from tests.support.http import get_error
from tests.support.local_servers import LOOPBACK, find_free_port, run_push_relay, run_smtp_server
from tests.support.production import wait_until

INCIDENT = {"category": "damage", "severity": 1, "description": "Fence cut."}

needs_prlimit = pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux")


@contextmanager
def fill_disk(server):
    """Makes every file write of the worker fail, as on a full disk."""
    worker_pid = server.get_worker_pid()
    original_limits = resource.prlimit(worker_pid, resource.RLIMIT_FSIZE)
    resource.prlimit(worker_pid, resource.RLIMIT_FSIZE, (0, original_limits[1]))
    yield
    resource.prlimit(worker_pid, resource.RLIMIT_FSIZE, original_limits)


def build_incidents(company, count):
    location = {"site_id": company.site["id"], "shift_id": company.shift["id"]}
    return [company.guard.build_item("incident", **location, **INCIDENT) for _ in range(count)]


def send_until_killed(phone, pending_items):
    """Sends as the outbox does: an item leaves `pending_items` only once it is confirmed."""
    with suppress(requests.RequestException):
        while pending_items:
            results = phone.sync_items(*pending_items[:5])
            assert {result["status"] for result in results} <= {"applied", "duplicate"}
            del pending_items[:5]


def test_kill_during_sync_loses_and_doubles_nothing(start_server, company, admin, guard):
    items = build_incidents(company, 200)
    server, pending_items = start_server(), list(items)
    phone = server.connect_user(guard)

    for kill_delay_seconds in (0.07, 0.19, 0.31):
        killer = Timer(kill_delay_seconds, server.kill)
        killer.start()
        send_until_killed(phone, pending_items)
        killer.join()
        server.start()
    send_until_killed(phone, pending_items)

    stored_ids = [incident["id"] for incident in admin.list_rows("/incidents", limit=500)]
    assert sorted(stored_ids) == sorted(item["id"] for item in items)


def test_push_that_relay_missed_goes_out_after_restart(start_server, company, admin, guard):
    guard.put("/me/push-token", token="device-1")
    relay_port, shift = find_free_port(), company.create_shift(status="draft")
    server = start_server(push_relay_url=f"http://{LOOPBACK}:{relay_port}")
    server.connect_user(admin).update_row(f"/shifts/{shift['id']}", status="published")
    wait_until(lambda: "Push failed" in server.log_path.read_text())

    server.kill()
    with run_push_relay(relay_port) as relay:
        server.start()
        wait_until(lambda: relay.requests)

    assert [request["payload"]["shift_id"] for request in relay.requests] == [shift["id"]]


def test_invitation_can_be_resent_after_smtp_outage(start_server, admin):
    smtp_port = find_free_port()
    remote_admin = start_server(smtp_port=smtp_port).connect_user(admin)
    user = remote_admin.create_row("/users", email="mia@example.com", full_name="Mia", role="guard")

    with run_smtp_server(smtp_port) as inbox:
        remote_admin.post(f"/users/{user['id']}/invitation")

    assert (user["invitation_sent_at"], len(inbox.messages)) == (None, 1)


@needs_prlimit
@pytest.mark.skipif(bool(POSTGRESQL_URL), reason="PostgreSQL writes to its own server's disk")
def test_sync_on_full_disk_is_503_and_applies_later(start_server, company, guard):
    items, server = build_incidents(company, 1), start_server()
    phone = server.connect_user(guard)

    with fill_disk(server):
        response = phone.post("/sync", sent_at=items[0]["payload"]["occurred_at"], items=items)
    [result] = phone.sync_items(*items)

    assert (get_error(response), result["status"]) == ((503, "storage_unavailable"), "applied")


@needs_prlimit
def test_photo_on_full_disk_is_503_and_uploads_later(start_server, company, guard):
    [incident] = guard.sync_items(*build_incidents(company, 1))
    server, photo = start_server(), BytesIO()
    Image.new("RGB", (64, 48)).save(photo, "JPEG")
    path = f"/incidents/{incident['id']}/photos"
    upload = {"data": {"id": str(uuid4())}, "files": {"file": ("a.jpg", photo.getvalue())}}

    with fill_disk(server):
        response = server.connect_user(guard).request("POST", path, **upload)
    server.connect_user(guard).request("POST", path, **upload)

    photos = guard.get_row(f"/incidents/{incident['id']}")["photos"]
    assert (get_error(response), len(photos)) == ((503, "storage_unavailable"), 1)
