import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useAcceptShiftRequestMutation,
  useDecideShiftRequestMutation,
  useDeclineShiftRequestMutation,
  useWithdrawShiftRequestMutation,
} from '../../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../../components';

/** Returns a handler for each name that `listRequestActions` can return. */
export function useRequestActions(request) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [acceptRequest] = useAcceptShiftRequestMutation();
  const [declineRequest] = useDeclineShiftRequestMutation();
  const [withdrawRequest] = useWithdrawShiftRequestMutation();
  const [decideRequest] = useDecideShiftRequestMutation();

  const runMutation = (name, mutate, body) =>
    runAction(() => mutate({ requestId: request.id, body }).unwrap(), {
      successMessage: t(`staffing.requests.results.${name}`),
    });

  async function confirmMutation(name, mutate, body) {
    const isConfirmed = await confirm({
      title: t(`staffing.requests.questions.${name}`),
      message: t('staffing.requests.unchanged'),
      confirmLabel: t(`staffing.requests.actions.${name}`),
      isDestructive: true,
    });
    if (isConfirmed) await runMutation(name, mutate, body);
  }

  return {
    accept: () => runMutation('accept', acceptRequest),
    approve: () => runMutation('approve', decideRequest, { status: 'approved' }),
    release: () => runMutation('release', decideRequest, { status: 'approved' }),
    decline: () => confirmMutation('decline', declineRequest),
    withdraw: () => confirmMutation('withdraw', withdrawRequest),
    reject: () => confirmMutation('reject', decideRequest, { status: 'rejected' }),
    replace: () => navigation.navigate('FindReplacement', { shiftId: request.shift.id }),
  };
}
