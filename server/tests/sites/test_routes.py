from functools import partial
from uuid import UUID

import pytest

from tests.support.http import get_error
from tests.support.races import run_interleaved
from watchpost.core.rows import get_row
from watchpost.sites import route_service
from watchpost.sites.models import RouteRevision


def update_route(company, **changes):
    return company.admin.patch(f"/routes/{company.route['id']}", **changes)


def list_revision_checkpoint_ids(company, route):
    with company.open_transaction():
        revision = get_row(RouteRevision, UUID(route["revision_id"]))
    return [str(checkpoint_id) for checkpoint_id in revision.checkpoint_ids]


def test_route_may_return_to_checkpoint(company):
    gate_id, store_id, _ = company.route["checkpoint_ids"]

    assert update_route(company, checkpoint_ids=[gate_id, store_id, gate_id]).status_code == 200


def test_route_refuses_checkpoint_twice_in_row(company):
    response = update_route(company, checkpoint_ids=[company.checkpoints[0]["id"]] * 2)

    assert get_error(response) == (422, "checkpoint_repeated")


def test_route_refuses_checkpoint_of_other_site(company):
    checkpoint = company.create_checkpoint(site_id=company.create_site(name="Clinic")["id"])

    response = update_route(company, checkpoint_ids=[checkpoint["id"]])

    assert get_error(response) == (422, "checkpoint_at_other_site")


def test_route_hides_checkpoint_of_other_company(company, other_company):
    response = update_route(company, checkpoint_ids=[other_company.checkpoints[0]["id"]])

    assert response.status_code == 404


@pytest.mark.parametrize("max_gap_min", [0, 241])
def test_route_refuses_gap_outside_limits(company, max_gap_min):
    assert get_error(update_route(company, max_gap_min=max_gap_min)) == (422, "invalid_input")


def test_edit_leaves_earlier_revision_unchanged(company):
    original_ids = company.route["checkpoint_ids"]

    update_route(company, checkpoint_ids=original_ids[::-1])

    assert list_revision_checkpoint_ids(company, company.route) == original_ids


def test_revision_drops_deactivated_checkpoint_and_resulting_repeat(company, admin):
    gate, store, fence = company.checkpoints
    route = company.create_route([gate, store, gate, fence])

    admin.delete(f"/checkpoints/{store['id']}")

    revised_route = admin.get_row(f"/routes/{route['id']}")
    assert list_revision_checkpoint_ids(company, revised_route) == [gate["id"], fence["id"]]


def test_checkpoint_deleted_during_route_creation_is_deactivated(company, admin):
    checkpoint = company.create_checkpoint()
    path = f"/checkpoints/{checkpoint['id']}"

    run_interleaved(
        partial(company.create_route, [checkpoint]),
        partial(admin.delete, path),
        before=route_service._add_revision,
    )

    assert admin.get_row(path)["active"] is False
