import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../../theme';
import { OverlayHost } from '../overlays/OverlayHost';

import { FixedBody, ScrollingBody } from './ScreenBody';
import { FloatingInsetContext, ScreenBannerContext } from './screenContexts';
import { CenteredHeader, LargeHeader } from './ScreenHeader';

/**
 * The frame of every screen. A tab gets the large header, any other route the centred one with a
 * back button. Children form a padded column with gaps.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.eyebrow] A muted line beside the title.
 * @param {React.ReactNode} [props.actions] Controls at the end of the header.
 * @param {boolean} [props.isModal] Shows a close button in place of the back button.
 * @param {boolean} [props.hasLargeHeader] For a route that has nothing to go back to.
 * @param {() => void} [props.onBack] Replaces `navigation.goBack`.
 * @param {React.ReactNode} [props.toolbar] Stays fixed below the header: segments, search, chips.
 * @param {React.ReactNode} [props.footer] The bottom action bar, which stays above the keyboard.
 * @param {boolean} [props.isScrollable] Pass false for a VirtualList or another own scroll view.
 * @param {boolean} [props.isPadded]
 * @param {boolean} [props.isFullWidth] Lifts the maximum width on tablets.
 * @param {() => unknown} [props.onRefresh] Enables pull to refresh on a scrollable screen.
 * @param {boolean} [props.isRefreshing] Shows a small spinner in the header.
 */
export function Screen({
  hasLargeHeader = false,
  toolbar,
  footer,
  isScrollable = true,
  isPadded = true,
  isFullWidth = false,
  onRefresh,
  children,
  ...headerProps
}) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const banner = useContext(ScreenBannerContext);
  const floatingInset = useContext(FloatingInsetContext);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = useNavigation().getState().type === 'tab';
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const Header = isTab || hasLargeHeader ? LargeHeader : CenteredHeader;
  const Body = isScrollable ? ScrollingBody : FixedBody;
  const widthStyle = isFullWidth ? null : styles.limitedWidth;
  const coveredHeight = isTab ? floatingInset : insets.bottom;
  const footerHeight = footer ? measuredFooterHeight : 0;

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={widthStyle}>
        <Header {...headerProps} />
        <View style={styles.banner}>{banner}</View>
        {toolbar && <View style={[styles.column, styles.padded, styles.toolbar]}>{toolbar}</View>}
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        enabled={!isScrollable}
        keyboardVerticalOffset={footer ? -coveredHeight : 0}
        style={styles.fill}
      >
        <View style={styles.fill}>
          <Body
            columnStyle={[styles.column, widthStyle, isPadded && styles.padded]}
            bottomInset={spacing.lg + (footer ? 0 : coveredHeight)}
            footerHeight={footerHeight}
            onRefresh={onRefresh}
          >
            {children}
          </Body>
          {isFocused && <OverlayHost toastPosition={{ bottom: footer ? 0 : coveredHeight }} />}
        </View>
        {footer && (
          <KeyboardStickyView enabled={isScrollable} offset={{ opened: coveredHeight }}>
            <View
              onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
              style={[
                styles.footer,
                !isTab && styles.footerBar,
                { paddingBottom: spacing.md + coveredHeight },
              ]}
            >
              <View style={[styles.footerContent, styles.padded, styles.limitedWidth]}>
                {footer}
              </View>
            </View>
          </KeyboardStickyView>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const createStyles = ({ colors, size, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  limitedWidth: { width: '100%', maxWidth: size.maxContentWidth, alignSelf: 'center' },
  column: { gap: spacing.md },
  padded: { paddingHorizontal: spacing.lg },
  banner: { paddingHorizontal: spacing.lg },
  toolbar: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md, backgroundColor: colors.background },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: spacing.sm },
});
