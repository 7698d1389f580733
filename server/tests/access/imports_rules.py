from io import BytesIO

from tests.support.access import PLANNERS, AccessRule, Call


def arrange_download(company):
    company.create_site()
    return Call(query={"kind": "sites", "format": "csv"})


def arrange_upload(_company):
    content = b"Name,E-mail\nNora Lind,nora@example.com\n"
    return Call(form={"kind": "staff", "file": (BytesIO(content), "staff.csv")})


ACCESS_RULES = [
    AccessRule("GET /imports/template", PLANNERS, arrange_download),
    AccessRule("GET /imports/export", PLANNERS, arrange_download),
    AccessRule("POST /imports/preview", PLANNERS, arrange_upload),
    AccessRule("POST /imports", PLANNERS, arrange_upload),
]
