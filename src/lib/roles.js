export const PLANNER_ROLES = ['admin', 'supervisor'];
export const STAFF_ROLES = [...PLANNER_ROLES, 'guard'];

export function isPlannerRole(role) {
  return PLANNER_ROLES.includes(role);
}
