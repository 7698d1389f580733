"""Large neighbourhood search: CP-SAT replans a few guards at a time, from a greedy start.

One model of 1,000 shifts and 200 guards has 200,000 variables, too many for the time limit. A
company that fits into one neighbourhood is solved as a whole.
"""

import time
from collections import Counter
from collections.abc import Callable
from dataclasses import replace
from functools import cache
from itertools import chain
from random import Random

from ortools.sat.python.cp_model import CpSolver

from watchpost.scheduling.eligibility import list_findings
from watchpost.staffing.solver.constraints import Constraints
from watchpost.staffing.solver.model import AssignmentModel, Plan, get_workload_cost
from watchpost.staffing.solver.problem import Outcome, Problem

_TIME_LIMIT_SECONDS = 6.0
_COVERAGE_TIME_SHARE = 0.8
_GROUP_SIZE = 5
_OPEN_SAMPLE_SIZE = 30
_STEP_TIME_LIMIT_SECONDS = 0.08
_WHOLE_TIME_LIMIT_SECONDS = 2.0
_MAX_IDLE_ROUNDS = 4


def solve_problem(problem: Problem, report_progress: Callable[[float], object]) -> list[Outcome]:
    search = Search(problem, report_progress)
    search.add_open_shifts()
    search.improve_plan(is_coverage_phase=True)
    search.improve_plan(is_coverage_phase=False)
    search.add_open_shifts()
    return search.list_outcomes()


class Search:
    def __init__(self, problem: Problem, report_progress: Callable[[float], object]) -> None:
        self._start_time = time.monotonic()
        self._report_progress = report_progress
        self._random = Random(0)
        self._constraints = Constraints(problem)
        self.plan: Plan = {guard: set() for guard in range(len(problem.calendars))}
        self._open_shifts = set(range(len(problem.slots)))

    def add_open_shifts(self) -> None:
        """Gives each open shift to the eligible guard who knows the site and works least."""
        constraints = self._constraints
        minutes = {guard: self._get_minutes(guard, shifts) for guard, shifts in self.plan.items()}
        for shift in sorted(self._open_shifts, key=constraints.get_difficulty, reverse=True):
            self._report_progress(self._get_progress())
            guards = sorted(self.plan, key=minutes.__getitem__)
            familiar_guards = (guard for guard in guards if constraints.knows_site(guard, shift))
            for guard in chain(familiar_guards, guards):
                if constraints.can_add_shift(guard, self.plan[guard], shift):
                    self.plan[guard].add(shift)
                    self._open_shifts.remove(shift)
                    minutes[guard] += constraints.durations[shift]
                    break

    def improve_plan(self, *, is_coverage_phase: bool) -> None:
        """Replans every guard once per round, until the rounds stop helping or time is up."""
        end_progress = _COVERAGE_TIME_SHARE if is_coverage_phase else 1
        idle_rounds = 0
        while idle_rounds < (1 if self._is_one_neighbourhood() else _MAX_IDLE_ROUNDS):
            idle_rounds += 1
            guards = self._random.sample(list(self.plan), len(self.plan))
            if is_coverage_phase and not self._is_one_neighbourhood():
                guards = [guard for guard in guards if self._has_spare_time(guard)]
            for index in range(0, len(guards), _GROUP_SIZE):
                is_covered = is_coverage_phase and not self._open_shifts
                if is_covered or self._get_progress() >= end_progress:
                    return
                self._report_progress(self._get_progress())
                if self._replan_guards(guards[index : index + _GROUP_SIZE], is_coverage_phase):
                    idle_rounds = 0

    def list_outcomes(self) -> list[Outcome]:
        constraints, problem = self._constraints, self._constraints.problem
        calendars = [
            replace(calendar, slots=list(calendar.slots)) for calendar in problem.calendars.values()
        ]
        outcomes = {}
        for guard, shifts in self.plan.items():
            for shift in shifts:
                calendars[guard].add_slot(problem.slots[shift])
                outcomes[shift] = Outcome(
                    problem.slots[shift].shift_id,
                    constraints.guard_ids[guard],
                    constraints.knows_site(guard, shift),
                    [],
                )

        @cache
        def count_reasons(shift: int) -> list[tuple[str, int]]:
            self._report_progress(self._get_progress())
            slot = problem.slots[shift]
            findings = (list_findings(calendar, slot, problem.rules) for calendar in calendars)
            codes = Counter(items[0].code if items else "long_stretch" for items in findings)
            return codes.most_common() or [("no_guards", 0)]

        for shift in self._open_shifts:
            reasons = count_reasons(constraints.representatives[shift])
            outcomes[shift] = Outcome(problem.slots[shift].shift_id, None, False, reasons)
        return [outcomes[shift] for shift in sorted(outcomes)]

    def _replan_guards(self, guards: list[int], is_coverage_phase: bool) -> bool:
        """Returns whether the plan has improved."""
        old_plan = {guard: self.plan[guard] for guard in guards}
        old_shifts = set().union(*old_plan.values())
        sample_size = min(_OPEN_SAMPLE_SIZE, len(self._open_shifts))
        open_sample = self._random.sample(sorted(self._open_shifts), sample_size)
        model = AssignmentModel(self._constraints, old_plan, old_shifts.union(open_sample))
        if is_coverage_phase:
            model.maximize_coverage()
        else:
            model.maximize_preferences(self._constraints.sum_minutes(old_shifts))

        new_plan = model.find_plan(self._create_solver())
        if new_plan is None or self._rate_plan(new_plan) <= self._rate_plan(old_plan):
            return False
        self.plan.update(new_plan)
        self._open_shifts = (self._open_shifts | old_shifts).difference(*new_plan.values())
        return True

    def _create_solver(self) -> CpSolver:
        solver, is_whole = CpSolver(), self._is_one_neighbourhood()
        # One worker leaves a core to the server. Presolve costs more than it saves on a step.
        solver.parameters.num_workers = 1
        solver.parameters.cp_model_presolve = is_whole
        solver.parameters.cp_model_probing_level = 0
        solver.parameters.symmetry_level = 0
        solver.parameters.max_time_in_seconds = (
            _WHOLE_TIME_LIMIT_SECONDS if is_whole else _STEP_TIME_LIMIT_SECONDS
        )
        return solver

    def _rate_plan(self, plan: Plan) -> tuple[int, int, int]:
        """Returns covered minutes, familiar shifts and fairness, in order of precedence."""
        constraints, items = self._constraints, plan.items()
        return (
            sum(constraints.sum_minutes(shifts) for shifts in plan.values()),
            sum(
                constraints.knows_site(guard, shift) for guard, shifts in items for shift in shifts
            ),
            -sum(get_workload_cost(self._get_minutes(guard, shifts)) for guard, shifts in items),
        )

    def _get_minutes(self, guard: int, shifts: set[int]) -> int:
        return self._constraints.planned_minutes[guard] + self._constraints.sum_minutes(shifts)

    def _has_spare_time(self, guard: int) -> bool:
        return self._constraints.get_capacity(guard) > self._constraints.sum_minutes(
            self.plan[guard]
        )

    def _is_one_neighbourhood(self) -> bool:
        return len(self.plan) <= _GROUP_SIZE and len(self._open_shifts) <= _OPEN_SAMPLE_SIZE

    def _get_progress(self) -> float:
        return min(1.0, (time.monotonic() - self._start_time) / _TIME_LIMIT_SECONDS)
