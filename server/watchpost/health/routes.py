from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.core.database import cross_company_transaction, get_session
from watchpost.core.errors import UnavailableError
from watchpost.core.http import create_blueprint
from watchpost.core.jobs import get_job_runner
from watchpost.core.schemas import OutputSchema

blueprint = create_blueprint("health")


class HealthOut(OutputSchema):
    status: str


@blueprint.get("/health")
@blueprint.output(HealthOut)
def get_health() -> HealthOut:
    """Answers 503 if the database is unreachable or a deadline job has stopped."""
    with cross_company_transaction():
        get_session().execute(select(1))
    if job_names := get_job_runner().list_stalled_job_names():
        raise UnavailableError(
            "jobs_stalled",
            _("The server is not checking deadlines."),
            f"No recent successful run of jobs={job_names}",
        )
    return HealthOut(status="ok")
