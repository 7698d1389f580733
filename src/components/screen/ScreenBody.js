import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useStyles, useTheme } from '../../theme';

import { ListBottomInsetContext } from './screenContexts';
import { useRefreshControl } from './useRefreshControl';

export function ScrollingBody({ columnStyle, bottomInset, footerHeight, onRefresh, children }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      // The footer moves up with the keyboard, so the focused field must clear both.
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.fill}
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.scrollContent, columnStyle, { paddingBottom: bottomInset }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

export function FixedBody({ columnStyle, bottomInset, children }) {
  const styles = useStyles(createStyles);
  return (
    <ListBottomInsetContext value={bottomInset}>
      <View style={[styles.fill, columnStyle]}>{children}</View>
    </ListBottomInsetContext>
  );
}

const createStyles = () => ({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
});
