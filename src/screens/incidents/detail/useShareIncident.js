import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import { useRunAction } from '../../../components';
import { useCompany } from '../../../hooks/useCompany';
import { useFormat } from '../../../hooks/useFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import { buildIncidentHtml, toJpegDataUri } from '../../../lib/incidentHtml';
import { lightColors } from '../../../theme/colors';

const PHOTO_TIMEOUT_MS = 60_000;

/** Returns `shareIncident(incident)`. The PDF leaves the company, so it omits the internal note. */
export function useShareIncident() {
  const { t } = useTranslation();
  const { printing, sharing } = useServices();
  const { client } = useRuntime();
  const company = useCompany();
  const { formatDate, formatTime } = useFormat();
  const runAction = useRunAction();

  async function loadPhotoDataUri(path) {
    try {
      const options = { responseType: 'arraybuffer', timeout: PHOTO_TIMEOUT_MS };
      return toJpegDataUri((await client.get(path, options)).data);
    } catch (error) {
      throw toApiError(error, t);
    }
  }

  function listFacts({ occurred_at: occurredAt, category, severity, ...incident }) {
    return [
      {
        label: t('incidents.detail.time'),
        value: `${formatDate(occurredAt, 'full')}, ${formatTime(occurredAt)}`,
      },
      { label: t('incidents.detail.category'), value: t(`incidents.categories.${category}`) },
      { label: t('incidents.severity'), value: t(`incidents.severities.${severity}`) },
      { label: t('incidents.client'), value: incident.client_name },
      { label: t('incidents.site'), value: incident.site_name },
      { label: t('incidents.detail.reporter'), value: incident.guard_name },
    ];
  }

  async function sharePdf(incident) {
    const title = t('incidents.numberedTitle', { number: incident.number });
    const html = buildIncidentHtml({
      companyName: company.name,
      title,
      facts: listFacts(incident),
      description: incident.description,
      photoDataUris: await Promise.all(incident.photos.map(loadPhotoDataUri)),
      colors: lightColors,
    });
    const uri = await printing.createPdf(html);
    await sharing.shareFile({ uri, name: `${title}.pdf`, mimeType: 'application/pdf' });
  }

  return (incident) => runAction(() => sharePdf(incident));
}
