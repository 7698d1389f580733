import dataclasses
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from tests.support.clock import START_TIME
from tests.support.http import get_error, run_concurrently
from watchpost.sync.item_types import get_item_types


def get_outcomes(results):
    return [(result["status"], result["code"]) for result in results]


def fail_check_ins(monkeypatch, error):
    def raise_error(_item):
        raise error

    item_type = dataclasses.replace(get_item_types()["check_in"], apply=raise_error)
    monkeypatch.setitem(get_item_types(), "check_in", item_type)


@pytest.fixture
def check_in(company, guard):
    return guard.build_item("check_in", shift_id=company.shift["id"])


@pytest.fixture
def tour_start(company, guard):
    return guard.build_item("tour_start", shift_id=company.shift["id"])


def test_item_id_becomes_row_id(guard, check_in):
    guard.sync_items(check_in)

    assert [entry["id"] for entry in guard.list_rows("/time-entries")] == [check_in["id"]]


def test_repeated_batch_changes_nothing(admin, guard, check_in, tour_start, pushes):
    def get_state():
        return admin.list_rows("/time-entries"), admin.list_rows("/tour-runs"), list(pushes)

    guard.sync_items(check_in, tour_start)
    expected_state = get_state()

    guard.sync_items(check_in, tour_start)
    results = guard.sync_items(check_in, tour_start)

    assert (get_outcomes(results), get_state()) == ([("duplicate", None)] * 2, expected_state)


def test_concurrent_copies_apply_once(guard, check_in):
    batches = run_concurrently([lambda: guard.sync_items(check_in)] * 8)

    assert sorted(results[0]["status"] for results in batches) == ["applied"] + ["duplicate"] * 7


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"type": "teleport"}, "unknown_item_type"),
        ({"id": "not-a-uuid"}, "invalid_input"),
        ({"payload": None}, "invalid_input"),
        ({"payload": {"shift_id": "\x00"}}, "invalid_input"),
        ({"payload": {"shift_id": uuid4(), "occurred_at": START_TIME}}, "not_found"),
    ],
)
def test_invalid_item_blocks_no_other(guard, check_in, tour_start, changes, expected_code):
    invalid_item = check_in | {"id": str(uuid4())} | changes

    results = guard.sync_items(check_in, invalid_item, tour_start)

    assert get_outcomes(results) == [
        ("applied", None),
        ("rejected", expected_code),
        ("applied", None),
    ]


def test_rejected_item_gets_its_first_rejection_again(guard, check_in, monkeypatch):
    fail_check_ins(monkeypatch, ZeroDivisionError())
    first_results = guard.sync_items(check_in)
    monkeypatch.undo()

    assert guard.sync_items(check_in) == first_results


def test_same_id_with_other_payload_conflicts(guard, check_in, tour_start):
    results = guard.sync_items(check_in, tour_start | {"id": check_in["id"]})

    assert get_outcomes(results)[1] == ("rejected", "id_conflict")


def test_id_of_other_companys_row_conflicts(guard, check_in, other_company):
    other_id = other_company.guard.apply_item("check_in", shift_id=other_company.shift["id"])

    results = guard.sync_items(check_in | {"id": other_id})

    assert get_outcomes(results) == [("rejected", "id_conflict")]


def test_unexpected_exception_rejects_only_its_item(guard, check_in, tour_start, monkeypatch):
    fail_check_ins(monkeypatch, ZeroDivisionError())

    results = guard.sync_items(check_in, tour_start)

    assert get_outcomes(results) == [("rejected", "internal_error"), ("applied", None)]


def test_database_error_ends_batch_with_503(guard, check_in, monkeypatch):
    fail_check_ins(monkeypatch, OperationalError("INSERT", None, OSError()))

    response = guard.post("/sync", sent_at=START_TIME, items=[check_in])

    assert get_error(response) == (503, "storage_unavailable")


def test_item_applies_after_database_error(guard, check_in, monkeypatch):
    fail_check_ins(monkeypatch, OperationalError("INSERT", None, OSError()))
    guard.post("/sync", sent_at=START_TIME, items=[check_in])
    monkeypatch.undo()

    assert get_outcomes(guard.sync_items(check_in)) == [("applied", None)]


def test_batch_above_200_items_names_limit(guard, check_in):
    response = guard.post("/sync", sent_at=START_TIME, items=[check_in] * 201)

    assert (response.status_code, response.json["message"]) == (422, "Use at most 200 items.")
