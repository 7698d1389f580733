"""The validator here shares no code with the eligibility rules: it checks hour by hour."""

from collections import Counter
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from uuid import UUID, uuid4

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.clock import COMPANY_ZONE
from watchpost.scheduling.availability import Window
from watchpost.scheduling.eligibility import GuardCalendar, LeavePeriod, Slot, WorkRules
from watchpost.staffing.solver.problem import Problem
from watchpost.staffing.solver.search import solve_problem

HOUR = timedelta(hours=1)
# The clocks go back in this week.
MONDAY = date(2027, 10, 25)
WEEK_START = datetime.combine(MONDAY, time.min, COMPANY_ZONE).astimezone(UTC)
SITE_IDS = [UUID(int=1), UUID(int=2)]
LICENCE_TYPES = {SITE_IDS[1]: ["first aid"]}
RULES = WorkRules(COMPANY_ZONE, 0, 40 * HOUR, 11 * HOUR)


def build_slot(start_hour, hour_count, site_id=SITE_IDS[0]):
    start_at = WEEK_START + start_hour * HOUR
    return Slot(uuid4(), site_id, start_at, start_at + hour_count * HOUR)


def list_guard_ids(slots, calendars, known_sites=()):
    outcomes = solve_problem(Problem(slots, calendars, RULES, set(known_sites)), lambda _: None)
    return [outcome.guard_id for outcome in outcomes]


def test_coverage_takes_precedence_over_familiarity():
    calendars = {"anna": GuardCalendar(), "ben": GuardCalendar([build_slot(16, 4)])}
    slots = [build_slot(0, 5, SITE_IDS[1]), build_slot(4, 4)]

    assert list_guard_ids(slots, calendars, [("anna", SITE_IDS[1])]) == ["ben", "anna"]


def test_two_short_shifts_beat_a_longer_one_that_excludes_both():
    slots = [build_slot(0, 8), build_slot(7, 14), build_slot(20, 8)]

    assert list_guard_ids(slots, {"anna": GuardCalendar()}) == ["anna", None, "anna"]


def test_familiarity_takes_precedence_over_fairness():
    calendars = {"anna": GuardCalendar([build_slot(100, 12)]), "ben": GuardCalendar()}

    assert list_guard_ids([build_slot(8, 8)], calendars, [("anna", SITE_IDS[0])]) == ["anna"]


def test_reason_counts_every_guard():
    problem = Problem(
        [build_slot(8, 8) for _ in range(3)], {1: GuardCalendar(), 2: GuardCalendar()}, RULES, set()
    )

    outcomes = solve_problem(problem, lambda _progress: None)

    assert [item.reasons for item in outcomes if item.reasons] == [[("shift_overlap", 2)]]


def test_hours_are_shared_fairly():
    slots = [build_slot(24 * day + 8, 8) for day in range(4)]

    guard_ids = list_guard_ids(slots, {"anna": GuardCalendar(), "ben": GuardCalendar()})

    assert Counter(guard_ids) == {"anna": 2, "ben": 2}


def test_guard_gets_no_three_shifts_in_a_row():
    slots = [build_slot(start_hour, 8) for start_hour in (6, 14, 22)]

    assert list_guard_ids(slots, {"anna": GuardCalendar()}).count("anna") == 2


slots = st.builds(build_slot, st.integers(0, 168), st.integers(1, 16), st.sampled_from(SITE_IDS))
dates = st.dates(MONDAY, MONDAY + timedelta(days=7))
full_hours = st.builds(time, st.integers(4, 23))
windows = st.none() | st.builds(Window, full_hours, full_hours)


@st.composite
def calendars(draw):
    calendar = GuardCalendar(draw(st.lists(slots, max_size=1)))
    calendar.leave_periods = [LeavePeriod(day, day) for day in draw(st.lists(dates, max_size=2))]
    calendar.availability.windows_by_weekday = draw(
        st.dictionaries(st.integers(0, 6), windows, max_size=3)
    )
    calendar.availability.windows_by_date = draw(st.dictionaries(dates, windows, max_size=2))
    calendar.licence_expiry_dates = draw(st.dictionaries(st.just("first aid"), dates))
    return calendar


@st.composite
def problems(draw):
    guard_calendars = dict(enumerate(draw(st.lists(calendars(), min_size=1, max_size=10))))
    weekly_limit, minimum_rest = draw(st.integers(16, 48)), draw(st.integers(0, 14))
    first_weekday = draw(st.integers(0, 6))
    pairs = st.tuples(st.sampled_from(list(guard_calendars)), st.sampled_from(SITE_IDS))
    return Problem(
        sorted(draw(st.lists(slots, min_size=5, max_size=25)), key=lambda slot: slot.start_at),
        guard_calendars,
        WorkRules(
            COMPANY_ZONE, first_weekday, weekly_limit * HOUR, minimum_rest * HOUR, LICENCE_TYPES
        ),
        draw(st.sets(pairs)),
    )


def list_hours(slot):
    return range((slot.start_at - WEEK_START) // HOUR, (slot.end_at - WEEK_START) // HOUR)


def get_wall_clock(hour):
    return (WEEK_START + hour * HOUR).astimezone(COMPANY_ZONE).replace(tzinfo=None)


def is_available(availability, hour):
    wall_clock = get_wall_clock(hour)
    for day in (wall_clock.date() - timedelta(days=1), wall_clock.date()):
        weekly_window = availability.windows_by_weekday.get(day.weekday(), (time.min, time.min))
        if window := availability.windows_by_date.get(day, weekly_window):
            start, end = (datetime.combine(day, limit) for limit in window)
            if start <= wall_clock < (end if end > start else end + timedelta(days=1)):
                return True
    return False


def list_violations(calendar, new_slots, rules):
    hours = Counter(hour for slot in [*calendar.slots, *new_slots] for hour in list_hours(slot))
    for slot in new_slots:
        for hour in list_hours(slot):
            day = get_wall_clock(hour).date()
            if hours[hour] > 1:
                yield "overlap"
            if any(first <= day <= last for first, last in calendar.leave_periods):
                yield "leave"
            if not is_available(calendar.availability, hour):
                yield "availability"
            expiry_date = calendar.licence_expiry_dates.get("first aid", date.min)
            if slot.site_id in LICENCE_TYPES and expiry_date < day:
                yield "licence"
    for earlier_hour, later_hour in pairwise(sorted(hours)):
        if timedelta() < (later_hour - earlier_hour - 1) * HOUR < rules.minimum_rest:
            yield "rest"
    weeks = Counter(
        ((get_wall_clock(hour).date() - MONDAY).days - rules.first_weekday) // 7 for hour in hours
    )
    if any(hour_count * HOUR > rules.weekly_limit for hour_count in weeks.values()):
        yield "weekly hours"


@settings(max_examples=60, deadline=None)
@given(problems())
def test_proposal_for_a_random_company_is_valid(problem):
    outcomes = solve_problem(problem, lambda _progress: None)

    assert [outcome.shift_id for outcome in outcomes] == [slot.shift_id for slot in problem.slots]
    assert all(bool(outcome.reasons) == (outcome.guard_id is None) for outcome in outcomes)
    for guard_id, calendar in problem.calendars.items():
        pairs = zip(problem.slots, outcomes, strict=True)
        new_slots = [slot for slot, outcome in pairs if outcome.guard_id == guard_id]
        assert list(list_violations(calendar, new_slots, problem.rules)) == []
