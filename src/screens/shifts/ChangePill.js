import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';

export function isNewToGuard(shift) {
  return shift.changed_fields.includes('guard_id');
}

/** Marks a shift whose change the guard has yet to confirm. */
export function ChangePill({ shift }) {
  const { t } = useTranslation();
  return isNewToGuard(shift) ? (
    <Pill tone="primary" label={t('shifts.change.new')} />
  ) : (
    <Pill tone="warning" label={t('shifts.change.changed')} />
  );
}
