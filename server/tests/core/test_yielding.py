import time

import gevent
import pytest
from sqlalchemy import select

from watchpost.core.jobs import process_due_rows
from watchpost.sites.models import Checkpoint


@pytest.fixture(autouse=True)
def patch_sleep(monkeypatch):
    """As gunicorn's gevent worker does."""
    monkeypatch.setattr(time, "sleep", gevent.sleep)


def is_request_served_during(long_task, user):
    task_greenlet = gevent.spawn(long_task)
    gevent.spawn(user.get_row, "/me").get()
    is_still_running = not task_greenlet.ready()
    task_greenlet.get()
    return is_still_running


def test_request_is_served_during_a_sync_batch(admin, guard):
    items = [guard.build_item("alarm") for _ in range(3)]

    assert is_request_served_during(lambda: guard.sync_items(*items), admin)


def test_request_is_served_between_the_rows_of_a_job(app, company, admin):
    company.create_checkpoint(name="Gate A")
    company.create_checkpoint(name="Gate B")

    def run_job():
        with app.app_context():
            process_due_rows(select(Checkpoint.company_id, Checkpoint.id), lambda _row_id: None)

    assert is_request_served_during(run_job, admin)


def test_request_is_served_between_the_requests_of_one_connection(admin, guard):
    def send_requests():
        for _ in range(3):
            guard.get("/me").close()

    assert is_request_served_during(send_requests, admin)
