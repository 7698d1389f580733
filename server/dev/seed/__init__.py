"""A believable company, relative to the clock, and a second one that is empty.

Each `step_NN_*.py` has a function `seed(sample)`. The steps run in the order of their names, each
in one transaction, and insert rows directly, so that they send no push and no mail.
"""

from importlib import import_module
from pathlib import Path
from uuid import uuid4

from dev.accounts import create_empty_company
from dev.seed.company import create_sample_company
from watchpost.core.database import write_transaction


def seed_database() -> None:
    company_id = uuid4()
    with write_transaction(company_id):
        sample = create_sample_company()
    for path in sorted(Path(__file__).parent.glob("step_*.py")):
        with write_transaction(company_id):
            import_module(f"dev.seed.{path.stem}").seed(sample)
    create_empty_company("new-admin@example.com")
