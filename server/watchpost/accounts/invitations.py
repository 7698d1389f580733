from uuid import UUID

from flask_babel import gettext as _

from watchpost.accounts.mail_codes import create_invitation_mail
from watchpost.accounts.models import User
from watchpost.accounts.queries import select_users_with_access
from watchpost.accounts.service import emit_user_changed
from watchpost.core.clock import get_current_time
from watchpost.core.database import write_transaction
from watchpost.core.dependencies import MailError, get_dependencies
from watchpost.core.errors import RuleError, UnavailableError
from watchpost.core.rows import get_row


class MailUnavailableError(UnavailableError):
    def __init__(self, cause: MailError) -> None:
        message = _("The e-mail could not be sent. Try again later.")
        super().__init__("mail_unavailable", message, str(cause))


def send_invitation(company_id: UUID, user_id: UUID) -> User:
    """Opens its own transactions, so that the mail is sent outside them."""
    with write_transaction(company_id):
        user = get_row(User, user_id, select_users_with_access())
        if user.password_hash:
            raise RuleError(
                "already_joined",
                _("This person has already joined."),
                f"user_id={user_id} already has a password",
            )
        message = create_invitation_mail(user)
    try:
        get_dependencies().mailer.send(message)
    except MailError as error:
        raise MailUnavailableError(error) from error
    with write_transaction(company_id):
        user = get_row(User, user_id)
        user.invitation_sent_at = get_current_time()
        emit_user_changed(user)
    return user
