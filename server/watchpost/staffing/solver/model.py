"""The CP-SAT model that distributes some shifts among some guards."""

from collections import defaultdict
from collections.abc import Collection, Mapping

from ortools.sat.python.cp_model import FEASIBLE, OPTIMAL, CpModel, CpSolver, IntVar, LinearExpr

from watchpost.staffing.solver.constraints import Constraints

Plan = dict[int, set[int]]
"""The shifts of each guard."""

# Fairness minimizes a cost that grows faster with every step of a guard's weekly minutes.
_FAIRNESS_STEPS = range(0, 60 * 60, 4 * 60)
_MAX_WEEK_MINUTES = 8 * 24 * 60


def get_workload_cost(minutes: int) -> int:
    return sum(max(0, minutes - step) for step in _FAIRNESS_STEPS)


class AssignmentModel:
    def __init__(self, constraints: Constraints, plan: Plan, shifts: Collection[int]) -> None:
        """`plan` names the guards, and is the hint. `shifts` includes the shifts of `plan`."""
        self._constraints = constraints
        self._model = CpModel()
        self._choices: dict[int, dict[int, IntVar]] = {
            guard: {
                shift: self._model.new_bool_var("")
                for shift in sorted(shifts)
                if constraints.is_candidate(guard, shift)
            }
            for guard in plan
        }
        cliques = constraints.list_cliques(shifts)
        choices_by_shift = defaultdict(list)
        for guard, choices in self._choices.items():
            self._add_guard_constraints(guard, cliques)
            for shift, choice in choices.items():
                choices_by_shift[shift].append(choice)
                self._model.add_hint(choice, shift in plan[guard])
        for shift_choices in choices_by_shift.values():
            self._model.add_at_most_one(shift_choices)

    def maximize_coverage(self) -> None:
        """Maximizes covered minutes and then familiarity."""
        familiar_choices = self._list_familiar_choices()
        coverage_weight = len(familiar_choices) + 1
        self._model.maximize(
            coverage_weight * self._sum_covered_minutes() + LinearExpr.sum(familiar_choices)
        )

    def maximize_preferences(self, covered_minutes: int) -> None:
        """Keeps `covered_minutes`, and maximizes familiarity and then fairness."""
        self._model.add(self._sum_covered_minutes() >= covered_minutes)
        familiar_choices = self._list_familiar_choices()
        costs = [self._add_workload_cost(guard) for guard in self._choices]
        familiarity_weight = get_workload_cost(_MAX_WEEK_MINUTES) * len(costs)
        self._model.maximize(
            familiarity_weight * LinearExpr.sum(familiar_choices) - LinearExpr.sum(costs)
        )

    def find_plan(self, solver: CpSolver) -> Plan | None:
        if solver.solve(self._model) not in (OPTIMAL, FEASIBLE):
            return None
        return {
            guard: {shift for shift, choice in choices.items() if solver.boolean_value(choice)}
            for guard, choices in self._choices.items()
        }

    def _add_guard_constraints(self, guard: int, cliques: list[set[int]]) -> None:
        choices, constraints = self._choices[guard], self._constraints
        for clique in cliques:
            self._model.add_at_most_one([choices[shift] for shift in clique if shift in choices])
        for loads, capacities in zip(
            constraints.week_loads, constraints.week_capacities, strict=True
        ):
            self._model.add(sum_weighted_choices(choices, loads) <= capacities[guard])

    def _list_familiar_choices(self) -> list[IntVar]:
        return [
            choice
            for guard, choices in self._choices.items()
            for shift, choice in choices.items()
            if self._constraints.knows_site(guard, shift)
        ]

    def _sum_covered_minutes(self) -> LinearExpr:
        durations = self._constraints.durations
        return LinearExpr.sum(
            [sum_weighted_choices(choices, durations) for choices in self._choices.values()]
        )

    def _add_workload_cost(self, guard: int) -> IntVar:
        minutes = self._model.new_int_var(0, 2 * _MAX_WEEK_MINUTES, "")
        new_minutes = sum_weighted_choices(self._choices[guard], self._constraints.durations)
        self._model.add(minutes == self._constraints.planned_minutes[guard] + new_minutes)
        cost = self._model.new_int_var(0, get_workload_cost(2 * _MAX_WEEK_MINUTES), "")
        for slope, step in enumerate(_FAIRNESS_STEPS, start=1):
            self._model.add(cost >= get_workload_cost(step) + slope * (minutes - step))
        return cost


def sum_weighted_choices(choices: Mapping[int, IntVar], weights: list[int]) -> LinearExpr:
    return LinearExpr.weighted_sum(list(choices.values()), [weights[shift] for shift in choices])
