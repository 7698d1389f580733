from flask_babel import force_locale
from flask_babel import gettext as _

from watchpost.accounts.mail_codes import create_code
from watchpost.accounts.models import CodePurpose, User
from watchpost.accounts.queries import get_company, get_user_language
from watchpost.core.clock import get_current_time
from watchpost.core.dependencies import MailMessage, get_config


def create_deletion_mail(user: User) -> MailMessage:
    code = create_code(user, CodePurpose.ACCOUNT_DELETION)
    with force_locale(get_user_language(user, get_company())):
        paragraphs = [
            _("Open this link to confirm your deletion request. It works for one hour."),
            f"{get_config().public_url.rstrip('/')}/confirm-deletion?code={code}",
            _("If you did not expect this e-mail, you can ignore it."),
        ]
        subject = _("Delete your Watchpost account")
    return MailMessage(str(user.email), subject, "\n\n".join(paragraphs))


def anonymize_user(user: User) -> None:
    """Keeps the row and its employee number, which time records refer to."""
    with force_locale(get_company().language):
        user.full_name = (
            _("Former employee %(number)s", number=user.employee_number)
            if user.employee_number
            else _("Deleted user")
        )
    user.email = None
    user.phone = None
    user.password_hash = None
    user.language = None
    user.device_language = None
    user.deleted_at = get_current_time()
