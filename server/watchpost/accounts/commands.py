from uuid import uuid4

import click
from flask.cli import with_appcontext

from watchpost.accounts import invitations, service
from watchpost.accounts.models import Company, Role
from watchpost.accounts.schemas import UserCreate
from watchpost.core.database import write_transaction
from watchpost.core.errors import ApiError
from watchpost.core.rows import add_row
from watchpost.core.validation import validate_payload


@click.command("create-company")
@click.option("--admin-email", required=True, help="The address that receives the invitation.")
@click.option("--admin-name", default="Administrator", show_default=True)
@with_appcontext
def create_company(admin_email: str, admin_name: str) -> None:
    """Create an empty company and invite its first admin."""
    company_id = uuid4()
    fields = {"email": admin_email, "full_name": admin_name, "role": Role.ADMIN}
    try:
        with write_transaction(company_id):
            add_row(Company(id=company_id))
            admin = service.create_user(validate_payload(UserCreate, fields))
        invitations.send_invitation(company_id, admin.id)
    except invitations.MailUnavailableError as error:
        raise click.ClickException(
            f"Created the company, but the invitation was not sent: {error.detail}. Correct the "
            f"SMTP settings, then request a sign-in link for {admin.email} in the app."
        ) from error
    except ApiError as error:
        raise click.ClickException(error.detail) from error
    click.echo(f"Created company {company_id} and invited {admin.email}.")
