import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Layout';
import { ListBottomInsetContext } from '../screen/screenContexts';
import { Text } from '../Text';

import { ModalBackdrop } from './ModalBackdrop';
import { OverlayHost } from './OverlayHost';
import { SlideIn } from './SlideIn';

const SLIDE_DISTANCE = 120;

const IsInsideSheetContext = createContext(false);

/**
 * A bottom sheet. Control it with `isVisible`, or mount it only while it is open.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {() => void} props.onClose
 * @param {boolean} [props.isVisible]
 * @param {React.ReactNode} [props.footer] Buttons that stay above the keyboard.
 * @param {boolean} [props.isScrollable] Pass false for a VirtualList; the sheet is then full height.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  isVisible = true,
  footer,
  isScrollable = true,
  children,
}) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isInsideSheet = useContext(IsInsideSheetContext);
  // An alarm or a notification can open another screen, which the sheet would otherwise cover.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) {
    return null;
  }

  const content = <IsInsideSheetContext value>{children}</IsInsideSheetContext>;
  return (
    <ModalBackdrop
      label={title}
      isTopLayer={isInsideSheet}
      onClose={onClose}
      style={{ paddingTop: insets.top + spacing.xxl }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <SlideIn
          distance={SLIDE_DISTANCE}
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Row style={styles.header}>
            <Stack gap="xxs" flex>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {content}
            </ScrollView>
          ) : (
            <ListBottomInsetContext value={0}>
              <View style={[styles.content, styles.fill]}>{content}</View>
            </ListBottomInsetContext>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </SlideIn>
      </KeyboardAvoidingView>
      <OverlayHost toastPosition={{ top: insets.top }} />
    </ModalBackdrop>
  );
}

const createStyles = ({ colors, radius, size, spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  header: { padding: spacing.lg, paddingLeft: spacing.lg + spacing.xs, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
