import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';

import { locationSchema } from './schemas';

const POSITION_TIMEOUT_MS = 10_000;
/** About 0.1 m. */
const COORDINATE_DECIMALS = 6;

export function useLocationField() {
  const { t } = useTranslation();
  const { location, linking } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const { setValue } = useFormContext();
  const [lat, lng] = useWatch({ name: ['lat', 'lng'] });

  function setPin(point) {
    for (const name of ['lat', 'lng']) {
      const text = point[name].toFixed(COORDINATE_DECIMALS);
      setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  async function offerSettings() {
    const shouldOpen = await confirm({
      title: t('sites.location.deniedTitle'),
      message: t('sites.location.deniedMessage'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (shouldOpen) await linking.openSettings();
  }

  async function pinCurrentPosition() {
    if ((await location.requestPermission()) !== 'granted') return offerSettings();
    const position = await location.getCurrentPosition(POSITION_TIMEOUT_MS);
    if (!position) return showToast(t('sites.location.noFix'), { tone: 'danger' });
    setPin(position);
  }

  const pin = locationSchema.isValidSync({ lat, lng }) ? locationSchema.cast({ lat, lng }) : null;
  return { pin, setPin, pinCurrentPosition };
}
