import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListCard,
  ListItem,
  Pill,
  QueryState,
  Screen,
  Section,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useGuardId } from '../useGuardId';

import { LicenceSheet } from './LicenceSheet';

const STATE_TONES = { valid: 'success', expiring: 'warning', expired: 'danger' };

function LicenceItem({ licence, onPress }) {
  const { t } = useTranslation();
  const date = useFormat().formatDate(licence.expiry_date, 'dayMonthYear');
  const tone = STATE_TONES[licence.state];
  return (
    <ListItem
      icon="ribbon-outline"
      tone={tone}
      title={licence.type}
      subtitle={`${licence.number}\n${t('staffing.licences.until', { date })}`}
      trailing={<Pill label={t(`staffing.licences.states.${licence.state}`)} tone={tone} />}
      onPress={onPress}
    />
  );
}

export function LicencesScreen() {
  const { t } = useTranslation();
  const { userId, isOwn } = useGuardId();
  const query = usePagedQuery('listLicences', { userId }, { loadAll: true });
  const [editedLicence, setEditedLicence] = useState(null);

  return (
    <Screen
      title={t('staffing.licences.title')}
      eyebrow={isOwn ? undefined : query.data?.guard_name}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            icon="add"
            label={t('staffing.licences.add')}
            onPress={() => setEditedLicence({})}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="ribbon-outline"
              title={t('staffing.licences.emptyTitle')}
              message={t('staffing.licences.emptyMessage')}
            />
          ) : (
            <Section title={t('staffing.licences.onFile')} hint={t('staffing.licences.hint')}>
              <ListCard>
                {items.map((licence) => (
                  <LicenceItem
                    key={licence.id}
                    licence={licence}
                    onPress={() => setEditedLicence(licence)}
                  />
                ))}
              </ListCard>
            </Section>
          )
        }
      </QueryState>
      {editedLicence && (
        <LicenceSheet
          userId={userId}
          licence={editedLicence}
          requiredTypes={query.data.required_types}
          onClose={() => setEditedLicence(null)}
        />
      )}
    </Screen>
  );
}
