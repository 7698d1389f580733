import json
from datetime import timedelta
from pathlib import Path

import pytest

from tests.support.clock import START_TIME
from watchpost.tours.progress import ScanOutcome, TourProgress

CASES = json.loads((Path(__file__).parents[3] / "test-cases" / "tour-scans.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_scan_matches_shared_case(case):
    last_scan = case["last_scan"]
    progress = TourProgress(
        list(case["route"]),
        case["next_index"],
        last_scan and last_scan["checkpoint"],
        last_scan and START_TIME - timedelta(seconds=last_scan["age_s"]),
    )

    result = {"outcome": progress.classify_scan(case["scan"], START_TIME)}
    if result["outcome"] == ScanOutcome.MATCHED:
        result["index"] = progress.get_pending_index(case["scan"])

    assert result == case["expected"]
