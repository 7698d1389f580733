import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '../../api/generated/endpoints';
import { useRunAction } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDraft } from '../../hooks/useDraft';

/** The planner's on-duty switch, and this phone's choice to stay awake while it is on. */
export function useOnDuty() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const user = useCurrentUser();
  const [updateMe, { isLoading: isSaving }] = useUpdateMeMutation();
  const { draft: shouldStayAwake = false, saveDraft } = useDraft('stay-awake-on-duty');

  function setIsOnDuty(isOnDuty) {
    return runAction(() => updateMe({ body: { on_duty: isOnDuty } }).unwrap(), {
      successMessage: isOnDuty ? t('operations.duty.started') : t('operations.duty.ended'),
    });
  }

  return {
    isOnDuty: user.on_duty,
    isSaving,
    setIsOnDuty,
    shouldStayAwake,
    setShouldStayAwake: saveDraft,
  };
}
