import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  ListCard,
  ListItem,
  QueryState,
  Screen,
  Section,
  useRunAction,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useRecordFieldItem } from '../../hooks/useRecordFieldItem';
import { ACKNOWLEDGEMENT_TYPE } from '../../lib/briefings';

import { InstructionContent } from './InstructionContent';
import { useSiteBriefing } from './useSiteBriefing';

function CheckpointSection({ checkpoints }) {
  const { t } = useTranslation();
  if (checkpoints.length === 0) return null;
  return (
    <Section title={t('instructions.atCheckpoints')}>
      <ListCard>
        {checkpoints.map(({ id, name, instruction }) => (
          <ListItem
            key={id}
            icon="location-outline"
            title={name}
            subtitle={instruction}
            subtitleLineCount={10}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function AcknowledgementBanner({ acknowledgedAt }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return acknowledgedAt ? (
    <Banner
      tone="success"
      message={t('instructions.acknowledged')}
      detail={formatDateTime(acknowledgedAt)}
    />
  ) : (
    <Banner tone="warning" message={t('instructions.unreadMessage')} />
  );
}

export function GuardInstructions({ siteId }) {
  const { t } = useTranslation();
  const recordItem = useRecordFieldItem();
  const runAction = useRunAction();
  const { query, siteName, instruction, acknowledgedAt } = useSiteBriefing(siteId);

  const acknowledgeInstruction = () =>
    runAction(() => recordItem(ACKNOWLEDGEMENT_TYPE, { instruction_id: instruction.id }));

  return (
    <Screen
      title={t('instructions.title')}
      eyebrow={siteName}
      onRefresh={query.refetch}
      footer={
        instruction &&
        !acknowledgedAt && (
          <Button
            icon="checkmark"
            label={t('instructions.acknowledge')}
            onPress={acknowledgeInstruction}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ checkpoints }) => (
          <>
            {instruction ? (
              <>
                <AcknowledgementBanner acknowledgedAt={acknowledgedAt} />
                <InstructionContent instruction={instruction} />
              </>
            ) : (
              <EmptyState
                icon="reader-outline"
                title={t('instructions.emptyTitle')}
                message={t('instructions.guardEmptyMessage')}
              />
            )}
            <CheckpointSection
              checkpoints={checkpoints.filter((row) => row.site_id === siteId && row.instruction)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
