from uuid import UUID

from watchpost.accounts.queries import list_planner_ids
from watchpost.core.events import emit_after_commit


def emit_review_changed(*guard_ids: UUID) -> None:
    emit_after_commit("review:changed", {}, [*guard_ids, *list_planner_ids()])
