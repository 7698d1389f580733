from flask import Response, request
from flask_limiter.util import get_remote_address

from watchpost.accounts import sign_in
from watchpost.accounts.auth import get_actor, require_roles, verify_bearer_token
from watchpost.accounts.models import ALL_ROLES
from watchpost.accounts.schemas import (
    Credentials,
    InvitationAcceptance,
    MagicLinkCode,
    MagicLinkRequest,
    PasswordChange,
    PushTokenUpdate,
    TokenPair,
)
from watchpost.core.http import create_blueprint
from watchpost.core.rate_limits import limiter
from watchpost.core.tasks import run_in_background
from watchpost.core.validation import validate_payload

blueprint = create_blueprint("auth")


def _get_submitted_email() -> str:
    return validate_payload(MagicLinkRequest, request.get_json(force=True)).email


def _get_email_and_address() -> str:
    return f"{_get_submitted_email()}/{get_remote_address()}"


def _is_refused(response: Response) -> bool:
    return response.status_code in (401, 422)


limit_failures_per_address = limiter.shared_limit(
    "100 per 15 minutes", scope="sign-in", deduct_when=_is_refused
)


@blueprint.post("/auth/login")
@blueprint.input(Credentials, arg_name="body")
@blueprint.output(TokenPair)
@limit_failures_per_address
@limiter.limit("10 per 15 minutes", key_func=_get_email_and_address, deduct_when=_is_refused)
def log_in(body: Credentials) -> TokenPair:
    return sign_in.sign_in_with_password(body)


@blueprint.post("/auth/magic-link")
@blueprint.input(MagicLinkRequest, arg_name="body")
@blueprint.output({}, 204)
@limiter.limit("5 per 10 minutes", key_func=_get_submitted_email)
def request_magic_link(body: MagicLinkRequest) -> str:
    """Mails a sign-in link. The response is the same whether or not the account exists."""
    run_in_background(lambda: sign_in.send_magic_link(body.email))
    return ""


@blueprint.post("/auth/magic-link/verify")
@blueprint.input(MagicLinkCode, arg_name="body")
@blueprint.output(TokenPair)
@limit_failures_per_address
def verify_magic_link(body: MagicLinkCode) -> TokenPair:
    return sign_in.sign_in_with_magic_link(body.code)


@blueprint.post("/auth/accept-invite")
@blueprint.input(InvitationAcceptance, arg_name="body")
@blueprint.output(TokenPair)
@limit_failures_per_address
def accept_invite(body: InvitationAcceptance) -> TokenPair:
    return sign_in.accept_invitation(body)


@blueprint.post("/auth/refresh")
@blueprint.output(TokenPair)
@blueprint.doc(security="bearer")
def refresh_tokens() -> TokenPair:
    """Exchanges the refresh token, sent as the bearer token, for a new pair."""
    return sign_in.rotate_refresh_token(verify_bearer_token("refresh"))


@blueprint.post("/auth/logout")
@require_roles(*ALL_ROLES)
@blueprint.output({}, 204)
def log_out() -> str:
    sign_in.sign_out(get_actor())
    return ""


@blueprint.put("/me/password")
@require_roles(*ALL_ROLES)
@blueprint.input(PasswordChange, arg_name="body")
@blueprint.output({}, 204)
@limiter.limit("10 per 15 minutes", key_func=lambda: str(get_actor().id), deduct_when=_is_refused)
def change_password(body: PasswordChange) -> str:
    """Sets a new password and signs the user's other devices out."""
    sign_in.change_password(get_actor(), body)
    return ""


@blueprint.put("/me/push-token")
@require_roles(*ALL_ROLES)
@blueprint.input(PushTokenUpdate, arg_name="body")
@blueprint.output({}, 204)
def register_push_token(body: PushTokenUpdate) -> str:
    sign_in.register_push_token(get_actor(), body.token)
    return ""
