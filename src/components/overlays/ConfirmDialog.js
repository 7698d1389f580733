import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Button } from '../Button';
import { Stack } from '../Layout';
import { Text } from '../Text';

import { ModalBackdrop } from './ModalBackdrop';
import { SlideIn } from './SlideIn';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <ModalBackdrop isTopLayer label={title} onClose={() => onAnswer(false)} style={styles.backdrop}>
      <SlideIn distance={spacing.lg} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
        </ScrollView>
        <Stack gap="sm">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </Stack>
      </SlideIn>
    </ModalBackdrop>
  );
}

const createStyles = ({ colors, radius, shadows, size, spacing }) => ({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    ...shadows.floating,
    width: '100%',
    maxWidth: size.maxDialogWidth,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.sm },
});
