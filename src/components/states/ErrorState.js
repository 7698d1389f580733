import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { isNetworkError } from './useReportFailure';

/**
 * A failed load, or the offline state if the server was unreachable.
 *
 * @param {{ error?: { code: string, message: string }, onRetry: () => unknown }} props
 */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const content = isNetworkError(error)
    ? {
        icon: 'cloud-offline-outline',
        tone: 'warning',
        title: t('common.errors.offlineTitle'),
        message: t('common.errors.offlineMessage'),
      }
    : {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: t('common.errors.loadTitle'),
        message: error?.message ?? t('common.errors.unexpected'),
      };
  return <EmptyState {...content} actionLabel={t('common.retry')} onAction={onRetry} />;
}
