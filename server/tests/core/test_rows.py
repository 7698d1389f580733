from uuid import UUID, uuid4

import pytest

from tests.support.databases import record_queries
from watchpost.core.errors import NotFoundError
from watchpost.core.rows import get_row, get_rows_by_id, lock_row
from watchpost.sites.models import Client


@pytest.mark.parametrize("read_row", [get_row, lock_row])
def test_row_of_other_company_is_not_found(company, other_company, read_row):
    client_id = UUID(other_company.client["id"])
    with other_company.open_transaction():
        read_row(Client, client_id)

    with company.open_transaction(), pytest.raises(NotFoundError):
        read_row(Client, client_id)


def test_get_rows_by_id_omits_unknown_and_foreign_ids(company, other_company):
    own_id, foreign_id = UUID(company.client["id"]), UUID(other_company.client["id"])

    with company.open_transaction():
        assert list(get_rows_by_id(Client, [own_id, foreign_id, uuid4(), None])) == [own_id]


def test_get_rows_by_id_combines_loaded_and_unloaded_rows(company):
    client_ids = [UUID(company.create_client(name=name)["id"]) for name in "AB"]

    with company.open_transaction():
        get_row(Client, client_ids[0])

        assert list(get_rows_by_id(Client, client_ids)) == client_ids


def test_loaded_row_is_not_read_again(app, company):
    client_id = UUID(company.client["id"])

    with record_queries(app) as statements, company.open_transaction():
        get_row(Client, client_id)
        get_row(Client, client_id)
        get_rows_by_id(Client, [client_id])

    assert len(statements) == 1
