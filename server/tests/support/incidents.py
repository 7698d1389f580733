from uuid import uuid4

from tests.support.companies import SITE_POSITION
from tests.support.files import create_image, post_file
from tests.support.http import get_body


def build_incident(company, **fields):
    """By default, an incident on `company.shift` that occurs now."""
    shift = fields.pop("shift", None) or company.shift
    return {
        "site_id": shift["site_id"],
        "shift_id": shift["id"],
        "category": "damage",
        "severity": 2,
        "description": "Fence cut near the east corner",
        "occurred_at": company.app.extensions["dependencies"].clock.get_time(),
        **SITE_POSITION,
    } | fields


def create_incident(company, guard=None, **fields):
    return (guard or company.guard).create_row("/incidents", **build_incident(company, **fields))


def upload_photo(user, incident, content=None, *, photo_id=None, file_name="a.jpg"):
    path = f"/incidents/{incident['id']}/photos"
    return post_file(user, path, content or create_image(), file_name, id=photo_id or str(uuid4()))


def add_photo(company, incident, content=None):
    return get_body(upload_photo(company.guard, incident, content), 201)


def release_incident(company, incident):
    return company.supervisor.update_row(f"/incidents/{incident['id']}", released=True)
