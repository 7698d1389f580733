"""The sample company's people, clients, sites and routes."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from math import cos, sin, tau
from random import Random
from uuid import uuid4

from dev.accounts import get_test_password_hash
from watchpost.accounts.models import Company, Role, User
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_company_id
from watchpost.core.rows import add_row
from watchpost.sites.models import Checkpoint, Client, Route, RouteRevision, Site, SiteSupervisor

_STAFF = [
    ("admin", "Helena Brandt", Role.ADMIN),
    ("supervisor", "Daniel Reyes", Role.SUPERVISOR),
    ("ingrid", "Ingrid Sommer", Role.SUPERVISOR),
    ("jonas", "Jonas Weber", Role.GUARD),
    ("priya", "Priya Shah", Role.GUARD),
    ("leo", "Leo Martin", Role.GUARD),
    ("amara", "Amara Okafor", Role.GUARD),
    ("sam", "Sam Kowalski", Role.GUARD),
    ("mia", "Mia Torres", Role.GUARD),
    ("lukasz", "Łukasz Nowak", Role.GUARD),
    ("elif", "Elif Şahin", Role.GUARD),
    ("tomas", "Tomás Herrera", Role.GUARD),
    ("greta", "Greta Albrecht", Role.GUARD),
    ("omar", "Omar Haddad", Role.GUARD),
    ("nina", "Nina Petrova", Role.GUARD),
]
_CLIENTS = [
    ("harbour", "Harbour Logistics", "client", "Claire Dubois"),
    ("linden", "Linden Properties", "martin", "Martin Vogel"),
]


@dataclass(frozen=True)
class _SitePlan:
    key: str
    client_key: str
    supervisor_key: str
    name: str
    address: str
    position: tuple[float, float]
    route_name: str
    max_gap_min: int
    checkpoint_names: str


_SITES = [
    _SitePlan(
        *("park", "harbour", "supervisor", "Harbour Logistics Park", "14 Dock Road"),
        *((53.5352, 9.9712), "Perimeter round", 12),
        "Main gate, Fuel store, East fence, Loading bay, Cold store, Gate B, Workshop",
    ),
    _SitePlan(
        *("office", "harbour", "supervisor", "Harbour Head Office", "2 Quay Street"),
        *((53.5431, 9.9921), "Floor check", 15),
        "Reception, Server room, Archive, Roof door, Car park",
    ),
    _SitePlan(
        *("clinic", "linden", "ingrid", "Linden Clinic", "88 Linden Avenue"),
        *((53.5605, 9.9648), "Ward round", 20),
        "Emergency entrance, Pharmacy, Ward 2, Plant room",
    ),
    _SitePlan(
        *("mall", "linden", "ingrid", "Northgate Mall", "1 Northgate Square"),
        *((53.5562, 10.0124), "Closing round", 15),
        "North entrance, Food court, Cash office, Service corridor, Parking deck, Delivery yard",
    ),
]


@dataclass
class Sample:
    """The rows that the seed steps build on, by short keys such as `jonas` and `park`."""

    company: Company
    current_time: datetime
    random: Random = field(default_factory=lambda: Random(1))
    users: dict[str, User] = field(default_factory=dict)
    clients: dict[str, Client] = field(default_factory=dict)
    sites: dict[str, Site] = field(default_factory=dict)
    routes: dict[str, Route] = field(default_factory=dict)

    @property
    def guards(self) -> list[User]:
        return [user for user in self.users.values() if user.role == Role.GUARD]


def create_sample_company() -> Sample:
    company = Company(
        id=get_company_id(),
        name="Nordlicht Security",
        timezone="Europe/Berlin",
        setup_completed=True,
        control_room_phone="+49 40 66969 100",
    )
    sample = Sample(add_row(company), get_current_time())
    for index, (key, full_name, role) in enumerate(_STAFF, start=1):
        user = _add_user(sample, key, User(full_name=full_name, role=role))
        user.employee_number = str(1000 + index)
        user.phone = f"+49 40 66969 {100 + index}"
    sample.users["supervisor"].on_duty = True
    for key, name, user_key, full_name in _CLIENTS:
        client = add_row(Client(name=name, contact_email=f"security@{key}.example.com"))
        sample.clients[key] = client
        _add_user(
            sample, user_key, User(full_name=full_name, role=Role.CLIENT, client_id=client.id)
        )
    for plan in _SITES:
        _add_site(sample, plan)
    return sample


def _add_user(sample: Sample, key: str, user: User) -> User:
    user.email = f"{key}@example.com"
    user.password_hash = get_test_password_hash()
    user.invitation_sent_at = user.joined_at = sample.current_time - timedelta(days=90)
    sample.users[key] = add_row(user)
    return user


def _add_site(sample: Sample, plan: _SitePlan) -> None:
    lat, lng = plan.position
    client_id = sample.clients[plan.client_key].id
    site = add_row(
        Site(client_id=client_id, name=plan.name, address=plan.address, lat=lat, lng=lng)
    )
    add_row(SiteSupervisor(site_id=site.id, user_id=sample.users[plan.supervisor_key].id))

    names = plan.checkpoint_names.split(", ")
    checkpoint_ids = []
    for index, name in enumerate(names):
        angle = tau * index / len(names)
        checkpoint = Checkpoint(
            site_id=site.id,
            name=name,
            lat=round(lat + 0.0004 * sin(angle), 6),
            lng=round(lng + 0.0007 * cos(angle), 6),
            nfc_uid=None if index % 3 == 2 else f"04{sample.random.randbytes(6).hex().upper()}",
            instruction="Check that the door is locked" if "store" in name else None,
        )
        checkpoint_ids.append(add_row(checkpoint).id)

    fields = {"checkpoint_ids": checkpoint_ids, "max_gap_min": plan.max_gap_min}
    route = add_row(Route(site_id=site.id, name=plan.route_name, revision_id=uuid4(), **fields))
    add_row(RouteRevision(id=route.revision_id, route_id=route.id, **fields))
    sample.sites[plan.key], sample.routes[plan.key] = site, route
