"""Sends valid and invalid requests that Schemathesis generates from the OpenAPI file."""

import json
import os
import re
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from pydantic_core import to_jsonable_python
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.support.access import get_caller, list_access_rules

SPEC = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
DOCUMENTED_RULES = [rule for rule in list_access_rules() if rule.route.split()[1] in SPEC["paths"]]


@pytest.fixture(scope="module")
def schema(session_app):
    loaded_schema = schemathesis.openapi.from_dict(SPEC)
    loaded_schema.app = session_app
    return loaded_schema


def insert_existing_ids(case, call):
    """Random ids would end nearly every request at a 404."""
    case.path_parameters = dict(zip(re.findall(r"\{(\w+)\}", case.path), call.ids, strict=True))
    for generated, arranged in ((case.body, call.json), (case.query, call.query)):
        if isinstance(generated, dict):
            generated |= {
                name: value
                for name, value in to_jsonable_python(arranged or {}).items()
                if name.endswith(("_id", "_ids"))
            }


@pytest.mark.parametrize("rule", DOCUMENTED_RULES, ids=lambda rule: rule.route)
def test_response_is_within_schema(schema, company, rule):
    method, path = rule.route.split()
    call = rule.arrange(company)
    headers = {"Authorization": f"Bearer {get_caller(company, rule.roles[0]).access_token}"}
    operation = schema[path][method]
    modes = (
        list(schemathesis.GenerationMode)
        if call.json or call.query
        else [schemathesis.GenerationMode.POSITIVE]
    )

    @settings(
        max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 10)),
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in modes))
    def send_request(case):
        insert_existing_ids(case, call)
        case.call_and_validate(
            headers=headers, checks=[not_a_server_error, response_schema_conformance]
        )

    send_request()
