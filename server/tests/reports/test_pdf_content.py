import subprocess
import sys

import pytest
from PIL import Image

from tests.support.field import check_in, start_tour
from tests.support.files import create_image
from tests.support.incidents import add_photo, create_incident, release_incident
from tests.support.reports import (
    extract_text,
    read_pdf,
    read_report_text,
    request_report,
    walk_tour,
    work_shift,
)


def render_text(company):
    return read_report_text(company.client_user, request_report(company))


def render_pages(company):
    return read_pdf(company.client_user, request_report(company)).pages


def list_image_sizes(company):
    return [image.image.size for page in render_pages(company) for image in page.images]


def create_rotated_jpeg():
    exif = Image.Exif()
    exif[0x0112] = 6
    return create_image((40, 20), exif=exif)


def test_first_page_has_the_summary(company):
    work_shift(company, checkpoints=company.checkpoints[::2])

    text = extract_text(render_pages(company)[:1])

    expected_parts = ["Nordlicht", "Harbour Park", "Jonas Weber", "8 h planned", "66%"]
    assert [part for part in [*expected_parts, "Not scanned: Fuel store"] if part not in text] == []


def test_tour_lists_scans_skips_and_unreached_checkpoints(company, guard):
    tour_id = walk_tour(company, checkpoints=company.checkpoints[:1])
    guard.apply_item("checkpoint_skip", tour_run_id=tour_id, reason="Door locked")

    assert (
        "08:01 Main gate Scanned · QR "
        "08:01 Fuel store Skipped · Door locked "
        "– East fence Not reached"
    ) in render_text(company)


def test_abandoned_tour_is_an_exception(company):
    walk_tour(company, checkpoints=company.checkpoints[:1])

    assert "Tour not finished" in render_text(company)


def test_late_check_in_is_an_exception(company, guard, clock):
    shift = company.shift
    clock.advance(minutes=40)
    check_in(guard, shift)

    assert "No guard checked in 40 min of planned cover 08:00 – 08:40" in render_text(company)


def test_name_in_several_scripts_is_extracted(company):
    work_shift(company, guard=company.create_guard("Łukasz Şahin Иван"))

    assert "Łukasz Şahin Иван" in render_text(company)


@pytest.mark.parametrize(
    "description", ["gate <b>open", "door <north> open", '<img src="a.png"/> &amp; a<b']
)
def test_description_is_printed_literally(company, description):
    release_incident(company, create_incident(company, description=description))

    assert description in render_text(company)


@pytest.mark.parametrize("description", ["xq " * 3333 + "x", "xq" * 5000], ids=["words", "word"])
def test_longest_description_flows_across_numbered_pages(company, description):
    release_incident(company, create_incident(company, description=description))

    pages = render_pages(company)

    assert extract_text(pages).count("q") == description.count("q")
    assert f"Page {len(pages)} of {len(pages)}" in extract_text(pages[1:])


def test_longest_names_and_reason_fit(company, admin):
    name = "W" * 200
    guard = company.create_guard(name)
    admin.update_row("/company", name=name)
    admin.update_row(f"/sites/{company.site['id']}", name=name, address=name)
    route = company.create_route([company.create_checkpoint(name=name)], name=name)
    tour_id = start_tour(guard, company.create_shift(guard_id=guard.id, route_id=route["id"]))
    guard.apply_item("checkpoint_skip", tour_run_id=tour_id, reason="W" * 4000)

    assert "Skipped" in render_text(company)


def test_png_and_rotated_jpeg_show_upright(company):
    incident = create_incident(company)
    add_photo(company, incident, create_image((60, 30), "PNG"))
    add_photo(company, incident, create_rotated_jpeg())
    release_incident(company, incident)

    assert sorted(list_image_sizes(company)) == [(20, 40), (60, 30)]


def test_unreleased_incident_shows_only_time_category_and_severity(company):
    incident = create_incident(company)
    add_photo(company, incident)

    pages = render_pages(company)

    assert "Damage Medium severity 08:00" in extract_text(pages)
    assert incident["description"] not in extract_text(pages)
    assert not any(page.images for page in pages)


def test_report_uses_company_language(company, admin):
    admin.update_row("/company", language="de")

    assert "Mo., 11. Jan. 2027" in render_text(company)


def test_renderer_imports_no_server_framework():
    code = "import sys, watchpost.reports.pdf.document; print(*sys.modules)"

    modules = subprocess.check_output([sys.executable, "-c", code], text=True).split()

    assert not {"flask", "sqlalchemy", "pydantic"} & set(modules)
