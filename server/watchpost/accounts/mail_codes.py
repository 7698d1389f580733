"""Single-use codes, and the mails that carry them."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import Select, delete, select

from watchpost.accounts.models import CodePurpose, MailCode, User
from watchpost.accounts.queries import get_company, get_user_language, select_users_with_access
from watchpost.core.clock import get_current_time
from watchpost.core.database import cross_company_transaction, get_session
from watchpost.core.dependencies import MailMessage, get_config
from watchpost.core.errors import AuthenticationError
from watchpost.core.rows import add_row, find_row

_LIFETIMES = {
    CodePurpose.MAGIC_LINK: timedelta(minutes=10),
    CodePurpose.INVITATION: timedelta(days=7),
    CodePurpose.ACCOUNT_DELETION: timedelta(hours=1),
}


class InvalidCodeError(AuthenticationError):
    def __init__(self, purpose: CodePurpose) -> None:
        super().__init__(
            "invalid_code",
            _("This link has expired or was already used. Ask for a new one."),
            f"code is not an unused, unexpired code with purpose={purpose}",
            field="code",
        )


def create_code(user: User, purpose: CodePurpose) -> str:
    code = secrets.token_hex(16)
    expires_at = get_current_time() + _LIFETIMES[purpose]
    add_row(
        MailCode(user_id=user.id, purpose=purpose, digest=_hash_code(code), expires_at=expires_at)
    )
    return code


def get_code_company_id(code: str, purpose: CodePurpose) -> UUID:
    with cross_company_transaction():
        company_id = find_row(
            select(MailCode.company_id).where(MailCode.digest == _hash_code(code))
        )
    if company_id is None:
        raise InvalidCodeError(purpose)
    return company_id


def consume_code(code: str, purpose: CodePurpose, within: Select[User] | None = None) -> User:
    """Returns the code's user, whom `within` must select. By default the user must have access."""
    user_id = get_session().scalar(
        delete(MailCode)
        .where(
            MailCode.digest == _hash_code(code),
            MailCode.purpose == purpose,
            MailCode.expires_at > get_current_time(),
        )
        .returning(MailCode.user_id)
    )
    users = select_users_with_access() if within is None else within
    user = find_row(users.where(User.id == user_id))
    if user is None:
        raise InvalidCodeError(purpose)
    return user


def create_magic_link_mail(user: User) -> MailMessage:
    code = create_code(user, CodePurpose.MAGIC_LINK)
    with force_locale(get_user_language(user, get_company())):
        introduction = _("Open this link on your phone to sign in. It works for 10 minutes.")
        return _create_mail(user, _("Sign in to Watchpost"), introduction, "sign-in", code)


def create_invitation_mail(user: User) -> MailMessage:
    code = create_code(user, CodePurpose.INVITATION)
    company = get_company()
    with force_locale(get_user_language(user, company)):
        subject = (
            _("%(company)s invites you to Watchpost", company=company.name)
            if company.name
            else _("Set up your company in Watchpost")
        )
        introduction = _(
            "Install the Watchpost app, then open this link on your phone to choose a password. "
            "It works for 7 days."
        )
        return _create_mail(user, subject, introduction, "invite", code)


def _create_mail(user: User, subject: str, introduction: str, path: str, code: str) -> MailMessage:
    paragraphs = [
        introduction,
        f"{get_config().public_url.rstrip('/')}/{path}?code={code}",
        _("Or paste this code into the app:"),
        code,
        _("If you did not expect this e-mail, you can ignore it."),
    ]
    return MailMessage(str(user.email), subject, "\n\n".join(paragraphs))


def _hash_code(code: str) -> str:
    return sha256(code.lower().encode()).hexdigest()
