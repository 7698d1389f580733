from uuid import UUID

from sqlalchemy import select

from watchpost.accounts.models import User
from watchpost.accounts.schemas import UserOut
from watchpost.core.pagination import paginate
from watchpost.core.rows import find_row, get_rows_by_id
from watchpost.core.schemas import PageQuery
from watchpost.privacy.models import DeletionRequest
from watchpost.privacy.schemas import DeletionRequestOut, DeletionRequestPage


def find_deletion_request(user_id: UUID) -> DeletionRequest | None:
    return find_row(select(DeletionRequest).where(DeletionRequest.user_id == user_id))


def list_deletion_requests(query: PageQuery) -> DeletionRequestPage:
    sort_columns = [DeletionRequest.created_at, DeletionRequest.id]
    page = paginate(select(DeletionRequest), query, sort_columns)
    users = get_rows_by_id(User, (request.user_id for request in page.items))
    items = [
        DeletionRequestOut(
            id=request.id,
            user=UserOut.model_validate(users[request.user_id]),
            created_at=request.created_at,
        )
        for request in page.items
    ]
    return DeletionRequestPage(items=items, next_cursor=page.next_cursor)
