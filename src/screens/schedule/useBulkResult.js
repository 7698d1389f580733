import { useState } from 'react';

import { useToast } from '../../components';

/**
 * Reports the outcome of a bulk action: in a toast, or, if it had problems, through `result`, which
 * a BulkResultSheet shows. `onDone` runs once the outcome needs no more attention.
 */
export function useBulkResult(onDone) {
  const showToast = useToast();
  const [result, setResult] = useState(null);

  function reportResult(message, problems = []) {
    if (problems.length > 0) {
      setResult({ message, problems });
      return;
    }
    showToast(message);
    onDone?.();
  }

  function dismissResult() {
    setResult(null);
    onDone?.();
  }

  return { result, reportResult, dismissResult };
}
