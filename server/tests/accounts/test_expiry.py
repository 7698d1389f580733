from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, update

from tests.support.http import ApiClient
from watchpost.accounts.models import Device, MailCode
from watchpost.core.database import get_session
from watchpost.core.rows import list_rows


def list_column(company, column):
    with company.open_transaction():
        return list_rows(select(column))


def expire_devices(company):
    with company.open_transaction():
        get_session().execute(update(Device).values(expires_at=datetime.now(UTC) - timedelta(1)))


@pytest.mark.parametrize(("minute_count", "expected_count"), [(9, 1), (10, 0)])
def test_job_deletes_only_expired_code(
    company, anonymous, clock, run_jobs, minute_count, expected_count
):
    anonymous.post("/auth/magic-link", email=company.guard.email)
    clock.advance(minutes=minute_count)

    run_jobs()

    assert len(list_column(company, MailCode.id)) == expected_count


@pytest.mark.usefixtures("guard")
def test_job_deletes_device_with_expired_refresh_token(company, run_jobs):
    expire_devices(company)

    run_jobs()

    assert list_column(company, Device.id) == []


def test_refresh_extends_device(app, company, guard, run_jobs):
    expire_devices(company)
    ApiClient(app, guard.refresh_token).post("/auth/refresh")

    run_jobs()

    assert guard.get("/me").status_code == 200


def test_device_expiry_ignores_injected_clock(guard, clock, run_jobs):
    clock.set_time(datetime.now(UTC) + timedelta(days=365))

    run_jobs()

    assert guard.get("/me").status_code == 200
