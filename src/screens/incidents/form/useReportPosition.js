import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useServices } from '../../../hooks/useServices';
import { MINUTE_MS, toEpochMs } from '../../../lib/time';

const POSITION_TIMEOUT_MS = 30_000;
// A draft that is continued later may be continued somewhere else.
const MAX_REPORT_AGE_MS = 10 * MINUTE_MS;

/** Fills in the form's position if it has none. The report can be sent at any time without one. */
export function useReportPosition() {
  const { location, clock, crashReporter } = useServices();
  const { getValues, setValue } = useFormContext();
  const position = useWatch({ name: 'position' });
  const [isOldDraft] = useState(
    () => clock.getTime() - toEpochMs(getValues('occurred_at')) > MAX_REPORT_AGE_MS,
  );
  const [status, setStatus] = useState(isOldDraft ? 'notRecorded' : 'searching');

  useEffect(() => {
    if (position || isOldDraft) return undefined;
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
  }, [position, isOldDraft, location, crashReporter, setValue]);

  return { position, status };
}
