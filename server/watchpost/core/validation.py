from typing import Any, TypeVar

from flask_babel import gettext as _
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from watchpost.core.errors import RuleError

Schema = TypeVar("Schema", bound=BaseModel)


def validate_payload(schema: type[Schema], payload: Any) -> Schema:
    try:
        return schema.model_validate(payload)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def convert_validation_error(error: ValidationError) -> RuleError:
    problems = error.errors(include_input=False)
    detail = "; ".join(f"{_format_location(problem)}: {problem['msg']}" for problem in problems)
    rule_error = RuleError("invalid_input", _describe_problem(problems[0]), detail)
    for problem in problems:
        field_name = str(problem["loc"][0]) if problem["loc"] else "body"
        rule_error.field_errors.setdefault(field_name, [_describe_problem(problem)])
    return rule_error


def _format_location(problem: ErrorDetails) -> str:
    return ".".join(str(part) for part in problem["loc"]) or "body"


def _describe_problem(problem: ErrorDetails) -> str:
    context = problem.get("ctx", {})
    match problem["type"]:
        case "missing":
            return _("A required value is missing.")
        case "string_too_short" | "too_short" if context["min_length"] == 1:
            return _("A required value is missing.")
        case "string_too_short":
            return _("Use at least %(limit)s characters.", limit=context["min_length"])
        case "string_too_long":
            return _("Use at most %(limit)s characters.", limit=context["max_length"])
        case "too_long":
            return _("Use at most %(limit)s items.", limit=context["max_length"])
        case "greater_than_equal":
            return _("The lowest allowed value is %(limit)s.", limit=context["ge"])
        case "less_than_equal":
            return _("The highest allowed value is %(limit)s.", limit=context["le"])
        case "value_error" if "email address" in problem["msg"]:
            return _("Enter a valid e-mail address.")
        case _:
            return _("This value is not valid.")
