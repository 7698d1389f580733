from uuid import UUID

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import ALL_ROLES, Role
from watchpost.core.http import create_blueprint
from watchpost.core.schemas import PageQuery
from watchpost.privacy import queries, service
from watchpost.privacy.schemas import DeletionRequestPage, OwnDeletionRequest
from watchpost.workflows import delete_account

blueprint = create_blueprint("privacy")


@blueprint.get("/me/deletion-request")
@require_roles(*ALL_ROLES)
@blueprint.output(OwnDeletionRequest)
@transactional
def get_own_deletion_request() -> OwnDeletionRequest:
    request = queries.find_deletion_request(get_actor().id)
    return OwnDeletionRequest(requested_at=request.created_at if request else None)


@blueprint.post("/me/deletion-request")
@require_roles(*ALL_ROLES)
@blueprint.output(OwnDeletionRequest, 201)
@transactional
def request_deletion() -> OwnDeletionRequest:
    """Asks the admins to delete the caller's account."""
    request = delete_account.request_deletion(get_actor().id)
    return OwnDeletionRequest(requested_at=request.created_at)


@blueprint.delete("/me/deletion-request")
@require_roles(*ALL_ROLES)
@blueprint.output({}, 204)
@transactional
def withdraw_deletion_request() -> str:
    service.delete_deletion_request(get_actor().id)
    return ""


@blueprint.get("/deletion-requests")
@require_roles(Role.ADMIN)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(DeletionRequestPage)
@transactional
def list_deletion_requests(query: PageQuery) -> DeletionRequestPage:
    return queries.list_deletion_requests(query)


@blueprint.delete("/users/<uuid:user_id>")
@require_roles(Role.ADMIN)
@blueprint.output({}, 204)
@blueprint.doc(tags=["privacy", "users"])
@transactional
def delete_user(user_id: UUID) -> str:
    """Removes the personal data of a user who is deactivated or has requested deletion."""
    delete_account.delete_user(get_actor(), user_id)
    return ""
