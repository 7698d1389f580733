import { useStyles } from '../../theme';

import { AlarmButton } from './AlarmButton';

/** Floats at the right, `tabBarHeight` points above the bottom of its parent. */
export function FloatingAlarmButton({ tabBarHeight }) {
  const styles = useStyles(createStyles);
  return <AlarmButton style={[styles.button, { bottom: tabBarHeight }]} />;
}

const createStyles = ({ radius, shadows, spacing }) => ({
  button: {
    ...shadows.alarm,
    position: 'absolute',
    right: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radius.pill,
  },
});
