from datetime import datetime, timedelta

from sqlalchemy import select

from watchpost.accounts.models import User
from watchpost.core.jobs import Job, process_due_rows
from watchpost.staffing import fill_service, profile_service, request_service
from watchpost.staffing.models import (
    LICENCE_REMINDER_PERIOD,
    UNDECIDED_STATUSES,
    FillProposal,
    Licence,
    ProposalStatus,
    ShiftRequest,
)
from watchpost.staffing.request_queries import build_undecided_condition


def send_licence_reminders(current_time: datetime) -> None:
    # A company's date can be a day ahead of UTC. The step checks the exact one.
    last_date = current_time.date() + LICENCE_REMINDER_PERIOD + timedelta(days=1)
    statement = (
        select(Licence.company_id, Licence.id)
        .join(User, User.id == Licence.guard_id)
        .where(Licence.reminded_at.is_(None), Licence.expiry_date <= last_date, User.active)
    )
    process_due_rows(statement, profile_service.send_licence_reminder)


def close_obsolete_requests(_current_time: datetime) -> None:
    statement = select(ShiftRequest.company_id, ShiftRequest.id).where(
        ShiftRequest.status.in_(UNDECIDED_STATUSES), ~build_undecided_condition()
    )
    process_due_rows(statement, request_service.close_obsolete_request)


def fail_abandoned_proposals(current_time: datetime) -> None:
    statement = select(FillProposal.company_id, FillProposal.id).where(
        FillProposal.status == ProposalStatus.RUNNING,
        FillProposal.heartbeat_at < current_time - fill_service.HEARTBEAT_TIMEOUT,
    )
    process_due_rows(statement, fill_service.fail_proposal)


JOBS = [
    Job(send_licence_reminders, 600),
    Job(close_obsolete_requests, 60),
    Job(fail_abandoned_proposals, 10),
]
