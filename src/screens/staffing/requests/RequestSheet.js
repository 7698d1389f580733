import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '../../../components';
import { useDescribeShift } from '../useDescribeShift';

import { useCreateRequest } from './useCreateRequest';

/** @param {{ kind: 'offer' | 'call_off', shift: object, onClose: () => void }} props */
export function RequestSheet({ kind, shift, onClose }) {
  const { t } = useTranslation();
  const { describeShift } = useDescribeShift();
  const createRequest = useCreateRequest(kind, shift);
  return (
    <ReasonSheet
      title={t(`staffing.change.${kind}.title`)}
      subtitle={describeShift(shift)}
      label={t('staffing.change.note')}
      hint={t(`staffing.change.${kind}.hint`)}
      submitLabel={t(`staffing.change.${kind}.submit`)}
      submitVariant={kind === 'call_off' ? 'danger' : 'primary'}
      onSubmit={(note) => createRequest({ note })}
      onClose={onClose}
    />
  );
}
