import errno
from functools import partial
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.files import create_image, list_stored_names
from tests.support.http import get_error, run_concurrently
from tests.support.incidents import add_photo, create_incident, upload_photo


@pytest.fixture
def incident(company):
    return create_incident(company)


def download_image(user, path):
    return Image.open(BytesIO(user.get(path).data))


def list_photo_paths(user, incident):
    return user.get_row(f"/incidents/{incident['id']}")["photos"]


def create_jpeg_with_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return create_image(exif=exif, comment="Private")


def test_photos_keep_upload_order(company, guard, incident):
    expected = [add_photo(company, incident)["path"] for _ in range(4)]

    assert list_photo_paths(guard, incident) == expected


def test_png_named_jpg_is_served_as_jpeg(company, guard, incident):
    photo = add_photo(company, incident, create_image(image_format="PNG"))

    assert download_image(guard, photo["path"]).format == "JPEG"


def test_photo_is_turned_upright(company, guard, incident):
    photo = add_photo(company, incident, create_jpeg_with_exif(ExifTags.Base.Orientation, 6))

    assert download_image(guard, photo["path"]).size == (20, 40)


def test_photo_loses_its_metadata(company, guard, incident):
    photo = add_photo(company, incident, create_jpeg_with_exif(ExifTags.Base.Artist, "Private"))

    assert b"Private" not in guard.get(photo["path"]).data


def test_thumbnail_is_small(company, guard, incident):
    photo = add_photo(company, incident, create_image((1600, 1200)))

    assert download_image(guard, photo["thumbnail_path"]).size == (400, 300)


def test_repeated_upload_stores_nothing_more(app, guard, incident):
    upload = partial(upload_photo, guard, incident, photo_id=str(uuid4()))
    first_response = upload()
    stored_names = list_stored_names(app)

    second_response = upload()

    assert second_response.json == first_response.json
    assert list_stored_names(app) == stored_names


def test_concurrent_uploads_stop_at_six_photos(guard, incident):
    responses = run_concurrently([partial(upload_photo, guard, incident)] * 7)

    assert sorted(map(get_error, responses)) == [*[(201, None)] * 6, (422, "too_many_photos")]


def test_refused_photo_leaves_no_file(app, company, guard, incident):
    for _ in range(6):
        add_photo(company, incident)
    stored_names = list_stored_names(app)

    upload_photo(guard, incident)

    assert list_stored_names(app) == stored_names


@pytest.mark.parametrize(
    "content",
    [b"<svg></svg>", b"\x00\x00\x00\x18ftypheic", create_image((400, 400))[:900]],
    ids=["text", "heic", "truncated"],
)
def test_upload_rejects_content_that_is_no_photo(guard, incident, content):
    assert get_error(upload_photo(guard, incident, content)) == (422, "unsupported_file")


@pytest.mark.parametrize("excess_size", [1, 2**20])
def test_upload_names_size_limit(guard, incident, excess_size):
    response = upload_photo(guard, incident, create_image().ljust(10 * 2**20 + excess_size))

    assert (response.status_code, "10 MB" in response.json["message"]) == (413, True)


def test_upload_names_pixel_limit(guard, incident):
    buffer = BytesIO()
    Image.new("1", (10_001, 10_000)).save(buffer, "PNG")

    response = upload_photo(guard, incident, buffer.getvalue())

    assert (response.status_code, "100 megapixels" in response.json["message"]) == (413, True)


def test_other_guard_cannot_add_photo(company, incident):
    assert upload_photo(company.create_guard(), incident).status_code == 404


def test_full_disk_answers_503_and_leaves_nothing(app, guard, incident, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.fsync", raise_disk_full)
    stored_names = list_stored_names(app)

    response = upload_photo(guard, incident)

    assert get_error(response) == (503, "storage_unavailable")
    assert (list_stored_names(app), list_photo_paths(guard, incident)) == (stored_names, [])
