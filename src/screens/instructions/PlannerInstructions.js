import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetSiteInstructionsQuery } from '../../api/generated/endpoints';
import {
  Avatar,
  Button,
  EmptyState,
  ListCard,
  ListItem,
  Pill,
  QueryState,
  Screen,
  Section,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';

import { InstructionContent } from './InstructionContent';

function ReaderSection({ readers }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  if (readers.length === 0) {
    return <Section title={t('instructions.acknowledged')} hint={t('instructions.noReaders')} />;
  }
  const acknowledgedCount = readers.filter((reader) => reader.acknowledged_at).length;
  return (
    <Section title={t('instructions.readers', { acknowledgedCount, total: readers.length })}>
      <ListCard>
        {readers.map(({ guard_id: guardId, guard_name: name, acknowledged_at: acknowledgedAt }) => (
          <ListItem
            key={guardId}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={acknowledgedAt && formatDateTime(acknowledgedAt)}
            trailing={
              acknowledgedAt ? (
                <Pill tone="success" icon="checkmark" label={t('instructions.read')} />
              ) : (
                <Pill tone="warning" label={t('instructions.unread')} />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function PlannerInstructions({ siteId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetSiteInstructionsQuery({ siteId });
  const overview = query.data;

  return (
    <Screen
      title={t('instructions.title')}
      eyebrow={overview?.site_name}
      onRefresh={query.refetch}
      isRefreshing={query.isFetching && !query.isLoading}
      footer={
        overview && (
          <Button
            icon="create-outline"
            label={overview.instruction ? t('instructions.edit') : t('instructions.write')}
            onPress={() => navigation.navigate('InstructionsForm', { siteId })}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ instruction, readers }) => (
          <>
            <ListCard>
              <ListItem
                icon="swap-horizontal-outline"
                tone="accent"
                title={t('instructions.handover.title')}
                onPress={() => navigation.navigate('HandoverNotes', { siteId })}
              />
            </ListCard>
            {instruction ? (
              <>
                <InstructionContent instruction={instruction} />
                <ReaderSection readers={readers} />
              </>
            ) : (
              <EmptyState
                icon="reader-outline"
                title={t('instructions.emptyTitle')}
                message={t('instructions.plannerEmptyMessage')}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
