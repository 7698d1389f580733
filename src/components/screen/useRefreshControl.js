import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';
import { useExclusivePress } from '../useExclusivePress';

/** Returns a pull-to-refresh element that spins until the result of `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const { isPending, handlePress } = useExclusivePress(onRefresh);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
