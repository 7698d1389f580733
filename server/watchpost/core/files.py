"""Files on the server's disk. A row refers to a file by its `stored_name`."""

import fcntl
import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import astuple, dataclass
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

from apiflask.types import ResponsesObjectType
from flask import Response, send_file
from flask_babel import gettext as _
from itsdangerous import BadData, URLSafeSerializer
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from watchpost.core.clock import get_current_time
from watchpost.core.database import run_after_commit
from watchpost.core.dependencies import get_config
from watchpost.core.errors import NotFoundError, TooLargeError
from watchpost.core.schemas import OutputSchema
from watchpost.core.tasks import run_in_thread

MEGABYTE = 2**20
SIGNED_URL_LIFETIME = timedelta(seconds=60)
# File systems allow 255 bytes, and the end of a name holds its extension.
_MAX_NAME_LENGTH = 100


@dataclass(frozen=True)
class Download:
    stored_name: str
    content_type: str
    file_name: str
    """The name that the recipient sees."""


class SignedUrl(OutputSchema):
    url: str
    expires_at: datetime


def read_upload(upload: FileStorage, max_size: int) -> bytes:
    content = upload.stream.read(max_size + 1)
    if len(content) > max_size:
        raise TooLargeError(
            "too_large",
            _("This is too large. The limit is %(limit)s MB.", limit=max_size // MEGABYTE),
            f"file exceeds max_size={max_size} bytes",
            field="file",
        )
    return content


def get_file_path(stored_name: str) -> Path:
    return get_config().files_directory / stored_name


@contextmanager
def store_file(file_name: str, content: bytes) -> Iterator[str]:
    """Writes a file durably and yields its stored name. Deletes it if the block raises.

    Open the transaction that refers to the file inside the block. A full disk raises `OSError`,
    which the API reports as 503.
    """
    stored_name = f"{uuid4()}-{secure_filename(file_name)[-_MAX_NAME_LENGTH:] or 'file'}"
    path = get_file_path(stored_name)
    try:
        with path.open("xb") as lock_file:
            # Until the row is committed, this keeps `flask orphan-files` away from the file.
            fcntl.flock(lock_file, fcntl.LOCK_EX)
            if write_error := run_in_thread(lambda: _try_durable_write(path, content)):
                raise write_error
            yield stored_name
    except BaseException:
        path.unlink(missing_ok=True)
        raise


def delete_file(stored_name: str) -> None:
    get_file_path(stored_name).unlink(missing_ok=True)


def delete_file_after_commit(stored_name: str) -> None:
    run_after_commit(lambda: delete_file(stored_name))


def send_download(download: Download) -> Response:
    """The caller has checked that the user may see the file."""
    try:
        response = send_file(
            get_file_path(download.stored_name),
            mimetype=download.content_type,
            # A header cannot hold a line break.
            download_name=" ".join(download.file_name.split()),
        )
    except FileNotFoundError as error:
        raise NotFoundError(f"file_name={download.file_name!r} is not on the disk") from error
    response.cache_control.private = True
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def describe_download(content_type: str) -> ResponsesObjectType:
    """Returns the `responses` of `@blueprint.doc` for a view that sends a file."""
    return {200: {"description": "The file", "content": {content_type: {}}}}


def create_signed_url(download: Download) -> SignedUrl:
    """Returns a URL that a browser, which has no bearer token, can open for a short time."""
    expires_at = get_current_time() + SIGNED_URL_LIFETIME
    token = _create_serializer().dumps([expires_at.timestamp(), *astuple(download)])
    url = f"{get_config().public_url.rstrip('/')}/files/{token}"
    return SignedUrl(url=url, expires_at=expires_at)


def verify_download_token(token: str) -> Download:
    try:
        expires_at_seconds, *fields = _create_serializer().loads(token)
    except BadData as error:
        raise NotFoundError("The token has no valid signature") from error
    if get_current_time().timestamp() >= expires_at_seconds:
        raise NotFoundError(f"The token is older than {SIGNED_URL_LIFETIME.seconds} s")
    return Download(*fields)


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_config().secret_key, salt="download")


def _try_durable_write(path: Path, content: bytes) -> OSError | None:
    """Returns the error, because gevent prints the traceback of one raised in its thread pool."""
    try:
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        # The directory entry must also be on the disk before a row refers to the file.
        directory_descriptor = os.open(path.parent, os.O_RDONLY)
        try:
            os.fsync(directory_descriptor)
        finally:
            os.close(directory_descriptor)
    except OSError as error:
        return error
    return None
