from functools import cache
from uuid import uuid4

from watchpost.accounts.models import Company, Role, User
from watchpost.accounts.passwords import hash_password
from watchpost.core.clock import get_current_time
from watchpost.core.database import write_transaction
from watchpost.core.rows import add_row

TEST_PASSWORD = "watchpost-demo"


@cache
def get_test_password_hash() -> str:
    return hash_password(TEST_PASSWORD)


def create_empty_company(admin_email: str) -> User:
    company_id, password_hash = uuid4(), get_test_password_hash()
    with write_transaction(company_id):
        add_row(Company(id=company_id))
        return add_row(
            User(
                email=admin_email,
                password_hash=password_hash,
                role=Role.ADMIN,
                full_name="Nora Lindqvist",
                employee_number="1001",
                joined_at=get_current_time(),
            )
        )
