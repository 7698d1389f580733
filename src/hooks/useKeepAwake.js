import { useEffect, useId } from 'react';

import { useServices } from './useServices';

export function useKeepAwake(isActive) {
  const { keepAwake } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isActive) return undefined;
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [isActive, keepAwake, tag]);
}
