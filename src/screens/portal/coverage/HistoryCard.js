import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, IconButton, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

import { BarChart, ChartLegend } from './BarChart';

const SERIES = [
  {
    name: 'hours',
    color: 'primary',
    getBar: (day) => ({ value: day.covered_minutes / 60, target: day.planned_minutes / 60 }),
  },
  {
    name: 'scans',
    color: 'success',
    getBar: (day) => ({ value: day.scan_count, target: day.due_checkpoint_count }),
  },
];

function addBars(first, second) {
  return { value: first.value + second.value, target: first.target + second.target };
}

/** Charts `days`. The buttons reach each day's figures without sight or a precise tap. */
export function HistoryCard({ days }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatNumber } = useFormat();
  const lastIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedDay = days[selectedIndex];

  function describeBar(name, { value, target }) {
    const values = { value: formatNumber(value), target: formatNumber(target) };
    return t(`portal.site.${name}Total`, values);
  }

  return (
    <Card gap="lg">
      {SERIES.map(({ name, color, getBar }) => {
        const bars = days.map(getBar);
        const total = describeBar(name, bars.reduce(addBars));
        return (
          <Stack key={name} gap="sm">
            <Stack gap="none">
              <Text variant="headline">{t(`portal.site.${name}`)}</Text>
              <Text variant="caption" color="muted">
                {total}
              </Text>
            </Stack>
            <BarChart
              bars={bars}
              color={color}
              label={`${t(`portal.site.${name}`)}, ${t('portal.site.history')}: ${total}`}
              axisLabels={[formatDate(days[0].date, 'dayMonth'), t('common.today')]}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
            />
          </Stack>
        );
      })}
      <ChartLegend label={t('portal.site.legendMissing')} />
      <Divider />
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('portal.site.previousDay')}
          isDisabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <Stack accessible aria-live="polite" gap="none" align="center" flex>
          <Text variant="subhead">{formatRelativeDate(selectedDay.date)}</Text>
          {SERIES.map(({ name, color, getBar }) => (
            <Text key={name} variant="caption" color={color} align="center">
              {describeBar(name, getBar(selectedDay))}
            </Text>
          ))}
        </Stack>
        <IconButton
          icon="chevron-forward"
          label={t('portal.site.nextDay')}
          isDisabled={selectedIndex === lastIndex}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </Row>
    </Card>
  );
}
