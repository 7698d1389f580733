import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

import { SlideIn } from './SlideIn';

const ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

export function Toast({ message, tone = 'success', onUndo, position, onHide }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);

  function handleUndo() {
    onHide();
    onUndo();
  }

  return (
    <View style={[styles.container, position]}>
      <SlideIn
        role="status"
        distance={spacing.md}
        style={[styles.toast, !onUndo && styles.passive]}
      >
        <Icon
          name={ICONS[tone] ?? ICONS.neutral}
          color={tone === 'success' ? 'onHeroSuccess' : 'onHero'}
        />
        <Text variant="subhead" color="onHero" style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <Button
            variant="onHeroSecondary"
            size="small"
            label={t('common.undo')}
            onPress={handleUndo}
          />
        )}
      </SlideIn>
    </View>
  );
}

const createStyles = ({ colors, radius, shadows, size, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingVertical: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadows.floating,
    width: '100%',
    maxWidth: size.maxDialogWidth,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
