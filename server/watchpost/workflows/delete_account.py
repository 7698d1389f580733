from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.accounts import deletion as accounts_deletion
from watchpost.accounts import service as accounts_service
from watchpost.accounts.actor import Actor
from watchpost.accounts.mail_codes import consume_code, get_code_company_id
from watchpost.accounts.models import CodePurpose, User
from watchpost.accounts.schemas import UserUpdate
from watchpost.core.database import cross_company_transaction, write_transaction
from watchpost.core.dependencies import get_dependencies
from watchpost.core.errors import RuleError
from watchpost.core.rows import find_row, get_row
from watchpost.notifications import deletion as notifications_deletion
from watchpost.operations import service as operations_service
from watchpost.privacy import service as privacy_service
from watchpost.privacy.models import DeletionRequest
from watchpost.privacy.queries import find_deletion_request
from watchpost.staffing import profile_service, request_service
from watchpost.workflows.change_user import change_user

# A deactivated user has no access to the app, but still has personal data to delete.
_SELECT_UNDELETED_USERS = select(User).where(User.deleted_at.is_(None))


def request_deletion(user_id: UUID) -> DeletionRequest:
    accounts_service.check_not_last_admin(get_row(User, user_id))
    return privacy_service.create_deletion_request(user_id)


def send_deletion_link(email: str) -> None:
    """Opens its own transactions, so that the mail is sent outside them."""
    with cross_company_transaction():
        user = find_row(_SELECT_UNDELETED_USERS.where(User.email == email))
    if user:
        with write_transaction(user.company_id):
            message = accounts_deletion.create_deletion_mail(user)
        get_dependencies().mailer.send(message)


def request_deletion_by_code(code: str) -> None:
    """Opens its own transaction, since only `code` identifies the company."""
    purpose = CodePurpose.ACCOUNT_DELETION
    with write_transaction(get_code_company_id(code, purpose)):
        request_deletion(consume_code(code, purpose, _SELECT_UNDELETED_USERS).id)


def delete_user(actor: Actor, user_id: UUID) -> None:
    user = get_row(User, user_id, _SELECT_UNDELETED_USERS)
    if user.active and find_deletion_request(user_id) is None:
        raise RuleError(
            "user_active",
            _("Deactivate this account before you delete it."),
            f"user_id={user_id} is active and has not requested deletion",
        )
    former_name = user.full_name
    change_user(actor, user_id, UserUpdate(active=False))
    accounts_deletion.anonymize_user(user)
    operations_service.delete_position(user_id)
    profile_service.delete_profile(user_id)
    request_service.clear_notes(user_id)
    notifications_deletion.delete_user_notifications(user_id)
    notifications_deletion.replace_name(former_name, user.full_name)
    privacy_service.delete_deletion_request(user_id)
