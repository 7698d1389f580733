import { useTranslation } from 'react-i18next';

import { FilterChipRow, Pill } from '../../../components';
import { STATE_TONES } from '../shiftStates';

const STATES = ['completed', 'published', 'open', 'draft'];

export function Legend() {
  const { t } = useTranslation();
  return (
    <FilterChipRow>
      {STATES.map((state) => (
        <Pill key={state} tone={STATE_TONES[state]} label={t(`schedule.states.${state}`)} />
      ))}
      <Pill tone="warning" icon="warning" label={t('schedule.warning')} />
      <Pill tone="accent" icon="hourglass-outline" label={t('schedule.unconfirmed.label')} />
    </FilterChipRow>
  );
}
