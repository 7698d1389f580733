from collections import defaultdict
from datetime import date, timedelta

from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.local_time import get_day_range, get_day_start, get_local_date
from watchpost.core.rows import list_rows
from watchpost.coverage.figures import count_due_checkpoints, count_minutes
from watchpost.coverage.period_queries import list_duties, list_planned_intervals, select_tours
from watchpost.coverage.queries import list_site_coverage, serialize_tours
from watchpost.coverage.schemas import CoverageDay, SiteCoverageDetail
from watchpost.sites.models import Site

_DAY_COUNT = 30


def get_coverage_detail(site: Site) -> SiteCoverageDetail:
    current_time, zone = get_current_time(), get_company().zone
    today = get_local_date(current_time, zone)
    dates = [today - timedelta(days=age) for age in reversed(range(_DAY_COUNT))]
    elapsed_period = get_day_start(dates[0], zone), current_time
    planned_intervals = list_planned_intervals(site.id, elapsed_period)
    duty_intervals = [duty.interval for duty in list_duties(site.id, elapsed_period, current_time)]
    tours_by_date = defaultdict(list)
    for tour in list_rows(select_tours(site.id, get_day_range(dates[0], today, zone))):
        tours_by_date[get_local_date(tour.started_at, zone)].append(tour)

    def summarize_day(local_date: date) -> CoverageDay:
        day, tours = get_day_range(local_date, local_date, zone), tours_by_date[local_date]
        return CoverageDay(
            date=local_date,
            planned_minutes=count_minutes(planned_intervals, day),
            covered_minutes=count_minutes(duty_intervals, day),
            due_checkpoint_count=sum(count_due_checkpoints(tour) for tour in tours),
            scan_count=sum(tour.scan_count for tour in tours),
        )

    [coverage] = list_site_coverage([site])
    return SiteCoverageDetail(
        **dict(coverage),
        tours=serialize_tours(tours_by_date[today][::-1]),
        days=[summarize_day(local_date) for local_date in dates],
    )
