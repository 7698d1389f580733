import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { Icon, Stack, Text } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { SECOND_MS } from '../../../lib/time';
import { useStyles, useTheme } from '../../../theme';

export const HOLD_DURATION_MS = 2 * SECOND_MS;
const RING_SIZE = 244;

export function HoldCountdown() {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const { isOnline } = useConnection();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.cover}>
      <StatusBar style="light" />
      <Stack gap="sm">
        <Text role="heading" variant="display" color="onAlarm" align="center">
          {t('alerts.hold.title')}
        </Text>
        <Text color="onAlarm" align="center" style={styles.message}>
          {isOnline ? t('alerts.hold.message') : t('alerts.hold.offlineMessage')}
        </Text>
      </Stack>
      <CountdownCircleTimer
        isPlaying
        isGrowing
        rotation="counterclockwise"
        duration={HOLD_DURATION_MS / SECOND_MS}
        size={RING_SIZE}
        strokeWidth={spacing.md}
        colors={colors.onAlarm}
        trailColor={colors.onAlarmSoft}
      >
        {() => (
          <View style={styles.disc}>
            <Icon name="alert-circle" size="xxl" color="alarm" />
            <Text variant="title" color="alarm">
              {t('alerts.button.label')}
            </Text>
          </View>
        )}
      </CountdownCircleTimer>
      <Text color="onAlarm" align="center">
        {t('alerts.hold.cancelHint')}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
    backgroundColor: colors.alarm,
    pointerEvents: 'none',
  },
  message: { maxWidth: RING_SIZE + 2 * spacing.xxl },
  disc: {
    width: RING_SIZE - 2 * (spacing.md + spacing.lg),
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.onAlarm,
  },
});
