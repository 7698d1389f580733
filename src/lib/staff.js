import { matchesSearch } from './text';

const STATUS_ORDER = ['invited', 'active', 'deactivated'];

/** @returns {'deleted' | 'deactivated' | 'invited' | 'active'} */
export function getAccountStatus(user) {
  if (user.deleted_at) return 'deleted';
  if (!user.active) return 'deactivated';
  return user.joined_at ? 'active' : 'invited';
}

/** Only an admin can change an admin. */
export function canManageUser(actor, user) {
  return !user.deleted_at && (actor.role === 'admin' || user.role !== 'admin');
}

export function listAssignableRoles(actor) {
  return actor.role === 'admin' ? ['guard', 'supervisor', 'admin'] : ['guard', 'supervisor'];
}

/** Returns the matching users, grouped by status. A null `role` matches staff of every role. */
export function filterStaff(users, { role, searchText }) {
  const matchingUsers = users.filter(
    (user) =>
      (role ? user.role === role : user.role !== 'client') &&
      matchesSearch(searchText, user.full_name, user.email, user.phone, user.employee_number),
  );
  return STATUS_ORDER.flatMap((status) =>
    matchingUsers.filter((user) => getAccountStatus(user) === status),
  );
}
