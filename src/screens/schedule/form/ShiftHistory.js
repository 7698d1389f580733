import { useTranslation } from 'react-i18next';

import { useGetShiftHistoryQuery } from '../../../api/generated/endpoints';
import { ListCard, ListItem, Section } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../lib/text';
import { toEpochMs } from '../../../lib/time';

/** The changes since publication, and the warnings that a planner overrode. */
export function ShiftHistory({ shiftId }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { data: history } = useGetShiftHistoryQuery({ shiftId });
  if (!history) return null;

  const entries = [
    ...history.revisions.map((revision) => ({
      ...revision,
      icon: 'create-outline',
      tone: 'neutral',
      author: revision.changed_by_name,
      title: t('schedule.history.changed', {
        fields: revision.changed_fields.map((name) => t(`schedule.fields.${name}`)).join(', '),
      }),
    })),
    ...history.overrides.map((override) => ({
      ...override,
      icon: 'warning-outline',
      tone: 'warning',
      author: override.overridden_by_name,
      title: t('schedule.history.overridden', { warning: t(`schedule.warnings.${override.code}`) }),
    })),
  ].sort((a, b) => toEpochMs(b.created_at) - toEpochMs(a.created_at));
  if (entries.length === 0) return null;

  return (
    <Section title={t('schedule.history.title')}>
      <ListCard>
        {entries.map((entry) => (
          <ListItem
            key={entry.id}
            icon={entry.icon}
            tone={entry.tone}
            title={entry.title}
            subtitle={joinDetails(entry.author, formatDateTime(entry.created_at))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
