import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useServices } from '../../../hooks/useServices';

const POSITION_TIMEOUT_MS = 30_000;

/** Fills in the form's position if it has none. The report can be sent at any time without one. */
export function useReportPosition() {
  const { location, crashReporter } = useServices();
  const { setValue } = useFormContext();
  const position = useWatch({ name: 'position' });
  const [status, setStatus] = useState('searching');

  useEffect(() => {
    if (position) return undefined;
    let isActive = true;

    async function locatePhone() {
      const isGranted = (await location.requestPermission()) === 'granted';
      const currentPosition = isGranted && (await location.getCurrentPosition(POSITION_TIMEOUT_MS));
      if (!isActive) return;
      if (currentPosition) setValue('position', currentPosition);
      else setStatus(isGranted ? 'unavailable' : 'denied');
    }

    locatePhone().catch(crashReporter.recordError);
    return () => {
      isActive = false;
    };
  }, [position, location, crashReporter, setValue]);

  return { position, status };
}
