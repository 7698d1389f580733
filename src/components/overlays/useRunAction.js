import { useReportFailure } from '../states/useReportFailure';

import { useToast } from './overlayContexts';

/**
 * Returns `runAction(action, { successMessage, onUndo })`. It awaits `action()`, shows a toast for
 * the outcome, and resolves to whether it succeeded. `onUndo` receives the action's result.
 *
 * @example runAction(() => deleteSite({ siteId }).unwrap(), { successMessage })
 */
export function useRunAction() {
  const showToast = useToast();
  const reportFailure = useReportFailure();

  async function runAction(action, { successMessage, onUndo } = {}) {
    try {
      const result = await action();
      if (successMessage) {
        showToast(successMessage, { onUndo: onUndo && (() => runAction(() => onUndo(result))) });
      }
      return true;
    } catch (error) {
      showToast(reportFailure(error), { tone: 'danger' });
      return false;
    }
  }

  return runAction;
}
