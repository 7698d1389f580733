import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';

const TONE_BY_STATUS = { active: 'primary', completed: 'success', incomplete: 'warning' };

export function TourStatusPill({ status }) {
  const { t } = useTranslation();
  return (
    <Pill
      tone={TONE_BY_STATUS[status]}
      hasDot={status === 'active'}
      label={t(`operations.tourStatuses.${status}`)}
    />
  );
}
