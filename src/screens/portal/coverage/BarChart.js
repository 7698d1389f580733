import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useStyles, useTheme } from '../../../theme';

const CHART_HEIGHT = 96;
const BAR_WIDTH_RATIO = 0.64;
const BAR_RADIUS = 2;
const MARKER_RADIUS = 3;

const toPercent = (ratio) => `${100 * ratio}%`;

/**
 * One bar per day. The part of `target` that `value` does not reach shows as an outline.
 *
 * @param {{ bars: { value: number, target: number }[], color: string, label: string,
 *   axisLabels: string[], selectedIndex: number, onSelect: (index: number) => void }} props
 *   `color` is a key of `theme.colors`, and `label` sums the chart up for a screen reader.
 */
export function BarChart({ bars, color, label, axisLabels, selectedIndex, onSelect }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatNumber } = useFormat();
  const maxValue = Math.ceil(Math.max(1, ...bars.flatMap(({ value, target }) => [value, target])));

  function getBarShape(index, value) {
    return {
      x: toPercent((index + (1 - BAR_WIDTH_RATIO) / 2) / bars.length),
      y: CHART_HEIGHT * (1 - value / maxValue),
      width: toPercent(BAR_WIDTH_RATIO / bars.length),
      height: (CHART_HEIGHT * value) / maxValue,
      rx: BAR_RADIUS,
    };
  }

  return (
    <Row accessible role="img" aria-label={label} align="flex-start">
      <Stack gap="xs" flex>
        <View>
          <Svg width="100%" height={CHART_HEIGHT + 4 * MARKER_RADIUS}>
            <Circle
              cx={toPercent((selectedIndex + 0.5) / bars.length)}
              cy={CHART_HEIGHT + 2.5 * MARKER_RADIUS}
              r={MARKER_RADIUS}
              fill={colors.text}
            />
            {[0.5, CHART_HEIGHT / 2, CHART_HEIGHT - 0.5].map((y) => (
              <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.border} />
            ))}
            {bars.map(({ value, target }, index) => (
              <G key={index}>
                {target > value && (
                  <Rect
                    {...getBarShape(index, target)}
                    fill={colors.warningSoft}
                    stroke={colors.warning}
                  />
                )}
                <Rect {...getBarShape(index, value)} fill={colors[color]} stroke={colors[color]} />
              </G>
            ))}
          </Svg>
          <Row gap="none" align="stretch" aria-hidden style={StyleSheet.absoluteFill}>
            {bars.map((_, index) => (
              <Pressable
                key={index}
                tabIndex={-1}
                onPress={() => onSelect(index)}
                style={styles.barTarget}
              />
            ))}
          </Row>
        </View>
        <Row justify="space-between">
          {axisLabels.map((axisLabel) => (
            <Text key={axisLabel} variant="micro" color="muted">
              {axisLabel}
            </Text>
          ))}
        </Row>
      </Stack>
      <Stack justify="space-between" align="flex-end" style={styles.valueAxis}>
        {[maxValue, 0].map((value) => (
          <Text key={value} variant="micro" color="muted">
            {formatNumber(value)}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

export function ChartLegend({ label }) {
  const styles = useStyles(createStyles);
  return (
    <Row>
      <View style={styles.swatch} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

const createStyles = ({ colors, spacing }) => ({
  barTarget: { flex: 1 },
  valueAxis: { height: CHART_HEIGHT, minWidth: spacing.xl },
  swatch: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: BAR_RADIUS,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningSoft,
  },
});
