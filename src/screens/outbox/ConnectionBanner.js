import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useConnection } from '../../hooks/useConnection';
import { useOutbox } from '../../hooks/useOutbox';
import { joinDetails } from '../../lib/text';
import { useStyles } from '../../theme';

// Online, an item is sent within a moment, and a banner would shift the screen after every scan.
const PENDING_GRACE_PERIOD_MS = 4000;

function useIsDelayed(hasPendingItems) {
  const [isDelayed, setIsDelayed] = useState(false);
  useEffect(() => {
    if (!hasPendingItems) return undefined;
    const timer = setTimeout(() => setIsDelayed(true), PENDING_GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [hasPendingItems]);
  return isDelayed;
}

function useBannerContent(isOnItemList) {
  const { t } = useTranslation();
  const { hasNetwork, isOnline } = useConnection();
  const { pendingCount, rejectedCount } = useOutbox();
  const isDelayed = useIsDelayed(pendingCount > 0);
  const pendingText = pendingCount > 0 && t('outbox.banner.pending', { count: pendingCount });
  const rejectedText = rejectedCount > 0 && t('outbox.banner.rejected', { count: rejectedCount });
  const isPressable = pendingCount + rejectedCount > 0 && !isOnItemList;

  if (!isOnline) {
    const cause = hasNetwork ? t('outbox.banner.unreachable') : t('outbox.banner.offline');
    const message = joinDetails(cause, pendingText || t('outbox.banner.savedData'));
    return {
      tone: 'warning',
      icon: 'cloud-offline-outline',
      message,
      detail: rejectedText,
      isPressable,
    };
  }
  if (isOnItemList) return null;
  if (rejectedText) return { tone: 'danger', message: rejectedText, isPressable };
  if (isDelayed && pendingText)
    return { icon: 'cloud-upload-outline', message: pendingText, isPressable };
  return null;
}

/** Shown below every screen's header while the phone is offline or the outbox needs attention. */
export function ConnectionBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const styles = useStyles(createStyles);
  const content = useBannerContent(route.name === 'PendingItems');
  if (!content) return null;

  const { isPressable, ...bannerProps } = content;
  return (
    <Banner
      {...bannerProps}
      onPress={isPressable ? () => navigation.navigate('PendingItems') : undefined}
      style={styles.banner}
    />
  );
}

const createStyles = ({ spacing }) => ({ banner: { marginBottom: spacing.md } });
