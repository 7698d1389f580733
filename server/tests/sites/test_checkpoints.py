import json
from pathlib import Path

import pytest

from tests.support.http import get_body, get_error

UID_CASES = json.loads((Path(__file__).parents[3] / "test-cases/nfc-uids.json").read_text())


def bind_tag(company, uid):
    return company.admin.patch(f"/checkpoints/{company.create_checkpoint()['id']}", nfc_uid=uid)


@pytest.mark.parametrize("case", UID_CASES, ids=lambda case: case["name"])
def test_binding_normalizes_uid(company, case):
    assert get_body(bind_tag(company, case["uid"]))["nfc_uid"] == case["expected"]


@pytest.mark.parametrize(
    ("uid", "expected_code"),
    [("08:11:22:33", "random_nfc_uid"), ("not a tag", "invalid_nfc_uid"), (":", "invalid_nfc_uid")],
)
def test_binding_refuses_unusable_uid(company, uid, expected_code):
    assert get_error(bind_tag(company, uid)) == (422, expected_code)


def test_uid_is_unique_in_company(company):
    bind_tag(company, "04A1B2C3D4E5F6")

    assert get_error(bind_tag(company, "04:a1:b2:c3:d4:e5:f6")) == (422, "nfc_uid_taken")


def test_two_companies_can_bind_one_uid(company, other_company):
    bind_tag(company, "04A1B2C3D4E5F6")

    assert bind_tag(other_company, "04A1B2C3D4E5F6").status_code == 200


def test_qr_code_has_128_bits(company):
    assert len(bytes.fromhex(company.create_checkpoint()["qr_code"])) == 16


def test_replacing_qr_code_changes_it(company, admin):
    checkpoint = company.create_checkpoint()

    replaced = get_body(admin.post(f"/checkpoints/{checkpoint['id']}/qr-code"))

    assert replaced["qr_code"] != checkpoint["qr_code"]


def test_deleting_unused_checkpoint_removes_it(company, admin):
    path = f"/checkpoints/{company.create_checkpoint()['id']}"

    admin.delete(path)

    assert admin.get(path).status_code == 404


def test_deleting_checkpoint_on_route_deactivates_it(company, admin):
    path = f"/checkpoints/{company.route['checkpoint_ids'][0]}"

    admin.delete(path)

    assert admin.get_row(path)["active"] is False


def test_deleting_checkpoint_of_earlier_revision_deactivates_it(company, admin):
    removed_id, *remaining_ids = company.route["checkpoint_ids"]
    admin.update_row(f"/routes/{company.route['id']}", checkpoint_ids=remaining_ids)

    admin.delete(f"/checkpoints/{removed_id}")

    assert admin.get_row(f"/checkpoints/{removed_id}")["active"] is False
