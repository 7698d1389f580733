from datetime import timedelta
from functools import partial

import pytest

from tests.support.clock import START_TIME
from tests.support.companies import SITE_POSITION
from tests.support.field import build_scan, get_result_code, scan_checkpoint, start_tour
from tests.support.http import get_body, list_events, run_concurrently


def test_scan_marks_checkpoint_done(company, guard, tour_id, get_states):
    scan_checkpoint(guard, tour_id, company.checkpoints[0])

    assert get_states() == ["done", "pending", "pending"]


def test_scanning_every_checkpoint_completes_tour(company, guard, tour_id, get_tour):
    for checkpoint in company.checkpoints:
        scan_checkpoint(guard, tour_id, checkpoint)

    assert (get_tour()["status"], get_tour()["deadline_at"]) == ("completed", None)


def test_later_scan_skips_checkpoints_between(company, guard, tour_id, get_tour, get_states):
    scan_checkpoint(guard, tour_id, company.checkpoints[2])

    assert (get_tour()["status"], get_states()) == ("incomplete", ["skipped", "skipped", "done"])


@pytest.mark.parametrize(
    ("bound_uid", "scanned_uid"),
    [("04:a1:b2:c3:d4:e5:f6", "04A1B2C3D4E5F6"), ("AD3C117E000104E0", "E00401007E113CAD")],
)
def test_scan_normalizes_nfc_uid(company, guard, bound_uid, scanned_uid):
    checkpoint = company.create_checkpoint(nfc_uid=bound_uid)
    tour_id = start_tour(guard, company.shift, route_id=company.create_route([checkpoint])["id"])

    result = scan_checkpoint(guard, tour_id, checkpoint, method="nfc", tag_value=scanned_uid)

    assert result["status"] == "applied"


def test_checkpoint_of_no_step_is_rejected(company, guard, tour_id):
    result = scan_checkpoint(guard, tour_id, company.create_checkpoint())

    assert (result["status"], result["message"]) == ("rejected", "Not a checkpoint on this route")


@pytest.mark.parametrize("seconds", [30, 90])
def test_repeat_scan_never_advances_tour(company, guard, clock, seconds):
    route = company.create_route([*company.checkpoints, company.checkpoints[0]])
    tour_id = start_tour(guard, company.shift, route_id=route["id"])
    scan_checkpoint(guard, tour_id, company.checkpoints[0])
    clock.advance(seconds=seconds)

    result = scan_checkpoint(guard, tour_id, company.checkpoints[0])

    assert (result["status"], result["code"]) == ("applied", "scan_ignored")
    assert guard.get_row(f"/tour-runs/{tour_id}")["next_index"] == 1


def test_passed_checkpoint_names_next_one(company, guard, tour_id):
    scan_checkpoint(guard, tour_id, company.checkpoints[1])

    result = scan_checkpoint(guard, tour_id, company.checkpoints[0])

    assert result["message"] == "You have passed this checkpoint. Next is East fence."


def test_concurrent_scans_of_one_checkpoint_store_one(company, guard, tour_id):
    send_scan = partial(scan_checkpoint, guard, tour_id, company.checkpoints[0])

    results = run_concurrently([send_scan] * 5)

    assert [result["code"] for result in results].count("scan_ignored") == 4


@pytest.mark.parametrize(
    ("payload", "expected_flags"),
    [
        ({"lat": SITE_POSITION["lat"] + 0.001}, ["far"]),
        ({"lat": SITE_POSITION["lat"] + 0.001, "accuracy_m": 20}, []),
        ({"lat": None, "lng": None}, ["no_gps_fix"]),
        ({"mock_location": True}, ["mock_location"]),
        ({"occurred_at": "2035-01-01T00:00:00Z"}, ["clock_skew"]),
    ],
)
def test_scan_is_flagged_not_refused(company, guard, tour_id, payload, expected_flags):
    scan_checkpoint(guard, tour_id, company.checkpoints[0], **payload)

    assert [scan["flags"] for scan in guard.list_rows("/scans")] == [expected_flags]


def test_offline_tour_survives_route_edit_and_tag_replacement(company, admin, guard, clock):
    start = guard.build_item(
        "tour_start", shift_id=company.shift["id"], route_revision_id=company.route["revision_id"]
    )
    scans = [build_scan(guard, start["id"], checkpoint) for checkpoint in company.checkpoints]
    clock.advance(hours=1)
    reversed_ids = company.route["checkpoint_ids"][::-1]
    admin.update_row(f"/routes/{company.route['id']}", checkpoint_ids=reversed_ids)
    admin.post(f"/checkpoints/{company.checkpoints[1]['id']}/qr-code")

    guard.sync_items(start, *scans)

    assert guard.get_row(f"/tour-runs/{start['id']}")["status"] == "completed"


def test_replaced_qr_code_is_unknown_afterwards(company, admin, guard, tour_id):
    admin.post(f"/checkpoints/{company.checkpoints[0]['id']}/qr-code")

    assert scan_checkpoint(guard, tour_id, company.checkpoints[0])["code"] == "unknown_tag"


@pytest.mark.parametrize(("minute_count", "expected_code"), [(1, None), (3, "unknown_tag")])
def test_replaced_nfc_tag_is_valid_only_before_replacement(
    company, admin, guard, clock, tour_id, minute_count, expected_code
):
    checkpoint, scanned_at = company.checkpoints[0], START_TIME + timedelta(minutes=minute_count)
    clock.advance(minutes=2)
    admin.update_row(f"/checkpoints/{checkpoint['id']}", nfc_uid="04FFFFFFFFFFFF")
    clock.advance(minutes=2)

    old_tag = {"method": "nfc", "tag_value": checkpoint["nfc_uid"]}
    result = scan_checkpoint(guard, tour_id, checkpoint, occurred_at=scanned_at, **old_tag)

    assert result["code"] == expected_code


def test_scan_after_end_is_rejected(company, guard, tour_id):
    guard.apply_item("tour_end", tour_run_id=tour_id)

    assert scan_checkpoint(guard, tour_id, company.checkpoints[0])["code"] == "tour_ended"


def test_scan_from_before_end_is_stored(company, admin, guard, clock, tour_id, get_states):
    clock.advance(minutes=30)
    admin.update_row(f"/tour-runs/{tour_id}", status="incomplete")

    scanned_at = START_TIME + timedelta(minutes=1)
    scan_checkpoint(guard, tour_id, company.checkpoints[0], occurred_at=scanned_at)

    assert get_states()[0] == "done"


def test_scan_on_other_guards_tour_is_not_found(company, tour_id):
    result = scan_checkpoint(company.create_guard(), tour_id, company.checkpoints[0])

    assert result["code"] == "not_found"


def test_direct_repeat_scan_answers_with_earlier_scan(company, guard, tour_id):
    body = {"tour_run_id": tour_id, "method": "qr", "tag_value": company.checkpoints[0]["qr_code"]}
    scan = guard.create_row("/scans", **body)

    assert get_body(guard.post("/scans", **body))["id"] == scan["id"]


def test_scan_is_announced_to_supervisor(company, guard, supervisor, tour_id):
    socket = supervisor.connect_socket()

    scan_checkpoint(guard, tour_id, company.checkpoints[0])

    assert list_events(socket, "tour:changed") == [{}]


def test_skip_records_reason(guard, tour_id, get_tour):
    guard.apply_item("checkpoint_skip", tour_run_id=tour_id, reason="Door locked")

    assert (get_tour()["steps"][0]["skip"]["reason"], get_tour()["next_index"]) == (
        "Door locked",
        1,
    )


@pytest.mark.parametrize("index", [0, 3])
def test_skip_of_no_pending_checkpoint_is_rejected(company, guard, tour_id, index):
    scan_checkpoint(guard, tour_id, company.checkpoints[0])
    payload = {"tour_run_id": tour_id, "reason": "Door locked", "checkpoint_index": index}

    assert get_result_code(guard, "checkpoint_skip", **payload) == "checkpoint_passed"
