"""One log line per request, and the request's id on every line."""

import logging
import time
from secrets import token_hex

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    logging.basicConfig(
        level=logging.WARNING,
        format="%(asctime)s %(levelname)s request_id=%(request_id)s %(name)s: %(message)s",
        handlers=[handler],
    )
    logging.getLogger("watchpost").setLevel(logging.INFO)


def register_request_log(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_app_context() else "-"
    return True


def _start_request() -> None:
    g.request_id = token_hex(8)
    g.request_start_time = time.perf_counter()


def _finish_request(response: Response) -> Response:
    response.headers["X-Request-ID"] = g.request_id
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    # The route's pattern stands in for the URL, which can hold a code or a signature.
    logger.info(
        "%s %s status=%d duration_ms=%.1f user_id=%s",
        request.method,
        request.url_rule,
        response.status_code,
        duration_ms,
        g.actor.id if "actor" in g else "-",
    )
    return response
