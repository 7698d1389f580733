from tests.support.clock import parse_local_time
from tests.support.field import check_in, check_out
from tests.support.reports import work_shift


def get_days(company):
    detail = company.client_user.get_row(f"/coverage/{company.site['id']}")
    return {day["date"]: day for day in detail["days"]}


def test_series_has_30_days_ending_today(company):
    dates = list(get_days(company))

    assert (len(dates), dates[0], dates[-1]) == (30, "2026-12-13", "2027-01-11")


def test_night_shift_is_split_at_midnight(company):
    work_shift(company, "2027-01-11 22:00")

    days = get_days(company)

    assert [days[date]["covered_minutes"] for date in ("2027-01-11", "2027-01-12")] == [120, 360]


def test_today_is_planned_only_up_to_now(company, clock):
    company.create_shift()
    clock.advance(hours=3)

    day = get_days(company)["2027-01-11"]

    assert (day["planned_minutes"], day["covered_minutes"]) == (180, 0)


def test_overdue_entry_counts_until_planned_end(company, guard, clock):
    check_in(guard, company.shift)
    clock.set_time(parse_local_time("2027-01-13 08:00"))

    assert sum(day["covered_minutes"] for day in get_days(company).values()) == 480


def test_forgotten_check_out_counts_until_planned_end(company, guard, clock):
    entry_id = check_in(guard, company.shift)
    clock.advance(hours=20)
    check_out(guard, entry_id)

    assert sum(day["covered_minutes"] for day in get_days(company).values()) == 480


def test_day_counts_scanned_and_due_checkpoints(company):
    work_shift(company, checkpoints=company.checkpoints[:2])

    day = get_days(company)["2027-01-11"]

    assert (day["scan_count"], day["due_checkpoint_count"]) == (2, 3)
