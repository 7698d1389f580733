import { useTranslation } from 'react-i18next';

import { useDecideCorrectionRequestMutation } from '../../api/generated/endpoints';
import { useRunAction, useToast } from '../../components';

export function useCorrectionDecision(correction) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();
  const [decideRequest] = useDecideCorrectionRequestMutation();
  const sendDecision = (body) =>
    decideRequest({ correctionRequestId: correction.id, body }).unwrap();

  return {
    approveCorrection: () =>
      runAction(() => sendDecision({ status: 'approved' }), {
        successMessage: t('timesheets.correction.statuses.approved'),
      }),
    async rejectCorrection(reason) {
      await sendDecision({ status: 'rejected', decision_reason: reason });
      showToast(t('timesheets.correction.statuses.rejected'));
    },
  };
}
