import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { Stack } from '../Layout';

import { EmptyState } from './EmptyState';

/**
 * Explains a denied permission. Pair it with PermissionActions in the Screen's or Sheet's footer.
 *
 * @param {{ icon: string, title: string, message: string }} props
 */
export function PermissionDenied({ icon, title, message }) {
  return <EmptyState tone="warning" icon={icon} title={title} message={message} />;
}

/**
 * "Open Settings" above "Not now".
 *
 * @param {{ onDismiss: () => void, dismissLabel?: string }} props
 */
export function PermissionActions({ onDismiss, dismissLabel }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  return (
    <Stack gap="sm">
      <Button label={t('common.openSettings')} onPress={() => linking.openSettings()} />
      <Button variant="secondary" label={dismissLabel ?? t('common.notNow')} onPress={onDismiss} />
    </Stack>
  );
}
