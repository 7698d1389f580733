import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorState,
  ProgressSegments,
  Row,
  Screen,
  Stack,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { toEpochMs } from '../../../lib/time';

import { ProposalList } from './ProposalList';
import { useFillOpenShifts } from './useFillOpenShifts';

const SEGMENT_COUNT = 12;

function SolverProgress({ progress }) {
  const { t } = useTranslation();
  const doneCount = Math.floor(progress * SEGMENT_COUNT);
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) =>
    index <= doneCount ? 'next' : 'pending',
  ).fill('done', 0, doneCount);
  return (
    <EmptyState
      icon="sparkles-outline"
      title={t('staffing.fill.runningTitle')}
      message={t('staffing.fill.runningMessage')}
    >
      <Stack style={{ alignSelf: 'stretch' }}>
        <ProgressSegments segments={segments} label={t('staffing.fill.runningTitle')} />
      </Stack>
    </EmptyState>
  );
}

function FillContent({ proposal, error, startProposal }) {
  const { t } = useTranslation();
  if (error) return <ErrorState error={error} onRetry={startProposal} />;
  if (!proposal || proposal.status === 'running') {
    return <SolverProgress progress={proposal?.progress ?? 0} />;
  }
  if (proposal.status === 'failed' || proposal.status === 'discarded') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('staffing.fill.failedTitle')}
        message={t('staffing.fill.failedMessage')}
        actionLabel={t('common.retry')}
        onAction={startProposal}
      />
    );
  }
  if (proposal.entries.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t('staffing.fill.emptyTitle')}
        message={t('staffing.fill.emptyMessage')}
      />
    );
  }
  return <ProposalList proposal={proposal} />;
}

function FillFooter({ proposal, acceptProposal, discardProposal, closeScreen }) {
  const { t } = useTranslation();
  if (proposal.status === 'running') {
    return <Button variant="secondary" label={t('common.cancel')} onPress={discardProposal} />;
  }
  if (proposal.status !== 'ready' || !proposal.entries.some((entry) => entry.guard_id)) {
    return <Button variant="secondary" label={t('common.done')} onPress={closeScreen} />;
  }
  return (
    <Row>
      <Button
        flex
        variant="secondary"
        label={t('staffing.fill.discard')}
        onPress={discardProposal}
      />
      <Button flex label={t('staffing.fill.accept')} onPress={acceptProposal} />
    </Row>
  );
}

export function FillOpenShiftsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const fill = useFillOpenShifts(params);
  return (
    <Screen
      title={t('staffing.fill.title')}
      eyebrow={formatDateRange(params.rangeStart, toEpochMs(params.rangeEnd) - 1)}
      isScrollable={false}
      footer={fill.proposal && <FillFooter {...fill} />}
    >
      <FillContent {...fill} />
    </Screen>
  );
}
