from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from PIL import Image

from dev.seed.company import Sample
from dev.seed.drawings import draw_cut_fence, draw_footprints, draw_open_door, encode_photo
from watchpost.core.files import store_file
from watchpost.core.rows import add_row, find_row
from watchpost.incidents.models import Incident, IncidentCategory, IncidentPhoto, IncidentStatus
from watchpost.scheduling.queries import select_shifts_in_range


@dataclass(frozen=True)
class _IncidentPlan:
    age: timedelta
    site_key: str
    guard_key: str
    category: IncidentCategory
    severity: int
    description: str
    status: IncidentStatus = IncidentStatus.OPEN
    admin_note: str | None = None
    is_released: bool = False
    drawings: tuple[Callable[[], Image.Image], ...] = ()


_PLANS = [
    _IncidentPlan(
        *(timedelta(days=9, hours=3), "office", "leo", IncidentCategory.FIRE, 2),
        "Smoke detector in the server room went off. No fire; a power supply had overheated.",
        IncidentStatus.CLOSED,
        is_released=True,
    ),
    _IncidentPlan(
        *(timedelta(days=5, hours=1), "park", "jonas", IncidentCategory.OTHER, 1),
        "Two floodlights are out along the loading bay.",
        IncidentStatus.CLOSED,
        "Replaced by the client's electrician.",
        is_released=True,
    ),
    _IncidentPlan(
        *(timedelta(days=2, hours=4), "clinic", "amara", IncidentCategory.MEDICAL, 3),
        "A visitor collapsed at the emergency entrance. I gave first aid until a nurse took over.",
        IncidentStatus.CLOSED,
    ),
    _IncidentPlan(
        *(timedelta(days=1, minutes=25), "park", "jonas", IncidentCategory.INTRUSION, 3),
        "The workshop's side door was open with the light on. I searched the building and found"
        " nobody. The door is locked again and the police have been informed.",
        IncidentStatus.IN_REVIEW,
        "Police reference 4471. The client is checking the camera footage.",
        is_released=True,
        drawings=(draw_open_door,),
    ),
    _IncidentPlan(
        *(timedelta(hours=21), "mall", "sam", IncidentCategory.THEFT, 2),
        "A bicycle was taken from the parking deck. The owner found the cut lock.",
        IncidentStatus.IN_REVIEW,
    ),
    _IncidentPlan(
        *(timedelta(minutes=4), "park", "jonas", IncidentCategory.DAMAGE, 2),
        "Fence cut near the east corner, about one metre wide. Nobody seen.",
        drawings=(draw_cut_fence, draw_footprints),
    ),
]


def seed(sample: Sample) -> None:
    for number, plan in enumerate(_PLANS, start=1):
        incident = _add_incident(sample, number, plan)
        for photo_index, draw_image in enumerate(plan.drawings):
            _add_photo(incident, photo_index, draw_image())


def _add_incident(sample: Sample, number: int, plan: _IncidentPlan) -> Incident:
    site, guard = sample.sites[plan.site_key], sample.users[plan.guard_key]
    occurred_at = sample.current_time - plan.age
    shifts = select_shifts_in_range(occurred_at, occurred_at)
    shift = find_row(shifts.filter_by(site_id=site.id, guard_id=guard.id))
    incident = Incident(
        number=number,
        site_id=site.id,
        shift_id=shift.id if shift else None,
        guard_id=guard.id,
        category=plan.category,
        severity=plan.severity,
        description=plan.description,
        lat=site.lat + 0.0003,
        lng=site.lng - 0.0004,
        accuracy_m=6,
        status=plan.status,
        admin_note=plan.admin_note,
        occurred_at=occurred_at,
        created_at=occurred_at,
        changed_at=occurred_at,
    )
    if plan.is_released:
        incident.released_at, incident.released_by = occurred_at, sample.users["supervisor"].id
    return add_row(incident)


def _add_photo(incident: Incident, photo_index: int, image: Image.Image) -> None:
    with (
        store_file("photo.jpg", encode_photo(image)) as stored_name,
        store_file("photo-thumbnail.jpg", encode_photo(image.reduce(2))) as thumbnail_name,
    ):
        add_row(
            IncidentPhoto(
                incident_id=incident.id,
                photo_index=photo_index,
                stored_name=stored_name,
                thumbnail_stored_name=thumbnail_name,
            )
        )
