from collections.abc import Sequence

from flask_babel import gettext as _
from sqlalchemy import inspect, select

from watchpost.accounts.models import Role, User
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.rows import get_row
from watchpost.sites.models import Client

_BASE_EMPLOYEE_NUMBER = 1000


class UserChecker:
    """Checks each of `users` against the stored users and those accepted before it."""

    def __init__(self, users: Sequence[User]) -> None:
        session = get_session()
        # E-mail addresses are unique across companies. A Core statement is not scoped to one.
        columns = User.__table__.c
        emails = {user.email for user in users}
        email_owners = select(columns.email, columns.id).where(columns.email.in_(emails))
        self._owner_ids_by_email = {row[0]: row[1] for row in session.execute(email_owners)}
        number_owners = session.execute(select(User.employee_number, User.id, User.full_name))
        self._owners_by_number = {
            number: (user_id, full_name) for number, user_id, full_name in number_owners if number
        }

    def accept_user(self, user: User) -> None:
        self._check_email_unused(user)
        _check_client(user)
        if user.employee_number and not user.client_id:
            self._reserve_employee_number(user, user.employee_number)
        self._owner_ids_by_email[user.email] = user.id

    def assign_employee_numbers(self, accepted_users: Sequence[User]) -> None:
        """Gives the next numbers to the staff who have none."""
        numbers = (int(text) for text in self._owners_by_number if text.isdecimal())
        last_number = max(numbers, default=_BASE_EMPLOYEE_NUMBER)
        for user in accepted_users:
            if user.employee_number is None and not user.client_id:
                last_number += 1
                user.employee_number = str(last_number)

    def _check_email_unused(self, user: User) -> None:
        if self._owner_ids_by_email.get(user.email, user.id) != user.id:
            raise RuleError(
                "email_taken",
                _("This e-mail address already has an account."),
                "email belongs to another user",
                field="email",
            )

    def _reserve_employee_number(self, user: User, number: str) -> None:
        owner_id, owner_name = self._owners_by_number.setdefault(number, (user.id, user.full_name))
        if owner_id != user.id:
            raise RuleError(
                "employee_number_taken",
                _("%(name)s already has this employee number.", name=owner_name),
                f"employee_number={number!r} belongs to user_id={owner_id}",
                field="employee_number",
            )


def _check_client(user: User) -> None:
    if (user.role == Role.CLIENT) != (user.client_id is not None):
        raise RuleError(
            "invalid_client",
            _("Client users need a client, and staff cannot have one."),
            f"role={user.role} does not match client_id={user.client_id}",
            field="client_id",
        )
    client = get_row(Client, user.client_id) if user.client_id else None
    # An invitation is of no use to a user without access. Existing users stay editable.
    if client and client.archived and inspect(user).transient:
        raise RuleError(
            "client_archived",
            _("Restore %(name)s before inviting a user.", name=client.name),
            f"client_id={client.id} is archived",
            field="client_id",
        )
