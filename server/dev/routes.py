from secrets import token_hex
from typing import Any

from flask import Blueprint, request
from pydantic_core import to_jsonable_python
from sqlalchemy import Select, select

from dev.accounts import TEST_PASSWORD, create_empty_company, get_test_password_hash
from dev.fakes import AdjustableClock, RecordingMailer, RecordingPushGateway
from watchpost.accounts.models import Company, User
from watchpost.core.database import cross_company_transaction, get_session
from watchpost.core.jobs import get_job_runner
from watchpost.core.schemas import InputSchema, Timestamp
from watchpost.core.validation import validate_payload
from watchpost.sites.models import Checkpoint, Site


class ClockUpdate(InputSchema):
    current_time: Timestamp


def create_dev_blueprint(
    clock: AdjustableClock, push_gateway: RecordingPushGateway, mailer: RecordingMailer
) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.post("/companies")
    def create_company() -> tuple[dict[str, Any], int]:
        admin = create_empty_company(f"admin-{token_hex(4)}@example.com")
        return {"email": admin.email, "password": TEST_PASSWORD}, 201

    @blueprint.get("/clock")
    def get_clock() -> dict[str, Any]:
        return {"current_time": to_jsonable_python(clock.get_time())}

    @blueprint.put("/clock")
    def set_clock() -> dict[str, Any]:
        clock.set_time(validate_payload(ClockUpdate, request.get_json(force=True)).current_time)
        return get_clock()

    @blueprint.post("/jobs/run")
    def run_jobs() -> dict[str, Any]:
        get_job_runner().run_all_jobs()
        return {}

    @blueprint.get("/pushes")
    def list_pushes() -> dict[str, Any]:
        return _create_page(push_gateway.pushes)

    @blueprint.get("/mail")
    def list_mail() -> dict[str, Any]:
        return _create_page(
            [
                {
                    "to": message.to,
                    "subject": message.subject,
                    "text": message.text,
                    "attachments": [attachment.file_name for attachment in message.attachments],
                }
                for message in mailer.messages
            ]
        )

    @blueprint.get("/accounts")
    def list_accounts() -> dict[str, Any]:
        accounts = _list_mappings(
            select(
                User.id, User.email, User.full_name, User.role, Company.name.label("company_name")
            )
            .join(Company, Company.id == User.company_id)
            .where(User.password_hash == get_test_password_hash(), User.active)
            .order_by(Company.created_at, User.created_at)
        )
        return _create_page([account | {"password": TEST_PASSWORD} for account in accounts])

    @blueprint.get("/checkpoints")
    def list_checkpoints() -> dict[str, Any]:
        statement = (
            select(*Checkpoint.__table__.columns, Site.name.label("site_name"))
            .join(Site, Site.id == Checkpoint.site_id)
            .order_by(Site.name, Checkpoint.created_at)
        )
        return _create_page(_list_mappings(statement))

    return blueprint


def _list_mappings(statement: Select[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    with cross_company_transaction():
        return [dict(row) for row in get_session().execute(statement).mappings()]


def _create_page(items: list[dict[str, Any]]) -> dict[str, Any]:
    return {"items": to_jsonable_python(items), "next_cursor": None}
