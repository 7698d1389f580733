from datetime import timedelta

from dev.seed.company import Sample
from watchpost.core.rows import add_row, add_rows
from watchpost.instructions.models import HandoverNote, InstructionAcknowledgement, SiteInstruction

_TEXT_BY_SITE = {
    "park": "Lock gate B at 22:00 and open it at 05:30.\n\n"
    "Lorries need a delivery note. Write down the number plate and the driver's name.\n\n"
    "The cold store must read below -18 °C. If it does not, call the site manager at any hour.",
    "clinic": "Keep the emergency entrance clear at all times.\n\n"
    "Visitors leave by 20:00. Walk the wards quietly, with the radio turned down.",
    "mall": "Close the parking deck 30 minutes after the last shop.\n\n"
    "Two people attend whenever the cash office is opened.",
}
_CONTACTS = [
    {"name": "Site manager, Petra Lang", "phone": "+49 40 66969 201"},
    {"name": "Building services", "phone": "+49 40 66969 202"},
]
_NOTES = [
    ("park", "elif", 5 * 60, "Gate B lock is stiff. Lift the handle first."),
    ("park", "sam", 14 * 60, "A refrigerated lorry is parked at bay 4 with its engine running."),
    ("clinic", "amara", 9 * 60, "The lift to ward 2 is out of order. Use the east stairs."),
]


def seed(sample: Sample) -> None:
    published_at = sample.current_time - timedelta(days=2)
    for site_key, text in _TEXT_BY_SITE.items():
        instruction = SiteInstruction(
            site_id=sample.sites[site_key].id,
            version=1,
            text=text,
            emergency_contacts=_CONTACTS,
            created_by=sample.users["admin"].id,
            created_at=published_at,
        )
        add_row(instruction)
        add_rows(
            InstructionAcknowledgement(
                instruction_id=instruction.id,
                guard_id=sample.users[guard_key].id,
                acknowledged_at=published_at + timedelta(hours=7 * index),
            )
            for index, guard_key in enumerate(["priya", "leo", "amara"], start=1)
        )
    add_rows(
        HandoverNote(
            site_id=sample.sites[site_key].id,
            guard_id=sample.users[guard_key].id,
            text=text,
            occurred_at=sample.current_time - timedelta(minutes=age_minutes),
        )
        for site_key, guard_key, age_minutes, text in _NOTES
    )
