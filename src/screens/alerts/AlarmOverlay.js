import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, Icon, Pill, Stack, Text, TopLayer } from '../../components';
import { useStyles } from '../../theme';

import { AgeText } from './AgeText';
import { createStyles } from './AlarmOverlay.styles';
import { APPEARANCE_BY_TYPE, getSiteLabel } from './alertPresentation';
import { CallButton } from './CallButton';
import { useAlarmOverlay } from './useAlarmOverlay';

function EmergencySummary({ alert, otherCount }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Stack gap="lg" align="center" accessible role="alert" aria-live="assertive">
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon name={APPEARANCE_BY_TYPE[alert.type].icon} size="xxl" color="alarm" />
        </View>
      </View>
      <Stack gap="xs">
        <Text variant="title" color="onAlarm" align="center">
          {t(`alerts.types.${alert.type}`)}
        </Text>
        <Text variant="brand" color="onAlarm" align="center">
          {alert.guard_name}
        </Text>
        <Text variant="heading" weight="regular" color="onAlarm" align="center">
          {getSiteLabel(t, alert)} · <AgeText instant={alert.occurred_at} />
        </Text>
      </Stack>
      {alert.false_alarm_at && <Pill tone="warning" label={t('alerts.falseAlarm.reported')} />}
      {otherCount > 0 && (
        <Pill tone="danger" label={t('alerts.overlay.otherCount', { count: otherCount })} />
      )}
    </Stack>
  );
}

/** Covers every screen of a planner, with the siren on, until someone acknowledges. */
export function AlarmOverlay() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { alert, otherCount, hasFailed, acknowledgeAndOpen, hideAlert } = useAlarmOverlay();
  if (!alert) return null;

  return (
    <TopLayer label={t(`alerts.types.${alert.type}`)}>
      <View style={[styles.cover, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.summary}>
          <EmergencySummary alert={alert} otherCount={otherCount} />
        </ScrollView>
        <Stack gap="sm" style={styles.actions}>
          {hasFailed && <Banner tone="warning" message={t('alerts.overlay.failed')} />}
          <Button
            variant="onAlarm"
            size="large"
            icon="checkmark"
            label={t('alerts.acknowledge')}
            onPress={acknowledgeAndOpen}
          />
          <CallButton
            variant="onAlarmSecondary"
            phoneNumber={alert.guard_phone}
            label={t('alerts.callPerson', { name: alert.guard_name })}
          />
          {hasFailed && (
            <Button
              variant="onAlarmSecondary"
              icon="volume-mute"
              label={t('alerts.overlay.hide')}
              onPress={hideAlert}
            />
          )}
        </Stack>
      </View>
    </TopLayer>
  );
}
