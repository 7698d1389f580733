import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Row } from './Layout';

/** Reject and Approve. `rejectLabel` and `approveLabel` name the request for a screen reader. */
export function DecisionButtons({ rejectLabel, approveLabel, onReject, onApprove }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        flex
        size="small"
        variant="secondary"
        label={t('common.reject')}
        accessibilityLabel={rejectLabel}
        onPress={onReject}
      />
      <Button
        flex
        size="small"
        icon="checkmark"
        label={t('common.approve')}
        accessibilityLabel={approveLabel}
        onPress={onApprove}
      />
    </Row>
  );
}
