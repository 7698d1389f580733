import { useTranslation } from 'react-i18next';

import { ListItem, Pill, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { getRowGroup } from '../../lib/imports';
import { joinDetails } from '../../lib/text';
import { toLocalDate } from '../../lib/time';

const GROUP_TONES = { invalid: 'danger', warned: 'warning', new: 'success', existing: 'neutral' };

function Problem({ problem: { column, value, message } }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xxs">
      {column && (
        <Text variant="caption" weight="semibold" color="danger">
          {value ? t('imports.preview.cell', { column, value }) : column}
        </Text>
      )}
      <Text variant="caption">{message}</Text>
    </Stack>
  );
}

export function PreviewRow({ row }) {
  const { t } = useTranslation();
  const { timeZone, formatDate, formatTimeRange } = useFormat();
  const times =
    row.start_at &&
    row.end_at &&
    joinDetails(
      formatDate(toLocalDate(row.start_at, timeZone), 'full'),
      formatTimeRange(row.start_at, row.end_at),
    );

  return (
    <ListItem
      title={row.title || t('imports.preview.unnamed')}
      titleColor={row.title ? 'text' : 'muted'}
      subtitle={joinDetails(times, ...row.details)}
      trailing={
        <Pill
          tone={GROUP_TONES[getRowGroup(row)]}
          label={t('imports.preview.line', { number: row.line_number })}
        />
      }
    >
      {row.problems.map((problem) => (
        <Problem key={problem.column ?? problem.code} problem={problem} />
      ))}
      {row.warnings.map((warning) => (
        <Text key={warning} variant="caption" color="warning">
          {warning}
        </Text>
      ))}
    </ListItem>
  );
}
