from datetime import date

import pytest

from watchpost.core.local_time import get_week_start


@pytest.mark.parametrize(
    ("first_weekday", "expected"), [(0, date(2026, 12, 28)), (6, date(2027, 1, 3))]
)
def test_week_of_sunday_follows_first_weekday(first_weekday, expected):
    assert get_week_start(date(2027, 1, 3), first_weekday) == expected
