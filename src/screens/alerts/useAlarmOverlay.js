import { useEffect, useState } from 'react';

import { useGetAlertOverviewQuery } from '../../api/generated/endpoints';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useServices } from '../../hooks/useServices';
import { SECOND_MS } from '../../lib/time';

import { useAcknowledgeAlert } from './useAcknowledgeAlert';

const POLLING_INTERVAL_MS = 15 * SECOND_MS;

/** Ignores the data stored by an earlier run of the app, whose alarms may be long over. */
function useEmergencies() {
  const { data, fulfilledTimeStamp } = useGetAlertOverviewQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const [storedTimeStamp] = useState(fulfilledTimeStamp);
  return data && fulfilledTimeStamp !== storedTimeStamp ? data.emergencies : [];
}

function useSiren(isOn) {
  const { siren } = useServices();
  useEffect(() => {
    if (!isOn) return undefined;
    siren.start();
    return () => siren.stop();
  }, [isOn, siren]);
}

export function useAlarmOverlay() {
  const openRoute = useOpenRoute();
  const acknowledgeAlert = useAcknowledgeAlert();
  const [hiddenIds, setHiddenIds] = useState([]);
  const [failedId, setFailedId] = useState(null);
  const [alert, ...otherAlerts] = useEmergencies().filter(({ id }) => !hiddenIds.includes(id));
  useSiren(Boolean(alert));

  function hideAlert() {
    setHiddenIds((ids) => [...ids, alert.id]);
  }

  async function acknowledgeAndOpen() {
    if (await acknowledgeAlert(alert)) {
      hideAlert();
      openRoute('AlertDetail', { alertId: alert.id });
    } else {
      setFailedId(alert.id);
    }
  }

  return {
    alert,
    otherCount: otherAlerts.length,
    hasFailed: failedId !== null && failedId === alert?.id,
    acknowledgeAndOpen,
    hideAlert,
  };
}
