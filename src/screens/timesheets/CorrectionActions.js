import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButtons, ReasonSheet } from '../../components';

import { useCorrectionDecision } from './useCorrectionDecision';

export function CorrectionActions({ correction }) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { approveCorrection, rejectCorrection } = useCorrectionDecision(correction);
  const name = correction.guard_name;

  return (
    <>
      <DecisionButtons
        rejectLabel={t('timesheets.correction.rejectLabel', { name })}
        approveLabel={t('timesheets.correction.approveLabel', { name })}
        onReject={() => setIsRejecting(true)}
        onApprove={approveCorrection}
      />
      {isRejecting && (
        <ReasonSheet
          title={t('timesheets.correction.rejectRequest')}
          subtitle={name}
          label={t('timesheets.optionalReason')}
          hint={t('timesheets.reasonHint')}
          submitLabel={t('timesheets.correction.rejectRequest')}
          onSubmit={rejectCorrection}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
