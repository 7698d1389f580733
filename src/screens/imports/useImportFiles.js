import { useTranslation } from 'react-i18next';

import { useRunAction, useToast } from '../../components';
import { useFileTransfer } from '../../hooks/useFileTransfer';
import { useServices } from '../../hooks/useServices';
import { MEGABYTE } from '../../lib/documents';
import { IMPORT_MIME_TYPES, MAX_IMPORT_MEGABYTES } from '../../lib/imports';
import { SPREADSHEET_MIME_TYPES } from '../../lib/spreadsheets';

/** Picks and shares the files of one kind. Each function reports its own failure. */
export function useImportFiles(kind) {
  const { t } = useTranslation();
  const { documents, sharing } = useServices();
  const { downloadFile } = useFileTransfer();
  const runAction = useRunAction();
  const showToast = useToast();
  const title = t(`imports.kinds.${kind}.title`);

  function pickFile(onPick) {
    return runAction(async () => {
      const file = await documents.pickDocument(IMPORT_MIME_TYPES);
      if (file?.size > MAX_IMPORT_MEGABYTES * MEGABYTE) {
        showToast(t('imports.tooLarge', { size: MAX_IMPORT_MEGABYTES }), { tone: 'danger' });
      } else if (file) {
        onPick(file);
      }
    });
  }

  function shareFile(path, stem, format) {
    return runAction(async () => {
      const name = `${stem}.${format}`;
      const uri = await downloadFile({ path, fileName: name, params: { kind, format } });
      await sharing.shareFile({ uri, name, mimeType: SPREADSHEET_MIME_TYPES[format] });
    });
  }

  return {
    pickFile,
    shareTemplate: (format) =>
      shareFile('/imports/template', t('imports.share.templateName', { title }), format),
    shareExport: (format) => shareFile('/imports/export', title, format),
  };
}
