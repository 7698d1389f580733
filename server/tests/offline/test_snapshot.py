from datetime import timedelta
from hashlib import sha256

import pytest

from tests.support.clock import START_TIME
from tests.support.databases import record_queries
from tests.support.field import check_in, scan_checkpoint, start_tour

PATH = "/me/offline-snapshot"


def list_shift_ids(guard):
    return [shift["id"] for shift in guard.get_row(PATH)["shifts"]]


@pytest.mark.parametrize(("day_count", "is_included"), [(14, True), (15, False)])
def test_snapshot_covers_14_days(company, guard, day_count, is_included):
    shift = company.create_shift(start_at=START_TIME + timedelta(days=day_count))

    assert (shift["id"] in list_shift_ids(guard)) == is_included


def test_snapshot_omits_drafts(company, guard):
    company.create_shift(status="draft")

    assert list_shift_ids(guard) == []


def test_snapshot_keeps_shift_of_forgotten_check_out(company, guard, clock):
    check_in(guard, company.shift)

    clock.advance(days=3)

    assert list_shift_ids(guard) == [company.shift["id"]]


def test_snapshot_has_digest_of_each_tag(company, guard):
    company.create_shift()

    digests = {row["nfc_digest"] for row in guard.get_row(PATH)["checkpoints"]}

    assert digests == {sha256(row["nfc_uid"].encode()).hexdigest() for row in company.checkpoints}


@pytest.mark.parametrize("field_name", ["nfc_uid", "qr_code"])
def test_snapshot_has_no_raw_tag_value(company, guard, field_name):
    scan_checkpoint(guard, start_tour(guard, company.shift), company.checkpoints[0])

    assert company.checkpoints[0][field_name] not in guard.get(PATH).text


def test_snapshot_lets_another_phone_resume(company, guard):
    entry_id = check_in(guard, company.shift)
    scan_checkpoint(guard, start_tour(guard, company.shift), company.checkpoints[0])

    snapshot = guard.get_row(PATH)

    assert (snapshot["time_entries"][0]["id"], snapshot["tour_run"]["next_index"]) == (entry_id, 1)


@pytest.mark.parametrize("has_checked_in", [False, True])
def test_snapshot_tells_whether_relief_has_checked_in(company, guard, clock, has_checked_in):
    shift, relief = company.shift, company.create_guard()
    relief_shift = company.create_shift(
        guard_id=relief.id, start_at=START_TIME + timedelta(hours=8)
    )
    clock.advance(hours=8)
    if has_checked_in:
        check_in(relief, relief_shift)

    reliefs = guard.get_row(PATH)["reliefs"]

    assert reliefs == [{"shift_id": shift["id"], "has_checked_in": has_checked_in}]


def test_snapshot_runs_no_query_per_shift(app, company, guard):
    company.create_shift()
    with record_queries(app) as first_statements:
        guard.get_row(PATH)
    company.create_shift(start_at=START_TIME + timedelta(days=1))

    with record_queries(app) as statements:
        guard.get_row(PATH)

    assert len(statements) == len(first_statements)
