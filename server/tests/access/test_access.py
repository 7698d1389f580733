"""Calls every route as every role, and as another company."""

import dataclasses
import re

import pytest
from sqlalchemy import select

from tests.support.access import PUBLIC, get_caller, list_access_rules, send_call
from watchpost.core.database import get_session
from watchpost.core.models import Base

RULES = list_access_rules()
PROTECTED_RULES = [rule for rule in RULES if rule.roles != PUBLIC]
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def list_row_ids(company):
    with company.open_transaction():
        return {
            str(row_id)
            for table in Base.metadata.sorted_tables
            if "company_id" in table.c
            for row_id in get_session().scalars(
                select(table.c.id).where(table.c.company_id == company.id)
            )
        }


def parametrize_roles(rules):
    cases = [
        pytest.param(rule, role, id=f"{rule.route} as {role}")
        for rule in rules
        for role in rule.roles
    ]
    return pytest.mark.parametrize(("rule", "role"), cases)


def test_table_lists_every_route(app):
    routes = {
        method + " " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert {rule.route for rule in RULES} == routes


@parametrize_roles(RULES)
def test_route_accepts_allowed_role(company, rule, role):
    call = rule.arrange(company)

    response = send_call(get_caller(company, role), rule, call)

    assert response.status_code < 400, response.text


@pytest.mark.parametrize("rule", PROTECTED_RULES, ids=lambda rule: rule.route)
def test_route_refuses_other_roles(company, rule):
    call = rule.arrange(company)
    expected = {
        role: 401 if role == "anonymous" else 403 for role in PUBLIC if role not in rule.roles
    }

    statuses = {
        role: send_call(
            get_caller(company, role), rule, dataclasses.replace(call, form=None)
        ).status_code
        for role in expected
    }

    assert statuses == expected


@parametrize_roles(PROTECTED_RULES)
def test_route_hides_rows_from_other_company(company, other_company, rule, role):
    call = rule.arrange(company)
    row_ids = list_row_ids(company)
    names_row = row_ids & set(UUID_PATTERN.findall(str([call.ids, call.json, call.form])))

    response = send_call(get_caller(other_company, role), rule, call)

    if names_row:
        assert response.status_code == 404, response.text
    else:
        assert not row_ids & set(UUID_PATTERN.findall(response.data.decode(errors="ignore")))
