from flask_babel import gettext as _


class ApiError(Exception):
    """An error response. `message` is translated for the user; `detail` is technical English."""

    status = 500

    def __init__(self, code: str, message: str, detail: str, *, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.message = message
        self.detail = detail
        self.field_errors = {field: [message]} if field else {}


class AuthenticationError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403

    def __init__(self, detail: str) -> None:
        super().__init__("forbidden", _("Your role does not allow this."), detail)


class NotFoundError(ApiError):
    status = 404

    def __init__(self, detail: str) -> None:
        super().__init__("not_found", _("This item is no longer available."), detail)


class TooLargeError(ApiError):
    status = 413


class RuleError(ApiError):
    status = 422


class UnavailableError(ApiError):
    status = 503


class InternalError(ApiError):
    def __init__(self, cause: Exception) -> None:
        super().__init__(
            "internal_error",
            _("Something went wrong on the server."),
            f"Unhandled {type(cause).__name__}; the server log has the traceback",
        )
