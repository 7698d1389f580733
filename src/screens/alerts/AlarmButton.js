import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '../../components';
import { useStyles } from '../../theme';

import { useAlarmHold } from './alarm/useAlarmHold';

/** Raises an alarm when it is held for 2 s. */
export function AlarmButton({ style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { hasOpenAlarm, holdProps } = useAlarmHold();
  const label = hasOpenAlarm ? t('alerts.button.active') : t('alerts.button.label');

  return (
    <Touchable
      label={label}
      accessibilityHint={hasOpenAlarm ? t('alerts.button.activeHint') : t('alerts.button.hint')}
      style={[styles.button, style]}
      {...holdProps}
    >
      <Icon name={hasOpenAlarm ? 'radio' : 'alert-circle'} color="onAlarm" />
      <Text variant="headline" color="onAlarm">
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, size, spacing }) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.alarm,
  },
});
