from uuid import UUID

import pytest
from sqlalchemy import func, select, update
from sqlalchemy.exc import IntegrityError

from watchpost.core.database import db, get_session, run_after_commit
from watchpost.core.rows import add_row
from watchpost.sites.models import Client, Site


def test_query_outside_transaction_raises(app):
    with app.app_context(), pytest.raises(RuntimeError, match="open transaction"):
        db.session.scalars(select(Client))


@pytest.mark.parametrize(
    "statement",
    [select(Client.id), select(func.count(Client.id)), select(select(Client).exists())],
    ids=["column", "count", "exists"],
)
def test_query_does_not_see_other_company(company, other_company, statement):
    other_company.create_client()

    with company.open_transaction():
        assert not get_session().scalar(statement)


def test_bulk_update_does_not_change_other_company(company, other_company):
    client = other_company.create_client()

    with company.open_transaction():
        get_session().execute(update(Client).values(name="Renamed"))

    assert other_company.admin.list_rows("/clients") == [client]


def test_foreign_key_refuses_row_of_other_company(company, other_company):
    site = Site(client_id=UUID(other_company.client["id"]), name="", address="", lat=0, lng=0)

    with pytest.raises(IntegrityError), company.open_transaction():
        add_row(site)


def test_rollback_discards_after_commit_callbacks(company):
    calls = []

    def fail_after_registering():
        with company.open_transaction():
            run_after_commit(lambda: calls.append("called"))
            raise LookupError

    with pytest.raises(LookupError):
        fail_after_registering()

    assert calls == []


def test_site_event_stays_in_its_company(company, other_company):
    socket = other_company.admin.connect_socket()

    company.guard.apply_item("check_in", shift_id=company.shift["id"])

    assert socket.queue == []
