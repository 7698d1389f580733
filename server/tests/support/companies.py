from contextlib import contextmanager
from datetime import timedelta
from functools import cached_property
from secrets import token_hex
from uuid import UUID, uuid4

from dev.accounts import get_test_password_hash
from tests.support.clock import COMPANY_ZONE
from tests.support.http import UserClient
from watchpost.accounts.models import Company, Role, User
from watchpost.accounts.sign_in import add_device
from watchpost.core.database import write_transaction
from watchpost.core.rows import add_row

SITE_POSITION = {"lat": 53.5352, "lng": 9.9712}


class CompanyFactory:
    """Arranges one company. Each property creates its row on first use; rows are API bodies."""

    def __init__(self, app, company_id):
        self.app = app
        self.id = company_id

    @contextmanager
    def open_transaction(self):
        """For the few tests that must read or arrange what the API does not expose."""
        with self.app.app_context(), write_transaction(self.id):
            yield

    def create_user(self, role, full_name="Alex Example", **fields):
        with self.open_transaction():
            fields.setdefault("email", f"{role}-{token_hex(4)}@example.com")
            if role != Role.CLIENT:
                fields.setdefault("employee_number", f"E-{token_hex(3)}")
            password_hash = get_test_password_hash()
            user = add_row(
                User(role=role, full_name=full_name, password_hash=password_hash, **fields)
            )
            return UserClient(self.app, user, add_device(user))

    def create_guard(self, full_name="Priya Shah", **fields):
        return self.create_user(Role.GUARD, full_name, **fields)

    def create_client_user(self, client):
        return self.create_user(Role.CLIENT, "Claire Dubois", client_id=UUID(client["id"]))

    def create_client(self, **fields):
        defaults = {"name": "Harbour Logistics", "contact_email": "security@example.com"}
        return self.admin.create_row("/clients", **defaults | fields)

    def create_site(self, **fields):
        defaults = {"name": "Harbour Park", "address": "14 Dock Road", **SITE_POSITION}
        fields.setdefault("client_id", self.client["id"])
        return self.admin.create_row("/sites", **defaults | fields)

    def create_checkpoint(self, **fields):
        defaults = {"site_id": self.site["id"], "name": "Side door", **SITE_POSITION}
        return self.admin.create_row("/checkpoints", **defaults | fields)

    def create_route(self, checkpoints, **fields):
        defaults = {
            "site_id": checkpoints[0]["site_id"],
            "name": "Perimeter round",
            "checkpoint_ids": [checkpoint["id"] for checkpoint in checkpoints],
            "max_gap_min": 5,
        }
        return self.admin.create_row("/routes", **defaults | fields)

    def create_shift(self, **fields):
        """By default, a published 8-hour shift of `guard` on `route` that starts now."""
        start_at = fields.get("start_at") or self.app.extensions["dependencies"].clock.get_time()
        defaults = {
            "site_id": self.site["id"],
            "route_id": None if "site_id" in fields else self.route["id"],
            "guard_id": self.guard.id,
            "start_at": start_at,
            "end_at": start_at + timedelta(hours=8),
            "status": "published",
        }
        return self.admin.create_row("/shifts", **defaults | fields)

    @cached_property
    def admin(self):
        return self.create_user(Role.ADMIN, "Helena Brandt")

    @cached_property
    def supervisor(self):
        return self.create_user(Role.SUPERVISOR, "Daniel Reyes")

    @cached_property
    def guard(self):
        return self.create_guard("Jonas Weber")

    @cached_property
    def client_user(self):
        return self.create_client_user(self.client)

    @cached_property
    def client(self):
        return self.create_client()

    @cached_property
    def site(self):
        return self.create_site()

    @cached_property
    def checkpoints(self):
        return [
            self.create_checkpoint(name=name, nfc_uid=f"04A1B2C3D4E5F{index}")
            for index, name in enumerate(["Main gate", "Fuel store", "East fence"])
        ]

    @cached_property
    def route(self):
        return self.create_route(self.checkpoints)

    @cached_property
    def shift(self):
        return self.create_shift()


def create_company(app):
    company = CompanyFactory(app, uuid4())
    with company.open_transaction():
        add_row(
            Company(
                id=company.id, name="Nordlicht", timezone=COMPANY_ZONE.key, setup_completed=True
            )
        )
    return company
