from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import replace

from watchpost.scheduling.eligibility import GuardCalendar, Slot, WorkRules, list_findings
from watchpost.staffing.solver.constraints import Constraints
from watchpost.staffing.solver.model import Plan
from watchpost.staffing.solver.problem import Outcome


def list_outcomes(
    constraints: Constraints, plan: Plan, send_heartbeat: Callable[[], object]
) -> list[Outcome]:
    problem = constraints.problem
    guards_by_shift = {shift: guard for guard, shifts in plan.items() for shift in shifts}
    calendars = [replace(item, slots=list(item.slots)) for item in problem.calendars.values()]
    for shift, guard in guards_by_shift.items():
        calendars[guard].add_slot(problem.slots[shift])

    outcomes = []
    reasons_by_representative: dict[int, list[tuple[str, int]]] = {}
    for shift, slot in enumerate(problem.slots):
        if shift in guards_by_shift:
            guard = guards_by_shift[shift]
            knows_site = constraints.knows_site(guard, shift)
            outcomes.append(Outcome(slot.shift_id, constraints.guard_ids[guard], knows_site, []))
            continue
        representative = constraints.representatives[shift]
        if representative not in reasons_by_representative:
            send_heartbeat()
            reasons_by_representative[representative] = _count_reasons(
                calendars, slot, problem.rules
            )
        outcomes.append(
            Outcome(slot.shift_id, None, False, reasons_by_representative[representative])
        )
    return outcomes


def _count_reasons(
    calendars: Iterable[GuardCalendar], slot: Slot, rules: WorkRules
) -> list[tuple[str, int]]:
    finding_lists = (list_findings(calendar, slot, rules) for calendar in calendars)
    # A guard whom the rules allow was ruled out by the limit on adjoining shifts.
    codes = Counter(findings[0].code if findings else "long_stretch" for findings in finding_lists)
    return codes.most_common() or [("no_guards", 0)]
