from flask import Blueprint, Response

from watchpost.core.files import send_download, verify_download_token

blueprint = Blueprint("downloads", __name__)


@blueprint.get("/files/<token>")
def download_signed_file(token: str) -> Response:
    """Serves the URL from `create_signed_url`. Its signature is the authorization."""
    return send_download(verify_download_token(token))
