"""Each function opens its own transactions, so that hashing and mail run outside them."""

from datetime import datetime, timedelta
from uuid import uuid4

from flask_babel import gettext as _
from sqlalchemy import delete, select, update

from watchpost.accounts.actor import Actor
from watchpost.accounts.mail_codes import consume_code, create_magic_link_mail, get_code_company_id
from watchpost.accounts.models import (
    CodePurpose,
    Device,
    MailCode,
    User,
    compute_refresh_token_expiry,
)
from watchpost.accounts.passwords import hash_password, verify_password
from watchpost.accounts.queries import find_user_with_access, select_users_with_access
from watchpost.accounts.schemas import Credentials, InvitationAcceptance, PasswordChange, TokenPair
from watchpost.accounts.service import emit_user_changed
from watchpost.accounts.tokens import InvalidTokenError, TokenClaims, create_token_pair
from watchpost.core.clock import get_current_time
from watchpost.core.database import (
    cross_company_transaction,
    get_session,
    read_transaction,
    write_transaction,
)
from watchpost.core.dependencies import get_dependencies
from watchpost.core.errors import AuthenticationError, RuleError
from watchpost.core.languages import get_request_language
from watchpost.core.rows import add_row, find_row, get_row

_PASSWORD_RESET_WINDOW = timedelta(hours=1)


def sign_in_with_password(credentials: Credentials) -> TokenPair:
    with cross_company_transaction():
        user = find_user_with_access(credentials.email)
    is_match = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_match:
        raise AuthenticationError(
            "invalid_credentials",
            _("That e-mail and password don't match."),
            "email and password match no user with access",
            field="password",
        )
    with write_transaction(user.company_id):
        return add_device(get_row(User, user.id))


def send_magic_link(email: str) -> None:
    with cross_company_transaction():
        user = find_user_with_access(email)
    if user:
        with write_transaction(user.company_id):
            message = create_magic_link_mail(user)
        get_dependencies().mailer.send(message)


def sign_in_with_magic_link(code: str) -> TokenPair:
    with write_transaction(get_code_company_id(code, CodePurpose.MAGIC_LINK)):
        user = consume_code(code, CodePurpose.MAGIC_LINK)
        return add_device(user, link_verified_at=get_current_time())


def accept_invitation(body: InvitationAcceptance) -> TokenPair:
    company_id = get_code_company_id(body.code, CodePurpose.INVITATION)
    password_hash = hash_password(body.password)
    with write_transaction(company_id):
        user = consume_code(body.code, CodePurpose.INVITATION)
        user.password_hash = password_hash
        return add_device(user)


def add_device(user: User, link_verified_at: datetime | None = None) -> TokenPair:
    """Signs `user` in, inside the caller's transaction."""
    user.device_language = get_request_language() or user.device_language
    if user.joined_at is None:
        user.joined_at = get_current_time()
        emit_user_changed(user)
    if user.password_hash:
        _delete_invitations(user)
    device = Device(user_id=user.id, refresh_token_id=uuid4(), link_verified_at=link_verified_at)
    return create_token_pair(user, add_row(device))


def rotate_refresh_token(claims: TokenClaims) -> TokenPair:
    with write_transaction(claims.company_id):
        device = find_row(select(Device).where(Device.id == claims.device_id).with_for_update())
        user = device and find_row(select_users_with_access().where(User.id == device.user_id))
        if not device or not user:
            raise InvalidTokenError(f"device_id={claims.device_id} is revoked")
        # The previous token stays valid until its successor is used, in case a response was lost.
        if claims.token_id in (device.refresh_token_id, device.previous_refresh_token_id):
            device.previous_refresh_token_id = claims.token_id
            device.refresh_token_id = uuid4()
            device.expires_at = compute_refresh_token_expiry()
            user.device_language = get_request_language() or user.device_language
            return create_token_pair(user, device)
        get_session().delete(device)
    raise InvalidTokenError(f"A superseded token was reused, which revoked device_id={device.id}")


def sign_out(actor: Actor) -> None:
    with write_transaction(actor.company_id):
        get_session().execute(delete(Device).where(Device.id == actor.device_id))


def change_password(actor: Actor, body: PasswordChange) -> None:
    with read_transaction(actor.company_id):
        current_hash = get_row(User, actor.id).password_hash
        link_verified_at = get_row(Device, actor.device_id).link_verified_at
    can_reset = link_verified_at and get_current_time() < link_verified_at + _PASSWORD_RESET_WINDOW
    if not (can_reset or verify_password(body.current_password or "", current_hash)):
        raise RuleError(
            "wrong_password",
            _("That is not your current password."),
            "current_password does not match",
            field="current_password",
        )
    password_hash = hash_password(body.password)
    with write_transaction(actor.company_id):
        user = get_row(User, actor.id)
        user.password_hash = password_hash
        get_row(Device, actor.device_id).link_verified_at = None
        _delete_invitations(user)
        get_session().execute(
            delete(Device).where(Device.user_id == actor.id, Device.id != actor.device_id)
        )


def register_push_token(actor: Actor, token: str | None) -> None:
    # The token's previous owner can be in another company.
    with cross_company_transaction(is_write=True):
        if token:
            get_session().execute(
                update(Device).where(Device.push_token == token).values(push_token=None)
            )
        get_session().execute(
            update(Device).where(Device.id == actor.device_id).values(push_token=token)
        )


def _delete_invitations(user: User) -> None:
    get_session().execute(
        delete(MailCode).where(
            MailCode.user_id == user.id, MailCode.purpose == CodePurpose.INVITATION
        )
    )
