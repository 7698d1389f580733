"""Accounts in the states other than active: invited, and deactivated with a deletion request."""

from datetime import timedelta

from dev.seed.company import Sample
from watchpost.accounts.models import Role, User
from watchpost.core.rows import add_row
from watchpost.privacy.models import DeletionRequest


def seed(sample: Sample) -> None:
    two_days_ago = sample.current_time - timedelta(days=2)
    add_row(
        User(
            email="felix@example.com",
            full_name="Felix Hartmann",
            role=Role.GUARD,
            employee_number="1016",
            invitation_sent_at=two_days_ago,
        )
    )
    former_guard = add_row(
        User(
            email="viktor@example.com",
            full_name="Viktor Lang",
            role=Role.GUARD,
            employee_number="1000",
            active=False,
            joined_at=sample.current_time - timedelta(days=400),
        )
    )
    add_row(DeletionRequest(user_id=former_guard.id, created_at=two_days_ago))
