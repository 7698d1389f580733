from io import BytesIO
from uuid import uuid4

from tests.support.access import GUARD, PLANNERS, SIGNED_IN, STAFF, AccessRule, Call
from tests.support.files import create_image
from tests.support.incidents import add_photo, build_incident, create_incident, release_incident


def arrange_incident(company):
    return Call((create_incident(company)["id"],), {"status": "closed"})


def arrange_upload(company):
    form = {"id": str(uuid4()), "file": (BytesIO(create_image()), "a.jpg")}
    return Call((create_incident(company)["id"],), form=form)


def arrange_photo(company):
    incident = release_incident(company, create_incident(company))
    return Call((incident["id"], add_photo(company, incident)["id"]))


def arrange_list(company):
    create_incident(company)
    return Call()


ACCESS_RULES = [
    AccessRule("GET /incidents", SIGNED_IN, arrange_list),
    AccessRule("POST /incidents", GUARD, lambda company: Call(json=build_incident(company))),
    AccessRule("GET /incidents/{incident_id}", SIGNED_IN, arrange_incident),
    AccessRule("PATCH /incidents/{incident_id}", PLANNERS, arrange_incident),
    AccessRule("POST /incidents/{incident_id}/photos", STAFF, arrange_upload),
    AccessRule("GET /incidents/{incident_id}/photos/{photo_id}", SIGNED_IN, arrange_photo),
    AccessRule(
        "GET /incidents/{incident_id}/photos/{photo_id}/thumbnail", SIGNED_IN, arrange_photo
    ),
]
