from collections.abc import Callable, Sequence
from functools import wraps
from typing import Any

from apiflask import APIBlueprint
from flask import Response, request
from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel

from watchpost.core.schemas import Page
from watchpost.core.tasks import yield_to_other_requests

View = Callable[..., Any]


class JsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("The JSON is nested too deeply") from error


def create_blueprint(tag: str, *, name: str | None = None) -> APIBlueprint:
    """`tag` is the OpenAPI tag, and so the app's cache tag. `name` is needed if it is shared."""
    return APIBlueprint(name or tag, __name__, tag=tag)


def create_json_response(body: BaseModel, status: int = 200) -> Response:
    """Serializes in pydantic's core, which is faster than `@output` for a long list."""
    return Response(body.model_dump_json(), status, mimetype="application/json")


def create_page_response(items: Sequence[BaseModel], next_cursor: str | None) -> Response:
    """For items whose schema depends on the role. A union would validate each against them all."""
    return create_json_response(Page[Any](items=list(items), next_cursor=next_cursor))


def add_security_headers(response: Response) -> Response:
    # Responses are personal, and must not outlive a sign-out in a browser or proxy cache.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def yield_after_response(response: Response) -> Response:
    """Keeps a connection whose next request is already waiting from starving all the others."""
    response.call_on_close(yield_to_other_requests)
    return response


def allow_upload(max_file_size: int) -> Callable[[View], View]:
    """Raises the body limit of one view. Place it above `@input`."""
    multipart_overhead = 64 * 1024

    def decorate(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_file_size + multipart_overhead
            return view(*args, **kwargs)

        return call_view

    return decorate
