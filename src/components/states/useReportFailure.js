import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';

export function isNetworkError(error) {
  return error?.code === 'network_error';
}

/**
 * Returns `reportFailure(error)`, which gives the text for a failed action. An exception that is
 * not an API error is a defect, so it also goes to the crash reporter.
 */
export function useReportFailure() {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      if (isNetworkError(error)) {
        return t('common.errors.connectionNeeded');
      }
      if ('status' in error) {
        return error.message;
      }
      crashReporter.recordError(error);
      return t('common.errors.unexpected');
    },
    [t, crashReporter],
  );
}
