import { useEffect, useState } from 'react';

import { useRunAction } from '../../components';
import { useFileTransfer } from '../../hooks/useFileTransfer';
import { IMPORT_KINDS } from '../../lib/imports';

import { useImportFiles } from './useImportFiles';

/** Previews a file and imports it. The server keeps nothing in between, so both upload it. */
export function useImportPreview(kind, initialFile) {
  const { uploadFile } = useFileTransfer();
  const { pickFile } = useImportFiles(kind);
  const runAction = useRunAction();
  const [upload, setUpload] = useState({ file: initialFile, fields: { kind } });
  const [response, setResponse] = useState(null);
  const [shouldInvite, setShouldInvite] = useState(false);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    uploadFile({ path: '/imports/preview', ...upload }).then(
      (preview) => isCurrent && setResponse({ upload, preview }),
      (error) => isCurrent && setResponse({ upload, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [upload, uploadFile]);

  const reloadPreview = () => setUpload({ ...upload });

  async function sendConfirmation() {
    try {
      const fields = { ...upload.fields, send_invitations: String(shouldInvite) };
      const invalidatesTags = IMPORT_KINDS[kind].tags;
      setResult(await uploadFile({ path: '/imports', file: upload.file, fields, invalidatesTags }));
    } catch (error) {
      // The company has changed since the preview, and a new one shows which rows are affected.
      if (error.status === 422) reloadPreview();
      throw error;
    }
  }

  const { preview, error } = response?.upload === upload ? response : {};
  return {
    fileName: upload.file.name,
    preview,
    error,
    result,
    reloadPreview,
    replaceFile: () => pickFile((file) => setUpload({ file, fields: { kind } })),
    dateOrder: upload.fields.date_order,
    setDateOrder: (order) => setUpload({ ...upload, fields: { kind, date_order: order } }),
    shouldInvite,
    setShouldInvite,
    confirmImport: () => runAction(sendConfirmation),
  };
}
