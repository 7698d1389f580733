import { useTranslation } from 'react-i18next';

import { Banner, Button, ListItem, Pill, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

import { ListSheet } from './ListSheet';

function ProblemItem({ problem }) {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormat();
  const isSkipped = problem.outcome === 'skipped';
  return (
    <ListItem
      title={problem.site_name}
      subtitle={joinDetails(
        formatDate(problem.start_at),
        formatTimeRange(problem.start_at, problem.end_at),
      )}
      trailing={
        <Pill
          tone={isSkipped ? 'neutral' : 'warning'}
          label={isSkipped ? t('schedule.bulk.skipped') : t('schedule.states.open')}
        />
      }
    >
      <Text variant="caption" color="danger">
        {problem.message}
      </Text>
    </ListItem>
  );
}

/**
 * Lists the shifts that a bulk action left open or skipped, each with its reason.
 *
 * @param {{ result: { message: string, problems: object[] }, onClose: () => void }} props
 */
export function BulkResultSheet({ result, onClose }) {
  const { t } = useTranslation();
  return (
    <ListSheet
      title={t('schedule.bulk.problemTitle', { count: result.problems.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      header={<Banner tone="success" message={result.message} />}
      items={result.problems.map((problem, index) => ({ id: index, problem }))}
      renderItem={({ problem }) => <ProblemItem problem={problem} />}
    />
  );
}
