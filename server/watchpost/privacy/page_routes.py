"""The public pages on which a person without the app requests the deletion of their account."""

from flask import Blueprint, render_template, request
from flask_babel import gettext as _

from watchpost.accounts.schemas import MagicLinkRequest
from watchpost.core.errors import ApiError
from watchpost.core.rate_limits import limiter
from watchpost.core.tasks import run_in_background
from watchpost.core.validation import validate_payload
from watchpost.workflows import delete_account

blueprint = Blueprint("deletion_pages", __name__)


def _get_submitted_email() -> str:
    return validate_payload(MagicLinkRequest, request.form.to_dict()).email


def _render_notice(title: str, message: str) -> str:
    return render_template("notice.html", title=title, message=message)


@blueprint.errorhandler(ApiError)
def show_error_page(error: ApiError) -> tuple[str, int]:
    return render_template("deletion_form.html", error_message=error.message), error.status


@blueprint.errorhandler(429)
def show_rate_limit_page(_error: Exception) -> tuple[str, int]:
    message = _("Too many requests. Try again in 10 minutes.")
    return render_template("deletion_form.html", error_message=message), 429


@blueprint.get("/account-deletion")
def show_deletion_page() -> str:
    return render_template("deletion_form.html")


@blueprint.post("/account-deletion")
@limiter.limit("5 per 10 minutes", key_func=_get_submitted_email)
def request_deletion_link() -> str:
    """The response is the same whether or not the account exists."""
    email = _get_submitted_email()
    run_in_background(lambda: delete_account.send_deletion_link(email))
    return _render_notice(
        _("Check your e-mail"),
        _("If this address has an account, a link is on its way. It works for one hour."),
    )


@blueprint.get("/confirm-deletion")
def show_confirmation_page() -> str:
    """Only the form's POST uses the code, so a mail scanner requests nothing."""
    return render_template("deletion_confirmation.html", code=request.args.get("code", ""))


@blueprint.post("/confirm-deletion")
def confirm_deletion_request() -> str:
    delete_account.request_deletion_by_code(request.form.get("code", ""))
    return _render_notice(
        _("Request sent"), _("Your company's administrators will now delete your account.")
    )
