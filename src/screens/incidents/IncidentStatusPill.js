import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';

const STATUS_TONES = { open: 'warning', in_review: 'primary', closed: 'success' };
const DELIVERY_PILLS = {
  pending: { tone: 'neutral', icon: 'time-outline' },
  uploading: { tone: 'neutral', icon: 'cloud-upload-outline' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};

/** Shows the delivery until the incident has arrived, then its status. Clients get neither. */
export function IncidentStatusPill({ incident: { delivery, status } }) {
  const { t } = useTranslation();
  if (delivery) {
    return <Pill label={t(`incidents.delivery.${delivery}`)} {...DELIVERY_PILLS[delivery]} />;
  }
  return status ? (
    <Pill label={t(`incidents.statuses.${status}`)} tone={STATUS_TONES[status]} />
  ) : null;
}
