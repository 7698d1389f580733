from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, Role
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import paginate
from watchpost.core.schemas import PageQuery
from watchpost.sync import review_queries, review_service
from watchpost.sync.review_schemas import ReapplyResult, RejectedItemIds, RejectedItemPage

blueprint = create_blueprint("timesheets", name="rejected-items")


@blueprint.get("/review-queue/rejected-items")
@require_roles(*PLANNER_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(RejectedItemPage)
@transactional
def list_rejected_items(query: PageQuery) -> RejectedItemPage:
    page = paginate(review_queries.select_rejected_items(), query, review_queries.RECEIVE_ORDER)
    items = review_queries.serialize_rejected_items(page.items)
    return RejectedItemPage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/review-queue/rejected-items/apply")
@require_roles(Role.ADMIN)
@blueprint.input(RejectedItemIds, arg_name="body")
@blueprint.output(ReapplyResult)
def apply_rejected_items(body: RejectedItemIds) -> ReapplyResult:
    """Applies the items again, in the order in which they were received."""
    return review_service.reapply_items(get_actor(), body.ids)


@blueprint.post("/review-queue/rejected-items/dismiss")
@require_roles(Role.ADMIN)
@blueprint.input(RejectedItemIds, arg_name="body")
@blueprint.output({}, 204)
@transactional
def dismiss_rejected_items(body: RejectedItemIds) -> str:
    """Removes the items from the queue. Their receipts keep the payloads."""
    review_service.dismiss_items(get_actor(), body.ids)
    return ""
