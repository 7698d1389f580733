import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Pill, Row, Stack, StatTile, Text, VirtualList } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { summarizeProposal } from '../../../lib/staffing';
import { ShiftRow } from '../ShiftRow';

function FilledEntry({ entry: { shift, guard_name, knows_site } }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormat();
  return (
    <ShiftRow
      shift={shift}
      title={guard_name}
      subtitle={`${shift.site_name}\n${formatTimeRange(shift.start_at, shift.end_at)}`}
      trailing={knows_site && <Pill tone="primary" label={t('staffing.merits.knowsSite')} />}
    />
  );
}

function OpenEntry({ entry: { shift, reasons } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const texts = reasons.map(({ code, guard_count }) =>
    t(`staffing.fill.reasons.${code}`, {
      guards: t('staffing.fill.guardCount', { count: guard_count }),
    }),
  );
  return (
    <ShiftRow
      shift={shift}
      tone="warning"
      onPress={() => navigation.navigate('FindReplacement', { shiftId: shift.id })}
    >
      <Text variant="caption" color="warning">
        {texts.join('\n')}
      </Text>
    </ShiftRow>
  );
}

export function ProposalList({ proposal }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { filledEntries, openEntries, changedCount, coveredMinutes } = summarizeProposal(proposal);
  const isAccepted = proposal.status === 'accepted';
  const filledTitle = isAccepted ? t('staffing.fill.assigned') : t('staffing.fill.proposed');

  return (
    <VirtualList
      items={[...openEntries, ...filledEntries]}
      getKey={(entry) => entry.shift.id}
      getSectionTitle={(entry) => (entry.guard_id ? filledTitle : t('staffing.fill.leftOpen'))}
      renderItem={(entry) =>
        entry.guard_id ? <FilledEntry entry={entry} /> : <OpenEntry entry={entry} />
      }
      header={
        <Stack>
          <Row align="stretch">
            <StatTile
              tone="success"
              value={filledEntries.length}
              label={t('staffing.fill.filledShifts')}
            />
            <StatTile
              value={formatNumber(coveredMinutes / 60)}
              label={t('staffing.fill.coveredHours')}
            />
            <StatTile
              tone={openEntries.length > 0 ? 'warning' : 'neutral'}
              value={openEntries.length}
              label={t('staffing.fill.leftOpen')}
            />
          </Row>
          {changedCount > 0 && <Banner tone="warning" message={t('staffing.fill.changed')} />}
          {!isAccepted && filledEntries.length > 0 && (
            <Banner icon="shield-checkmark-outline" message={t('staffing.fill.checked')} />
          )}
        </Stack>
      }
    />
  );
}
