"""Relief guards, licences, availability, one request of each kind and a shift for Jonas to take."""

from datetime import date, timedelta

from sqlalchemy import select

from dev.accounts import get_test_password_hash
from dev.seed.company import Sample
from watchpost.accounts.models import Role, User
from watchpost.core.local_time import get_local_date
from watchpost.core.rows import add_row, add_rows, get_row, list_rows
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.sites.models import Site
from watchpost.staffing.models import (
    AvailabilityDay,
    Licence,
    RequestKind,
    RequestStatus,
    ShiftRequest,
)
from watchpost.staffing.roster_queries import Roster

_RELIEF_GUARDS = {"noah": "Noah Lindqvist", "zehra": "Zehra Mansour"}
_FIRST_AID_KEYS = ("priya", "amara", "elif", "tomas", "greta", "nina", "zehra")


def seed(sample: Sample) -> None:
    today = get_local_date(sample.current_time, sample.company.zone)
    _add_relief_guards(sample)
    _add_licences(sample, today)
    _add_availability(sample, today)
    _add_requests(sample)
    _list_upcoming_shifts(sample, "jonas")[2].guard_id = None


def _add_relief_guards(sample: Sample) -> None:
    for index, (key, full_name) in enumerate(_RELIEF_GUARDS.items(), start=1):
        joined_at = sample.current_time - timedelta(days=10)
        sample.users[key] = add_row(
            User(
                role=Role.GUARD,
                full_name=full_name,
                email=f"{key}@example.com",
                phone=f"+49 40 66969 {200 + index}",
                employee_number=str(1200 + index),
                password_hash=get_test_password_hash(),
                invitation_sent_at=joined_at,
                joined_at=joined_at,
            )
        )


def _add_licences(sample: Sample, today: date) -> None:
    def build_licence(guard: User, licence_type: str, valid_days: int) -> Licence:
        return Licence(
            guard_id=guard.id,
            type=licence_type,
            number=f"HH-{sample.random.randrange(100_000, 1_000_000)}",
            expiry_date=today + timedelta(days=valid_days),
            reminded_at=sample.current_time if valid_days <= 30 else None,
        )

    users = sample.users
    add_rows(build_licence(guard, "Guard licence", 700) for guard in sample.guards)
    add_rows(build_licence(users[key], "First aid", 300) for key in _FIRST_AID_KEYS)
    add_row(build_licence(users["jonas"], "First aid", 24))
    add_row(build_licence(users["jonas"], "Fire warden", -40))
    get_row(Site, sample.sites["park"].id).required_licence_types = ["Guard licence"]
    get_row(Site, sample.sites["clinic"].id).required_licence_types = ["Guard licence", "First aid"]


def _add_availability(sample: Sample, today: date) -> None:
    jonas_id, noah_id = sample.users["jonas"].id, sample.users["noah"].id
    daytime = {"is_available": True, "start_time": "06:00", "end_time": "22:00"}
    add_rows(AvailabilityDay(guard_id=noah_id, weekday=weekday, **daytime) for weekday in range(5))
    add_row(AvailabilityDay(guard_id=jonas_id, date=today + timedelta(days=18), is_available=False))
    add_row(AvailabilityDay(guard_id=jonas_id, date=today + timedelta(days=25), **daytime))


def _add_requests(sample: Sample) -> None:
    def build_request(kind: RequestKind, key: str, shift_index: int, age_min: int) -> ShiftRequest:
        return ShiftRequest(
            kind=kind,
            status=RequestStatus.AWAITING_APPROVAL,
            guard_id=sample.users[key].id,
            shift_id=_list_upcoming_shifts(sample, key)[shift_index].id,
            created_at=sample.current_time - timedelta(minutes=age_min),
        )

    call_off = build_request(RequestKind.CALL_OFF, "leo", 0, 25)
    call_off.note = "I have the flu and the doctor has signed me off."
    offer = build_request(RequestKind.OFFER, "lukasz", 3, 190)
    offer.colleague_id = sample.users["zehra"].id
    swap = build_request(RequestKind.SWAP, "amara", 1, 95)
    swap.status, swap.colleague_id = RequestStatus.AWAITING_COLLEAGUE, sample.users["jonas"].id
    swap.swap_shift_id = _find_swap_shift(sample, get_row(Shift, swap.shift_id)).id
    add_rows([call_off, offer, swap])


def _find_swap_shift(sample: Sample, shift: Shift) -> Shift:
    """Prefers a shift of Jonas that can be exchanged for `shift` without a finding."""
    candidates = _list_upcoming_shifts(sample, "jonas")[1:]
    roster = Roster([sample.users[key].id for key in ("amara", "jonas")], [shift, *candidates])
    return next((other for other in candidates if roster.can_swap(shift, other)), candidates[0])


def _list_upcoming_shifts(sample: Sample, guard_key: str) -> list[Shift]:
    statement = select(Shift).filter_by(
        guard_id=sample.users[guard_key].id, status=ShiftStatus.PUBLISHED
    )
    return list_rows(statement.where(Shift.start_at > sample.current_time).order_by(Shift.start_at))
