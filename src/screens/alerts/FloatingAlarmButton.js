import { useStyles } from '../../theme';

import { AlarmButton } from './AlarmButton';

/** Floats in the bottom right corner of a guard's tab. */
export function FloatingAlarmButton() {
  const styles = useStyles(createStyles);
  return <AlarmButton style={styles.button} />;
}

const createStyles = ({ radius, shadows, spacing }) => ({
  button: {
    ...shadows.alarm,
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radius.pill,
  },
});
