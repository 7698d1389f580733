import { useTranslation } from 'react-i18next';

import {
  useCreateDocumentUrlMutation,
  useDeleteDocumentMutation,
  useRenameDocumentMutation,
} from '../../api/generated/endpoints';
import { useConfirm, useRunAction, useToast } from '../../components';
import { useServerFile } from '../../hooks/useServerFile';

export function useDocumentActions() {
  const { t } = useTranslation();
  const { openFile, shareFile } = useServerFile();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const [createDocumentUrl] = useCreateDocumentUrlMutation();
  const [updateTitle] = useRenameDocumentMutation();
  const [deleteDocument] = useDeleteDocumentMutation();

  function openDocument({ id }) {
    return openFile(() => createDocumentUrl({ documentId: id }).unwrap());
  }

  function shareDocument({ file_path: path, file_name: name, content_type: mimeType }) {
    return shareFile({ path, name, mimeType });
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
