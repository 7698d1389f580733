import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ReasonSheet, Row } from '../../components';

import { useCorrectionDecision } from './useCorrectionDecision';

export function CorrectionActions({ correction }) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { approve, reject } = useCorrectionDecision(correction);
  const name = correction.guard_name;

  return (
    <Row>
      <Button
        flex
        size="small"
        variant="secondary"
        label={t('timesheets.correction.reject')}
        accessibilityLabel={t('timesheets.correction.rejectLabel', { name })}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        flex
        size="small"
        icon="checkmark"
        label={t('timesheets.correction.approve')}
        accessibilityLabel={t('timesheets.correction.approveLabel', { name })}
        onPress={approve}
      />
      {isRejecting && (
        <ReasonSheet
          title={t('timesheets.correction.rejectRequest')}
          subtitle={name}
          label={t('timesheets.optionalReason')}
          hint={t('timesheets.reasonHint')}
          submitLabel={t('timesheets.correction.rejectRequest')}
          onSubmit={reject}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Row>
  );
}
