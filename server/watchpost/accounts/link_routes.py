"""The pages behind the links in mail. They only open the app, so a mail scanner uses no code."""

from flask import Blueprint, render_template, request
from flask_babel import gettext as _

blueprint = Blueprint("links", __name__)


@blueprint.get("/sign-in")
def show_sign_in_page() -> str:
    return _render_link_page("sign-in", _("Sign in to Watchpost"))


@blueprint.get("/invite")
def show_invitation_page() -> str:
    return _render_link_page("invite", _("Welcome to Watchpost"))


def _render_link_page(path: str, title: str) -> str:
    code = request.args.get("code", "")
    return render_template("open_app.html", title=title, path=path, code=code)
