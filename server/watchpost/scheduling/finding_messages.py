from datetime import timedelta

from flask_babel import format_decimal
from flask_babel import gettext as _

from watchpost.core.languages import format_day, format_time_range
from watchpost.scheduling.eligibility import Finding, FindingCode, LeavePeriod, Slot, WorkRules


def describe_finding(finding: Finding, guard_name: str, rules: WorkRules) -> str:
    """Returns the finding as a sentence in the current language."""
    match finding:
        case Finding(other_slot=Slot() as slot):
            return _(
                "This overlaps another shift of %(name)s: %(time)s.",
                name=guard_name,
                time=format_time_range(slot.start_at, slot.end_at, rules.zone),
            )
        case Finding(leave_period=LeavePeriod() as period):
            return _(
                "%(name)s is on leave from %(first_day)s to %(last_day)s.",
                name=guard_name,
                first_day=format_day(period.from_date),
                last_day=format_day(period.to_date),
            )
        case Finding(code=FindingCode.SHORT_REST, duration=timedelta() as rest):
            return _(
                "%(name)s would rest only %(hours)s h. The minimum is %(limit)s h.",
                name=guard_name,
                hours=_format_hours(rest),
                limit=_format_hours(rules.minimum_rest),
            )
        case Finding(code=FindingCode.WEEKLY_HOURS, duration=timedelta() as total):
            return _(
                "%(name)s would work %(hours)s h that week. The limit is %(limit)s h.",
                name=guard_name,
                hours=_format_hours(total),
                limit=_format_hours(rules.weekly_limit),
            )
        case Finding(code=FindingCode.UNAVAILABLE):
            return _("%(name)s is not available at this time.", name=guard_name)
        case Finding(code=FindingCode.LICENCE_MISSING):
            return _(
                "%(name)s lacks a licence that this site requires: %(type)s.",
                name=guard_name,
                type=finding.licence_type,
            )
        case Finding(code=FindingCode.LICENCE_EXPIRED):
            return _(
                "A licence of %(name)s expires before this shift ends: %(type)s.",
                name=guard_name,
                type=finding.licence_type,
            )
    raise ValueError(f"No message is defined for code={finding.code}")


def _format_hours(duration: timedelta) -> str:
    return format_decimal(round(duration / timedelta(hours=1), 2))
