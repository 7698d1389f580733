from tests.support.access import CLIENT, PLANNERS, SIGNED_IN, AccessRule, Call
from tests.support.companies import SITE_POSITION

RENAME = {"name": "Renamed"}


def arrange_client(company):
    return Call((company.client["id"],), RENAME)


def arrange_site(company):
    return Call((company.shift["site_id"],), RENAME)


def arrange_checkpoint(company):
    return Call((company.checkpoints[0]["id"],), RENAME)


def arrange_route(company):
    return Call((company.route["id"],), RENAME)


def arrange_new_client(_company):
    return Call(json={"name": "Linden", "contact_email": "linden@example.com"})


def arrange_new_site(company):
    site = {"name": "Clinic", "address": "88 Linden Avenue", **SITE_POSITION}
    return Call(json=site | {"client_id": company.client["id"]})


def arrange_new_checkpoint(company):
    return Call(json={"site_id": company.site["id"], "name": "Gate B", **SITE_POSITION})


def arrange_new_route(company):
    route = {"site_id": company.site["id"], "name": "Short round", "max_gap_min": 10}
    return Call(json=route | {"checkpoint_ids": [company.checkpoints[0]["id"]]})


def arrange_list(company):
    company.create_shift()
    return Call()


ACCESS_RULES = [
    AccessRule("GET /clients", PLANNERS + CLIENT, arrange_list),
    AccessRule("POST /clients", PLANNERS, arrange_new_client),
    AccessRule("GET /clients/{client_id}", PLANNERS + CLIENT, arrange_client),
    AccessRule("PATCH /clients/{client_id}", PLANNERS, arrange_client),
    AccessRule("DELETE /clients/{client_id}", PLANNERS, arrange_client),
    AccessRule("GET /clients/{client_id}/archive-impact", PLANNERS, arrange_client),
    AccessRule("GET /sites", SIGNED_IN, arrange_list),
    AccessRule("POST /sites", PLANNERS, arrange_new_site),
    AccessRule("GET /sites/{site_id}", SIGNED_IN, arrange_site),
    AccessRule("PATCH /sites/{site_id}", PLANNERS, arrange_site),
    AccessRule("DELETE /sites/{site_id}", PLANNERS, arrange_site),
    AccessRule("GET /sites/{site_id}/archive-impact", PLANNERS, arrange_site),
    AccessRule("GET /checkpoints", PLANNERS, arrange_list),
    AccessRule("POST /checkpoints", PLANNERS, arrange_new_checkpoint),
    AccessRule("GET /checkpoints/{checkpoint_id}", PLANNERS, arrange_checkpoint),
    AccessRule("PATCH /checkpoints/{checkpoint_id}", PLANNERS, arrange_checkpoint),
    AccessRule("DELETE /checkpoints/{checkpoint_id}", PLANNERS, arrange_checkpoint),
    AccessRule("POST /checkpoints/{checkpoint_id}/qr-code", PLANNERS, arrange_checkpoint),
    AccessRule("GET /routes", PLANNERS, arrange_list),
    AccessRule("POST /routes", PLANNERS, arrange_new_route),
    AccessRule("GET /routes/{route_id}", PLANNERS, arrange_route),
    AccessRule("PATCH /routes/{route_id}", PLANNERS, arrange_route),
    AccessRule("DELETE /routes/{route_id}", PLANNERS, arrange_route),
]
