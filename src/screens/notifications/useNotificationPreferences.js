import { useUpdateMeMutation } from '../../api/generated/endpoints';
import { useRunAction } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { isPlannerRole } from '../../lib/roles';

import { MUTABLE_CATEGORIES_BY_ROLE } from './categories';

export function useNotificationPreferences() {
  const user = useCurrentUser();
  const runAction = useRunAction();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  // A switch moves at once, and returns if the request fails.
  const mutedCategories = (isLoading ? originalArgs.body : user).muted_categories;

  function setEnabled(category, isEnabled) {
    const otherCategories = mutedCategories.filter((other) => other !== category);
    const body = { muted_categories: isEnabled ? otherCategories : [...otherCategories, category] };
    return runAction(() => updateMe({ body }).unwrap());
  }

  return {
    categories: MUTABLE_CATEGORIES_BY_ROLE[user.role],
    receivesAlarms: isPlannerRole(user.role),
    isEnabled: (category) => !mutedCategories.includes(category),
    setEnabled,
  };
}
