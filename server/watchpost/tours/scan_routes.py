from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import STAFF_ROLES, Role
from watchpost.core.field_items import create_direct_item
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.pagination import paginate
from watchpost.tours import scan_service
from watchpost.tours.models import Scan
from watchpost.tours.queries import filter_scans, get_last_scan, select_visible_scans
from watchpost.tours.schemas import ScanCreate, ScanOut, ScanPage, ScanPayload, ScanQuery

blueprint = create_blueprint("scans")


@blueprint.get("/scans")
@require_roles(*STAFF_ROLES)
@blueprint.input(ScanQuery, location="query", arg_name="query")
@blueprint.output(ScanPage)
@transactional
def list_scans(query: ScanQuery) -> Response:
    """Lists scans, newest first. A guard sees their own."""
    statement = filter_scans(select_visible_scans(get_actor()), query)
    page = paginate(statement, query, [Scan.scanned_at, Scan.id], descending=True)
    return create_json_response(ScanPage.model_validate(page))


@blueprint.post("/scans")
@require_roles(Role.GUARD)
@blueprint.input(ScanCreate, arg_name="body")
@blueprint.output(ScanOut, 201)
@transactional
def create_scan(body: ScanPayload) -> tuple[Scan, int]:
    """Records a scan, like the sync item `scan`. A repeat answers 200 with the earlier scan."""
    scan = scan_service.record_scan(create_direct_item(get_actor().id, body))
    return (scan, 201) if scan else (get_last_scan(body.tour_run_id), 200)
