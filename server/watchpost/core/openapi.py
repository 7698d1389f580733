import json
import re
from typing import Any

from apiflask import APIFlask

from watchpost.core.schemas import ErrorOut

_ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorOut"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        OPENAPI_VERSION="3.1.0",
        SECURITY_SCHEMES={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
    )
    app.spec_processor(lambda spec: _process_spec(app, spec))


def _process_spec(app: APIFlask, raw_spec: object) -> dict[str, Any]:
    # APIFlask lists a nested model once per parent, as `ShiftPage.ShiftOut`.
    spec_json = re.sub(r"(#/components/schemas/)(?:\w+\.)+", r"\1", json.dumps(raw_spec))
    spec: dict[str, Any] = json.loads(spec_json)
    schemas = {"ErrorOut": ErrorOut.model_json_schema()}
    for qualified_name, schema in spec["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        first_schema = schemas.setdefault(name, schema)
        if first_schema.get("properties", {}).keys() != schema.get("properties", {}).keys():
            raise RuntimeError(f"Two different schemas have the name {name!r}")
    spec["components"]["schemas"] = schemas

    views = {endpoint.replace(".", "_"): view for endpoint, view in app.view_functions.items()}
    for operations in spec["paths"].values():
        for method, operation in operations.items():
            view = views[operation["operationId"].removeprefix(f"{method}_")]
            operation["operationId"] = view.__name__
            if roles := getattr(view, "allowed_roles", None):
                operation |= {"security": [{"bearer": []}], "x-roles": list(map(str, roles))}
            operation["responses"]["default"] = _ERROR_RESPONSE
    return spec
