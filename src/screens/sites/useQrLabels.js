import { useTranslation } from 'react-i18next';

import { useRunAction } from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { useServices } from '../../hooks/useServices';
import { buildQrSheetHtml } from '../../lib/qrSheet';

export function useQrLabels(site, checkpoints) {
  const { t } = useTranslation();
  const { printing, sharing } = useServices();
  const company = useCompany();
  const runAction = useRunAction();

  function buildHtml() {
    return buildQrSheetHtml({ siteName: site.name, companyName: company.name, checkpoints });
  }

  async function sharePdf() {
    const uri = await printing.createPdf(buildHtml());
    const name = `${t('sites.qr.fileName', { site: site.name })}.pdf`;
    await sharing.shareFile({ uri, name, mimeType: 'application/pdf' });
  }

  return {
    printLabels: () => runAction(() => printing.printHtml(buildHtml())),
    shareLabels: () => runAction(sharePdf),
  };
}
