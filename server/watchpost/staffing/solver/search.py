"""Large neighbourhood search: CP-SAT replans a few guards at a time, from a greedy start.

One model of 1,000 shifts and 200 guards has 200,000 variables, too many for the time limit. A
small problem is solved as a whole.
"""

import time
from collections.abc import Callable, Iterable
from itertools import chain
from random import Random

from ortools.sat.python.cp_model import CpSolver

from watchpost.staffing.solver.constraints import Constraints
from watchpost.staffing.solver.model import AssignmentModel, Plan, get_workload_cost
from watchpost.staffing.solver.outcomes import list_outcomes
from watchpost.staffing.solver.problem import Outcome, Problem

_TIME_LIMIT_SECONDS = 4.0
_COVERAGE_TIME_SHARE = 0.8
_GROUP_SIZE = 3
_OPEN_SAMPLE_SIZE = 15
_STEP_TIME_LIMIT_SECONDS = 0.05
_IDLE_STEPS_PER_GUARD = 3
_MAX_WHOLE_GUARD_COUNT = 8
_MAX_WHOLE_SHIFT_COUNT = 40
_WHOLE_TIME_LIMIT_SECONDS = 1.0


def solve_problem(problem: Problem, report_progress: Callable[[float], object]) -> list[Outcome]:
    search = Search(problem, report_progress)
    search.add_open_shifts()
    search.improve_plan(is_coverage_phase=True)
    search.improve_plan(is_coverage_phase=False)
    search.add_open_shifts()
    return list_outcomes(search.constraints, search.plan, lambda: report_progress(1.0))


class Search:
    def __init__(self, problem: Problem, report_progress: Callable[[float], object]) -> None:
        self._start_time = time.monotonic()
        self._report_progress = report_progress
        self._random = Random(0)
        self.constraints = Constraints(problem)
        self.plan: Plan = {guard: set() for guard in range(len(problem.calendars))}
        self._open_shifts = set(range(len(problem.slots)))
        self._is_solved_whole = (
            len(self.plan) <= _MAX_WHOLE_GUARD_COUNT
            and len(problem.slots) <= _MAX_WHOLE_SHIFT_COUNT
        )

    def add_open_shifts(self) -> None:
        """Gives each open shift to the eligible guard who knows the site and works least."""
        constraints = self.constraints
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
        """Replans groups of guards until that stops helping or the phase's time is up."""
        end_progress = _COVERAGE_TIME_SHARE if is_coverage_phase else 1
        max_idle_steps = 1 if self._is_solved_whole else _IDLE_STEPS_PER_GUARD * len(self.plan)
        idle_steps = 0
        while self.plan and idle_steps < max_idle_steps and self._get_progress() < end_progress:
            if is_coverage_phase and not self._open_shifts:
                return
            self._report_progress(self._get_progress())
            has_improved = self._replan_guards(
                self._choose_guards(is_coverage_phase), is_coverage_phase
            )
            idle_steps = 0 if has_improved else idle_steps + 1

    def _choose_guards(self, is_coverage_phase: bool) -> list[int]:
        """Returns guards who promise a gain, and random ones to complete the group."""
        guards = list(self.plan)
        if self._is_solved_whole:
            return guards
        if is_coverage_phase:
            promising_guards = self._sample(filter(self._has_spare_time, guards), _GROUP_SIZE - 1)
        else:
            guard = self._random.choice(guards)
            colleagues = self.constraints.list_familiar_guards(
                shift for shift in self.plan[guard] if not self.constraints.knows_site(guard, shift)
            )
            promising_guards = [guard, *self._sample(colleagues, _GROUP_SIZE - 1)]
        group = dict.fromkeys(promising_guards + self._sample(guards, _GROUP_SIZE))
        return list(group)[:_GROUP_SIZE]

    def _sample(self, indexes: Iterable[int], max_count: int) -> list[int]:
        population = sorted(indexes)
        return self._random.sample(population, min(max_count, len(population)))

    def _replan_guards(self, guards: list[int], is_coverage_phase: bool) -> bool:
        """Returns whether the plan has improved."""
        old_plan = {guard: self.plan[guard] for guard in guards}
        old_shifts = set().union(*old_plan.values())
        sample_size = _MAX_WHOLE_SHIFT_COUNT if self._is_solved_whole else _OPEN_SAMPLE_SIZE
        open_sample = self._sample(self._open_shifts, sample_size)
        model = AssignmentModel(self.constraints, old_plan, old_shifts.union(open_sample))
        if is_coverage_phase:
            model.maximize_coverage()
        else:
            model.maximize_preferences(self.constraints.sum_minutes(old_shifts))

        new_plan = model.find_plan(self._create_solver())
        if new_plan is None or self._rate_plan(new_plan) <= self._rate_plan(old_plan):
            return False
        self.plan.update(new_plan)
        self._open_shifts = (self._open_shifts | old_shifts).difference(*new_plan.values())
        return True

    def _create_solver(self) -> CpSolver:
        solver, is_whole = CpSolver(), self._is_solved_whole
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
        constraints, items = self.constraints, plan.items()
        return (
            sum(constraints.sum_minutes(shifts) for shifts in plan.values()),
            sum(
                constraints.knows_site(guard, shift) for guard, shifts in items for shift in shifts
            ),
            -sum(get_workload_cost(self._get_minutes(guard, shifts)) for guard, shifts in items),
        )

    def _get_minutes(self, guard: int, shifts: set[int]) -> int:
        return self.constraints.planned_minutes[guard] + self.constraints.sum_minutes(shifts)

    def _has_spare_time(self, guard: int) -> bool:
        return self.constraints.get_capacity(guard) > self.constraints.sum_minutes(self.plan[guard])

    def _get_progress(self) -> float:
        return min(1.0, (time.monotonic() - self._start_time) / _TIME_LIMIT_SECONDS)
