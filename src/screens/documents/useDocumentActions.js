import { useTranslation } from 'react-i18next';

import {
  useCreateDocumentUrlMutation,
  useDeleteDocumentMutation,
  useRenameDocumentMutation,
} from '../../api/generated/endpoints';
import { useConfirm, useRunAction, useToast } from '../../components';
import { useFileTransfer } from '../../hooks/useFileTransfer';
import { useServices } from '../../hooks/useServices';

export function useDocumentActions() {
  const { t } = useTranslation();
  const { linking, sharing } = useServices();
  const { downloadFile } = useFileTransfer();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const [createDocumentUrl] = useCreateDocumentUrlMutation();
  const [updateTitle] = useRenameDocumentMutation();
  const [deleteDocument] = useDeleteDocumentMutation();

  function openDocument({ id }) {
    return runAction(async () => {
      const { url } = await createDocumentUrl({ documentId: id }).unwrap();
      await linking.openBrowser(url);
    });
  }

  function shareDocument({ file_path: path, file_name: name, content_type: mimeType }) {
    return runAction(async () => {
      const uri = await downloadFile({ path, fileName: name });
      await sharing.shareFile({ uri, name, mimeType });
    });
  }

  async function renameDocument({ id }, body) {
    await updateTitle({ documentId: id, body }).unwrap();
    showToast(t('common.saved'));
  }

  async function removeDocument({ id, title }) {
    const isConfirmed = await confirm({
      title: t('documents.removal.title', { title }),
      message: t('documents.removal.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(() => deleteDocument({ documentId: id }).unwrap(), {
      successMessage: t('documents.removal.done'),
    });
  }

  return { openDocument, shareDocument, renameDocument, removeDocument };
}
