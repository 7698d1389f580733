import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListReplacementsQuery, useUpdateShiftMutation } from '../../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../../components';
import { useServices } from '../../../hooks/useServices';

export function useFindReplacement(shiftId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linking } = useServices();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const query = useListReplacementsQuery({ shiftId }, { refetchOnMountOrArgChange: true });
  const [updateShift] = useUpdateShiftMutation();

  const confirmWarnings = (findings) =>
    confirm({
      title: t('staffing.replacement.overrideTitle'),
      message: findings.map(({ message }) => message).join('\n'),
      confirmLabel: t('staffing.replacement.override'),
    });

  async function assignGuard({ guard_id, full_name, findings }) {
    if (findings.length > 0 && !(await confirmWarnings(findings))) return;
    const body = { guard_id, expected_updated_at: query.data.shift_updated_at };
    const isAssigned = await runAction(() => updateShift({ shiftId, body }).unwrap(), {
      successMessage: t('staffing.replacement.assigned', { name: full_name }),
    });
    if (isAssigned) navigation.goBack();
    else query.refetch();
  }

  return {
    query,
    assignGuard,
    callGuard: ({ phone }) => runAction(() => linking.callPhoneNumber(phone)),
  };
}
