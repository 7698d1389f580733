import { useTranslation } from 'react-i18next';

import { ListItem, Pill, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { getRowGroup } from '../../lib/imports';
import { joinDetails } from '../../lib/text';
import { useTheme } from '../../theme';

const GROUP_TONES = { invalid: 'danger', warned: 'warning', new: 'success', existing: 'neutral' };

function Problem({ problem: { column, value, message } }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  return (
    <Stack gap="xxs" style={{ marginTop: spacing.xs }}>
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
  const { formatDate, formatTimeRange } = useFormat();
  const times =
    row.start_at &&
    row.end_at &&
    joinDetails(formatDate(row.start_at, 'full'), formatTimeRange(row.start_at, row.end_at));

  return (
    <ListItem
      title={row.title || t('imports.preview.unnamed')}
      titleColor={row.title ? 'text' : 'muted'}
      subtitle={[times, joinDetails(...row.details)].filter(Boolean).join('\n')}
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
