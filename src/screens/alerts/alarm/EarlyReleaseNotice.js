import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, IconButton, Row, Stack, Text } from '../../../components';
import { SECOND_MS } from '../../../lib/time';
import { useStyles } from '../../../theme';

import { EmergencyCallButton } from './EmergencyCallButton';

const DURATION_MS = 8 * SECOND_MS;

/**
 * Follows a hold that ended early. It offers the call, which a hand that is holding cannot press,
 * and sits at the top so that the alarm button stays in reach.
 */
export function EarlyReleaseNotice({ onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const title = t('alerts.earlyRelease.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timeoutId = setTimeout(onClose, DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [title, onClose]);

  return (
    <View style={[styles.container, { top: insets.top }]}>
      <Card variant="alarm" style={styles.card}>
        <Row align="flex-start">
          <Stack accessible role="alert" gap="xxs" flex>
            <Text variant="title" color="onAlarm">
              {title}
            </Text>
            <Text color="onAlarm">{t('alerts.earlyRelease.message')}</Text>
          </Stack>
          <IconButton
            variant="plain"
            icon="close"
            color="onAlarm"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <EmergencyCallButton variant="onAlarmSecondary" />
      </Card>
    </View>
  );
}

const createStyles = ({ shadows, size, spacing }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: { ...shadows.floating, width: '100%', maxWidth: size.maxDialogWidth },
});
