from tests.support.access import PLANNERS, AccessRule, Call


def arrange_site(company):
    return Call((company.site["id"],), {"text": "Lock gate B at 22:00."})


ACCESS_RULES = [
    AccessRule("GET /sites/{site_id}/instructions", PLANNERS, arrange_site),
    AccessRule("PUT /sites/{site_id}/instructions", PLANNERS, arrange_site),
    AccessRule("GET /sites/{site_id}/handover-notes", PLANNERS, arrange_site),
]
