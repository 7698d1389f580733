import logging
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import request
from flask_babel import gettext as _
from pydantic import ValidationError
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException

from watchpost.core.errors import (
    ApiError,
    InternalError,
    NotFoundError,
    RuleError,
    TooLargeError,
    UnavailableError,
)
from watchpost.core.schemas import ErrorOut
from watchpost.core.validation import convert_validation_error

STORAGE_ERRORS = (
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.InterfaceError,
    sqlalchemy_errors.TimeoutError,
    OSError,
)

logger = logging.getLogger(__name__)


def register_error_handlers(app: APIFlask) -> None:
    for error_class in (Exception, HTTPError, HTTPException):
        app.register_error_handler(error_class, _create_error_response)


def convert_exception(error: Exception) -> ApiError:
    """Returns the API error that describes `error`, and logs an unexpected one."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPError) and isinstance(error.__cause__, ValidationError):
        return convert_validation_error(error.__cause__)
    if isinstance(error, HTTPException):
        return _convert_http_exception(error)
    if isinstance(error, sqlalchemy_errors.IntegrityError):
        return RuleError(
            "conflict",
            _("Someone changed this at the same moment. Try again."),
            "A concurrent request violated a database constraint",
        )
    logger.error("Request failed", exc_info=error)
    if isinstance(error, STORAGE_ERRORS):
        return UnavailableError(
            "storage_unavailable",
            _("The server cannot save right now. Try again in a moment."),
            f"The database or the disk failed with {type(error).__name__}",
        )
    return InternalError(error)


def _create_error_response(error: Exception) -> tuple[dict[str, Any], int, dict[str, str]]:
    api_error = convert_exception(error)
    allowed_methods = getattr(error, "valid_methods", None)
    headers = {"Allow": ", ".join(allowed_methods)} if allowed_methods else {}
    return ErrorOut.model_validate(api_error).model_dump(), api_error.status, headers


def _convert_http_exception(error: HTTPException) -> ApiError:
    match error.code:
        case 400:
            return RuleError(
                "invalid_input", _("The request could not be read."), "The body is malformed"
            )
        case 404:
            return NotFoundError(f"No route matches path={request.path!r}")
        case 413:
            limit = request.max_content_length or 0
            return TooLargeError(
                "too_large",
                _("This is too large. The limit is %(limit)s MB.", limit=limit // 2**20),
                f"The body exceeds max_content_length={limit} bytes",
            )
        case 429:
            api_error = ApiError(
                "rate_limited",
                _("Too many attempts. Wait a few minutes and try again."),
                f"The rate limit is {error.description}",
            )
        case _:
            api_error = ApiError(
                error.name.lower().replace(" ", "_"),
                _("The request could not be read."),
                str(error.description),
            )
    api_error.status = error.code or 500
    return api_error
