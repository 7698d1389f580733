import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components';
import { useServices } from '../hooks/useServices';
import { parseDeepLink } from '../lib/deepLinks';

import { navigationRef } from './navigationRef';

/** Opens the sign-in and invitation links, including the one that launched the app. */
export function useDeepLinks(isSignedIn) {
  const { t } = useTranslation();
  const { linking, crashReporter } = useServices();
  const showToast = useToast();

  const openLink = useEffectEvent((url) => {
    const route = parseDeepLink(url);
    if (!route) return;
    if (isSignedIn) showToast(t('shell.signOutToUseLink'), { tone: 'neutral' });
    else navigationRef.navigate(route.name, route.params);
  });

  useEffect(() => {
    linking.getInitialUrl().then((url) => openLink(url), crashReporter.recordError);
    return linking.subscribeToUrls((url) => openLink(url));
  }, [linking, crashReporter]);
}
